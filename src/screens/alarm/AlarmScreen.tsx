import { useCallback, useState, type ReactElement } from 'react';
import { isRinging } from '../../alarm/stateMachine/statePredicates';
import { useBackButton } from '../../components/useBackButton';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useRecord } from '../../hooks/useRecord';
import type { ArmState } from '../../store/schemas/armState';
import { PaletteContext } from '../../theme/PaletteContext';
import {
  darkPalette,
  ringingPalette,
  stolenPalette,
  type Palette,
} from '../../theme/palettes';
import { ArmedScreen } from './ArmedScreen';
import { CountdownScreen } from './CountdownScreen';
import { KeypadScreen } from './KeypadScreen';

function getAlarmPalette(armState: ArmState): Palette {
  if (armState.isStolenNoticeShown) {
    return stolenPalette;
  }
  return isRinging(armState) ? ringingPalette : darkPalette;
}

/** The screen for every state except Disarmed. */
export function AlarmScreen(): ReactElement {
  const armState = useRecord('armState');
  const isForeground = useIsForeground();
  const [isDisarming, setIsDisarming] = useState(false);
  const cancelDisarming = useCallback(() => setIsDisarming(false), []);
  // Subscribed in every state, so that Back never leaves the alarm screens.
  useBackButton(cancelDisarming);

  // After an auto-stop or a screen-off, Armed shows its overview again.
  if (isDisarming && (armState.state !== 'Armed' || !isForeground)) {
    cancelDisarming();
  }

  function renderScreen(): ReactElement {
    if (armState.state === 'Countdown') {
      return <CountdownScreen />;
    }
    if (armState.state === 'Armed' && !isDisarming) {
      return <ArmedScreen onDisarmPress={() => setIsDisarming(true)} />;
    }
    return <KeypadScreen onCancel={cancelDisarming} />;
  }

  return (
    <PaletteContext value={getAlarmPalette(armState)}>
      {renderScreen()}
    </PaletteContext>
  );
}
