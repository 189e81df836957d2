import { useCallback } from 'react';
import type { SystemStatus } from '../../platform/SystemSettings';
import { useServices } from '../../services/ServicesContext';
import { useDeviceQuery, type DeviceQuery } from './useDeviceQuery';

export function useSystemStatus(): DeviceQuery<SystemStatus> {
  const { systemSettings } = useServices().platform;
  const readStatus = useCallback(
    () => systemSettings.getStatus(),
    [systemSettings],
  );
  return useDeviceQuery('read system status', readStatus);
}
