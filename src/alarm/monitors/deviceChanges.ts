import type { DeviceMonitor, DeviceState } from '../../platform/DeviceMonitor';
import type { Unsubscribe } from '../../platform/Unsubscribe';

export function subscribeToDeviceChanges(
  deviceMonitor: DeviceMonitor,
  listener: (previous: DeviceState, current: DeviceState) => void,
): Unsubscribe {
  let latest = deviceMonitor.getState();
  return deviceMonitor.subscribe(current => {
    const previous = latest;
    latest = current;
    listener(previous, current);
  });
}
