import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/context';
import type { ProfileRecord } from '@/shared/profile';

import type { LoadedProfiles } from './load-profiles';
import type { ProfileManager } from './profile-manager';
import { findRecord } from './profiles-store';

export const ProfilesContext = createContext<ProfileManager | null>(null);

export function useProfileManager(): ProfileManager {
  return useRequiredContext(ProfilesContext);
}

export function useProfiles(): LoadedProfiles {
  return useStore(useProfileManager().state);
}

export function useProfileRecord(profileId: string): ProfileRecord | undefined {
  return useStore(useProfileManager().state, (state) => findRecord(state, profileId));
}

export function useHasProfile(profileId: string): boolean {
  return useStore(useProfileManager().state, (state) => findRecord(state, profileId) !== undefined);
}
