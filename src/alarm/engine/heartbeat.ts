import { v4 as createUuid } from 'uuid';
import { startPeriodicTask } from '../../async/timers';
import type { Clock } from '../../platform/time';
import type { Interruption } from '../../store/schemas/events';
import type { Recovery } from '../../store/schemas/recovery';
import { isServiceNotRunning } from '../stateMachine/statePredicates';
import type { Effect, EngineContext } from './EngineContext';

const HEARTBEAT_INTERVAL_MS = 30_000;
const WATCHDOG_DELAY_MS = 2 * HEARTBEAT_INTERVAL_MS;

type Heartbeat = NonNullable<Recovery['heartbeat']>;

export function readHeartbeat(clock: Clock): Heartbeat {
  return {
    wallTimeMs: clock.getWallTimeMs(),
    monotonicTimeMs: clock.getMonotonicTimeMs(),
    bootCount: clock.getBootCount(),
  };
}

/** Describes the time between the last heartbeat of a terminated process and the first of this one. */
export function getInterruption(
  last: Heartbeat,
  current: Heartbeat,
): Interruption {
  const hasRebooted = last.bootCount !== current.bootCount;
  const durationMs = hasRebooted
    ? current.wallTimeMs - last.wallTimeMs
    : current.monotonicTimeMs - last.monotonicTimeMs;
  return {
    kind: 'interruption',
    id: createUuid(),
    cause: hasRebooted ? 'phoneRestarted' : 'appStopped',
    startedAt: last.wallTimeMs,
    durationMs: Math.max(0, durationMs),
  };
}

export function recordHeartbeat({ platform, stores }: EngineContext): void {
  stores.recovery.saveWithRetry({
    heartbeat: readHeartbeat(platform.clock),
  });
}

/** Records that the process is alive, and postpones the alarm that restarts a dead one. */
export function createHeartbeatEffect(context: EngineContext): Effect {
  const { platform, stores } = context;
  return {
    name: 'heartbeat',
    isNeeded: ({ state }) => state !== 'Disarmed',
    startEffect() {
      const cancelTask = startPeriodicTask(
        platform,
        'record heartbeat',
        HEARTBEAT_INTERVAL_MS,
        () => {
          recordHeartbeat(context);
          // An exact alarm may start a service that Android refused in the background.
          platform.systemAlarms.setWatchdogAlarm(
            isServiceNotRunning(stores.armState.getState())
              ? 0
              : WATCHDOG_DELAY_MS,
          );
        },
      );
      return () => {
        cancelTask();
        platform.systemAlarms.cancelWatchdogAlarm();
      };
    },
  };
}
