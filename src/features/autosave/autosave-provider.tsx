import { createContext, type ReactNode, useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useRequiredContext } from '@/shared/context';
import type { WriteQueue } from '@/shared/write-queue';

const WriteQueueContext = createContext<WriteQueue | null>(null);

/** Provides `queue` and flushes it whenever the app leaves the foreground. */
export function AutosaveProvider({ queue, children }: { queue: WriteQueue; children: ReactNode }): ReactNode {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void queue.flushWrites();
    });
    return () => subscription.remove();
  }, [queue]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('pagehide', queue.flushWrites);
    return () => window.removeEventListener('pagehide', queue.flushWrites);
  }, [queue]);

  return <WriteQueueContext value={queue}>{children}</WriteQueueContext>;
}

export function useWriteQueue(): WriteQueue {
  return useRequiredContext(WriteQueueContext);
}

export function useFlushOnUnmount(): void {
  const queue = useWriteQueue();
  useEffect(() => {
    return () => void queue.flushWrites();
  }, [queue]);
}
