import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { SaveErrorBanner } from '@/features/autosave';
import { useLanguage, useSettings } from '@/features/settings';
import { MessagesProvider } from '@/shared/i18n';
import { SHEET_SCREEN_OPTIONS, useColors } from '@/shared/ui';

/** Keeps Profiles under every other screen after a deep link or a reload. */
export const STACK_SETTINGS = { anchor: 'index' };

export function RootLayout(): ReactNode {
  const { disclaimerAccepted } = useSettings().settings;
  const language = useLanguage();
  const { background } = useColors();
  return (
    <MessagesProvider language={language}>
      <StatusBar style="auto" />
      <NavigationThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={!disclaimerAccepted}>
            <Stack.Screen name="notice" />
          </Stack.Protected>
          <Stack.Protected guard={disclaimerAccepted}>
            <Stack.Screen name="index" />
            <Stack.Screen name="profile/[id]" />
            <Stack.Screen name="rules" />
            <Stack.Screen name="about" />
            <Stack.Screen name="menu" options={SHEET_SCREEN_OPTIONS} />
            <Stack.Screen name="manage/[id]" options={SHEET_SCREEN_OPTIONS} />
          </Stack.Protected>
        </Stack>
      </NavigationThemeProvider>
      <SaveErrorBanner />
    </MessagesProvider>
  );
}
