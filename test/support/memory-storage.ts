import type { Storage } from '@/shared/services';

export type MemoryStorage = Storage & {
  entries: Map<string, string>;
  /** Mutable fault injection. An unreadable key also rejects any multiGet that includes it. */
  faults: { rejectsWrites: boolean; rejectsReads: boolean; unreadableKeys: string[] };
};

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const faults: MemoryStorage['faults'] = { rejectsWrites: false, rejectsReads: false, unreadableKeys: [] };

  function readValue(key: string): string | null {
    if (faults.rejectsReads || faults.unreadableKeys.includes(key))
      throw new Error(`Injected read failure for key "${key}"`);
    return entries.get(key) ?? null;
  }

  function assertWritable(key: string): void {
    if (faults.rejectsWrites) throw new Error(`Injected write failure for key "${key}"`);
  }

  return {
    entries,
    faults,
    get: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    keys: async () => [...entries.keys()],
    async set(key, value) {
      assertWritable(key);
      entries.set(key, value);
    },
    async remove(key) {
      assertWritable(key);
      entries.delete(key);
    },
  };
}
