import { useTranslation } from 'react-i18next';
import { getSoundSource } from '../../alarm/outputs/siren';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRecord } from '../../hooks/useRecord';

/** The name of the sound with which the phone would ring now. */
export function useSoundName(): string {
  const { t } = useTranslation();
  const { customSoundName } = useRecord('settings');
  const settings = useEffectiveSettings();
  const source = getSoundSource(settings);
  return source.kind === 'bundled'
    ? t(`sound.names.${source.soundId}`)
    : customSoundName || t(`sound.names.${settings.soundId}`);
}
