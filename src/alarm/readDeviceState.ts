import type { DeviceState } from '../platform/DeviceMonitor';
import type { PlatformServices } from '../platform/PlatformServices';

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
