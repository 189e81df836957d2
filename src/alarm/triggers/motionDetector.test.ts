import fc from 'fast-check';
import {
  createKnock,
  createRestSamples,
  createTilt,
  createWhiteNoise,
} from '../../../dev/signals/basicSignals';
import {
  addToRest,
  createNoisyCopies,
  createPush,
  detectsMotion,
  findTriggerMs,
  HIGH,
  INVALID_SAMPLE_FIELDS,
  LOW,
  MEDIUM,
  PICKUP,
} from '../../../dev/signals/detectorFixtures';
import {
  createCallVibrations,
  createMotorVibration,
} from '../../../dev/signals/motorVibration';
import { addSignal, sampleSignal } from '../../../dev/signals/signal';
import type { AccelerometerSample } from '../../platform/sensors';
import { createMotionDetector, getMotionThresholdG } from './motionDetector';

function createDetectorAt(timeMs: number, samples: AccelerometerSample[]) {
  const detector = createMotionDetector(MEDIUM);
  samples
    .filter(sample => sample.timestampMs <= timeMs)
    .forEach(detector.addSample);
  return detector;
}

describe('getMotionThresholdG', () => {
  it.each([
    [0.54, 1],
    [0.3, 5],
    [0.06, 9],
  ])('returns %d g when sensitivity is %d', (expectedG, sensitivity) => {
    expect(getMotionThresholdG(sensitivity)).toBeCloseTo(expectedG, 6);
  });

  it.each([0, 10, 4.5, NaN])('throws when sensitivity is %d', sensitivity => {
    expect(() => getMotionThresholdG(sensitivity)).toThrow(
      `sensitivity must be an integer from 1 to 9, received ${sensitivity}`,
    );
  });
});

describe('baseline', () => {
  const pushedSamples = addToRest(
    createPush({ startMs: 6000, durationMs: 200 }),
  );

  it('is complete 1 s after the first sample', () => {
    const samples = pushedSamples.filter(sample => sample.timestampMs >= 4980);

    expect(findTriggerMs(samples)).toBe(6160);
  });

  it('is incomplete during the first second', () => {
    const samples = pushedSamples.filter(sample => sample.timestampMs >= 5200);

    expect(detectsMotion(samples)).toBe(false);
  });
});

describe('getDeviationG', () => {
  it('returns 0 until there is a baseline', () => {
    const samples = addToRest(createPush({ startMs: 500 }));

    expect(createDetectorAt(900, samples).getDeviationG()).toBe(0);
  });

  it('returns the distance of the latest sample from the baseline', () => {
    const samples = addToRest(createPush({ amplitudeG: 0.2 }));

    expect(createDetectorAt(2000, samples).getDeviationG()).toBeCloseTo(0.2, 1);
  });
});

describe.each([1, LOW, MEDIUM, HIGH, 9])('at sensitivity %d', sensitivity => {
  const thresholdG = getMotionThresholdG(sensitivity);

  it.each(['x', 'y', 'z'] as const)(
    'fires at the first sample after 150 ms above the threshold on %s',
    axis => {
      const push = createPush({ axis, amplitudeG: thresholdG + 0.01 });

      expect(findTriggerMs(addToRest(push), sensitivity)).toBe(2160);
    },
  );

  it('ignores a deviation just below the threshold', () => {
    const push = createPush({ axis: 'z', amplitudeG: thresholdG - 0.01 });

    expect(detectsMotion(addToRest(push), sensitivity)).toBe(false);
  });

  it('ignores a knock on the table', () => {
    expect(detectsMotion(addToRest(createKnock(2000)), sensitivity)).toBe(
      false,
    );
  });

  it('fires on a tilt that takes 10 s', () => {
    const tilt = createTilt({
      startMs: 2000,
      durationMs: 10000,
      angleDegrees: 35,
    });

    expect(detectsMotion(sampleSignal(tilt, 12000), sensitivity)).toBe(true);
  });
});

