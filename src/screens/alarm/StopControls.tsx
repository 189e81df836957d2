import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canStopOnUnlock } from '../../alarm/stateMachine/statePredicates';
import { Button } from '../../components/Button';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../services/ServicesContext';
import { PinPrompt } from '../pin/PinPrompt';

/** Every way to stop the alarm. It is a screen's footer, so none scrolls out of view. */
export function StopControls({
  pinLabel,
}: {
  pinLabel?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { alarmService } = useServices().platform;
  const armState = useRecord('armState');
  const { isDeviceLocked } = useDeviceState();
  return (
    <>
      {canStopOnUnlock(armState) && isDeviceLocked && (
        <View style={styles.unlock}>
          <Button
            variant="secondary"
            isCompact
            icon="unlock-keyhole"
            label={t('alarm.unlockPhone')}
            onPress={() => alarmService.requestDeviceUnlock()}
          />
        </View>
      )}
      <PinPrompt label={pinLabel} />
    </>
  );
}

const styles = StyleSheet.create({ unlock: { alignSelf: 'center' } });
