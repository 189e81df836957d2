import {
  createNoise,
  createTilt,
  getGravity,
  getSineValue,
  NO_ACCELERATION,
} from '../../../dev/signals/basicSignals';
import {
  addToRest,
  createLevelCarry,
  createNoisyCopies,
  INVALID_SAMPLE_FIELDS,
  REST_SAMPLES,
} from '../../../dev/signals/detectorFixtures';
import { createMotorSweep } from '../../../dev/signals/motorVibration';
import {
  addSignal,
  findFirstTriggerMs,
  sampleSignal,
  type Signal,
} from '../../../dev/signals/signal';
import type { AccelerometerSample } from '../../platform/sensors';
import { createStationaryDetector } from './stationaryDetector';

const WALK: Signal = timeMs => ({
  x: getSineValue(0.9, timeMs),
  y: 0,
  z: 3 * getSineValue(1.8, timeMs),
});

describe.each([1000, 5000])('with durationMs %d', durationMs => {
  function findStationaryMs(samples: AccelerometerSample[]) {
    return findFirstTriggerMs(createStationaryDetector(durationMs), samples);
  }

  it('is true after exactly durationMs at rest', () => {
    expect(findStationaryMs(REST_SAMPLES)).toBe(durationMs);
  });

  it('is true at most durationMs after a walk stops', () => {
    const samples = addToRest(timeMs =>
      timeMs <= 2100 ? WALK(timeMs) : NO_ACCELERATION,
    );

    expect(findStationaryMs(samples)).toBeLessThanOrEqual(2100 + durationMs);
  });

  it('is true durationMs after the phone is laid down', () => {
    const layDown = createTilt({
      startMs: 0,
      durationMs: 2000,
      angleDegrees: 50,
    });
    const stationaryMs = findStationaryMs(sampleSignal(layDown, 8000));

    expect(stationaryMs).toBeGreaterThan(1700 + durationMs);
    expect(stationaryMs).toBeLessThanOrEqual(2000 + durationMs);
  });

  it('is true on a steady ride', () => {
    expect(findStationaryMs(addToRest(createNoise(0.5)))).toBe(durationMs);
  });

  it('is true with sensor noise of 0.18 m/s²', () => {
    const timesMs = createNoisyCopies(REST_SAMPLES, 0.18).map(findStationaryMs);

    expect(Math.max(...timesMs)).toBe(durationMs);
  });

  it('is true while the motor runs, at every frequency', () => {
    const timesMs = createMotorSweep({ startMs: 0 }).map(vibration =>
      findStationaryMs(addToRest(vibration)),
    );

    expect(Math.max(...timesMs)).toBe(durationMs);
  });

  it.each([
    ['a walk', WALK],
    ['a level carry', createLevelCarry(0)],
  ])('is false during %s', (_, signal) => {
    expect(findStationaryMs(addToRest(signal))).toBe(Infinity);
  });

  it('is false during a walk while the motor runs', () => {
    const timesMs = createMotorSweep({ startMs: 0 }).map(vibration =>
      findStationaryMs(addToRest(WALK, vibration)),
    );

    expect(Math.min(...timesMs)).toBe(Infinity);
  });

  it('is false while the timestamp is constant', () => {
    const samples = REST_SAMPLES.map(sample => ({ ...sample, timestampMs: 0 }));

    expect(findStationaryMs(samples)).toBe(Infinity);
  });

  it('is false for two samples on either side of a gap', () => {
    const samples = [0, 60_000].map(timestampMs => ({
      timestampMs,
      ...getGravity(),
    }));

    expect(findStationaryMs(samples)).toBe(Infinity);
  });

  it.each(INVALID_SAMPLE_FIELDS)(
    'is not delayed by a sample with %s',
    (_, invalidFields) => {
      const samples = REST_SAMPLES.with(10, {
        ...REST_SAMPLES[10],
        ...invalidFields,
      });

      expect(findStationaryMs(samples)).toBeLessThanOrEqual(durationMs);
    },
  );

  it('becomes false when the phone moves again', () => {
    const detector = createStationaryDetector(durationMs);
    const samples = addSignal(REST_SAMPLES, timeMs =>
      timeMs > 7500 ? WALK(timeMs) : NO_ACCELERATION,
    );

    expect(samples.map(detector.addSample).at(-1)).toBe(false);
  });

  it('returns the samples of the last durationMs', () => {
    const detector = createStationaryDetector(durationMs);
    REST_SAMPLES.forEach(detector.addSample);

    expect(detector.getSamples()).toEqual(
      REST_SAMPLES.slice(-(durationMs / 20 + 1)),
    );
  });
});

describe('a tilted phone', () => {
  const TILTED_SAMPLES = sampleSignal(() => getGravity(50), 8000);

  it('is stationary after 1000 ms when it is quiet', () => {
    expect(
      findFirstTriggerMs(createStationaryDetector(1000), TILTED_SAMPLES),
    ).toBe(1000);
  });

  it('is stationary only after 3000 ms with a tremor', () => {
    const samples = addSignal(TILTED_SAMPLES, createNoise(0.1));
    expect(
      findFirstTriggerMs(createStationaryDetector(1000), samples),
    ).toBeCloseTo(3000, -2);
  });
});
