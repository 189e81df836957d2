import { v4 as createUuid } from 'uuid';
import { runIsolated } from '../../async/runIsolated';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { CancelTimer } from '../../platform/time';
import type { ArmState } from '../../store/schemas/armState';
import type { Interruption } from '../../store/schemas/events';
import type { Recovery } from '../../store/schemas/recovery';
import { getLockedBootSirenDurationMs } from '../outputs/snapshot';
import type { Readings } from '../stateMachine/AlarmInput';
import {
  isRinging,
  isServiceNotRunning,
} from '../stateMachine/statePredicates';
import { STALL_TIMEOUT_MS } from '../triggers/accelerometerMonitor';
import { logEvent } from './armingSummary';
import type { EngineContext } from './EngineContext';
import {
  hasTriggerFailed,
  hasWorkingTrigger,
  isProtecting,
} from './protectionStatus';

const INTERVAL_MS = 30_000;
/** A gap is dated from the last heartbeat, and must not include time in which the siren played. */
const RINGING_INTERVAL_MS = 1000;
/** A running process writes a heartbeat long before this. */
const FREEZE_THRESHOLD_MS = 2 * INTERVAL_MS;

type Heartbeat = NonNullable<Recovery['heartbeat']>;
type Totals = Pick<Recovery, 'interruption' | 'protectedMs'>;

export function readHeartbeat({
  clock,
  deviceInfo,
}: PlatformServices): Heartbeat {
  return {
    wallTimeMs: clock.getWallTimeMs(),
    monotonicTimeMs: clock.getMonotonicTimeMs(),
    bootCount: clock.getBootCount(),
    appUpdateTimeMs: deviceInfo.getAppUpdateTimeMs(),
  };
}

/** Across a reboot only wall time is left. The result is null when that clock went backward. */
export function getElapsedMs(
  last: Heartbeat,
  current: Heartbeat,
): number | null {
  if (last.bootCount === current.bootCount) {
    return Math.max(0, current.monotonicTimeMs - last.monotonicTimeMs);
  }
  const elapsedMs = current.wallTimeMs - last.wallTimeMs;
  return elapsedMs < current.monotonicTimeMs ? null : elapsedMs;
}

/** Returns why the process was not running between the two heartbeats. */
function getGapCause(
  last: Heartbeat,
  current: Heartbeat,
): Interruption['cause'] {
  if (last.bootCount !== current.bootCount) {
    return 'phoneRestarted';
  }
  return last.appUpdateTimeMs === current.appUpdateTimeMs
    ? 'appStopped'
    : 'appUpdated';
}

/** Returns what keeps every trigger of an Armed phone from working. Pending triggers are no failure. */
function getFailureCause(armState: ArmState): Interruption['cause'] | null {
  if (armState.state !== 'Armed') {
    return null;
  }
  if (isServiceNotRunning(armState)) {
    return 'serviceRefused';
  }
  return armState.problems.includes('motionNotWorking') &&
    !hasWorkingTrigger(armState)
    ? 'sensorStalled'
    : null;
}

/** A new process has a working trigger only once Android has accepted its service. */
function endsInterruption(
  armState: ArmState,
  { isServiceConfirmed }: Readings,
): boolean {
  if (armState.state !== 'Armed') {
    return true;
  }
  return (
    isServiceConfirmed &&
    !isServiceNotRunning(armState) &&
    hasWorkingTrigger(armState)
  );
}

/** Returns the time between two heartbeats, without the siren that played before a first unlock. */
function getSilentMs(
  armState: ArmState,
  last: Heartbeat,
  current: Heartbeat,
): number | null {
  const elapsedMs = getElapsedMs(last, current);
  if (elapsedMs === null || last.bootCount === current.bootCount) {
    return elapsedMs;
  }
  return (
    elapsedMs -
    Math.min(getLockedBootSirenDurationMs(armState), current.monotonicTimeMs)
  );
}

