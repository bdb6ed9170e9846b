import type { ProfileRecord } from '@/shared/profile';
import type { Storage } from '@/shared/services';

import { extractProfileIds, getRecordKey, INDEX_KEY, parseRecord } from './stored-format';

export type LoadedProfiles = { records: readonly ProfileRecord[]; unreadableIds: readonly string[] };

/** Omits the keys whose read fails. Rejects only if the storage cannot be read at all. */
async function readValues(storage: Storage, keys: readonly string[]): Promise<Map<string, string | null>> {
  try {
    return new Map(await storage.multiGet(keys));
  } catch (error) {
    // One unreadable key rejects a whole multiGet, so retry each key separately.
    const results = await Promise.allSettled(keys.map(async (key) => [key, await storage.get(key)] as const));
    const entries = results.filter((result) => result.status === 'fulfilled').map(({ value }) => value);
    if (entries.length === 0) throw error;
    return new Map(entries);
  }
}

/** Finds records by their keys, so that a damaged index loses nothing. Never writes. */
export async function loadProfiles(storage: Storage): Promise<LoadedProfiles> {
  const profileIds = extractProfileIds(await storage.keys());
  // Reading INDEX_KEY too distinguishes unreadable storage from a sole unreadable record.
  const values = await readValues(storage, [INDEX_KEY, ...profileIds.map(getRecordKey)]);

  const records: ProfileRecord[] = [];
  const unreadableIds: string[] = [];
  for (const profileId of profileIds) {
    const record = parseRecord(profileId, values.get(getRecordKey(profileId)));
    if (record === null) unreadableIds.push(profileId);
    else records.push(record);
  }
  return { records, unreadableIds };
}
