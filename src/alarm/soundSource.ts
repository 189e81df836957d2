import type { SoundSource } from '../platform/SoundPlayer';
import type { AlarmSettings } from '../store/settingsStore';

export const DEFAULT_SOUND_SOURCE: SoundSource = {
  kind: 'bundled',
  soundId: 'siren',
};

export function getSoundSource({
  soundId,
  customSoundUri,
}: Pick<AlarmSettings, 'soundId' | 'customSoundUri'>): SoundSource {
  if (soundId !== 'ringtone' && soundId !== 'file') {
    return { kind: 'bundled', soundId };
  }
  return customSoundUri === null
    ? DEFAULT_SOUND_SOURCE
    : { kind: 'custom', uri: customSoundUri };
}
