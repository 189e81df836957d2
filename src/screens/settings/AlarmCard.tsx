import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { GRACE_SECONDS_RANGE } from '../../store/schemas/settings';
import { useSoundName } from '../sound/useSoundName';
import { DurationRow } from './DurationRow';
import { IntruderPhotoRow } from './IntruderPhotoRow';
import { SpokenWarningRow } from './SpokenWarningRow';

export function AlarmCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const settings = useRecord('settings');
  const isPro = useRecord('entitlement').pro;
  const soundName = useSoundName();
  const saveSettings = useSaveRecord('settings');
  return (
    <Card title={t('settings.alarm')}>
      <DurationRow
        icon="hourglass-half"
        title={t('settings.gracePeriod')}
        hint={t('settings.gracePeriodHint')}
        range={GRACE_SECONDS_RANGE}
        seconds={settings.graceSeconds}
        onChange={graceSeconds => saveSettings({ graceSeconds })}
      />
      <SwitchRow
        icon="bolt"
        title={t('settings.flashlight')}
        isOn={settings.flashlight}
        onChange={flashlight => saveSettings({ flashlight })}
      />
      <SwitchRow
        icon="wave-square"
        title={t('settings.vibration')}
        isOn={settings.vibration}
        onChange={vibration => saveSettings({ vibration })}
      />
      <LinkRow
        icon="volume-high"
        title={t('sound.title')}
        subtitle={soundName}
        isProLocked={!isPro}
        onPress={() => navigate(isPro ? 'Sound' : 'Pro')}
      />
      <SpokenWarningRow />
      <IntruderPhotoRow />
    </Card>
  );
}
