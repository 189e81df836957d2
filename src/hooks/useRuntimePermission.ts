import { useServices } from '../services/ServicesContext';
import { useSystemActions } from './useSystemActions';
import { useSystemStatus } from './useSystemStatus';

interface CallPermission {
  isDenied: boolean;
  /** Shows the system prompt, if Android still offers it. */
  requestPermission(): Promise<void>;
  /** As `requestPermission`, but opens the app's settings page when there is no prompt. */
  fixPermission(): Promise<void>;
}

export function useCallPermission(): CallPermission {
  const { systemSettings, errorLog } = useServices().platform;
  const { value: status, refreshValue } = useSystemStatus();
  const { fixRequirement } = useSystemActions();
  return {
    isDenied: status?.phoneCalls === false,
    async requestPermission() {
      await systemSettings
        .requestPermission('phoneCalls')
        .catch(error => errorLog.logError('request call permission', error));
      await refreshValue();
    },
    async fixPermission() {
      await fixRequirement('phoneCalls');
      await refreshValue();
    },
  };
}
