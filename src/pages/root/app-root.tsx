import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AutosaveProvider } from '@/features/autosave';
import { ProfilesContext } from '@/features/profiles';
import { SettingsContext, useDeviceLanguage } from '@/features/settings';
import { TodayProvider } from '@/features/today';
import { MessagesProvider } from '@/shared/i18n';
import { ThemeProvider } from '@/shared/ui';

import type { Startup } from './start-app';
import { LoadErrorScreen, LoadingScreen } from './startup-screen';

/** Wraps the router, so that the stores and the write queue outlive every route. */
export function AppRoot({ startup, children }: { startup: Startup; children: ReactNode }): ReactNode {
  const state = useStore(startup);
  const deviceLanguage = useDeviceLanguage();

  if (state.status !== 'ready') {
    return (
      <ThemeProvider>
        <MessagesProvider language={deviceLanguage}>
          {state.status === 'loading' ? <LoadingScreen /> : <LoadErrorScreen onRetry={state.retryLoad} />}
        </MessagesProvider>
      </ThemeProvider>
    );
  }

  const { clock, queue, settings, profiles } = state;
  return (
    <ThemeProvider>
      <AutosaveProvider queue={queue}>
        <SettingsContext value={settings}>
          <ProfilesContext value={profiles}>
            <TodayProvider clock={clock}>{children}</TodayProvider>
          </ProfilesContext>
        </SettingsContext>
      </AutosaveProvider>
    </ThemeProvider>
  );
}
