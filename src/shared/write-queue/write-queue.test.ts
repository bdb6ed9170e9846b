import { expect, jest, test } from '@jest/globals';

import { createDeferredStorage } from '../../../test/support/deferred-storage';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { createWriteQueue } from './write-queue';

jest.useFakeTimers();

test('writes 500 ms after the last scheduled operation', async () => {
  const storage = createMemoryStorage();
  const queue = createWriteQueue(storage);
  queue.scheduleWrite('key', () => 'first');
  await jest.advanceTimersByTimeAsync(400);
  queue.scheduleWrite('key', () => 'second');
  await jest.advanceTimersByTimeAsync(499);
  expect(storage.entries.has('key')).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(storage.entries.get('key')).toBe('second');
});

test('keeps at most one operation in flight', async () => {
  const storage = createDeferredStorage(createMemoryStorage());
  const queue = createWriteQueue(storage);
  queue.scheduleWrite('key', () => 'value');
  await jest.advanceTimersByTimeAsync(500);
  queue.scheduleRemoval('key');
  await jest.advanceTimersByTimeAsync(500);
  expect(storage.inFlightWrites).toMatchObject([{ key: 'key', value: 'value' }]);
});

test('retries a failed write along with a write to another key', async () => {
  const storage = createMemoryStorage();
  const queue = createWriteQueue(storage);
  storage.faults.rejectsWrites = true;
  queue.scheduleWrite('failed', () => 'value');
  await queue.flushWrites();
  storage.faults.rejectsWrites = false;
  queue.scheduleWrite('other', () => 'value');
  await queue.flushWrites();
  expect([...storage.entries.keys()]).toEqual(['failed', 'other']);
});

test('a failing key stays reported while later keys succeed', async () => {
  const storage = createMemoryStorage({ removed: 'value' });
  const queue = createWriteQueue({ ...storage, set: () => Promise.reject(new Error('Quota exceeded')) });
  queue.scheduleWrite('failed', () => 'value');
  queue.scheduleRemoval('removed');
  await queue.flushWrites();
  expect(storage.entries.has('removed')).toBe(false);
  expect(queue.status.getState().hasFailed).toBe(true);
});
