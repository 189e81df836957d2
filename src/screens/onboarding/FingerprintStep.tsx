import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import type { StepProps } from './StepProps';

export function FingerprintStep({
  header,
  onComplete,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSaveRecord('settings');
  const title = t('onboarding.fingerprintTitle');
  useAnnouncement(title);

  function saveChoice(biometricEnabled: boolean): void {
    if (saveSettings({ biometricEnabled })) {
      onComplete();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('pin.useFingerprint')}
            onPress={() => saveChoice(true)}
          />
          <Button
            variant="secondary"
            label={t('common.notNow')}
            onPress={() => saveChoice(false)}
          />
        </>
      }
    >
      <Hero>
        <ProgressRing size={152} progress={1}>
          <Icon name="fingerprint" size={64} color="accentText" />
        </ProgressRing>
        <Headline title={title} subtitle={t('onboarding.fingerprintHint')} />
      </Hero>
    </Screen>
  );
}
