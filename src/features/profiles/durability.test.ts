import { expect, jest, test } from '@jest/globals';
import * as fc from 'fast-check';

import { createWriteQueue } from '@/shared/write-queue';

import { createDayArbitrary, SEED } from '../../../test/support/arbitraries';
import { createDeferredStorage } from '../../../test/support/deferred-storage';
import { createTestServices } from '../../../test/support/test-services';
import { loadProfiles } from './load-profiles';
import { createProfileManager } from './profile-manager';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const ABSENT = 'absent';

function flushMicrotasks() {
  return new Promise(setImmediate);
}

/** Canonical JSON of a record, without `cachedTotal`, which is computed at write time. */
function createSnapshot(record) {
  if (!record) return ABSENT;
  const rows = [{ ...record.profile, cachedTotal: 0 }, ...record.dependents];
  return JSON.stringify(rows.map((row) => Object.entries(row).sort()));
}

/**
 * Runs the real manager and queue against a model. For each profile the model keeps the snapshots that a
 * restart may legitimately load: the last acknowledged write, followed by every later in-memory state.
 */
class Simulation {
  services = createTestServices();
  allowedSnapshots = new Map();

  async startApp() {
    this.storage = createDeferredStorage(this.services.storage);
    this.queue = createWriteQueue(this.storage);
    this.manager = createProfileManager(await loadProfiles(this.storage), this.queue, this.services);
  }

  getRecords() {
    return this.manager.state.getState().records;
  }

  getSnapshot(profileId) {
    return createSnapshot(this.getRecords().find(({ profile }) => profile.id === profileId));
  }

  recordSnapshots() {
    for (const { profile } of this.getRecords()) {
      if (!this.allowedSnapshots.has(profile.id)) this.allowedSnapshots.set(profile.id, [ABSENT]);
    }
    for (const [profileId, snapshots] of this.allowedSnapshots) snapshots.push(this.getSnapshot(profileId));
  }

  mutateRecord(index, mutate) {
    const records = this.getRecords();
    if (records.length > 0) mutate(records[index % records.length]);
    this.recordSnapshots();
  }

  createProfile({ name }) {
    this.manager.createProfile(name);
    this.recordSnapshots();
  }

  editProfile({ index, day }) {
    this.mutateRecord(index, ({ profile }) =>
      this.manager.createEditor(profile.id).updateProfile({ birthDate: day }),
    );
  }

  addDependent({ index, day }) {
    this.mutateRecord(index, ({ profile }) =>
      this.manager.createEditor(profile.id).addDependent('child', { birthDate: day }),
    );
  }

  renameProfile({ index, name }) {
    this.mutateRecord(index, ({ profile }) => this.manager.renameProfile(profile.id, name));
  }

  duplicateProfile({ index }) {
    this.mutateRecord(index, ({ profile }) => this.manager.duplicateProfile(profile.id));
  }

  deleteProfile({ index }) {
    this.mutateRecord(index, ({ profile }) => this.manager.deleteProfile(profile.id));
  }

  advanceTime({ milliseconds }) {
    jest.advanceTimersByTime(milliseconds);
  }

  async completeWrite() {
    const write = this.storage.inFlightWrites.shift();
    if (!write) return;
    await write.applyWrite();
    write.resolve();
    const snapshots = this.allowedSnapshots.get(write.key.replace('profile:', ''));
    if (!snapshots) return;
    const writtenSnapshot = createSnapshot(JSON.parse(write.value));
    expect(snapshots).toContain(writtenSnapshot);
    snapshots.splice(0, snapshots.indexOf(writtenSnapshot));
  }

  rejectWrite() {
    this.storage.inFlightWrites.shift()?.reject(new Error('Injected write failure'));
  }

  /** After a flush in which every write succeeds, only the in-memory state may be loaded. */
  async flushSuccessfully() {
    void this.queue.flushWrites();
    await flushMicrotasks();
    while (this.storage.inFlightWrites.length > 0) {
      await this.completeWrite();
      await flushMicrotasks();
    }
    this.allowOnlyCurrentState();
  }

  allowOnlyCurrentState() {
    for (const profileId of this.allowedSnapshots.keys())
      this.allowedSnapshots.set(profileId, [this.getSnapshot(profileId)]);
  }

  async restartApp({ isInFlightWriteApplied }) {
    if (isInFlightWriteApplied) await this.storage.inFlightWrites[0]?.applyWrite();
    jest.clearAllTimers();
    await this.startApp();

    expect(this.manager.state.getState().unreadableIds).toEqual([]);
    for (const [profileId, snapshots] of this.allowedSnapshots)
      expect(snapshots).toContain(this.getSnapshot(profileId));
    this.allowOnlyCurrentState();
  }
}

const command = fc.record({
  method: fc.constantFrom(
    'createProfile',
    'editProfile',
    'addDependent',
    'renameProfile',
    'duplicateProfile',
    'deleteProfile',
    'advanceTime',
    'completeWrite',
    'rejectWrite',
    'flushSuccessfully',
    'restartApp',
  ),
  index: fc.nat(9),
  name: fc.constantFrom('집', 'Plan B', '🏡'),
  day: createDayArbitrary('1950-01-01', '2026-01-01'),
  milliseconds: fc.constantFrom(100, 499, 500),
  isInFlightWriteApplied: fc.boolean(),
});

test('a restart never loses a finished save or undoes a finished delete', async () => {
  const property = fc.asyncProperty(fc.array(command, { minLength: 15, maxLength: 40 }), async (commands) => {
    const simulation = new Simulation();
    await simulation.startApp();
    for (const { method, ...parameters } of commands) {
      await simulation[method](parameters);
      await flushMicrotasks();
    }
    await simulation.restartApp({ isInFlightWriteApplied: false });
  });
  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});
