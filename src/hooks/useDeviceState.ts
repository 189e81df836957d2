import { useEffect, useState } from 'react';
import { readDeviceState } from '../alarm/deviceState';
import { subscribeIsolated } from '../async/runIsolated';
import type { DeviceState } from '../platform/device';
import { useServices } from '../services/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** The live device state. System listeners run only while the calling screen is visible. */
export function useDeviceState(): DeviceState {
  const { platform } = useServices();
  const isVisible = useIsScreenVisible();
  const [deviceState, setDeviceState] = useState(() =>
    readDeviceState(platform),
  );
  useEffect(() => {
    if (isVisible) {
      setDeviceState(readDeviceState(platform));
      return subscribeIsolated<DeviceState>(
        platform.errorLog,
        platform.deviceMonitor,
        device => setDeviceState(device),
      );
    }
  }, [platform, isVisible]);
  return deviceState;
}
