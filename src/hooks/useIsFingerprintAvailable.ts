import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from './useIsForeground';

/** Reads again on each return to the app, since fingerprints are enrolled in the system settings. */
export function useIsFingerprintAvailable(): boolean {
  const { biometrics, errorLog } = useServices().platform;
  const isForeground = useIsForeground();
  const [isAvailable, setIsAvailable] = useState(false);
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
