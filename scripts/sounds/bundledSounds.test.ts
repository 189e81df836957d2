import { readFileSync } from 'node:fs';
import { BUNDLED_SOUND_IDS } from '../../src/types/sounds';
import { measureLoudnessDbfs } from './loudness';
import { SOUND_DEFINITIONS } from './soundDefinitions';
import { getSoundPath } from './soundPath';
import { getPeakAmplitude, synthesizeLoop } from './synthesizer';
import { decodeWav } from './wav';

const QUANTIZATION_STEP = 2 ** -15;

function getDifferences(samples: number[]) {
  return samples.slice(1).map((sample, index) => sample - samples[index]);
}

/** A click is a jump in value or slope, and both raise the second difference. */
function getPeakSecondDifference(samples: number[]) {
  return getPeakAmplitude(getDifferences(getDifferences(samples)));
}

describe.each(BUNDLED_SOUND_IDS)('%s.wav', soundId => {
  const wav = readFileSync(getSoundPath(soundId));
  const samples = decodeWav(wav);
  const minLoudnessDbfs = soundId === 'siren' ? -1.9 : -6;

  it('is 16-bit mono PCM at 24 kHz', () => {
    expect({
      container: wav.toString('ascii', 0, 4) + wav.toString('ascii', 8, 12),
      formatTag: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRateHz: wav.readUInt32LE(24),
      bitDepth: wav.readUInt16LE(34),
      dataByteCount: wav.readUInt32LE(40),
    }).toEqual({
      container: 'RIFFWAVE',
      formatTag: 1,
      channelCount: 1,
      sampleRateHz: 24000,
      bitDepth: 16,
      dataByteCount: samples.length * 2,
    });
  });

  it(`has an A-weighted level of at least ${minLoudnessDbfs} dBFS`, () => {
    expect(measureLoudnessDbfs(samples)).toBeGreaterThanOrEqual(
      minLoudnessDbfs,
    );
  });

  it('does not clip', () => {
    expect(getPeakAmplitude(samples)).toBeLessThan(1);
  });

  it('is as smooth across the loop boundary as beside it', () => {
    const boundary = [...samples.slice(-2), ...samples.slice(0, 2)];

    expect(getPeakSecondDifference(boundary)).toBeLessThanOrEqual(
      getPeakSecondDifference(samples.slice(0, 48)),
    );
  });

  it('matches the output of npm run sounds', () => {
    const errors = synthesizeLoop(SOUND_DEFINITIONS[soundId]).map(
      (expected, index) => samples[index] - expected,
    );

    expect(getPeakAmplitude(errors)).toBeLessThan(QUANTIZATION_STEP);
  });
});
