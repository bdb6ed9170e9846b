import { useLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Language } from '@/shared/i18n';

function usePhoneLanguageTag(): string {
  return useLocales()[0].languageTag;
}

/** In a browser, `useLocales` also builds Intl formatters, which measurably delays start-up. */
function useBrowserLanguageTag(): string {
  return navigator.language;
}

const useLanguageTag = Platform.OS === 'web' ? useBrowserLanguageTag : usePhoneLanguageTag;

export function useDeviceLanguage(): Language {
  const [languageCode] = useLanguageTag().split('-');
  return languageCode === 'ko' ? 'ko' : 'en';
}
