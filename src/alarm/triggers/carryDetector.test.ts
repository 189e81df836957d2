import {
  createNoise,
  createRestSamples,
  getGravity,
} from '../../../dev/signals/basicSignals';
import {
  addToRest,
  createLevelCarry,
  createNoisyCopies,
  createPush,
  HIGH,
  INVALID_SAMPLE_FIELDS,
  LOW,
  MEDIUM,
  REST_SAMPLES,
} from '../../../dev/signals/detectorFixtures';
import { createCallVibrations } from '../../../dev/signals/motorVibration';
import {
  addSignal,
  findFirstTriggerMs,
  sampleSignal,
} from '../../../dev/signals/signal';
import {
  createDeskBumps,
  createMattressBounces,
  createRepeatedKnock,
} from '../../../dev/signals/surfaceDisturbances';
import type { AccelerometerSample } from '../../platform/sensors';
import { createCarryDetector } from './carryDetector';

const CARRY_START_MS = 2000;
const CARRY_SAMPLES = addToRest(createLevelCarry(CARRY_START_MS));

function findCarryMs(samples: AccelerometerSample[], sensitivity = MEDIUM) {
  return findFirstTriggerMs(createCarryDetector(sensitivity), samples);
}

function countCarries(clips: AccelerometerSample[][], sensitivity = MEDIUM) {
  return clips.filter(samples => findCarryMs(samples, sensitivity) < Infinity)
    .length;
}

describe('a level carry', () => {
  it.each([
    [3500, 1],
    [3000, LOW],
    [1500, MEDIUM],
    [1500, 9],
  ])('fires just after %d ms at sensitivity %d', (durationMs, sensitivity) => {
    const latencyMs = findCarryMs(CARRY_SAMPLES, sensitivity) - CARRY_START_MS;

    expect(latencyMs).toBeGreaterThanOrEqual(durationMs);
    expect(latencyMs).toBeLessThan(durationMs + 500);
  });

  it.each([20, 100, 200])('fires at a sample rate of %d Hz', sampleRateHz => {
    const samples = addSignal(
      createRestSamples(5000, sampleRateHz),
      createLevelCarry(),
    );

    expect(countCarries([samples])).toBe(1);
  });

  it.each([0.01, 0.15, 0.18])('fires with sensor noise of %d m/s²', noise => {
    const clips = createNoisyCopies(CARRY_SAMPLES, noise);

    expect(countCarries(clips)).toBe(clips.length);
  });

  it('fires although the hand pauses every second', () => {
    const carry = createLevelCarry();
    const samples = addToRest(timeMs =>
      carry(timeMs % 1400 < 1000 ? timeMs : 0),
    );

    expect(countCarries([samples])).toBe(1);
  });

  it('fires 3 s after a touch during the first second', () => {
    const touch = createPush({
      startMs: 600,
      durationMs: 200,
      amplitudeG: 0.05,
    });

    expect(countCarries([addToRest(touch, createLevelCarry(3800))])).toBe(1);
  });

  it('is ignored when the phone has never been still', () => {
    expect(countCarries([addToRest(createLevelCarry(0))])).toBe(0);
  });

  it.each(INVALID_SAMPLE_FIELDS)(
    'fires after a sample with %s',
    (_, invalidFields) => {
      const samples = CARRY_SAMPLES.with(75, {
        ...CARRY_SAMPLES[75],
        ...invalidFields,
      });

      expect(findCarryMs(samples)).toBeLessThan(CARRY_START_MS + 2000);
    },
  );
});

describe('a phone that stays on its surface', () => {
  it.each([
    ['a mattress bounce of 1 s', MEDIUM, createMattressBounces(2000, 1000)],
    ['a mattress bounce of 2.5 s', LOW, createMattressBounces(2000, 2500)],
    ['a bumped desk', HIGH, createDeskBumps(2000)],
    [
      'repeated knocks',
      HIGH,
      [300, 500, 1000].map(intervalMs => createRepeatedKnock(2000, intervalMs)),
    ],
    ['the vibration motor', HIGH, createCallVibrations(2000)],
    [
      'a train that accelerates',
      HIGH,
      [createPush({ durationMs: 5000, amplitudeG: 0.15 })],
    ],
  ])('ignores %s at sensitivity %d', (_, sensitivity, signals) => {
    const clips = signals.map(signal => addToRest(signal));

    expect(countCarries(clips, sensitivity)).toBe(0);
  });

  it('ignores the vibration motor on a stand', () => {
    const samples = sampleSignal(() => getGravity(60), 6000);
    const clips = createCallVibrations(2000).map(vibration =>
      addSignal(samples, vibration),
    );

    expect(countCarries(clips, HIGH)).toBe(0);
  });

  it('ignores the sway of a ride', () => {
    expect(
      countCarries([addToRest(createNoise(0.5), createLevelCarry())], HIGH),
    ).toBe(0);
  });

  it('ignores sensor noise of 0.18 m/s²', () => {
    expect(countCarries(createNoisyCopies(REST_SAMPLES, 0.18), HIGH)).toBe(0);
  });
});
