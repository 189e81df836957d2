import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BUNDLED_SOUND_IDS } from '../../types/sounds';
import { CustomSoundCard } from './CustomSoundCard';
import { SoundRow } from './SoundRow';
import { useSoundPreview } from './useSoundPreview';

export function SoundScreen(): ReactElement {
  const { t } = useTranslation();
  const preview = useSoundPreview();
  return (
    <Screen header={<ScreenHeader title={t('sound.title')} />}>
      <Card
        title={t('sound.bundledTitle')}
        footnote={t('sound.previewFootnote')}
      >
        {BUNDLED_SOUND_IDS.map(soundId => (
          <SoundRow
            key={soundId}
            selectionChanges={{ soundId }}
            name={t(`sound.names.${soundId}`)}
            source={{ kind: 'bundled', soundId }}
            preview={preview}
          />
        ))}
      </Card>
      <CustomSoundCard preview={preview} />
    </Screen>
  );
}
