import type { ErrorLog } from '../platform/system';

/**
 * Runs `action` at once and logs what it throws or rejects with.
 * An uncaught error would end the process, and the siren with it.
 */
export async function runIsolated(
  errorLog: ErrorLog,
  operation: string,
  action: () => unknown,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    errorLog.logError(operation, error);
  }
}
