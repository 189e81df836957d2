import { writeFileSync } from 'node:fs';
import { BUNDLED_SOUND_IDS } from '../src/types/sounds';
import { measureLoudnessDbfs } from './sounds/loudness';
import { SOUND_DEFINITIONS } from './sounds/soundDefinitions';
import { getSoundPath } from './sounds/soundPath';
import { synthesizeLoop } from './sounds/synthesizer';
import { decodeWav, encodeWav } from './sounds/wav';

for (const soundId of BUNDLED_SOUND_IDS) {
  const wav = encodeWav(synthesizeLoop(SOUND_DEFINITIONS[soundId]));
  writeFileSync(getSoundPath(soundId), wav);
  const loudness = measureLoudnessDbfs(decodeWav(wav)).toFixed(1);
  const sizeKb = Math.round(wav.length / 1000);
  console.log(`${soundId.padEnd(12)} ${loudness} dBFS(A)  ${sizeKb} kB`);
}
