import type { CancelTimer } from '../platform/Clock';
import type { PlatformServices } from '../platform/PlatformServices';
import { runIsolated } from './runIsolated';

/** Runs `task` now and then every `intervalMs`. A failed run is logged as `operation`. */
export function startPeriodicTask(
  { clock, errorLog }: Pick<PlatformServices, 'clock' | 'errorLog'>,
  operation: string,
  intervalMs: number,
  task: () => unknown,
): CancelTimer {
  let cancelTimer: CancelTimer;
  function runTask(): void {
    cancelTimer = clock.startTimer(intervalMs, runTask);
    runIsolated(errorLog, operation, task);
  }
  runTask();
  return () => cancelTimer();
}
