import { runIsolated } from '../../async/runIsolated';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AccelerometerSample } from '../../platform/sensors';
import type { Unsubscribe } from '../../platform/system';

const CHECK_INTERVAL_MS = 1000;
const RESUBSCRIBE_INTERVAL_MS = 5000;

interface SupervisionOptions {
  /** A whole number of seconds without a sample, after which the sensor counts as stalled. */
  stallTimeoutMs: number;
  onSample(sample: AccelerometerSample): void;
  /** Called with true at `stallTimeoutMs`, and with false after each second that had samples. */
  onStallCheck(isStalled: boolean): void;
}

/** Delivers the samples that are finite and have a new timestamp, subscribes again whenever they stop, and reports a stall. */
export function subscribeWithSupervision(
  {
    accelerometer,
    clock,
    errorLog,
  }: Pick<PlatformServices, 'accelerometer' | 'clock' | 'errorLog'>,
  { stallTimeoutMs, onSample, onStallCheck }: SupervisionOptions,
): Unsubscribe {
  let hasNewSample = false;
  let lastTimestampMs: number | undefined;
  let sampleGapMs = 0;
  let unsubscribe: Unsubscribe | undefined;
  let cancelCheck = clock.startTimer(CHECK_INTERVAL_MS, checkSamples);

  function handleSample(sample: AccelerometerSample): void {
    const { timestampMs, x, y, z } = sample;
    if (
      timestampMs !== lastTimestampMs &&
      Number.isFinite(timestampMs + x + y + z)
    ) {
      lastTimestampMs = timestampMs;
      hasNewSample = true;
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
    if (hasNewSample) {
      hasNewSample = false;
      sampleGapMs = 0;
      onStallCheck(false);
      return;
    }
    sampleGapMs += CHECK_INTERVAL_MS;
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
