import { SAMPLE_RATE_HZ } from './wav';

/** Just under full scale, so that no sample clips. */
const PEAK_AMPLITUDE = 0.98;

/** One oscillator. Each `progress` is the position in the loop, from 0 to 1. */
export interface SoundDefinition {
  durationSeconds: number;
  getFrequencyHz(progress: number): number;
  getGain(progress: number): number;
  /** Returns the waveform's value at `phase`, in radians, on any scale. */
  getWaveformValue(phase: number): number;
}

export function synthesizeLoop(sound: SoundDefinition): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  const cyclesPerSample = Array.from(
    { length: sampleCount },
    (_, index) => sound.getFrequencyHz(index / sampleCount) / SAMPLE_RATE_HZ,
  );
  // A whole number of cycles keeps the phase continuous where the loop restarts.
  const cycleCount = cyclesPerSample.reduce((sum, cycles) => sum + cycles);
  const tuningFactor = Math.round(cycleCount) / cycleCount;

  let phase = 0;
  const samples = cyclesPerSample.map((cycles, index) => {
    const sample =
      sound.getGain(index / sampleCount) * sound.getWaveformValue(phase);
    phase += 2 * Math.PI * cycles * tuningFactor;
    return sample;
  });
  const scale = PEAK_AMPLITUDE / getPeakAmplitude(samples);
  return samples.map(sample => sample * scale);
}

export function getPeakAmplitude(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}
