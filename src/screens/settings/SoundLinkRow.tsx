import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import { useRecord } from '../../hooks/useRecord';
import { useSoundName } from '../sound/useSoundName';

/** Names the current sound and opens the sound picker. */
export function SoundLinkRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPro = useRecord('entitlement').pro;
  const soundName = useSoundName();
  return (
    <LinkRow
      icon="volume-high"
      iconColor="proText"
      title={t('sound.title')}
      subtitle={soundName}
      isProLocked={!isPro}
      onPress={() => navigate(isPro ? 'Sound' : 'Pro')}
    />
  );
}
