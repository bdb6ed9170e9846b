import type { Services } from '@/shared/services';

import { createFixedClock, type FixedClock } from './fixed-clock';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';

type TestServices = Services & { storage: MemoryStorage; clock: FixedClock };

export function createTestServices(
  entries: Record<string, string> = {},
  localTime = '2026-10-20T09:00:00',
): TestServices {
  let idCount = 0;
  return {
    storage: createMemoryStorage(entries),
    clock: createFixedClock(localTime),
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
  };
}
