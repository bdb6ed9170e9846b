import { useEffect, useState } from 'react';

import { createProfileManager, loadProfiles, type ProfileManager } from '@/features/profiles';
import { createSettingsStore, loadSettings, type SettingsStore } from '@/features/settings';
import type { Services } from '@/shared/services';
import { createWriteQueue, type WriteQueue } from '@/shared/write-queue';

type AppStores = { queue: WriteQueue; profiles: ProfileManager; settings: SettingsStore };

type LoadState = { status: 'loading' | 'failed' } | { status: 'ready'; stores: AppStores };

async function loadAppStores(services: Services): Promise<AppStores> {
  const [profiles, settings] = await Promise.all([
    loadProfiles(services.storage),
    loadSettings(services.storage),
  ]);
  const queue = createWriteQueue(services.storage);
  return {
    queue,
    profiles: createProfileManager(profiles, queue, services),
    settings: createSettingsStore(settings, queue),
  };
}

/** The stores exist only after a successful load, so nothing can be written over data that was not read. */
export function useAppStores(services: Services): [state: LoadState, retryLoad: () => void] {
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadAppStores(services).then(
      (stores) => setState({ status: 'ready', stores }),
      () => setState({ status: 'failed' }),
    );
  }, [services, isLoading]);

  return [state, () => setState({ status: 'loading' })];
}
