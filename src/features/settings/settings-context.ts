import { useLocales } from 'expo-localization';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/context';
import type { Language } from '@/shared/i18n';

import type { SettingsState, SettingsStore } from './settings-store';

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettings(): SettingsState {
  return useStore(useRequiredContext(SettingsContext));
}

export function useDeviceLanguage(): Language {
  const [preferredLocale] = useLocales();
  return preferredLocale.languageCode === 'ko' ? 'ko' : 'en';
}

export function useLanguage(): Language {
  const deviceLanguage = useDeviceLanguage();
  return useSettings().settings.language ?? deviceLanguage;
}
