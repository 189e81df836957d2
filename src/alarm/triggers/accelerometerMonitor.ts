import type { AccelerometerSample } from '../../platform/sensors';
import type { Unsubscribe } from '../../platform/system';
import type { ArmState } from '../../store/schemas/armState';
import {
  reportProblem,
  reportReading,
  type Effect,
  type EngineContext,
} from '../engine/EngineContext';
import {
  isTriggered,
  needsAccelerometer,
} from '../stateMachine/statePredicates';
import {
  createMovementDetector,
  type MovementDetector,
} from './movementDetector';
import { createStationaryDetector } from './stationaryDetector';
import { subscribeWithSupervision } from './supervisedAccelerometer';

export const STALL_TIMEOUT_MS = 10_000;
/** How long the phone must be stationary before Motion starts. */
export const STATIONARY_DURATIONS_MS = { manual: 1000, automatic: 5000 };

/** Until Motion is active, samples decide whether the phone is stationary. That interval then is its baseline. */
function startDetection(
  context: EngineContext,
  { settings, startMode }: ArmState,
): Unsubscribe {
  const { platform, stores, readings, dispatch } = context;
  const durationMs = STATIONARY_DURATIONS_MS[startMode];
  let stationaryDetector = createStationaryDetector(durationMs);
  let movementDetector: MovementDetector | undefined;

  function resetStationaryDetector(): void {
    stationaryDetector = createStationaryDetector(durationMs);
    readings.isStationary = false;
  }

  function handleSample(sample: AccelerometerSample): void {
    const { activeTriggers } = stores.armState.getState();
    if (!activeTriggers.includes('motion')) {
      movementDetector = undefined;
      reportReading(
        context,
        'isStationary',
        stationaryDetector.addSample(sample),
      );
      return;
    }
    if (!movementDetector) {
      movementDetector = createMovementDetector(
        {
          sensitivity: settings.sensitivity,
          detectsCarry: activeTriggers.includes('carry'),
        },
        stationaryDetector.getSamples(),
      );
      resetStationaryDetector();
    }
    const trigger = movementDetector.addSample(sample);
    if (trigger) {
      dispatch({ type: 'triggerFired', trigger });
    }
  }

  const unsubscribe = subscribeWithSupervision(platform, {
    stallTimeoutMs: STALL_TIMEOUT_MS,
    onSample: handleSample,
    // The owner may move the phone during a gap, so earlier samples must not start Motion.
    onSampleGap: resetStationaryDetector,
    onStallCheck: isStalled =>
      reportProblem(context, 'motionNotWorking', isStalled),
  });
  return () => {
    unsubscribe();
    readings.isStationary = false;
  };
}

/** The Motion and Carried away triggers. */
export function createAccelerometerMonitor(context: EngineContext): Effect {
  const { clock } = context.platform;
  return {
    name: 'accelerometer monitor',
    isNeeded: armState =>
      !isTriggered(armState) && needsAccelerometer(armState),
    startEffect(armState) {
      let stopDetection: Unsubscribe | undefined;
      const cancelStart = clock.startTimer(
        Math.max(0, armState.motionStartMs - clock.getMonotonicTimeMs()),
        () => {
          stopDetection = startDetection(context, armState);
        },
      );
      return () => {
        cancelStart();
        stopDetection?.();
      };
    },
  };
}
