import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { useDeviceQuery } from './useDeviceQuery';

/** Null until a read succeeds. */
export function useIsFingerprintAvailable(): boolean | null {
  const { biometrics } = useServices().platform;
  const readAvailability = useCallback(
    () => biometrics.isAvailable(),
    [biometrics],
  );
  return useDeviceQuery('read fingerprint availability', readAvailability)
    .value;
}
