import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POCKET_WAIT_MS } from '../../alarm/stateMachine/armingTransitions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useRecord';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { CountdownRing } from './CountdownRing';

export function CountdownScreen(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  const { isShort } = useWindowClass();
  const { countdownDeadlineMs, isWaitingForPocket, activeTriggers, settings } =
    useRecord('armState');
  const remainingSeconds = useRemainingSeconds(countdownDeadlineMs);
  const tone = isWaitingForPocket ? 'warning' : 'accent';
  const status = isWaitingForPocket
    ? t('alarm.countdown.waitingForPocket')
    : t('alarm.countdown.status', { seconds: remainingSeconds });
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
        <AppText aria-hidden variant="heading" color={`${tone}Text`} isCentered>
          {status}
        </AppText>
        <CountdownRing
          key={countdownDeadlineMs}
          label={status}
          remainingSeconds={remainingSeconds}
          deadlineMs={countdownDeadlineMs}
          durationMs={
            isWaitingForPocket
              ? POCKET_WAIT_MS
              : settings.countdownSeconds * 1000
          }
          size={isShort ? 184 : 232}
          tone={tone}
        />
        {activeTriggers.includes('pocket') ? (
          <Headline
            title={t('alarm.countdown.pocketTitle')}
            subtitle={t(
              isWaitingForPocket
                ? 'alarm.countdown.pocketTimeoutHint'
                : 'alarm.countdown.pocketHint',
            )}
          />
        ) : (
          <Headline
            title={t('notification.countdown')}
            subtitle={t('alarm.countdown.hint')}
          />
        )}
      </Hero>
    </Screen>
  );
}
