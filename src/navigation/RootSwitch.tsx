import type { ReactElement } from 'react';
import { DialogProvider } from '../components/DialogProvider';
import { ToastHost } from '../components/Toast';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { useRecord } from '../services/useRecord';
import { AppNavigator } from './AppNavigator';

/**
 * Mounts either the alarm screen or the rest of the app. The alarm screen shows
 * over the keyguard, so no other screen, dialog or toast may stay mounted.
 */
export function RootSwitch(): ReactElement {
  const { state } = useRecord('armState');
  const { isOnboarded } = useRecord('settings');
  const { credential } = useRecord('pin');
  if (state !== 'Disarmed') {
    return <AlarmScreen />;
  }
  return (
    <DialogProvider>
      <AppNavigator isOnboarded={isOnboarded && credential !== null} />
      <ToastHost />
    </DialogProvider>
  );
}
