import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/context';
import type { Language } from '@/shared/i18n';

import { useDeviceLanguage } from './device-language';
import type { SettingsState, SettingsStore } from './settings-store';

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettings(): SettingsState {
  return useStore(useRequiredContext(SettingsContext));
}

export function useLanguage(): Language {
  const deviceLanguage = useDeviceLanguage();
  return useSettings().settings.language ?? deviceLanguage;
}
