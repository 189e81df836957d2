import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useRecord';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';
import { CountdownRing } from './CountdownRing';

export function CountdownScreen(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  const { isShort } = useWindowClass();
  const { countdownDeadlineMs, pendingTriggers, settings } =
    useRecord('armState');
  const remainingSeconds = useRemainingSeconds(countdownDeadlineMs);
  const durationMs = settings.countdownSeconds * 1000;
  const isPocketMode = 'pocket' in pendingTriggers;
  const status = t('alarm.countdown.status', { seconds: remainingSeconds });
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={engine.cancelCountdown}
        />
      }
    >
      <Hero>
        <PhoneIllustration
          pose={isPocketMode ? 'pocket' : 'lifted'}
          settleDurationMs={durationMs}
        />
        <Headline
          title={t(
            isPocketMode
              ? 'alarm.countdown.pocketTitle'
              : 'notification.countdown',
          )}
          subtitle={t(
            isPocketMode
              ? 'alarm.countdown.pocketHint'
              : 'alarm.countdown.hint',
          )}
        />
        <View style={styles.timer}>
          <CountdownRing
            label={status}
            remainingSeconds={remainingSeconds}
            deadlineMs={countdownDeadlineMs}
            durationMs={durationMs}
            size={isShort ? 96 : 124}
            tone="accent"
          />
          <AppText aria-hidden variant="label" color="accentText" isCentered>
            {status}
          </AppText>
        </View>
      </Hero>
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
});
