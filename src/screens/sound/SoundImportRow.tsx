import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LinkRow } from '../../components/LinkRow';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useOpenPro } from '../../hooks/useOpenPro';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../../theme/PaletteContext';
import {
  importCustomSound,
  MAX_SOUND_FILE_MEGABYTES,
  type CustomSoundId,
} from './customSound';

interface SoundImportRowProps extends Pick<
  RowContentProps,
  'icon' | 'title' | 'subtitle'
> {
  soundId: CustomSoundId;
}

/** Opens a system picker, and shows the import's progress or error in place of `subtitle`. */
export function SoundImportRow({
  soundId,
  subtitle,
  ...rowProps
}: SoundImportRowProps): ReactElement {
  const { t } = useTranslation();
  const { accentText } = usePalette();
  const services = useServices();
  const { pro } = useRecord('entitlement');
  const openPro = useOpenPro();
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState<string>();
  useAnnouncement(error);

  async function importSound(): Promise<void> {
    setError(undefined);
    setIsImporting(true);
    const result = await importCustomSound(services, soundId);
    setIsImporting(false);
    if (result !== 'saved' && result !== 'canceled') {
      setError(t(`sound.errors.${result}`, { size: MAX_SOUND_FILE_MEGABYTES }));
    }
  }

  return isImporting ? (
    <ListRow
      {...rowProps}
      subtitle={t('sound.importing')}
      trailing={<ActivityIndicator aria-hidden color={accentText} />}
    />
  ) : (
    <LinkRow
      {...rowProps}
      subtitle={error ?? subtitle}
      subtitleColor={error === undefined ? 'textSecondary' : 'dangerText'}
      isProLocked={!pro}
      onPress={pro ? importSound : openPro}
    />
  );
}
