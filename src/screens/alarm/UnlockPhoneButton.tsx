import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useServices } from '../../services/ServicesContext';

/** Hidden on a phone that is not locked, where no unlock could stop the alarm. */
export function UnlockPhoneButton(): ReactElement | null {
  const { t } = useTranslation();
  const { alarmService } = useServices().platform;
  const device = useDeviceState();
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
