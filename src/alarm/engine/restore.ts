import { runIsolated } from '../../async/runIsolated';
import { readDeviceState } from '../deviceState';
import { restoreAlarmVolume } from '../outputs/volumeLock';
import { hasCoverageGap } from '../schedule/occurrences';
import type { AlarmInput } from '../stateMachine/AlarmInput';
import {
  canStopOnUnlock,
  isSirenAudible,
} from '../stateMachine/statePredicates';
import type { EngineContext } from './EngineContext';
import { getElapsedMs, readHeartbeat } from './heartbeat';

/** Restores the state that the previous process stored. */
export function restoreStoredState(context: EngineContext): void {
  const { platform, stores, dispatch } = context;
  const stored = stores.armState.getState();
  const current = readHeartbeat(platform);
  const last = stores.recovery.getState().heartbeat ?? current;
  const hasRebooted =
    (stored.bootCount ?? last.bootCount) !== current.bootCount;
  const downtimeMs =
    last.bootCount === current.bootCount ? null : getElapsedMs(last, current);
  const rebootShiftMs =
    downtimeMs === null
      ? null
      : current.monotonicTimeMs - downtimeMs - last.monotonicTimeMs;
  const inputs: AlarmInput[] = [
    {
      type: 'processStarted',
      hasPin: stores.pin.getState().credential !== null,
      hasRebooted,
      monotonicShiftMs: hasRebooted ? rebootShiftMs : 0,
      hasScheduleEnded:
        stored.isScheduled &&
        hasCoverageGap(
          stores.schedule.getState().rules,
          last.wallTimeMs,
          current.wallTimeMs,
          platform.clock,
        ),
    },
  ];
  // With a secure lock, this process starts only once the owner has unlocked the phone.
  if (
    hasRebooted &&
    canStopOnUnlock(stored) &&
    readDeviceState(platform).isDeviceSecure
  ) {
    inputs.push({ type: 'authenticated', method: 'deviceUnlock' });
  }
  dispatch(...inputs);
  if (!isSirenAudible(stores.armState.getState())) {
    runIsolated(platform.errorLog, 'restore alarm volume', () =>
      restoreAlarmVolume(context),
    );
  }
}
