import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canStopOnUnlock } from '../../alarm/stateMachine/statePredicates';
import { HeaderBackButton } from '../../components/HeaderBackButton';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useRecord';
import { useWindowClass } from '../../theme/useWindowClass';
import { PinPrompt } from '../pin/PinPrompt';
import { GracePanel } from './GracePanel';
import { RingingPanel } from './RingingPanel';
import { StolenPanel } from './StolenPanel';
import { UnlockPhoneButton } from './UnlockPhoneButton';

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
  const { isShort } = useWindowClass();
  const armState = useRecord('armState');
  const { state, isStolenNoticeShown } = armState;

  function renderPanel(): ReactElement {
    if (state === 'Armed') {
      return (
        <Hero>
          <IconBadge icon="lock" size={isShort ? 56 : 88} />
          <Headline
            title={t('states.Grace')}
            subtitle={t('alarm.armed.pinHint')}
          />
        </Hero>
      );
    }
    if (state === 'Grace') {
      return <GracePanel />;
    }
    return isStolenNoticeShown ? <StolenPanel /> : <RingingPanel />;
  }

  return (
    <Screen
      statusBarFill={isStolenNoticeShown ? 'dangerFill' : undefined}
      header={state === 'Armed' && <HeaderBackButton onPress={onCancel} />}
      footer={<PinPrompt />}
    >
      {renderPanel()}
      {canStopOnUnlock(armState) && <UnlockPhoneButton />}
    </Screen>
  );
}
