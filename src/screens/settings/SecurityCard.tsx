import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useIsFingerprintAvailable } from '../../hooks/useIsFingerprintAvailable';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { FingerprintRow, UnlockRow } from './StopMethodRows';

export function SecurityCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const settings = useRecord('settings');
  const { isDeviceSecure } = useDeviceState();
  const saveSettings = useSaveRecord('settings');
  const isFingerprintMissing = useIsFingerprintAvailable() === false;
  return (
    <Card title={t('settings.security')}>
      <FingerprintRow
        isAvailable={!isFingerprintMissing}
        isOn={settings.biometricEnabled}
        onChange={biometricEnabled => saveSettings({ biometricEnabled })}
      />
      <UnlockRow
        isAvailable={isDeviceSecure}
        isOn={settings.stopOnUnlock}
        onChange={stopOnUnlock => saveSettings({ stopOnUnlock })}
      />
      <LinkRow
        icon="key"
        title={t('changePin.title')}
        subtitle={t('changePin.summary')}
        onPress={() => navigate('ChangePin')}
      />
    </Card>
  );
}
