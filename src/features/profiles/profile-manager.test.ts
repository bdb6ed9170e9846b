import { expect, jest, test } from '@jest/globals';

import { createWriteQueue } from '@/shared/write-queue';

import { createRecord, createStorageEntries } from '../../../test/support/households';
import { createTestServices } from '../../../test/support/test-services';
import { loadProfiles } from './load-profiles';
import { createProfileManager } from './profile-manager';

jest.useFakeTimers();

async function startManager(households, extraEntries = {}) {
  const services = createTestServices({
    ...createStorageEntries(households.map(createRecord)),
    ...extraEntries,
  });
  const queue = createWriteQueue(services.storage);
  const manager = createProfileManager(await loadProfiles(services.storage), queue, services);
  const readJson = (key) => JSON.parse(services.storage.entries.get(key));
  return { manager, queue, readJson, entries: services.storage.entries };
}

const fullDevice = Array.from({ length: 200 }, (_, index) => ({ profile: { id: `p${index}` } }));

test.each([
  ['createProfile', ['New']],
  ['renameProfile', ['p1', 'Renamed']],
  ['duplicateProfile', ['p1']],
  ['deleteProfile', ['p1']],
])('%s writes without the debounce', async (method, args) => {
  const { manager, entries } = await startManager([{}]);
  const entriesBefore = new Map(entries);
  manager[method](...args);
  await jest.advanceTimersByTimeAsync(0);
  expect(entries).not.toEqual(entriesBefore);
});

test.each([
  ['createProfile', 'New'],
  ['duplicateProfile', 'p1'],
])('%s refuses the 201st profile', async (method, argument) => {
  const { manager } = await startManager(fullDevice);
  expect(manager[method](argument)).toBeNull();
  expect(manager.state.getState().records).toHaveLength(200);
});

test('addDependent refuses the 31st row', async () => {
  const { manager } = await startManager([{ dependents: Array(29).fill({}) }]);
  const editor = manager.createEditor('p1');
  expect([editor.addDependent('child'), editor.addDependent('child')]).toEqual(['id-1', null]);
});

test('a duplicate has its own rows', async () => {
  const { manager, queue, readJson } = await startManager([{ dependents: [{ birthDate: '2020-01-01' }] }]);
  const copyId = manager.duplicateProfile('p1');
  await queue.flushWrites();
  expect(readJson(`profile:${copyId}`).dependents).toMatchObject([
    { id: 'id-2', profileId: copyId, birthDate: '2020-01-01' },
  ]);
});

test('renaming a profile to its own name adds no suffix', async () => {
  const { manager } = await startManager([{ profile: { name: '집' } }]);
  manager.renameProfile('p1', ' 집 ');
  expect(manager.state.getState().records[0].profile.name).toBe('집');
});

test('an edit writes cachedTotal', async () => {
  const { manager, queue, readJson } = await startManager([{}]);
  manager.createEditor('p1').updateProfile({ birthDate: '1980-01-01' });
  await queue.flushWrites();
  expect(readJson('profile:p1').profile.cachedTotal).toBe(37);
});

test('a damaged record survives other writes, along with its index entry', async () => {
  const { manager, queue, readJson, entries } = await startManager([{}], { 'profile:damaged': '{' });
  manager.deleteProfile('p1');
  manager.createProfile('New');
  await queue.flushWrites();
  expect(entries.get('profile:damaged')).toBe('{');
  expect(readJson('profiles:index')).toEqual(['id-1', 'damaged']);
});

test('an edit after deletion does not restore the profile', async () => {
  const { manager, queue, entries } = await startManager([{}]);
  const editor = manager.createEditor('p1');
  manager.deleteProfile('p1');
  editor.updateProfile({ isMarried: true });
  await queue.flushWrites();
  expect(entries.has('profile:p1')).toBe(false);
});
