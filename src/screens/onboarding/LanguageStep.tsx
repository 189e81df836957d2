import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { LanguagePicker } from '../../components/LanguagePicker';
import { Screen } from '../../components/Screen';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useLanguage } from '../../i18n/LanguageContext';
import { spacing } from '../../theme/metrics';
import type { StepProps } from './StepProps';

export function LanguageStep({ header, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSaveRecord('settings');
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} onPress={onComplete} />}
    >
      <View style={styles.introduction}>
        <Icon name="shield-halved" size={44} color="accentText" />
        <Headline
          title={t('onboarding.headline')}
          subtitle={t('onboarding.promise')}
          isCentered={false}
        />
      </View>
      <Card title={t('onboarding.chooseLanguage')}>
        <LanguagePicker
          value={useLanguage()}
          onChange={language => saveSettings({ language })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
});
