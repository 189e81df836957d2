import { runIsolated } from '../../async/runIsolated';
import type { DeviceState } from '../../platform/device';
import type { AccelerometerSample } from '../../platform/sensors';
import type { Unsubscribe } from '../../platform/system';
import type { CancelTimer } from '../../platform/time';
import { isPhoneInUse, subscribeToDeviceState } from '../deviceState';
import type {
  Effect,
  EngineContext,
  StopEffect,
} from '../engine/EngineContext';
import { createMotionDetector, getMotionThresholdG } from './motionDetector';

export const REST_DURATION_MS = 5000;

function waitForRest(
  { platform, dispatch }: EngineContext,
  sensitivity: number,
): StopEffect {
  const startRestTimer = (): CancelTimer =>
    platform.clock.startTimer(REST_DURATION_MS, () =>
      dispatch({ type: 'phoneSettled' }),
    );
  const thresholdG = getMotionThresholdG(sensitivity);
  let detector = createMotionDetector(sensitivity);
  let cancelRestTimer = startRestTimer();
  let unsubscribe: Unsubscribe | undefined;

  function handleSample(sample: AccelerometerSample): void {
    detector.addSample(sample);
    // The detector's own result discounts periodic motion, but a phone on a walk is not at rest.
    if (detector.getDeviationG() > thresholdG) {
      detector = createMotionDetector(sensitivity);
      cancelRestTimer();
      cancelRestTimer = startRestTimer();
    }
  }

  // Without samples the timer runs out, so that the other triggers still start.
  runIsolated(platform.errorLog, 'subscribe to accelerometer', () => {
    unsubscribe = platform.accelerometer.subscribe(handleSample);
  });
  return () => {
    cancelRestTimer();
    unsubscribe?.();
  };
}

/** Ends a deferred start once the phone is out of use and at rest. */
export function createDeferredStartMonitor(context: EngineContext): Effect {
  const { deviceMonitor } = context.platform;
  return {
    name: 'deferred start monitor',
    isNeeded: armState => armState.isStartDeferred,
    startEffect({ settings }) {
      let stopWaiting: StopEffect | undefined;
      function handleDeviceState(device: DeviceState): void {
        if (isPhoneInUse(device)) {
          stopWaiting?.();
          stopWaiting = undefined;
        } else {
          stopWaiting ??= waitForRest(context, settings.sensitivity);
        }
      }
      handleDeviceState(deviceMonitor.getState());
      const unsubscribe = subscribeToDeviceState(
        context.platform,
        handleDeviceState,
      );
      return () => {
        unsubscribe();
        stopWaiting?.();
      };
    },
  };
}
