import { useCallback } from 'react';
import { rejectAfterTimeout } from '../async/timers';
import type { SystemStatus } from '../platform/system';
import { useServices } from '../services/ServicesContext';
import { useDeviceQuery, type DeviceQuery } from './useDeviceQuery';

/** Arming waits for the status, so a read that never settles must not block it. */
export const STATUS_TIMEOUT_MS = 3000;

export function useSystemStatus(): DeviceQuery<SystemStatus> {
  const { systemSettings, clock } = useServices().platform;
  const readStatus = useCallback(
    () =>
      rejectAfterTimeout(systemSettings.getStatus(), STATUS_TIMEOUT_MS, clock),
    [clock, systemSettings],
  );
  return useDeviceQuery('read system status', readStatus);
}
