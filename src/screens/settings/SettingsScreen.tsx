import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useIsFingerprintAvailable } from '../../hooks/useIsFingerprintAvailable';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useLanguage } from '../../i18n/LanguageContext';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languages';
import {
  AUTO_STOP_MINUTES,
  COUNTDOWN_SECONDS_RANGE,
  GRACE_SECONDS_RANGE,
  THEME_PREFERENCES,
} from '../../store/schemas/settings';
import { DurationRow } from './DurationRow';
import { IntruderPhotoRow } from './IntruderPhotoRow';
import { PocketModeRow } from './PocketModeRow';
import { SensitivityCard } from './SensitivityCard';
import { SoundLinkRow } from './SoundLinkRow';
import { SpokenWarningRow } from './SpokenWarningRow';
import { FingerprintRow, UnlockRow } from './StopMethodRows';

function SecurityCard(): ReactElement {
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

function AutoStopCard(): ReactElement {
  const { t } = useTranslation();
  const { autoStopMinutes } = useRecord('settings');
  const saveSettings = useSaveRecord('settings');
  return (
    <Card
      title={t('settings.autoStop')}
      footnote={t(
        autoStopMinutes === 0
          ? 'settings.autoStopOffHint'
          : 'settings.autoStopOnHint',
      )}
    >
      <PillSelector
        label={t('settings.autoStop')}
        options={AUTO_STOP_MINUTES.map(minutes => ({
          value: minutes,
          label:
            minutes === 0
              ? t('common.off')
              : t('settings.autoStopMinutes', { minutes }),
        }))}
        value={autoStopMinutes}
        onChange={minutes => saveSettings({ autoStopMinutes: minutes })}
      />
    </Card>
  );
}

function AlarmCard(): ReactElement {
  const { t } = useTranslation();
  const settings = useRecord('settings');
  const saveSettings = useSaveRecord('settings');
  const hasGracePeriod = settings.graceSeconds > 0;
  return (
    <Card title={t('settings.alarm')}>
      <DurationRow
        icon="hourglass-half"
        title={t('settings.gracePeriod')}
        subtitle={
          hasGracePeriod
            ? t('settings.graceSummary', { count: settings.graceSeconds })
            : t('settings.graceOff')
        }
        range={GRACE_SECONDS_RANGE}
        seconds={settings.graceSeconds}
        onChange={graceSeconds => saveSettings({ graceSeconds })}
      />
      <SwitchRow
        icon="bell"
        iconColor={hasGracePeriod ? 'accentText' : 'textSecondary'}
        title={t('settings.graceVibration')}
        subtitle={t(
          hasGracePeriod
            ? 'settings.graceVibrationHint'
            : 'settings.graceVibrationNeedsGrace',
        )}
        isOn={settings.graceVibration}
        onChange={graceVibration => saveSettings({ graceVibration })}
      />
      <SwitchRow
        icon="bolt"
        title={t('settings.flashlight')}
        subtitle={t('settings.flashlightHint')}
        isOn={settings.flashlight}
        onChange={flashlight => saveSettings({ flashlight })}
      />
      <SwitchRow
        icon="wave-square"
        title={t('settings.vibration')}
        subtitle={t('settings.vibrationHint')}
        isOn={settings.vibration}
        onChange={vibration => saveSettings({ vibration })}
      />
    </Card>
  );
}

function MotionCard(): ReactElement {
  const { t } = useTranslation();
  const triggers = useRecord('triggers');
  const saveTriggers = useSaveRecord('triggers');
  return (
    <Card title={t('triggers.names.motion')}>
      <SwitchRow
        icon={TRIGGER_ICONS.carry}
        iconColor={triggers.motion ? 'accentText' : 'textSecondary'}
        title={t('triggers.names.carry')}
        subtitle={t(
          triggers.motion ? 'settings.carryHint' : 'settings.carryNeedsMotion',
        )}
        isOn={triggers.carry}
        onChange={carry => saveTriggers({ carry })}
      />
    </Card>
  );
}

function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = useLanguage();
  const settings = useRecord('settings');
  const saveSettings = useSaveRecord('settings');
  return (
    <Card title={t('settings.appearance')}>
      <PillSelector
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map(theme => ({
          value: theme,
          label: t(`settings.themes.${theme}`),
        }))}
        value={settings.theme}
        onChange={theme => saveSettings({ theme })}
      />
      <LinkRow
        icon="globe"
        title={t('settings.language')}
        subtitle={NATIVE_LANGUAGE_NAMES[language]}
        onPress={() => navigate('Language')}
      />
    </Card>
  );
}

function ProCard(): ReactElement {
  const { t } = useTranslation();
  const isPro = useRecord('entitlement').pro;
  const { countdownSeconds } = useEffectiveSettings();
  const saveSettings = useSaveRecord('settings');
  return (
    <Card title={t('settings.proFeatures')}>
      <IntruderPhotoRow />
      <PocketModeRow iconColor="proText" />
      <SpokenWarningRow />
      <SoundLinkRow />
      <DurationRow
        icon="stopwatch"
        iconColor="proText"
        title={t('settings.countdown')}
        subtitle={t('settings.countdownSummary', { count: countdownSeconds })}
        range={COUNTDOWN_SECONDS_RANGE}
        seconds={countdownSeconds}
        isProLocked={!isPro}
        onChange={seconds => saveSettings({ countdownSeconds: seconds })}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SecurityCard />
      <AutoStopCard />
      <AlarmCard />
      <MotionCard />
      <SensitivityCard />
      <AppearanceCard />
      <ProCard />
      <Card>
        <LinkRow
          icon="circle-info"
          title={t('about.title')}
          subtitle={t('about.summary')}
          onPress={() => navigate('About')}
        />
      </Card>
    </Screen>
  );
}
