import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { useRecord } from '../../services/useRecord';
import { useOpenPro } from '../pro/useOpenPro';
import {
  getCustomSoundId,
  importCustomSound,
  MAX_SOUND_FILE_MEGABYTES,
  type CustomSoundId,
} from './customSound';
import { SoundRow } from './SoundRow';
import { useIsUnplayable } from './useIsUnplayable';
import type { SoundPreview } from './useSoundPreview';

export function CustomSoundCard({
  preview,
}: {
  preview: SoundPreview;
}): ReactElement {
  const { t } = useTranslation();
  const openPro = useOpenPro();
  const services = useServices();
  const { pro } = useRecord('entitlement');
  const { customSoundUri, customSoundName } = useRecord('settings');
  const isUnplayable = useIsUnplayable(customSoundUri);
  const [importingId, setImportingId] = useState<CustomSoundId | null>(null);
  const size = MAX_SOUND_FILE_MEGABYTES;

  async function chooseSound(soundId: CustomSoundId): Promise<void> {
    if (!pro) {
      openPro();
      return;
    }
    setImportingId(soundId);
    const result = await importCustomSound(services, soundId);
    setImportingId(null);
    if (result !== 'saved' && result !== 'canceled') {
      showToast(t(`sound.errors.${result}`, { size }), 'danger');
    }
  }

  function renderStoredSound(uri: string): ReactElement {
    const soundId = getCustomSoundId(uri);
    const kindName = t(`sound.names.${soundId}`);
    return (
      <SoundRow
        soundId={soundId}
        name={customSoundName || kindName}
        subtitle={isUnplayable ? t('sound.unplayable') : kindName}
        subtitleColor={isUnplayable ? 'dangerText' : 'textSecondary'}
        source={{ kind: 'custom', uri }}
        preview={preview}
      />
    );
  }

  return (
    <Card title={t('sound.customTitle')} footnote={t('sound.customFootnote')}>
      {customSoundUri !== null && renderStoredSound(customSoundUri)}
      <LinkRow
        icon="music"
        title={t('sound.chooseRingtone')}
        isProLocked={!pro}
        isDisabled={importingId !== null}
        onPress={() => chooseSound('ringtone')}
      />
      <LinkRow
        icon="folder-open"
        title={t('sound.chooseFile')}
        subtitle={
          importingId === 'file'
            ? t('sound.importing')
            : t('sound.fileLimit', { size })
        }
        isProLocked={!pro}
        isDisabled={importingId !== null}
        onPress={() => chooseSound('file')}
      />
    </Card>
  );
}
