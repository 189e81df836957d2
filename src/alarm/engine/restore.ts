import { runIsolated } from '../../async/runIsolated';
import type { DeviceState } from '../../platform/device';
import type { ArmState } from '../../store/schemas/armState';
import { restoreAlarmVolume } from '../outputs/volumeLock';
import { hasCoverageGap } from '../schedule/occurrences';
import type { AlarmInput } from '../stateMachine/AlarmInput';
import {
  isSirenAudible,
  isTriggered,
  requiresAuthentication,
} from '../stateMachine/statePredicates';
import type { EngineContext } from './EngineContext';
import { getElapsedMs, readHeartbeat } from './heartbeat';

/** Whether an unlock that stop on unlock counts happened while no process was running. */
function hasMissedUnlock(
  stored: ArmState,
  hasRebooted: boolean,
  device: DeviceState,
): boolean {
  if (!device.isDeviceSecure) {
    return false;
  }
  // After a reboot, this process starts only once the owner has unlocked the phone.
  return hasRebooted
    ? isTriggered(stored)
    : stored.wasDeviceLocked && !device.isKeyguardLocked;
}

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
  if (requiresAuthentication(stored) && stored.settings.stopOnUnlock) {
    // The fallback of readDeviceState would read as an unlock.
    runIsolated(platform.errorLog, 'check for a missed unlock', () => {
      if (
        hasMissedUnlock(stored, hasRebooted, platform.deviceMonitor.getState())
      ) {
        inputs.push({ type: 'authenticated', method: 'deviceUnlock' });
      }
    });
  }
  dispatch(...inputs);
  if (!isSirenAudible(stores.armState.getState())) {
    runIsolated(platform.errorLog, 'restore alarm volume', () =>
      restoreAlarmVolume(context),
    );
  }
}
