import type { DeviceState } from '../../platform/device';
import type { CancelTimer } from '../../platform/time';
import {
  isSecureUnlock,
  readDeviceState,
  subscribeToDeviceState,
} from '../deviceState';
import type {
  Effect,
  EngineContext,
  StopEffect,
} from '../engine/EngineContext';
import { handleSecureUnlock } from '../pin/unlockMonitor';
import { isMonitoring } from '../stateMachine/statePredicates';

/** Android can report a call or a clock alarm after the screen has turned on for it. */
const WAKE_REASON_DELAY_MS = 1000;
const CLOCK_ALARM_TOLERANCE_MS = 10_000;

function startScreenMonitor(context: EngineContext): StopEffect {
  const { platform } = context;
  const { clock } = platform;
  let cancelPendingCheck: CancelTimer | undefined;
  // A clock alarm that goes off is at once replaced by the following one in `nextClockAlarmMs`.
  let replacedClockAlarmMs: number | null = null;

  function hasWakeReason(device: DeviceState): boolean {
    const isClockAlarmDue = [
      replacedClockAlarmMs,
      device.nextClockAlarmMs,
    ].some(
      alarmMs =>
        alarmMs !== null &&
        Math.abs(clock.getWallTimeMs() - alarmMs) <= CLOCK_ALARM_TOLERANCE_MS,
    );
    return (
      device.callState !== 'idle' ||
      device.isAlarmAudioPlaying ||
      isClockAlarmDue
    );
  }

  function checkWakeReason(): void {
    cancelPendingCheck = undefined;
    if (!hasWakeReason(readDeviceState(platform))) {
      context.dispatch({ type: 'triggerFired', trigger: 'screen' });
    }
  }

  const unsubscribe = subscribeToDeviceState(platform, (current, previous) => {
    if (
      previous.nextClockAlarmMs !== null &&
      previous.nextClockAlarmMs !== current.nextClockAlarmMs
    ) {
      replacedClockAlarmMs = previous.nextClockAlarmMs;
    }
    if (!previous.isScreenOn && current.isScreenOn && !hasWakeReason(current)) {
      cancelPendingCheck ??= clock.startTimer(
        WAKE_REASON_DELAY_MS,
        checkWakeReason,
      );
    }
    // A fingerprint wakes and unlocks the phone within the delay; that unlock must still count.
    if (cancelPendingCheck && isSecureUnlock(previous, current)) {
      cancelPendingCheck();
      checkWakeReason();
      handleSecureUnlock(context);
    }
  });
  return () => {
    unsubscribe();
    cancelPendingCheck?.();
  };
}

/** Fires when the screen turns on, unless a call or a clock alarm turned it on. */
export function createScreenMonitor(context: EngineContext): Effect {
  return {
    name: 'screen monitor',
    isNeeded: armState =>
      isMonitoring(armState) && armState.activeTriggers.includes('screen'),
    startEffect: () => startScreenMonitor(context),
  };
}
