import type { StoreApi } from 'zustand/vanilla';

import { createBlankProfile } from '@/shared/profile';
import type { Services } from '@/shared/services';
import type { WriteQueue } from '@/shared/write-queue';

import { MAX_PROFILE_COUNT } from './limits';
import type { LoadedProfiles } from './load-profiles';
import { makeNameUnique, type NameError, normalizeName, validateName } from './names';
import { createProfileEditor, type ProfileEditor } from './profile-editor';
import { createProfilesStore, findRecord } from './profiles-store';

/** Operations on whole profiles. Each is written at once, without the debounce. */
export type ProfileManager = {
  state: StoreApi<LoadedProfiles>;
  /** Returns the new profile's id, or null at the profile limit. */
  createProfile(name: string): string | null;
  /** Returns the copy's id, or null at the profile limit. */
  duplicateProfile(profileId: string): string | null;
  /** Returns the validation error, or null on success. */
  renameProfile(profileId: string, text: string): NameError | null;
  deleteProfile(profileId: string): void;
  createEditor(profileId: string): ProfileEditor;
};

export function createProfileManager(
  loaded: LoadedProfiles,
  queue: WriteQueue,
  services: Services,
): ProfileManager {
  const store = createProfilesStore(loaded, queue, services.clock);
  const { getState } = store.state;

  const getTimestamp = (): string => services.clock.getCurrentTime().toISOString();
  const isAtLimit = (): boolean => getState().records.length >= MAX_PROFILE_COUNT;

  function getUniqueName(name: string, profileId: string): string {
    const otherRecords = getState().records.filter(({ profile }) => profile.id !== profileId);
    return makeNameUnique(
      name,
      otherRecords.map(({ profile }) => profile.name),
    );
  }

  return {
    state: store.state,
    createProfile(name) {
      if (isAtLimit()) return null;
      const id = services.createId();
      const profile = createBlankProfile({ id, name: getUniqueName(name, id), createdAt: getTimestamp() });
      store.insertRecord({ profile, dependents: [] });
      void queue.flushWrites();
      return id;
    },
    duplicateProfile(profileId) {
      const original = findRecord(getState(), profileId);
      if (original === undefined || isAtLimit()) return null;
      const id = services.createId();
      const name = getUniqueName(original.profile.name, id);
      const createdAt = getTimestamp();
      store.insertRecord({
        profile: { ...original.profile, id, name, createdAt, updatedAt: createdAt },
        dependents: original.dependents.map((dependent) => ({
          ...dependent,
          id: services.createId(),
          profileId: id,
        })),
      });
      void queue.flushWrites();
      return id;
    },
    renameProfile(profileId, text) {
      const error = validateName(text);
      const record = findRecord(getState(), profileId);
      if (error !== null || record === undefined) return error;
      const name = getUniqueName(normalizeName(text), profileId);
      store.replaceRecord({ ...record, profile: { ...record.profile, name, updatedAt: getTimestamp() } });
      void queue.flushWrites();
      return null;
    },
    deleteProfile(profileId) {
      store.removeRecord(profileId);
      void queue.flushWrites();
    },
    createEditor: (profileId) => createProfileEditor(store, services, profileId),
  };
}
