import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useLanguage } from '../../i18n/LanguageContext';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languages';
import {
  AUTO_STOP_MINUTES,
  COUNTDOWN_SECONDS_RANGE,
  THEME_PREFERENCES,
} from '../../store/schemas/settings';
import { AlarmCard } from './AlarmCard';
import { DurationRow } from './DurationRow';
import { PocketModeRow } from './PocketModeRow';
import { SecurityCard } from './SecurityCard';
import { SensitivityCard } from './SensitivityCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = useLanguage();
  const settings = useRecord('settings');
  const effectiveSettings = useEffectiveSettings();
  const isPro = useRecord('entitlement').pro;
  const saveSettings = useSaveRecord('settings');
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <AlarmCard />
      <Card
        title={t('settings.autoStop')}
        footnote={t(
          settings.autoStopMinutes === 0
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
          value={settings.autoStopMinutes}
          onChange={autoStopMinutes => saveSettings({ autoStopMinutes })}
        />
      </Card>
      <SecurityCard />
      <Card title={t('settings.arming')}>
        <DurationRow
          icon="stopwatch"
          title={t('settings.countdown')}
          hint={t('settings.countdownHint')}
          range={COUNTDOWN_SECONDS_RANGE}
          seconds={effectiveSettings.countdownSeconds}
          isProLocked={!isPro}
          onChange={countdownSeconds => saveSettings({ countdownSeconds })}
        />
        <PocketModeRow />
      </Card>
      <SensitivityCard />
      <Card title={t('settings.theme')}>
        <PillSelector
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map(theme => ({
            value: theme,
            label: t(`settings.themes.${theme}`),
          }))}
          value={settings.theme}
          onChange={theme => saveSettings({ theme })}
        />
      </Card>
      <Card>
        <LinkRow
          icon="globe"
          title={t('settings.language')}
          subtitle={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => navigate('Language')}
        />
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
