import { useEffect, useState } from 'react';
import type { DeviceState } from '../platform/device';
import { useServices } from '../services/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** The live device state. System listeners run only while the calling screen is visible. */
export function useDeviceState(): DeviceState {
  const { deviceMonitor } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const [deviceState, setDeviceState] = useState(() =>
    deviceMonitor.getState(),
  );
  useEffect(() => {
    if (isVisible) {
      setDeviceState(deviceMonitor.getState());
      return deviceMonitor.subscribe(setDeviceState);
    }
  }, [deviceMonitor, isVisible]);
  return deviceState;
}
