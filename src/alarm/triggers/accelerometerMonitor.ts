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
import { createMovementDetector } from './movementDetector';
import { createStationaryDetector } from './stationaryDetector';
import { subscribeWithSupervision } from './supervisedAccelerometer';

export const STALL_TIMEOUT_MS = 10_000;
/** How long the phone must be stationary before Motion starts. */
export const STATIONARY_DURATIONS_MS = { manual: 1000, automatic: 5000 };

/** Until Motion is active, samples decide whether the phone is stationary. That interval then is its baseline. */
function createSampleHandler(
  context: EngineContext,
  { settings, startMode }: ArmState,
): (sample: AccelerometerSample) => void {
  const durationMs = STATIONARY_DURATIONS_MS[startMode];
  let stationaryDetector = createStationaryDetector(durationMs);
  let movementDetector: ReturnType<typeof createMovementDetector> | undefined;

  return sample => {
    if (!context.stores.armState.getState().activeTriggers.includes('motion')) {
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
          detectsCarry: settings.triggers.carry,
        },
        stationaryDetector.getSamples(),
      );
      stationaryDetector = createStationaryDetector(durationMs);
      context.readings.isStationary = false;
    }
    const trigger = movementDetector.addSample(sample);
    if (trigger) {
      context.dispatch({ type: 'triggerFired', trigger });
    }
  };
}

/** The Motion and Carried away triggers. */
export function createAccelerometerMonitor(context: EngineContext): Effect {
  const { platform, readings } = context;
  return {
    name: 'accelerometer monitor',
    isNeeded: armState =>
      !isTriggered(armState) && needsAccelerometer(armState),
    startEffect(armState) {
      let unsubscribe: Unsubscribe | undefined;
      const cancelStart = platform.clock.startTimer(
        Math.max(
          0,
          armState.motionStartMs - platform.clock.getMonotonicTimeMs(),
        ),
        () => {
          unsubscribe = subscribeWithSupervision(platform, {
            stallTimeoutMs: STALL_TIMEOUT_MS,
            onSample: createSampleHandler(context, armState),
            onStallCheck: isStalled =>
              reportProblem(context, 'motionNotWorking', isStalled),
          });
        },
      );
      return () => {
        cancelStart();
        unsubscribe?.();
        readings.isStationary = false;
      };
    },
  };
}
