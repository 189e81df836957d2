import { STATIONARY_DURATIONS_MS } from '../../alarm/triggers/accelerometerMonitor';
import { getMotionThresholdG } from '../../alarm/triggers/motionDetector';
import {
  createMovementDetector,
  type MovementDetector,
  type MovementOptions,
  type MovementTrigger,
} from '../../alarm/triggers/movementDetector';
import { createStationaryDetector } from '../../alarm/triggers/stationaryDetector';
import { subscribeWithSupervision } from '../../alarm/triggers/supervisedAccelerometer';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AccelerometerSample } from '../../platform/sensors';
import type { Unsubscribe } from '../../platform/system';

export const PRACTICE_COUNTDOWN_MS = 3000;
export const SAMPLE_TIMEOUT_MS = 2000;
/** Keeps the reading short of the threshold for a movement that the detectors ignore. */
const MAX_UNTRIGGERED_PROGRESS = 0.9;

/** `pending` is after the countdown, until the phone is stationary. A trigger's name means that it fired. */
export type PracticeArmingPhase =
  'countdown' | 'pending' | 'monitoring' | MovementTrigger | 'sensorStalled';

interface PracticeArmingOptions extends MovementOptions {
  onPhaseChange(phase: PracticeArmingPhase): void;
  /** Called for each monitored sample. `readingG` is below the threshold, or Infinity at a trigger. */
  onReading(readingG: number, peakG: number): void;
}

/**
 * Arms the motion and carry detectors as a manual arming does, with no output. The sensor stops
 * when a trigger fires and at `sensorStalled`.
 */
export function startPracticeArming(
  platform: PlatformServices,
  { onPhaseChange, onReading, ...movementOptions }: PracticeArmingOptions,
): () => void {
  const thresholdG = getMotionThresholdG(movementOptions.sensitivity);
  const stationaryDetector = createStationaryDetector(
    STATIONARY_DURATIONS_MS.manual,
  );
  let movementDetector: MovementDetector | undefined;
  let isStationary = false;
  let hasCountdownEnded = false;
  let peakG = 0;

  function handleSample(sample: AccelerometerSample): void {
    if (!movementDetector) {
      isStationary = stationaryDetector.addSample(sample);
      if (isStationary && hasCountdownEnded) {
        startMonitoring();
      }
      return;
    }
    const trigger = movementDetector.addSample(sample);
    const progress = Math.min(
      movementDetector.getProgress(),
      MAX_UNTRIGGERED_PROGRESS,
    );
    const readingG = trigger ? Infinity : progress * thresholdG;
    peakG = Math.max(peakG, readingG);
    onReading(readingG, peakG);
    if (trigger) {
      finishPractice(trigger);
    }
  }

  function handleCountdownEnd(): void {
    hasCountdownEnded = true;
    if (isStationary) {
      startMonitoring();
    } else {
      onPhaseChange('pending');
    }
  }

  function startMonitoring(): void {
    movementDetector = createMovementDetector(
      movementOptions,
      stationaryDetector.getSamples(),
    );
    onPhaseChange('monitoring');
  }

  function finishPractice(phase: PracticeArmingPhase): void {
    stopPractice();
    onPhaseChange(phase);
  }

  function stopPractice(): void {
    cancelCountdown();
    unsubscribe?.();
    unsubscribe = undefined;
  }

  onPhaseChange('countdown');
  const cancelCountdown = platform.clock.startTimer(
    PRACTICE_COUNTDOWN_MS,
    handleCountdownEnd,
  );
  let unsubscribe: Unsubscribe | undefined = subscribeWithSupervision(
    platform,
    {
      stallTimeoutMs: SAMPLE_TIMEOUT_MS,
      onSample: handleSample,
      onStallCheck: isStalled => isStalled && finishPractice('sensorStalled'),
    },
  );
  return stopPractice;
}
