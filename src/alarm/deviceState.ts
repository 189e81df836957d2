import { subscribeIsolated } from '../async/runIsolated';
import type { DeviceState } from '../platform/device';
import type { PlatformServices } from '../platform/PlatformServices';
import type { Unsubscribe } from '../platform/system';

/** These values enable no baseline trigger and start no call pause. */
const UNKNOWN_DEVICE_STATE: DeviceState = {
  isPluggedIn: false,
  isScreenOn: true,
  isDeviceSecure: true,
  isDeviceLocked: false,
  isKeyguardLocked: false,
  isAirplaneModeOn: true,
  simSlots: [],
  earphones: [],
  callDeviceIds: [],
  callState: 'idle',
  isAlarmAudioPlaying: false,
  isAlarmMuted: false,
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

/** Calls `listener` with each new device state and the one before it. */
export function subscribeToDeviceState(
  {
    deviceMonitor,
    errorLog,
  }: Pick<PlatformServices, 'deviceMonitor' | 'errorLog'>,
  listener: (current: DeviceState, previous: DeviceState) => void,
): Unsubscribe {
  let latest = deviceMonitor.getState();
  return subscribeIsolated<DeviceState>(errorLog, deviceMonitor, current => {
    const previous = latest;
    latest = current;
    listener(current, previous);
  });
}

/** An app can hold communication mode for hours, so that mode counts only with the screen on. */
export function isPhoneInUse({
  callState,
  isScreenOn,
  isKeyguardLocked,
}: DeviceState): boolean {
  return (
    callState === 'active' ||
    (isScreenOn && (!isKeyguardLocked || callState === 'communication'))
  );
}
