import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useIsFingerprintAvailable } from '../../hooks/useIsFingerprintAvailable';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSystemActions } from '../../hooks/useSystemActions';

export function SecurityCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const settings = useRecord('settings');
  const { isDeviceSecure } = useDeviceState();
  const { fixRequirement, openPage } = useSystemActions();
  const saveSettings = useSaveRecord('settings');
  const isFingerprintMissing = useIsFingerprintAvailable() === false;
  return (
    <Card title={t('settings.security')}>
      {isDeviceSecure ? (
        <SwitchRow
          icon="lock-open"
          title={t('settings.stopOnUnlock')}
          subtitle={t('settings.stopOnUnlockHint')}
          isOn={settings.stopOnUnlock}
          onChange={stopOnUnlock => saveSettings({ stopOnUnlock })}
        />
      ) : (
        <LinkRow
          icon="lock-open"
          iconColor="textSecondary"
          title={t('settings.stopOnUnlock')}
          subtitle={t('settings.noScreenLock')}
          onPress={() => fixRequirement('screenLock')}
        />
      )}
      {isFingerprintMissing ? (
        <LinkRow
          icon="fingerprint"
          iconColor="textSecondary"
          title={t('settings.fingerprint')}
          subtitle={t('settings.noFingerprint')}
          onPress={() => openPage('security')}
        />
      ) : (
        <SwitchRow
          icon="fingerprint"
          title={t('settings.fingerprint')}
          subtitle={t('settings.fingerprintHint')}
          isOn={settings.biometricEnabled}
          onChange={biometricEnabled => saveSettings({ biometricEnabled })}
        />
      )}
      <LinkRow
        icon="key"
        title={t('changePin.title')}
        onPress={() => navigate('ChangePin')}
      />
    </Card>
  );
}
