import {
  createMotionDetector,
  MOTION_BASELINE_MS,
} from '../../alarm/triggers/motionDetector';
import { subscribeWithSupervision } from '../../alarm/triggers/supervisedAccelerometer';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AccelerometerSample } from '../../platform/sensors';
import type { Unsubscribe } from '../../platform/system';

export const PRACTICE_COUNTDOWN_MS = 3000;
export const SAMPLE_TIMEOUT_MS = 2000;

export type PracticeArmingPhase =
  'countdown' | 'monitoring' | 'triggered' | 'sensorStalled';

interface PracticeArmingOptions {
  sensitivity: number;
  onPhaseChange(phase: PracticeArmingPhase): void;
  /** Called for every sample, with its distance from rest and the largest one so far. */
  onReading(deviationG: number, peakG: number): void;
}

/**
 * Arms the motion detector alone, with no output. As in a real arming, the last second of the
 * countdown is the baseline. The sensor stops at `triggered` and at `sensorStalled`.
 */
export function startPracticeArming(
  platform: PlatformServices,
  { sensitivity, onPhaseChange, onReading }: PracticeArmingOptions,
): () => void {
  const detector = createMotionDetector(sensitivity);
  let unsubscribe: Unsubscribe | undefined;

  let peakG = 0;
  const cancelTimer = platform.clock.startTimer(
    PRACTICE_COUNTDOWN_MS - MOTION_BASELINE_MS,
    () => {
      unsubscribe = subscribeWithSupervision(platform, {
        stallTimeoutMs: SAMPLE_TIMEOUT_MS,
        onSample: handleSample,
        onStallCheck: isStalled => isStalled && finishPractice('sensorStalled'),
      });
    },
  );

  function handleSample(sample: AccelerometerSample): void {
    const hadBaseline = detector.hasBaseline();
    const isMotionDetected = detector.addSample(sample);
    const deviationG = detector.getDeviationG();
    peakG = Math.max(peakG, deviationG);
    onReading(deviationG, peakG);
    if (isMotionDetected) {
      finishPractice('triggered');
    } else if (detector.hasBaseline() && !hadBaseline) {
      onPhaseChange('monitoring');
    }
  }

  function finishPractice(phase: PracticeArmingPhase): void {
    stopPractice();
    onPhaseChange(phase);
  }

  function stopPractice(): void {
    cancelTimer();
    unsubscribe?.();
    unsubscribe = undefined;
  }

  onPhaseChange('countdown');
  return stopPractice;
}
