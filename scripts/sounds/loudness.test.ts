import { measureLoudnessDbfs } from './loudness';
import { SAMPLE_RATE_HZ } from './wav';

function measureSineDbfs(frequencyHz: number, amplitude = 1) {
  const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return measureLoudnessDbfs(
    Array.from(
      { length: SAMPLE_RATE_HZ },
      (_, index) => amplitude * Math.sin(index * phaseStep),
    ),
  );
}

describe('measureLoudnessDbfs', () => {
  it('returns -3 dBFS for a full-scale 1 kHz sine', () => {
    expect(measureSineDbfs(1000)).toBeCloseTo(-3, 1);
  });

  it('returns 6 dB less for half the amplitude', () => {
    expect(measureSineDbfs(1000, 0.5)).toBeCloseTo(-9, 1);
  });

  it.each([
    [100, -19.1],
    [500, -3.2],
    [2000, 1.2],
  ])('weights %d Hz by %d dB, as IEC 61672-1 lists', (frequencyHz, gainDb) => {
    expect(measureSineDbfs(frequencyHz, Math.SQRT2)).toBeCloseTo(gainDb, 1);
  });
});
