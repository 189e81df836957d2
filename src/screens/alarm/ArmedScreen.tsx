import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getMovementWarningKey,
  getProtection,
  isProtecting,
} from '../../alarm/engine/protectionStatus';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import type { IconName } from '../../components/Icon';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { preventWrapping } from '../../i18n/preventWrapping';
import { spacing } from '../../theme/metrics';
import type { ProtectionStatus } from '../../types/alarm';
import { OwnerContactCard } from './OwnerContactCard';
import { TriggerStatusCard } from './TriggerStatusCard';

const STATUS_ICONS: Record<ProtectionStatus, IconName> = {
  protected: 'shield-halved',
  degraded: 'shield-halved',
  pending: 'hourglass-half',
  unprotected: 'triangle-exclamation',
};

interface ArmedScreenProps {
  onDisarmPress(): void;
}

export function ArmedScreen({ onDisarmPress }: ArmedScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const armState = useRecord('armState');
  const { armedAt, isScheduled, problems } = armState;
  const { status, reason } = getProtection(armState);
  const wouldRing = isProtecting(armState);
  const title = t('states.Armed');
  const label = t(`protection.labels.${status}`);
  const reasonText = reason && t(`protection.reasons.${reason}`);
  const warning = wouldRing ? reasonText : label;
  const message = wouldRing ? t(getMovementWarningKey(armState)) : reasonText;
  useAnnouncement([title, warning, message].filter(Boolean).join('\n'));

  return (
    <Screen
      footer={
        <Button
          icon="lock-open"
          label={t('alarm.armed.disarm')}
          onPress={onDisarmPress}
        />
      }
    >
      <Hero>
        <PhoneIllustration
          tone={status === 'protected' ? 'accent' : 'warning'}
          icon={STATUS_ICONS[status]}
          isProtecting={wouldRing}
        />
        <View style={styles.status}>
          <Headline title={title} />
          {warning !== null && (
            <AppText
              role="alert"
              variant={wouldRing ? 'label' : 'heading'}
              color="warningText"
              isCentered
            >
              {warning}
            </AppText>
          )}
          <AppText
            color={wouldRing ? 'textPrimary' : 'textSecondary'}
            isCentered
          >
            {message}
          </AppText>
          {wouldRing && armedAt !== null && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t(
                isScheduled
                  ? 'alarm.armed.scheduledSince'
                  : 'alarm.armed.since',
                { time: preventWrapping(formatTime(armedAt)) },
              )}
            </AppText>
          )}
        </View>
      </Hero>
      {problems
        .filter(problem => problem !== reason)
        .map(problem => (
          <NoticeBanner
            key={problem}
            message={t(`protection.reasons.${problem}`)}
          />
        ))}
      <OwnerContactCard variant="compact" />
      <TriggerStatusCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch', gap: spacing.xs },
});
