import type { DeviceState } from '../platform/DeviceMonitor';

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
