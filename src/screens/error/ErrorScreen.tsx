import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isRinging,
  requiresAuthentication,
} from '../../alarm/stateMachine/statePredicates';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { useBackButton } from '../../components/useBackButton';
import { useRecord } from '../../hooks/useRecord';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import { AlarmBand } from '../alarm/AlarmBand';
import { OwnerContactCard } from '../alarm/OwnerContactCard';
import { StopControls } from '../alarm/StopControls';
import { FallbackBoundary } from './FallbackBoundary';

/** The time until arming in Countdown, or until the siren in Grace. */
function RemainingTime(): ReactElement {
  const { t } = useTranslation();
  const { state, countdownDeadlineMs, graceDeadlineMs } = useRecord('armState');
  const isGrace = state === 'Grace';
  const seconds = useRemainingSeconds(
    isGrace ? graceDeadlineMs : countdownDeadlineMs,
  );
  return (
    <AppText role="timer" variant="title" color="warningText" isCentered>
      {isGrace
        ? t('alarm.grace.sirenIn', { count: seconds })
        : t('alarm.countdown.status', { seconds })}
    </AppText>
  );
}

interface ErrorScreenProps {
  onRetry(): void;
}

/**
 * Stands in for the screen of any state. The illustration and the contact card
 * have their own boundaries, because either can be what failed.
 */
export function ErrorScreen({ onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { engine, platform } = useServices();
  const armState = useRecord('armState');
  const { state, isStolenNoticeShown } = armState;
  const isDisarmed = state === 'Disarmed';
  useBackButton(isDisarmed ? undefined : onRetry);

  const retryButton = (
    <Button
      variant={isDisarmed ? 'primary' : 'text'}
      isCompact={!isDisarmed}
      icon="rotate-right"
      label={t('common.tryAgain')}
      onPress={onRetry}
    />
  );

  function renderFooter(): ReactNode {
    if (requiresAuthentication(armState)) {
      return <StopControls pinLabel={t('pin.ownerPrompt')} />;
    }
    return isDisarmed ? (
      retryButton
    ) : (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={engine.cancelCountdown}
      />
    );
  }

  return (
    <Screen
      statusBarFill={isRinging(armState) ? 'dangerFill' : undefined}
      footer={renderFooter()}
    >
      {isRinging(armState) ? (
        <>
          <AlarmBand
            title={t(
              isStolenNoticeShown ? 'alarm.stolenTitle' : 'alarm.ringingTitle',
            )}
          />
          <FallbackBoundary errorLog={platform.errorLog}>
            <OwnerContactCard />
          </FallbackBoundary>
        </>
      ) : (
        <Hero>
          <FallbackBoundary errorLog={platform.errorLog}>
            <PhoneIllustration
              icon="screwdriver-wrench"
              tone="warning"
              minHeight={0}
            />
          </FallbackBoundary>
          <Headline
            title={t('errorScreen.title')}
            subtitle={t(
              isDisarmed ? 'errorScreen.disarmed' : 'errorScreen.armed',
            )}
          />
          {(state === 'Countdown' || state === 'Grace') && <RemainingTime />}
        </Hero>
      )}
      {!isDisarmed && retryButton}
    </Screen>
  );
}
