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
  requiresAuthentication,
} from '../stateMachine/statePredicates';
import { STALL_TIMEOUT_MS } from '../triggers/accelerometerMonitor';
import { logEvent } from './armingSummary';
import type { EngineContext } from './EngineContext';
import { hasWorkingTrigger, isProtecting } from './protectionStatus';

const INTERVAL_MS = 30_000;
/** A gap is dated from the last heartbeat, and must not include time in which the siren played. */
const RINGING_INTERVAL_MS = 1000;
/** A running process writes a heartbeat long before this. */
const FREEZE_THRESHOLD_MS = 2 * INTERVAL_MS;
const CLOCK_TOLERANCE_MS = 1000;

export type Heartbeat = NonNullable<Recovery['heartbeat']>;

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

export interface HeartbeatRecorder {
  /** Called before `next` is stored. It writes a heartbeat when protection or the clock has changed. */
  recordState(next: ArmState): void;
}

/** Adds the time between heartbeats to the protected time or to the open interruption, and logs that when it ends. */
export function createHeartbeatRecorder({
  platform,
  stores,
  readings,
}: EngineContext): HeartbeatRecorder {
  const { clock, errorLog } = platform;
  /** The state since the last heartbeat, and its effect on the accounting. */
  let armState = stores.armState.getState();
  let stateKey: string | undefined;
  let cancelTimer: CancelTimer | undefined;

  function createInterruption(
    cause: Interruption['cause'],
    startedAt: number,
    durationMs: number,
  ): Interruption {
    const utcOffsetMs = clock.getUtcOffsetMs(startedAt);
    return {
      kind: 'interruption',
      id: createUuid(),
      cause,
      startedAt,
      utcOffsetMs,
      durationMs,
      alarmId: armState.event?.id ?? null,
    };
  }

  /** Returns the stored totals with the time up to `current` added. */
  function addElapsedTime(
    current: Heartbeat,
    isProcessStart: boolean,
  ): Pick<Recovery, 'interruption' | 'protectedMs'> {
    const { heartbeat, interruption, protectedMs } = stores.recovery.getState();
    if (!requiresAuthentication(armState)) {
      return { interruption: null, protectedMs: 0 };
    }
    const last = heartbeat ?? current;
    const elapsedMs = getElapsedMs(last, current);
    const wasFrozen =
      !isRinging(armState) && (elapsedMs ?? 0) > FREEZE_THRESHOLD_MS;
    if (!interruption && !isProcessStart && !wasFrozen) {
      return {
        interruption,
        protectedMs:
          protectedMs + (isProtecting(armState) ? (elapsedMs ?? 0) : 0),
      };
    }
    const open =
      interruption ??
      createInterruption(getGapCause(last, current), last.wallTimeMs, 0);
    const sirenMs =
      last.bootCount === current.bootCount
        ? 0
        : Math.min(
            getLockedBootSirenDurationMs(armState),
            current.monotonicTimeMs,
          );
    const durationMs =
      open.durationMs === null || elapsedMs === null
        ? null
        : open.durationMs + elapsedMs - sirenMs;
    return { interruption: { ...open, durationMs }, protectedMs };
  }

  function writeHeartbeat(next: ArmState, isProcessStart = false): void {
    cancelTimer?.();
    const heartbeat = readHeartbeat(platform);
    let { interruption, protectedMs } = addElapsedTime(
      heartbeat,
      isProcessStart,
    );
    armState = next;
    const failureCause = getFailureCause(next);
    if (interruption && endsInterruption(next, readings)) {
      logEvent(stores, interruption);
      interruption = null;
    } else if (!interruption && failureCause) {
      const ageMs = failureCause === 'sensorStalled' ? STALL_TIMEOUT_MS : 0;
      interruption = createInterruption(
        failureCause,
        heartbeat.wallTimeMs - ageMs,
        ageMs,
      );
      protectedMs = Math.max(0, protectedMs - ageMs);
    }
    if (next.state !== 'Disarmed') {
      cancelTimer = clock.startTimer(
        isRinging(next) ? RINGING_INTERVAL_MS : INTERVAL_MS,
        () =>
          runIsolated(errorLog, 'record heartbeat', () =>
            writeHeartbeat(armState),
          ),
      );
    }
    stores.recovery.saveWithRetry({ heartbeat, interruption, protectedMs });
  }

  function hasClockChanged(): boolean {
    const { heartbeat } = stores.recovery.getState();
    const bootTimeMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
    return (
      heartbeat !== null &&
      Math.abs(heartbeat.wallTimeMs - heartbeat.monotonicTimeMs - bootTimeMs) >
        CLOCK_TOLERANCE_MS
    );
  }

  return {
    recordState(next) {
      const previousKey = stateKey;
      stateKey = [
        next.state,
        isProtecting(next),
        getFailureCause(next),
        endsInterruption(next, readings),
      ].join();
      const isIdle = armState.state === 'Disarmed' && next.state === 'Disarmed';
      if (!isIdle && (stateKey !== previousKey || hasClockChanged())) {
        writeHeartbeat(next, previousKey === undefined);
      }
    },
  };
}
