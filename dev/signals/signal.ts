import type { Vector } from '../../src/alarm/triggers/sampleMath';
import type { AccelerometerSample } from '../../src/platform/sensors';

/** Acceleration in m/s² as a function of time. */
export type Signal = (timeMs: number) => Vector;

/** A detector, which fires by returning a truthy value. */
export interface SampleConsumer {
  addSample(sample: AccelerometerSample): boolean | string | null;
}

export function sampleSignal(
  signal: Signal,
  durationMs: number,
  sampleRateHz = 50,
): AccelerometerSample[] {
  const intervalMs = 1000 / sampleRateHz;
  return Array.from({ length: durationMs / intervalMs }, (_, index) => ({
    timestampMs: index * intervalMs,
    ...signal(index * intervalMs),
  }));
}

export function addSignal(
  samples: AccelerometerSample[],
  signal: Signal,
): AccelerometerSample[] {
  return samples.map(({ timestampMs, x, y, z }) => {
    const offset = signal(timestampMs);
    return { timestampMs, x: x + offset.x, y: y + offset.y, z: z + offset.z };
  });
}

/** Returns the timestamp of the first sample that fires `detector`, or Infinity. */
export function findFirstTriggerMs(
  detector: SampleConsumer,
  samples: AccelerometerSample[],
): number {
  return (
    samples.find(sample => detector.addSample(sample))?.timestampMs ?? Infinity
  );
}
