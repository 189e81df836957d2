import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useIsFingerprintAvailable } from '../../hooks/useIsFingerprintAvailable';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { FingerprintRow, UnlockRow } from '../settings/StopMethodRows';
import type { StepProps } from './StepProps';

export function StopMethodsStep({
  header,
  onComplete,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const { isFingerprintSelected, isUnlockSelected } = useRecord('checklist');
  const saveSelection = useSaveRecord('checklist');
  const saveSettings = useSaveRecord('settings');
  const hasFingerprint = useIsFingerprintAvailable() === true;
  const { isDeviceSecure } = useDeviceState();
  const title = t('onboarding.stopMethodsTitle');
  useAnnouncement(title);

  function applySelection(): void {
    const isSaved = saveSettings({
      biometricEnabled: hasFingerprint && isFingerprintSelected,
      stopOnUnlock: isDeviceSecure && isUnlockSelected,
    });
    if (isSaved) {
      onComplete();
    }
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} onPress={applySelection} />}
    >
      <Hero>
        <PhoneIllustration
          icon={hasFingerprint ? 'fingerprint' : 'lock-open'}
          isProtecting
        />
        <Headline title={title} subtitle={t('onboarding.stopMethodsHint')} />
        <Card style={styles.card}>
          {hasFingerprint && (
            <FingerprintRow
              isAvailable
              isOn={isFingerprintSelected}
              onChange={isOn => saveSelection({ isFingerprintSelected: isOn })}
            />
          )}
          <UnlockRow
            isAvailable={isDeviceSecure}
            isOn={isUnlockSelected}
            onChange={isOn => saveSelection({ isUnlockSelected: isOn })}
          />
        </Card>
      </Hero>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch' } });
