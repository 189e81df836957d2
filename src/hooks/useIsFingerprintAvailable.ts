import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from './useIsForeground';

/**
 * Null until the first read succeeds. Reads again on each return to the app. It cannot use
 * `useDeviceQuery`, which needs the navigator that an alarm screen unmounts.
 */
export function useIsFingerprintAvailable(): boolean | null {
  const { biometrics, errorLog } = useServices().platform;
  const isForeground = useIsForeground();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  useEffect(() => {
    if (isForeground) {
      biometrics
        .isAvailable()
        .then(setIsAvailable)
        .catch(error =>
          errorLog.logError('read fingerprint availability', error),
        );
    }
  }, [biometrics, errorLog, isForeground]);
  return isAvailable;
}
