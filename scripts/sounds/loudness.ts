import { SAMPLE_RATE_HZ } from './wav';

// The A-weighting curve of IEC 61672-1: six real poles, and 0 dB at 1 kHz.
const HIGH_PASS_POLES_HZ = [20.6, 20.6, 107.7, 737.9];
const LOW_PASS_POLES_HZ = [12194, 12194];
const NORMALIZATION_GAIN_DB = 2;

/**
 * Returns the A-weighted RMS level of `samples`, on the scale where a
 * full-scale 1 kHz sine is -3 dBFS. The bilinear transform reads low above
 * 4 kHz, so the result is conservative.
 */
export function measureLoudnessDbfs(samples: number[]): number {
  const highPassed = HIGH_PASS_POLES_HZ.reduce(applyHighPass, samples);
  const weighted = LOW_PASS_POLES_HZ.reduce(applyLowPass, highPassed);
  const energy = weighted.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length) + NORMALIZATION_GAIN_DB;
}

function applyLowPass(samples: number[], poleHz: number): number[] {
  const pole = (Math.PI * poleHz) / SAMPLE_RATE_HZ;
  let previousInput = 0;
  let output = 0;
  return samples.map(input => {
    output =
      (pole * (input + previousInput) + (1 - pole) * output) / (1 + pole);
    previousInput = input;
    return output;
  });
}

function applyHighPass(samples: number[], poleHz: number): number[] {
  const lowPassed = applyLowPass(samples, poleHz);
  return samples.map((sample, index) => sample - lowPassed[index]);
}