function extendInterruption(
  interruption: Interruption,
  addedMs: number | null,
): Interruption {
  const { durationMs } = interruption;
  return {
    ...interruption,
    durationMs:
      durationMs === null || addedMs === null ? null : durationMs + addedMs,
  };
}

interface HeartbeatRecorder {
  /** Writes a heartbeat. It is called for each input, before `next` is stored. */
  recordState(next: ArmState): void;
}

/**
 * Outside Disarmed, a heartbeat is stored at each input and on a timer, so that the next process
 * knows when this one ended. The time between two heartbeats is added to the open interruption
 * or to the protected time.
 */
export function createHeartbeatRecorder({
  platform,
  stores,
  readings,
}: EngineContext): HeartbeatRecorder {
  const { clock, errorLog } = platform;
  let isProcessStart = true;
  let cancelTimer: CancelTimer | undefined;

  function createInterruption(
    cause: Interruption['cause'],
    startedAt: number,
  ): Interruption {
    return {
      kind: 'interruption',
      id: createUuid(),
      cause,
      startedAt,
      utcOffsetMs: clock.getUtcOffsetMs(startedAt),
      durationMs: 0,
      alarmId: stores.armState.getState().event?.id ?? null,
    };
  }

  /** Returns the stored totals with the time since the last heartbeat, spent in `previous`, added. */
  function addElapsedTime(
    previous: ArmState,
    next: ArmState,
    current: Heartbeat,
  ): Totals {
    // A gap that began in the countdown counts only if it continued past the deadline.
    if (
      previous.state === 'Disarmed' ||
      (previous.state === 'Countdown' && next.state !== 'Armed')
    ) {
      return { interruption: null, protectedMs: 0 };
    }
    const { heartbeat, interruption, protectedMs } = stores.recovery.getState();
    const last = heartbeat ?? current;
    const elapsedMs = getElapsedMs(last, current) ?? 0;
    // The siren keeps playing while the process is frozen.
    const wasFrozen = elapsedMs > FREEZE_THRESHOLD_MS && !isRinging(previous);
    if (interruption || isProcessStart || wasFrozen) {
      return {
        interruption: extendInterruption(
          interruption ??
            createInterruption(getGapCause(last, current), last.wallTimeMs),
          getSilentMs(previous, last, current),
        ),
        protectedMs,
      };
    }
    return {
      interruption: null,
      protectedMs: protectedMs + (isProtecting(previous) ? elapsedMs : 0),
    };
  }

  function writeHeartbeat(previous: ArmState, next: ArmState): void {
    const heartbeat = readHeartbeat(platform);
    let { interruption, protectedMs } = addElapsedTime(
      previous,
      next,
      heartbeat,
    );
    const failureCause = getFailureCause(next);
    if (interruption && endsInterruption(next, readings)) {
      logEvent(stores, interruption);
      interruption = null;
    } else if (!interruption && failureCause) {
      // A stall is reported only after its timeout, and that time was not protected either.
      const isNewStall =
        hasTriggerFailed('motion', next) &&
        !hasTriggerFailed('motion', previous);
      const ageMs = isNewStall ? STALL_TIMEOUT_MS : 0;
      interruption = extendInterruption(
        createInterruption(failureCause, heartbeat.wallTimeMs - ageMs),
        ageMs,
      );
      protectedMs = Math.max(0, protectedMs - ageMs);
    }
    stores.recovery.saveWithRetry({ heartbeat, interruption, protectedMs });
  }

  function recordState(next: ArmState): void {
    const previous = stores.armState.getState();
    cancelTimer?.();
    if (next.state !== 'Disarmed') {
      cancelTimer = clock.startTimer(
        isRinging(next) ? RINGING_INTERVAL_MS : INTERVAL_MS,
        () => recordState(stores.armState.getState()),
      );
    }
    if (previous.state !== 'Disarmed' || next.state !== 'Disarmed') {
      runIsolated(errorLog, 'record heartbeat', () =>
        writeHeartbeat(previous, next),
      );
    }
    isProcessStart = false;
  }

  return { recordState };
}
