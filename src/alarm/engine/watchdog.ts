import { startPeriodicTask } from '../../async/timers';
import type { Scheduler } from '../schedule/scheduler';
import { isServiceNotRunning } from '../stateMachine/statePredicates';
import type { Effect, EngineContext } from './EngineContext';

const POSTPONE_INTERVAL_MS = 30_000;
const WATCHDOG_DELAY_MS = 2 * POSTPONE_INTERVAL_MS;
/** An exact alarm may start a service that Android refused in the background, so this one must fire. */
const SERVICE_RETRY_DELAY_MS = 20_000;

/** Keeps postponing the system alarm that restarts a terminated process. */
export function createWatchdog(
  { platform, stores }: EngineContext,
  scheduler: Scheduler,
): Effect {
  function postponeAlarm(): void {
    platform.systemAlarms.setWatchdogAlarm(
      isServiceNotRunning(stores.armState.getState())
        ? SERVICE_RETRY_DELAY_MS
        : WATCHDOG_DELAY_MS,
    );
  }
  return {
    name: 'watchdog',
    isNeeded: ({ state }) =>
      state !== 'Disarmed' || scheduler.getStatus().isWaitingForCharger,
    startEffect() {
      const cancelTask = startPeriodicTask(
        platform,
        'postpone watchdog',
        POSTPONE_INTERVAL_MS,
        postponeAlarm,
      );
      return () => {
        cancelTask();
        platform.systemAlarms.cancelWatchdogAlarm();
      };
    },
    // Without a wake lock the timer pauses and the alarm fires, so each wakeup sets it again.
    updateEffect: postponeAlarm,
  };
}
