import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSoundSource } from '../../alarm/outputs/siren';
import { ListRow } from '../../components/ListRow';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useSystemStatus } from '../../hooks/useSystemStatus';
import { PreviewButton } from '../sound/PreviewButton';
import { useSoundName } from '../sound/useSoundName';
import { useSoundPreview } from '../sound/useSoundPreview';

export function SirenTestRow(): ReactElement {
  const { t } = useTranslation();
  const name = useSoundName();
  const source = getSoundSource(useEffectiveSettings());
  const preview = useSoundPreview();
  const isMuted = useSystemStatus().value?.audibleAlarms === false;
  return (
    <ListRow
      icon="volume-low"
      title={name}
      subtitle={t(
        isMuted ? 'protection.reasons.sirenMuted' : 'practice.sirenHint',
      )}
      subtitleColor={isMuted ? 'warningText' : 'textSecondary'}
      trailing={<PreviewButton name={name} source={source} preview={preview} />}
    />
  );
}
