import { createStore, type StoreApi } from 'zustand/vanilla';

import { createProfileManager, loadProfiles, type ProfileManager } from '@/features/profiles';
import { createSettingsStore, loadSettings, type SettingsStore } from '@/features/settings';
import type { Clock, Services } from '@/shared/services';
import { createWriteQueue, type WriteQueue } from '@/shared/write-queue';

/** The stores exist only after a successful load, so nothing can be written over data that was not read. */
type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; retryLoad(): void }
  | { status: 'ready'; clock: Clock; queue: WriteQueue; profiles: ProfileManager; settings: SettingsStore };

export type Startup = StoreApi<StartupState>;

/** Starts reading storage at once, without waiting for the first render. */
export function startApp(services: Services): Startup {
  const { storage, clock } = services;
  const startup = createStore<StartupState>(() => ({ status: 'loading' }));

  async function loadStores(): Promise<void> {
    startup.setState({ status: 'loading' }, true);
    try {
      const [loadedProfiles, loadedSettings] = await Promise.all([
        loadProfiles(storage),
        loadSettings(storage),
      ]);
      const queue = createWriteQueue(storage);
      const profiles = createProfileManager(loadedProfiles, queue, services);
      const settings = createSettingsStore(loadedSettings, queue);
      startup.setState({ status: 'ready', clock, queue, profiles, settings }, true);
    } catch {
      startup.setState({ status: 'failed', retryLoad: loadStores }, true);
    }
  }

  void loadStores();
  return startup;
}
