import type { ReactElement } from 'react';
import { isSetUp } from '../alarm/effectiveSettings';
import { DialogProvider } from '../components/DialogProvider';
import { ToastHost } from '../components/Toast';
import { useRecord } from '../hooks/useRecord';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { ErrorBoundary } from '../screens/error/ErrorBoundary';
import { useServices } from '../services/ServicesContext';
import { AppNavigator } from './AppNavigator';

/**
 * Mounts either the alarm screen or the rest of the app. The alarm screen shows
 * over the keyguard, so no other screen, dialog or toast may stay mounted.
 */
export function RootSwitch(): ReactElement {
  const { errorLog } = useServices().platform;
  const { state } = useRecord('armState');
  const settings = useRecord('settings');
  const pin = useRecord('pin');
  // The boundaries have distinct keys, so an error on one side never hides the other.
  if (state !== 'Disarmed') {
    return (
      <ErrorBoundary key="alarm" errorLog={errorLog}>
        <AlarmScreen />
      </ErrorBoundary>
    );
  }
  return (
    <ErrorBoundary key="disarmed" errorLog={errorLog}>
      <DialogProvider>
        <AppNavigator isSetUp={isSetUp(settings, pin)} />
        <ToastHost />
      </DialogProvider>
    </ErrorBoundary>
  );
}
