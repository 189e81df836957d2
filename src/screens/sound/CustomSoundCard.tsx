import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../services/ServicesContext';
import type { CustomSound } from '../../store/schemas/settings';
import {
  CUSTOM_SOUND_IDS,
  findCustomSound,
  getCustomSoundId,
  getSelectionChanges,
  MAX_SOUND_FILE_MEGABYTES,
} from './customSound';
import { SoundImportRow } from './SoundImportRow';
import { SoundRow } from './SoundRow';
import type { SoundPreview } from './useSoundPreview';

interface CustomSoundCardProps {
  preview: SoundPreview;
}

/** Test-loads the custom sound at `uri` each time the calling screen becomes visible. */
function useIsUnplayable(uri: string): boolean {
  const { soundPlayer } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const [unplayableUri, setUnplayableUri] = useState<string>();
  useEffect(() => {
    if (isVisible) {
      soundPlayer
        .canPlay({ kind: 'custom', uri })
        .then(canPlay => setUnplayableUri(canPlay ? undefined : uri));
    }
  }, [isVisible, soundPlayer, uri]);
  return uri === unplayableUri;
}

function CustomSoundRow({
  sound,
  preview,
}: CustomSoundCardProps & { sound: CustomSound }): ReactElement {
  const { t } = useTranslation();
  const settings = useRecord('settings');
  const isUnplayable = useIsUnplayable(sound.uri);
  const soundId = getCustomSoundId(sound.uri);
  const kindName = t(`sound.names.${soundId}`);
  const problem = t(
    soundId === settings.soundId ? 'sound.unplayable' : 'sound.cannotPlay',
  );
  return (
    <SoundRow
      selectionChanges={getSelectionChanges(settings, sound)}
      name={sound.name || kindName}
      subtitle={isUnplayable ? problem : kindName}
      subtitleColor={isUnplayable ? 'dangerText' : 'textSecondary'}
      source={{ kind: 'custom', uri: sound.uri }}
      preview={preview}
    />
  );
}

export function CustomSoundCard({
  preview,
}: CustomSoundCardProps): ReactElement {
  const { t } = useTranslation();
  const settings = useRecord('settings');
  return (
    <Card title={t('sound.customTitle')} footnote={t('sound.customFootnote')}>
      {CUSTOM_SOUND_IDS.map(soundId => {
        const sound = findCustomSound(settings, soundId);
        return (
          sound && (
            <CustomSoundRow key={soundId} sound={sound} preview={preview} />
          )
        );
      })}
      <SoundImportRow
        soundId="ringtone"
        icon="music"
        title={t('sound.chooseRingtone')}
      />
      <SoundImportRow
        soundId="file"
        icon="folder-open"
        title={t('sound.chooseFile')}
        subtitle={t('sound.fileLimit', { size: MAX_SOUND_FILE_MEGABYTES })}
      />
    </Card>
  );
}
