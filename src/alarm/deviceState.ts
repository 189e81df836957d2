import { runIsolated } from '../async/runIsolated';
import type { DeviceState } from '../platform/device';
import type { PlatformServices } from '../platform/PlatformServices';
import type { ErrorLog, Unsubscribe } from '../platform/system';

/** These values enable no baseline trigger and start no call pause. */
const UNKNOWN_DEVICE_STATE: DeviceState = {
  isPluggedIn: false,
  isScreenOn: true,
  isDeviceSecure: true,
  isDeviceLocked: false,
  isAirplaneModeOn: true,
  simSlots: [],
  earphones: [],
  callState: 'idle',
  isAlarmAudioPlaying: false,
  nextClockAlarmMs: null,
};

/** Never throws, so that a failing system service cannot drop a trigger, a deadline or a PIN. */
export function readDeviceState({
  deviceMonitor,
  errorLog,
}: Pick<PlatformServices, 'deviceMonitor' | 'errorLog'>): DeviceState {
  try {
    return deviceMonitor.getState();
  } catch (error) {
    errorLog.logError('read device state', error);
    return UNKNOWN_DEVICE_STATE;
  }
}

/**
 * Logs what `listener` throws, and never calls it after unsubscribing:
 * React Native still delivers the events that it had queued by then.
 */
export function subscribeIsolated<Value>(
  errorLog: ErrorLog,
  source: { subscribe(listener: (value: Value) => void): Unsubscribe },
  listener: (value: Value) => void,
): Unsubscribe {
  let isSubscribed = true;
  const unsubscribe = source.subscribe(value => {
    if (isSubscribed) {
      runIsolated(errorLog, 'handle device event', () => listener(value));
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export function subscribeToDeviceChanges(
  {
    deviceMonitor,
    errorLog,
  }: Pick<PlatformServices, 'deviceMonitor' | 'errorLog'>,
  listener: (previous: DeviceState, current: DeviceState) => void,
): Unsubscribe {
  let latest = deviceMonitor.getState();
  return subscribeIsolated<DeviceState>(errorLog, deviceMonitor, current => {
    const previous = latest;
    latest = current;
    listener(previous, current);
  });
}

/** `isScreenOn` alone is not sufficient: a screen saver keeps a locked, charging phone on. */
export function isPhoneInUse(device: DeviceState): boolean {
  return (
    (device.isScreenOn && !device.isDeviceLocked) || device.callState !== 'idle'
  );
}

/** A swipe without a credential changes no `isDeviceLocked`, so it never counts. */
export function isSecureUnlock(
  previous: DeviceState,
  current: DeviceState,
): boolean {
  return (
    previous.isDeviceLocked && !current.isDeviceLocked && current.isDeviceSecure
  );
}
