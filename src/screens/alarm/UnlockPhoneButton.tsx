import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';

/** Hidden on a phone that is not locked, where no unlock could stop the alarm. */
export function UnlockPhoneButton(): ReactElement | null {
  const { t } = useTranslation();
  const { alarmService, deviceMonitor } = useServices().platform;
  // useDeviceState needs a navigator, which is not mounted during an alarm.
  const [device, setDevice] = useState(() => deviceMonitor.getState());
  useEffect(() => deviceMonitor.subscribe(setDevice), [deviceMonitor]);
  if (!device.isDeviceLocked) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        isCompact
        icon="unlock-keyhole"
        label={t('alarm.unlockPhone')}
        onPress={() => alarmService.requestDeviceUnlock()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
