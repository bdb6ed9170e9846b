import {
  createBlankDependent,
  type Dependent,
  type Profile,
  type ProfileRecord,
  type Relation,
} from '@/shared/profile';
import type { Services } from '@/shared/services';

import { MAX_DEPENDENT_COUNT } from './limits';
import { findRecord, type ProfilesStore } from './profiles-store';

type ProfileChanges = Partial<Omit<Profile, 'id' | 'name' | 'cachedTotal' | 'createdAt' | 'updatedAt'>>;
type DependentChanges = Partial<Omit<Dependent, 'id' | 'profileId' | 'sortOrder'>>;

/** Edits one profile's entries. Its writes are debounced, and it is a no-op once the profile is deleted. */
export type ProfileEditor = {
  updateProfile(changes: ProfileChanges): void;
  /** Returns the new row's id, or null at the row limit. */
  addDependent(relation: Relation, changes?: DependentChanges): string | null;
  updateDependent(dependentId: string, changes: DependentChanges): void;
  removeDependent(dependentId: string): void;
};

export function createProfileEditor(
  store: ProfilesStore,
  services: Services,
  profileId: string,
): ProfileEditor {
  function editRecord(getChanges: (record: ProfileRecord) => Partial<ProfileRecord>): void {
    const record = findRecord(store.state.getState(), profileId);
    if (record === undefined) return;
    const { profile, dependents } = { ...record, ...getChanges(record) };
    const updatedAt = services.clock.getCurrentTime().toISOString();
    store.replaceRecord({ profile: { ...profile, updatedAt }, dependents });
  }

  return {
    updateProfile(changes) {
      editRecord(({ profile }) => ({ profile: { ...profile, ...changes } }));
    },
    addDependent(relation, changes) {
      const dependents = findRecord(store.state.getState(), profileId)?.dependents;
      if (dependents === undefined || dependents.length >= MAX_DEPENDENT_COUNT) return null;
      const sortOrder = (dependents.at(-1)?.sortOrder ?? -1) + 1;
      const dependent = createBlankDependent({ id: services.createId(), profileId, relation, sortOrder });
      editRecord(() => ({ dependents: [...dependents, { ...dependent, ...changes }] }));
      return dependent.id;
    },
    updateDependent(dependentId, changes) {
      editRecord(({ dependents }) => ({
        dependents: dependents.map((dependent) =>
          dependent.id === dependentId ? { ...dependent, ...changes } : dependent,
        ),
      }));
    },
    removeDependent(dependentId) {
      editRecord(({ dependents }) => ({ dependents: dependents.filter(({ id }) => id !== dependentId) }));
    },
  };
}
