import path from 'node:path';
import type { BundledSoundId } from '../../src/types/sounds';

export function getSoundPath(soundId: BundledSoundId): string {
  return path.join(
    __dirname,
    '../../android/app/src/main/res/raw',
    `${soundId}.wav`,
  );
}
