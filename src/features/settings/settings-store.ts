import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { RULES_VERSION } from '@/features/score';
import { LANGUAGES } from '@/shared/i18n';
import type { Storage } from '@/shared/services';
import type { WriteQueue } from '@/shared/write-queue';

const SETTINGS_KEY = 'settings';

const storedSettingsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    disclaimerAccepted: v.boolean(),
    rulesVersion: v.string(),
    /** Absent means the device's language. */
    language: v.optional(v.picklist(LANGUAGES)),
  }),
);

type Settings = v.InferOutput<typeof storedSettingsSchema>;

export type SettingsState = { settings: Settings; updateSettings(changes: Partial<Settings>): void };
export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettings(storage: Storage): Promise<Settings> {
  try {
    return v.parse(storedSettingsSchema, await storage.get(SETTINGS_KEY));
  } catch {
    // The key is first written when the notice is accepted, so only its absence means a fresh install.
    const keys = await storage.keys();
    return { disclaimerAccepted: keys.includes(SETTINGS_KEY), rulesVersion: RULES_VERSION };
  }
}

export function createSettingsStore(initialSettings: Settings, queue: WriteQueue): SettingsStore {
  return createStore<SettingsState>((setState, getState) => ({
    settings: initialSettings,
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes, rulesVersion: RULES_VERSION };
      setState({ settings });
      queue.scheduleWrite(SETTINGS_KEY, () => JSON.stringify(settings));
      void queue.flushWrites();
    },
  }));
}
