import type { DeviceState } from '../platform/DeviceMonitor';

/** A lit but locked screen is not use: a charging screen saver stays on all night. */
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
