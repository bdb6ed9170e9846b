import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDay } from '@/shared/calendar';
import type { ProfileRecord } from '@/shared/profile';
import type { Clock } from '@/shared/services';
import type { WriteQueue } from '@/shared/write-queue';

import { getCalculation } from './calculation';
import type { LoadedProfiles } from './load-profiles';
import { getRecordKey, INDEX_KEY, serializeRecord } from './stored-format';

/** The in-memory records. Every mutation also schedules its write. */
export type ProfilesStore = {
  state: StoreApi<LoadedProfiles>;
  insertRecord(record: ProfileRecord): void;
  replaceRecord(record: ProfileRecord): void;
  removeRecord(profileId: string): void;
};

export function findRecord({ records }: LoadedProfiles, profileId: string): ProfileRecord | undefined {
  return records.find(({ profile }) => profile.id === profileId);
}

export function createProfilesStore(loaded: LoadedProfiles, queue: WriteQueue, clock: Clock): ProfilesStore {
  const state = createStore(() => loaded);

  function scheduleRecordWrite(record: ProfileRecord): void {
    const { profile, dependents } = record;
    queue.scheduleWrite(getRecordKey(profile.id), () => {
      const cachedTotal = getCalculation(record, getLocalDay(clock.getCurrentTime())).score.total;
      return serializeRecord({ profile: { ...profile, cachedTotal }, dependents });
    });
  }

  function scheduleIndexWrite(): void {
    const { records, unreadableIds } = state.getState();
    queue.scheduleWrite(INDEX_KEY, () =>
      JSON.stringify([...records.map(({ profile }) => profile.id), ...unreadableIds]),
    );
  }

  return {
    state,
    insertRecord(record) {
      state.setState(({ records }) => ({ records: [...records, record] }));
      scheduleRecordWrite(record);
      scheduleIndexWrite();
    },
    replaceRecord(record) {
      state.setState(({ records }) => ({
        records: records.map((current) => (current.profile.id === record.profile.id ? record : current)),
      }));
      scheduleRecordWrite(record);
    },
    removeRecord(profileId) {
      state.setState(({ records }) => ({
        records: records.filter(({ profile }) => profile.id !== profileId),
      }));
      queue.scheduleRemoval(getRecordKey(profileId));
      scheduleIndexWrite();
    },
  };
}
