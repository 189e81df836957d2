import type { ErrorLog, Unsubscribe } from '../platform/system';

// An uncaught error would end the process, and the siren with it.

/** Runs the synchronous `action` and logs what it throws. The union type rejects a promise. */
export function runIsolated(
  errorLog: ErrorLog,
  operation: string,
  action: () => void | undefined,
): void {
  try {
    action();
  } catch (error) {
    errorLog.logError(operation, error);
  }
}

/** Runs `action` and logs what it throws or rejects with. The result never rejects. */
export async function runIsolatedAsync(
  errorLog: ErrorLog,
  operation: string,
  action: () => Promise<unknown> | void,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    errorLog.logError(operation, error);
  }
}

/**
 * Logs what `listener` throws, and never calls it after unsubscribing:
 * React Native still delivers the events that it had queued by then.
 */
export function subscribeIsolated<Value>(
  errorLog: ErrorLog,
  source: { subscribe(listener: (value: Value) => void): Unsubscribe },
  listener: (value: Value) => void,
): Unsubscribe {
  let isSubscribed = true;
  const unsubscribe = source.subscribe(value => {
    if (isSubscribed) {
      runIsolated(errorLog, 'handle device event', () => listener(value));
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
