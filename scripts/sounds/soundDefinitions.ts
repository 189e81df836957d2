import type { BundledSoundId } from '../../src/types/sounds';
import type { SoundDefinition } from './synthesizer';

/** A third harmonic of 1/6 flattens the peaks, so the fundamental can exceed full scale by 1.2 dB. */
const FLATTENED_SINE_HARMONICS = [1, 0, 1 / 6];
const ROUNDED_SQUARE_HARMONICS = [1, 0, 0.29, 0, 0.13, 0, 0.05];
const BRASS_HARMONICS = [0.7, 0.9, 1, 0.8, 0.6, 0.45, 0.3, 0.2];

/** Start and end, as fractions of the period that contains the pulse. */
type Pulse = [start: number, end: number];

const FIRE_ALARM_PULSES: Pulse[] = [
  [0, 0.19],
  [0.27, 0.46],
  [0.54, 0.73],
];
const AIR_HORN_PULSES: Pulse[] = [
  [0, 0.12],
  [0.15, 0.27],
  [0.3, 0.94],
];
const LASER_PULSE_COUNT = 8;

export const SOUND_DEFINITIONS: Record<BundledSoundId, SoundDefinition> = {
  // Fast sweeps through the band where hearing and phone speakers are most efficient.
  siren: {
    durationSeconds: 2,
    getFrequencyHz: progress =>
      interpolatePitch(1400, 3000, getTriangleValue(progress * 6)),
    getGain: () => 1,
    getWaveformValue: phase => sumHarmonics(FLATTENED_SINE_HARMONICS, phase),
  },
  // One slow rise and fall with the longest dwell time at the highest frequency.
  police_wail: {
    durationSeconds: 4,
    getFrequencyHz: progress =>
      interpolatePitch(620, 1500, Math.sin(Math.PI * progress)),
    getGain: () => 1,
    getWaveformValue: phase => sumHarmonics(ROUNDED_SQUARE_HARMONICS, phase),
  },
  // A smoke detector's pitch and three-pulse pattern, with shorter pauses.
  fire_alarm: {
    durationSeconds: 2.5,
    getFrequencyHz: () => 3100,
    getGain: progress => getPulseGain(FIRE_ALARM_PULSES, 0.002, progress),
    getWaveformValue: phase => sumHarmonics(FLATTENED_SINE_HARMONICS, phase),
  },
  // Two overdriven horns a minor third apart: 5 and 6 times the oscillator's frequency.
  air_horn: {
    durationSeconds: 2.5,
    getFrequencyHz: () => 75,
    getGain: progress => getPulseGain(AIR_HORN_PULSES, 0.008, progress),
    getWaveformValue: phase =>
      Math.tanh(
        sumHarmonics(BRASS_HARMONICS, 5 * phase) +
          sumHarmonics(BRASS_HARMONICS, 6 * phase),
      ),
  },
  // Separate, steeply falling chirps.
  laser: {
    durationSeconds: 2,
    getFrequencyHz: progress =>
      interpolatePitch(3800, 400, (progress * LASER_PULSE_COUNT) % 1),
    getGain: progress =>
      getPulseGain([[0, 0.85]], 0.02, (progress * LASER_PULSE_COUNT) % 1),
    getWaveformValue: phase => sumHarmonics(FLATTENED_SINE_HARMONICS, phase),
  },
};

/** `amplitudes[0]` is the amplitude of the fundamental. */
function sumHarmonics(amplitudes: number[], phase: number): number {
  return amplitudes.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
    0,
  );
}

function interpolatePitch(
  startHz: number,
  endHz: number,
  fraction: number,
): number {
  return startHz * (endHz / startHz) ** fraction;
}

/** Rises from 0 to 1 and falls back to 0 once per unit of `cycles`. */
function getTriangleValue(cycles: number): number {
  return 2 * Math.abs(cycles - Math.round(cycles));
}

/** Returns 1 inside `pulses` and 0 outside, with ramps that prevent clicks. */
function getPulseGain(
  pulses: Pulse[],
  rampLength: number,
  progress: number,
): number {
  const edgeDistances = pulses.map(([start, end]) =>
    Math.min(progress - start, end - progress),
  );
  return Math.min(1, Math.max(0, ...edgeDistances) / rampLength);
}
