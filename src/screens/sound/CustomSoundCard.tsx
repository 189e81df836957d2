import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useRecord } from '../../hooks/useRecord';
import { getCustomSoundId, MAX_SOUND_FILE_MEGABYTES } from './customSound';
import { SoundImportRow } from './SoundImportRow';
import { SoundRow } from './SoundRow';
import { useIsUnplayable } from './useIsUnplayable';
import type { SoundPreview } from './useSoundPreview';

export function CustomSoundCard({
  preview,
}: {
  preview: SoundPreview;
}): ReactElement {
  const { t } = useTranslation();
  const {
    soundId: chosenId,
    customSoundUri,
    customSoundName,
  } = useRecord('settings');
  const isUnplayable = useIsUnplayable(customSoundUri);

  function renderStoredSound(uri: string): ReactElement {
    const soundId = getCustomSoundId(uri);
    const kindName = t(`sound.names.${soundId}`);
    const problem = t(
      soundId === chosenId ? 'sound.unplayable' : 'sound.cannotPlay',
    );
    return (
      <SoundRow
        soundId={soundId}
        name={customSoundName || kindName}
        subtitle={isUnplayable ? problem : kindName}
        subtitleColor={isUnplayable ? 'dangerText' : 'textSecondary'}
        source={{ kind: 'custom', uri }}
        preview={preview}
      />
    );
  }

  return (
    <Card title={t('sound.customTitle')} footnote={t('sound.customFootnote')}>
      {customSoundUri !== null && renderStoredSound(customSoundUri)}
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
