import { useEffect, useState } from 'react';
import { readDeviceState, subscribeToDeviceState } from '../alarm/deviceState';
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
      return subscribeToDeviceState(platform, device => setDeviceState(device));
    }
  }, [platform, isVisible]);
  return deviceState;
}
