import { createStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';
import { runIsolated } from '../async/runIsolated';
import type { PlatformServices } from '../platform/PlatformServices';
import type { CancelTimer } from '../platform/time';

export const WRITE_RETRY_INTERVAL_MS = 5000;

interface WriteQueueState {
  /** True while a write has failed and waits for its retry. */
  hasPendingWrites: boolean;
}

export interface WriteQueue extends Omit<
  StoreApi<WriteQueueState>,
  'setState'
> {
  /** Runs `write` now, and again until it succeeds. It replaces a queued write with the same `key`. */
  queueWrite(key: string, write: () => void): void;
}

export function createWriteQueue({
  clock,
  errorLog,
}: Pick<PlatformServices, 'clock' | 'errorLog'>): WriteQueue {
  const { setState, ...store } = createStore<WriteQueueState>(() => ({
    hasPendingWrites: false,
  }));
  const pendingWrites = new Map<string, () => void>();
  let cancelRetry: CancelTimer | undefined;

  function flushWrites(): void {
    cancelRetry?.();
    for (const [key, write] of pendingWrites) {
      runIsolated(errorLog, `write ${key}`, () => {
        write();
        pendingWrites.delete(key);
      });
    }
    const hasPendingWrites = pendingWrites.size > 0;
    if (hasPendingWrites) {
      cancelRetry = clock.startTimer(WRITE_RETRY_INTERVAL_MS, flushWrites);
    }
    if (hasPendingWrites !== store.getState().hasPendingWrites) {
      setState({ hasPendingWrites });
    }
  }

  return {
    ...store,
    queueWrite(key, write) {
      // Deleting moves `key` last, so that a retry keeps the order of the writes.
      pendingWrites.delete(key);
      pendingWrites.set(key, write);
      flushWrites();
    },
  };
}
