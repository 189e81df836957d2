import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRinging } from '../../alarm/stateMachine/statePredicates';
import { HeaderBackButton } from '../../components/HeaderBackButton';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useRecord';
import { AlarmBand } from './AlarmBand';
import { GracePanel } from './GracePanel';
import { OwnerContactCard } from './OwnerContactCard';
import { RingingPanel } from './RingingPanel';
import { SirenPauseNotice } from './SirenPauseNotice';
import { StopControls } from './StopControls';

interface KeypadScreenProps {
  /** Returns to the Armed overview. Offered only before a trigger fires. */
  onCancel(): void;
}

/**
 * Disarming, Grace, Ringing, Lockout and the stolen notice. Only the panel
 * changes, so the keypad keeps its position and the digits already typed.
 */
export function KeypadScreen({ onCancel }: KeypadScreenProps): ReactElement {
  const { t } = useTranslation();
  const armState = useRecord('armState');
  const { state, isStolenNoticeShown } = armState;

  function renderPanel(): ReactElement {
    if (state === 'Armed') {
      return (
        <Hero>
          <PhoneIllustration icon="key" isProtecting minHeight={0} />
          <Headline
            title={t('pin.enterTitle')}
            subtitle={t('alarm.armed.pinHint')}
          />
        </Hero>
      );
    }
    if (state === 'Grace') {
      return <GracePanel />;
    }
    return isStolenNoticeShown ? (
      <>
        <AlarmBand title={t('alarm.stolenTitle')} />
        <OwnerContactCard variant="flat" />
        <SirenPauseNotice />
      </>
    ) : (
      <RingingPanel />
    );
  }

  return (
    <Screen
      statusBarFill={isStolenNoticeShown ? 'dangerFill' : undefined}
      header={state === 'Armed' && <HeaderBackButton onPress={onCancel} />}
      footer={
        <StopControls
          pinLabel={isRinging(armState) ? t('pin.ownerPrompt') : undefined}
        />
      }
    >
      {renderPanel()}
    </Screen>
  );
}
