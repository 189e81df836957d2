import { useCallback, useEffect } from 'react';
import { readDeviceState } from '../alarm/deviceState';
import { STATUS_TIMEOUT_MS } from '../alarm/engine/systemStatusMonitor';
import { subscribeIsolated } from '../async/runIsolated';
import { rejectAfterTimeout } from '../async/timers';
import type { DeviceState } from '../platform/device';
import type { SystemStatus } from '../platform/system';
import { useServices } from '../services/ServicesContext';
import { useDeviceQuery, type DeviceQuery } from './useDeviceQuery';
import { useIsScreenVisible } from './useIsScreenVisible';

export function useSystemStatus(): DeviceQuery<SystemStatus> {
  const { platform } = useServices();
  const { systemSettings, clock } = platform;
  const readStatus = useCallback(
    () =>
      rejectAfterTimeout(systemSettings.getStatus(), STATUS_TIMEOUT_MS, clock),
    [clock, systemSettings],
  );
  const query = useDeviceQuery('read system status', readStatus);
  const { refreshValue } = query;
  const isVisible = useIsScreenVisible();

  // The notification shade switches Do Not Disturb without pausing the activity.
  useEffect(() => {
    if (isVisible) {
      let wasAlarmMuted = readDeviceState(platform).isAlarmMuted;
      return subscribeIsolated<DeviceState>(
        platform.errorLog,
        platform.deviceMonitor,
        ({ isAlarmMuted }) => {
          if (isAlarmMuted !== wasAlarmMuted) {
            wasAlarmMuted = isAlarmMuted;
            refreshValue();
          }
        },
      );
    }
  }, [isVisible, platform, refreshValue]);

  return query;
}
