import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type Day, getLocalDay, getMillisecondsUntilMidnight } from '@/shared/calendar';
import { useRequiredContext } from '@/shared/context';
import type { Clock } from '@/shared/services';

/** Bounds staleness after a time-zone change or a suspended timer. */
const MAX_REFRESH_INTERVAL_MS = 60_000;

const TodayContext = createContext<Day | null>(null);

/** Provides the device's current day, refreshed at midnight and on return to the foreground. */
export function TodayProvider({ clock, children }: { clock: Clock; children: ReactNode }): ReactNode {
  const [today, setToday] = useState(() => getLocalDay(clock.getCurrentTime()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const delay = Math.min(getMillisecondsUntilMidnight(clock.getCurrentTime()), MAX_REFRESH_INTERVAL_MS);
      timer = setTimeout(refreshToday, delay);
    }
    function refreshToday(): void {
      clearTimeout(timer);
      setToday(getLocalDay(clock.getCurrentTime()));
      scheduleRefresh();
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): Day {
  return useRequiredContext(TodayContext);
}
