import type { Clock } from '@/shared/services';

export type FixedClock = Clock & { setTime(localTime: string): void };

/** `localTime` is an ISO date-time without an offset, interpreted in the device's time zone. */
export function createFixedClock(localTime: string): FixedClock {
  let currentTime = localTime;
  return {
    getCurrentTime: () => new Date(currentTime),
    setTime(nextTime) {
      currentTime = nextTime;
    },
  };
}
