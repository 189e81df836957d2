import { runIsolated } from '../../async/runIsolated';
import type { DeviceState } from '../../platform/device';
import type { CancelTimer } from '../../platform/time';
import { subscribeToDeviceState } from '../deviceState';
import type {
  Effect,
  EngineContext,
  StopEffect,
} from '../engine/EngineContext';

/** Android reports the cause of a wake up to this long before or after the screen turns on. */
const WAKE_CAUSE_WINDOW_MS = 1000;
const CLOCK_ALARM_TOLERANCE_MS = 10_000;

/** A call, a clock alarm or a change of power turns the screen on without a touch. */
function hasWakeCause(
  current: DeviceState,
  previous: DeviceState,
  wallTimeMs: number,
): boolean {
  return (
    [current, previous].some(
      ({ callState, isAlarmAudioPlaying, nextClockAlarmMs }) =>
        callState === 'ringing' ||
        callState === 'active' ||
        isAlarmAudioPlaying ||
        (nextClockAlarmMs !== null &&
          Math.abs(wallTimeMs - nextClockAlarmMs) <= CLOCK_ALARM_TOLERANCE_MS),
    ) ||
    current.callState !== previous.callState ||
    current.isPluggedIn !== previous.isPluggedIn
  );
}

function startScreenMonitor({ platform, dispatch }: EngineContext): StopEffect {
  const { clock } = platform;
  let lastCauseMs = -Infinity;
  let cancelFiring: CancelTimer | undefined;

  function cancelPendingFiring(): void {
    cancelFiring?.();
    cancelFiring = undefined;
  }

  function fireUnlessExplained(previous: DeviceState): void {
    cancelFiring = undefined;
    // Before Android 12 the audio mode is polled, so its event can be late.
    const current = platform.deviceMonitor.getState();
    if (!hasWakeCause(current, previous, clock.getWallTimeMs())) {
      dispatch({ type: 'triggerFired', trigger: 'screen' });
    }
  }

  const unsubscribe = subscribeToDeviceState(platform, (current, previous) => {
    const timeMs = clock.getMonotonicTimeMs();
    if (hasWakeCause(current, previous, clock.getWallTimeMs())) {
      lastCauseMs = timeMs;
      cancelPendingFiring();
    } else if (
      current.isScreenOn &&
      !previous.isScreenOn &&
      timeMs - lastCauseMs > WAKE_CAUSE_WINDOW_MS
    ) {
      cancelFiring ??= clock.startTimer(WAKE_CAUSE_WINDOW_MS, () =>
        runIsolated(platform.errorLog, 'check wake cause', () =>
          fireUnlessExplained(current),
        ),
      );
    }
  });
  return () => {
    unsubscribe();
    cancelPendingFiring();
  };
}

/** Fires when the screen turns on with no cause that the app can see. */
export function createScreenMonitor(context: EngineContext): Effect {
  return {
    name: 'screen monitor',
    isNeeded: ({ state, activeTriggers }) =>
      state === 'Armed' && activeTriggers.includes('screen'),
    startEffect: () => startScreenMonitor(context),
  };
}
