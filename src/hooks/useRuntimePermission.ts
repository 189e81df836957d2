import type { RuntimePermission } from '../platform/system';
import { useServices } from '../services/ServicesContext';
import { useSystemActions } from './useSystemActions';
import { useSystemStatus } from './useSystemStatus';

interface PermissionState {
  isDenied: boolean;
  /** Shows the system prompt, if Android still offers it. */
  requestPermission(): Promise<void>;
  /** As `requestPermission`, but opens the app's settings page when there is no prompt. */
  fixPermission(): Promise<void>;
}

export function useRuntimePermission(
  permission: RuntimePermission,
): PermissionState {
  const { systemSettings, errorLog } = useServices().platform;
  const { value: status, refreshValue } = useSystemStatus();
  const { fixRequirement } = useSystemActions();
  return {
    isDenied: status?.[permission] === false,
    async requestPermission() {
      await systemSettings
        .requestPermission(permission)
        .catch(error =>
          errorLog.logError(`request ${permission} permission`, error),
        );
      await refreshValue();
    },
    async fixPermission() {
      await fixRequirement(permission);
      await refreshValue();
    },
  };
}
