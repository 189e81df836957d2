import { runIsolated } from '../../async/runIsolated';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AccelerometerSample } from '../../platform/sensors';
import type { Unsubscribe } from '../../platform/system';
import { createStepTimer } from './sampleMath';

const CHECK_INTERVAL_MS = 1000;
/** A failed sensor can still answer each subscription with one sample. */
const MIN_SAMPLE_COUNT_PER_CHECK = 2;
const RESUBSCRIBE_INTERVAL_MS = 5000;

interface SupervisionOptions {
  /** A whole number of seconds without a sample, after which the sensor counts as stalled. */
  stallTimeoutMs: number;
  onSample(sample: AccelerometerSample): void;
  /** Called after each second without samples. */
  onSampleGap?(): void;
  /** Called with true at `stallTimeoutMs`, and with false after each second that had samples. */
  onStallCheck(isStalled: boolean): void;
}

/** Delivers the samples that the detectors accept, subscribes again whenever they stop, and reports a stall. */
export function subscribeWithSupervision(
  {
    accelerometer,
    clock,
    errorLog,
  }: Pick<PlatformServices, 'accelerometer' | 'clock' | 'errorLog'>,
  { stallTimeoutMs, onSample, onSampleGap, onStallCheck }: SupervisionOptions,
): Unsubscribe {
  const getStepMs = createStepTimer();
  let sampleCount = 0;
  let sampleGapMs = 0;
  let unsubscribe: Unsubscribe | undefined;
  let cancelCheck = clock.startTimer(CHECK_INTERVAL_MS, checkSamples);

  function handleSample(sample: AccelerometerSample): void {
    if (getStepMs(sample) !== null) {
      sampleCount += 1;
      onSample(sample);
    }
  }

  function renewSubscription(): void {
    runIsolated(errorLog, 'subscribe to accelerometer', () => {
      unsubscribe?.();
      unsubscribe = accelerometer.subscribe(handleSample);
    });
  }

  function checkSamples(): void {
    cancelCheck = clock.startTimer(CHECK_INTERVAL_MS, checkSamples);
    const isDelivering = sampleCount >= MIN_SAMPLE_COUNT_PER_CHECK;
    sampleCount = 0;
    if (isDelivering) {
      sampleGapMs = 0;
      onStallCheck(false);
      return;
    }
    sampleGapMs += CHECK_INTERVAL_MS;
    onSampleGap?.();
    if (sampleGapMs % RESUBSCRIBE_INTERVAL_MS === 0) {
      renewSubscription();
    }
    if (sampleGapMs === stallTimeoutMs) {
      onStallCheck(true);
    }
  }

  renewSubscription();
  return () => {
    cancelCheck();
    unsubscribe?.();
  };
}
