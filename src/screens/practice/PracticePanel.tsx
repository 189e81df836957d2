import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMotionThresholdG } from '../../alarm/triggers/motionDetector';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { MotionMeter } from './MotionMeter';
import { usePracticeArming, type PracticePhase } from './usePracticeArming';

interface PhaseAppearance {
  tone: Tone;
  /** Without one, the center of the meter shows the countdown. */
  icon?: IconName;
  isRunning?: boolean;
}

const PHASE_APPEARANCES: Record<PracticePhase, PhaseAppearance> = {
  idle: { tone: 'accent', icon: 'hand' },
  countdown: { tone: 'accent', isRunning: true },
  pending: { tone: 'warning', icon: 'arrow-down', isRunning: true },
  monitoring: { tone: 'accent', icon: 'shield-halved', isRunning: true },
  motion: { tone: 'danger', icon: TRIGGER_ICONS.motion },
  carry: { tone: 'danger', icon: TRIGGER_ICONS.carry },
  sensorStalled: { tone: 'warning', icon: 'triangle-exclamation' },
};

export function PracticePanel(): ReactElement {
  const { t } = useTranslation();
  const { sensitivity, triggers } = useEffectiveSettings();
  const { phase, countdownSeconds, startPractice, stopPractice, ...reading } =
    usePracticeArming({ sensitivity, detectsCarry: triggers.carry });
  const { tone, icon, isRunning } = PHASE_APPEARANCES[phase];
  return (
    <>
      <MotionMeter
        {...reading}
        thresholdG={getMotionThresholdG(sensitivity)}
        tone={tone}
      >
        {icon ? (
          <Icon name={icon} size={38} color={`${tone}Text`} />
        ) : (
          <AppText variant="display" allowFontScaling={false} fontLanguage="en">
            {countdownSeconds}
          </AppText>
        )}
      </MotionMeter>
      <View accessible aria-live="polite" style={styles.status}>
        <AppText
          variant="title"
          color={tone === 'danger' ? 'dangerText' : 'textPrimary'}
          isCentered
        >
          {t(`practice.phases.${phase}.title`)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`practice.phases.${phase}.message`)}
        </AppText>
      </View>
      {isRunning ? (
        <Button
          label={t('practice.stop')}
          variant="secondary"
          onPress={stopPractice}
        />
      ) : (
        <Button
          label={t(phase === 'idle' ? 'practice.start' : 'common.tryAgain')}
          onPress={startPractice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { paddingBottom: spacing.xs } });
