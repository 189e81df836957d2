import type { PlatformServices } from '../platform/PlatformServices';
import type { CancelTimer } from '../platform/time';
import type { LoggedEvent } from './eventSchema';
import type { EventStore } from './eventStore';
import type { RecordStore } from './recordStore';

export const WRITE_RETRY_INTERVAL_MS = 5000;

/** The engine's writes. They never throw: a failed one is logged and retried until it succeeds. */
export interface RetryingWriter {
  /** Updates the state in memory even when the write fails. */
  updateRecord<State>(store: RecordStore<State>, changes: Partial<State>): void;
  saveEvent(event: LoggedEvent): void;
}

export function createRetryingWriter(
  { clock, errorLog }: Pick<PlatformServices, 'clock' | 'errorLog'>,
  eventStore: EventStore,
): RetryingWriter {
  const pendingWrites = new Map<string, () => void>();
  let cancelRetry: CancelTimer | undefined;

  function flushWrites(): void {
    cancelRetry?.();
    const writes = [...pendingWrites];
    pendingWrites.clear();
    for (const [key, write] of writes) {
      try {
        write();
      } catch (error) {
        errorLog.logError(`write ${key}`, error);
        pendingWrites.set(key, write);
      }
    }
    if (pendingWrites.size > 0) {
      cancelRetry = clock.startTimer(WRITE_RETRY_INTERVAL_MS, flushWrites);
    }
  }

  function queueWrite(key: string, write: () => void): void {
    // Deleting moves `key` last, so that a retry keeps the order of the engine's writes.
    pendingWrites.delete(key);
    pendingWrites.set(key, write);
    flushWrites();
  }

  return {
    updateRecord(store, changes) {
      store.setState(changes);
      queueWrite(store.key, store.writeState);
    },
    saveEvent: event =>
      queueWrite(`event ${event.id}`, () => eventStore.saveEvent(event)),
  };
}
