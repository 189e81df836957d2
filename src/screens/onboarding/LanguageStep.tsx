import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { LanguagePicker } from '../../components/LanguagePicker';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useLanguage } from '../../i18n/LanguageContext';
import { useWindowClass } from '../../theme/useWindowClass';
import type { StepProps } from './StepProps';

/** The languages always scroll, so the illustration reserves this fraction of the window. */
const ILLUSTRATION_HEIGHT_RATIO = 0.24;

export function LanguageStep({ header, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSaveRecord('settings');
  const { usableHeight } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} onPress={onComplete} />}
    >
      <Hero>
        <PhoneIllustration
          icon="shield-halved"
          isProtecting
          minHeight={(usableHeight * ILLUSTRATION_HEIGHT_RATIO) / fontScale}
        />
        <Headline
          title={t('onboarding.headline')}
          subtitle={t('onboarding.promise')}
        />
      </Hero>
      <Card title={t('onboarding.chooseLanguage')}>
        <LanguagePicker
          value={useLanguage()}
          onChange={language => saveSettings({ language })}
        />
      </Card>
    </Screen>
  );
}
