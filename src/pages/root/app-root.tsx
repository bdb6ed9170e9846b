import type { ReactNode } from 'react';

import { AutosaveProvider } from '@/features/autosave';
import { ProfilesContext } from '@/features/profiles';
import { SettingsContext, useDeviceLanguage } from '@/features/settings';
import { TodayProvider } from '@/features/today';
import { MessagesProvider } from '@/shared/i18n';
import type { Services } from '@/shared/services';
import { ThemeProvider } from '@/shared/ui';

import { LoadErrorScreen, LoadingScreen } from './startup-screen';
import { useAppStores } from './use-app-stores';

/** Wraps the router, so that the stores and the write queue outlive every route. */
export function AppRoot({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [state, retryLoad] = useAppStores(services);
  const deviceLanguage = useDeviceLanguage();

  if (state.status !== 'ready') {
    return (
      <ThemeProvider>
        <MessagesProvider language={deviceLanguage}>
          {state.status === 'loading' ? <LoadingScreen /> : <LoadErrorScreen onRetry={retryLoad} />}
        </MessagesProvider>
      </ThemeProvider>
    );
  }

  const { queue, settings, profiles } = state.stores;
  return (
    <ThemeProvider>
      <AutosaveProvider queue={queue}>
        <SettingsContext value={settings}>
          <ProfilesContext value={profiles}>
            <TodayProvider clock={services.clock}>{children}</TodayProvider>
          </ProfilesContext>
        </SettingsContext>
      </AutosaveProvider>
    </ThemeProvider>
  );
}
