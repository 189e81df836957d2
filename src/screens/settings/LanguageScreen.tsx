import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LanguagePicker } from '../../components/LanguagePicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useLanguage } from '../../i18n/LanguageContext';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const followsPhone = useRecord('settings').language === null;
  const saveSettings = useSaveRecord('settings');
  return (
    <Screen header={<ScreenHeader title={t('settings.language')} />}>
      <Card>
        <SwitchRow
          icon="mobile-screen"
          title={t('settings.usePhoneLanguage')}
          isOn={followsPhone}
          onChange={isOn =>
            saveSettings({ language: isOn ? null : currentLanguage })
          }
        />
      </Card>
      <Card footnote={t('about.translationsNote')}>
        <LanguagePicker
          value={currentLanguage}
          onChange={language => saveSettings({ language })}
        />
      </Card>
    </Screen>
  );
}