describe('duration', () => {
  it('ignores any pulse shorter than 150 ms', () => {
    const pulseArbitrary = fc.record({
      axis: fc.constantFrom('x', 'y', 'z'),
      amplitudeG: fc.double({ min: -8, max: 8, noNaN: true }),
      durationMs: fc.integer({ min: 1, max: 149 }),
    });

    fc.assert(
      fc.property(pulseArbitrary, pulse => {
        expect(detectsMotion(addToRest(createPush(pulse)), HIGH)).toBe(false);
      }),
    );
  });

  it('restarts after one sample below the threshold', () => {
    const samples = addToRest(
      createPush({ startMs: 2000, durationMs: 140 }),
      createPush({ startMs: 2160, durationMs: 140 }),
    );

    expect(detectsMotion(samples)).toBe(false);
  });
});

describe.each([20, 100, 200])('at a sample rate of %d Hz', sampleRateHz => {
  const restSamples = createRestSamples(6000, sampleRateHz);

  it('fires after 150 ms above the threshold', () => {
    expect(findTriggerMs(addSignal(restSamples, createPush()))).toBe(2150);
  });

  it('ignores a knock on the table', () => {
    expect(detectsMotion(addSignal(restSamples, createKnock(2000)), HIGH)).toBe(
      false,
    );
  });

  it('ignores the vibration motor', () => {
    const vibration = createMotorVibration({
      frequencyHz: 200,
      driftHz: 3,
      startMs: 2000,
    });

    expect(detectsMotion(addSignal(restSamples, vibration), HIGH)).toBe(false);
  });
});

describe('irregular samples', () => {
  function removeSamplesBetween(
    samples: AccelerometerSample[],
    startMs: number,
    endMs: number,
  ) {
    return samples.filter(
      ({ timestampMs }) => timestampMs <= startMs || timestampMs >= endMs,
    );
  }

  it('ignores two spikes on either side of a gap', () => {
    const samples = addToRest(createPush({ amplitudeG: 2 }));

    expect(detectsMotion(removeSamplesBetween(samples, 2000, 2980))).toBe(
      false,
    );
  });

  it('fires when the phone was moved during a gap', () => {
    const samples = sampleSignal(PICKUP, 8200);

    expect(detectsMotion(removeSamplesBetween(samples, 2000, 8000))).toBe(true);
  });

  it.each(INVALID_SAMPLE_FIELDS)(
    'keeps detecting after a sample with %s',
    (_, invalidFields) => {
      const samples = addToRest(createPush());
      samples[75] = { ...samples[75], ...invalidFields };

      expect(findTriggerMs(samples)).toBe(2160);
    },
  );

  it('keeps its baseline through samples with a constant timestamp', () => {
    const samples = addToRest(createPush());
    const stalledSamples = Array(500).fill({
      timestampMs: 500,
      x: 5,
      y: 5,
      z: 5,
    });

    expect(findTriggerMs(samples.toSpliced(26, 0, ...stalledSamples))).toBe(
      2160,
    );
  });
});

describe.each([0.12, 0.15, 0.18])('with sensor noise of %d m/s²', noise => {
  it('fires on a level push of 0.5 g for 400 ms', () => {
    const samples = addToRest(createPush({ durationMs: 400, amplitudeG: 0.5 }));

    expect(
      createNoisyCopies(samples, noise).map(copy => detectsMotion(copy)),
    ).not.toContain(false);
  });

  it('fires on a tilt of 2° a second by 22°', () => {
    const tilt = createTilt({
      startMs: 2000,
      durationMs: 11_000,
      angleDegrees: 22,
    });
    const copies = createNoisyCopies(sampleSignal(tilt, 13_000), noise);

    expect(copies.map(copy => detectsMotion(copy))).not.toContain(false);
  });

  it('ignores the vibration motor', () => {
    const clips = createCallVibrations(2000).map((vibration, seed) =>
      addToRest(vibration, createWhiteNoise(noise, seed)),
    );

    expect(clips.map(clip => detectsMotion(clip, HIGH))).not.toContain(true);
  });
});
