import type { DeviceState } from '../../platform/DeviceMonitor';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { subscribeIsolated } from './subscribeIsolated';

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
