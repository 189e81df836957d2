import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSetUp } from '../alarm/effectiveSettings';
import { DialogProvider } from '../components/DialogProvider';
import { ToastHost } from '../components/Toast';
import { useRecord } from '../hooks/useRecord';
import { ALARM_SCREEN_NATIVE_ID } from '../platform/alarmService';
import type { ErrorLog } from '../platform/system';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { FallbackBoundary } from '../screens/error/FallbackBoundary';
import { useServices } from '../services/ServicesContext';
import { AppNavigator } from './AppNavigator';

/** An uncaught render error would end the process, and the alarm with it. */
function ErrorBoundary({
  errorLog,
  children,
}: PropsWithChildren<{ errorLog: ErrorLog }>): ReactElement {
  return (
    <FallbackBoundary
      errorLog={errorLog}
      renderFallback={retryRender => <ErrorScreen onRetry={retryRender} />}
    >
      {children}
    </FallbackBoundary>
  );
}

/**
 * Mounts either the alarm screen or the rest of the app. The alarm screen shows
 * over the keyguard, so no other screen, dialog or toast may stay mounted.
 */
export function RootSwitch(): ReactElement {
  const { errorLog } = useServices().platform;
  const { state } = useRecord('armState');
  const settings = useRecord('settings');
  const pin = useRecord('pin');
  // Each side has its own boundary, so an error on one side never hides the other.
  if (state !== 'Disarmed') {
    return (
      <View nativeID={ALARM_SCREEN_NATIVE_ID} style={styles.alarm}>
        <ErrorBoundary errorLog={errorLog}>
          <AlarmScreen />
        </ErrorBoundary>
      </View>
    );
  }
  return (
    <ErrorBoundary errorLog={errorLog}>
      <DialogProvider>
        <AppNavigator isSetUp={isSetUp(settings, pin)} />
        <ToastHost />
      </DialogProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ alarm: { flex: 1 } });
