import { describe, expect, test } from '@jest/globals';

import { scoreProfile } from '@/features/score';

import formatOneSample from '../../../test/fixtures/format-1.json';
import { createRecord, createStorageEntries } from '../../../test/support/households';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { loadProfiles } from './load-profiles';

const intactRecord = createRecord({ profile: { id: 'intact' } });
const otherRecord = createRecord({ profile: { id: 'other' } });
const entries = createStorageEntries([intactRecord, otherRecord]);

function serializeOtherRecord(profileOverrides, version = 1) {
  return JSON.stringify({
    version,
    profile: { ...otherRecord.profile, ...profileOverrides },
    dependents: [],
  });
}

describe('the frozen sample of format 1', () => {
  const storage = createMemoryStorage(
    Object.fromEntries(Object.entries(formatOneSample).map(([key, value]) => [key, JSON.stringify(value)])),
  );

  test('loads with every field intact', async () => {
    const expected = formatOneSample['profiles:index']
      .map((id) => formatOneSample[`profile:${id}`])
      .map(({ profile, dependents }) => ({ profile, dependents }));
    expect(await loadProfiles(storage)).toEqual({ records: expected, unreadableIds: [] });
  });

  test('scores the total that it was saved with', async () => {
    const [{ profile, dependents }] = (await loadProfiles(storage)).records;
    expect(scoreProfile(profile, dependents, profile.referenceDate).total).toBe(43);
  });
});

test.each(['[]', '{"truncated', '["deleted"]', 'null'])('an index of %s loses no profile', async (index) => {
  const storage = createMemoryStorage({ ...entries, 'profiles:index': index });
  expect(await loadProfiles(storage)).toEqual({ records: [intactRecord, otherRecord], unreadableIds: [] });
});

test.each([
  ['truncated JSON', '{"version":1,"prof'],
  ['an empty value', ''],
  ['a newer version', serializeOtherRecord({}, 2)],
  ['an impossible day', serializeOtherRecord({ birthDate: '1990-02-30' })],
  ['a missing ownership answer', serializeOtherRecord({ ownsHomeNow: undefined })],
  ['an invalid timestamp', serializeOtherRecord({ updatedAt: 'yesterday' })],
  ["another profile's id", serializeOtherRecord({ id: 'intact' })],
])('skips only the record with %s', async (_name, json) => {
  const storage = createMemoryStorage({ ...entries, 'profile:other': json });
  expect(await loadProfiles(storage)).toEqual({ records: [intactRecord], unreadableIds: ['other'] });
});

test('skips only the key that rejects multiGet', async () => {
  const storage = createMemoryStorage(entries);
  storage.faults.unreadableKeys = ['profile:other'];
  expect(await loadProfiles(storage)).toEqual({ records: [intactRecord], unreadableIds: ['other'] });
});

test('resolves when the sole record is unreadable', async () => {
  const storage = createMemoryStorage(createStorageEntries([otherRecord]));
  storage.faults.unreadableKeys = ['profile:other'];
  expect(await loadProfiles(storage)).toEqual({ records: [], unreadableIds: ['other'] });
});

test('rejects when no key can be read', async () => {
  const storage = createMemoryStorage(entries);
  storage.faults.rejectsReads = true;
  await expect(loadProfiles(storage)).rejects.toThrow('read failure');
});

test('never writes', async () => {
  const damagedEntries = { ...entries, 'profiles:index': '{', 'profile:other': '{' };
  const storage = createMemoryStorage(damagedEntries);
  await loadProfiles(storage);
  expect(Object.fromEntries(storage.entries)).toEqual(damagedEntries);
});
