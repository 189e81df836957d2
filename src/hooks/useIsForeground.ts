import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsForeground(): boolean {
  const { appVisibility } = useServices().platform;
  const subscribe = useCallback(
    (listener: () => void) => appVisibility.subscribe(listener),
    [appVisibility],
  );
  return useSyncExternalStore(subscribe, () => appVisibility.isForeground());
}
