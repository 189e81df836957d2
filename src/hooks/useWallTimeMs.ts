import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** The current wall time. A visible screen renders again at the start of each minute. */
export function useWallTimeMs(): number {
  const { clock } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (isVisible) {
      const elapsedMs = clock.getWallTimeMs() % millisecondsInMinute;
      return clock.startTimer(millisecondsInMinute - elapsedMs, addTick);
    }
  }, [clock, isVisible, tickCount]);
  return clock.getWallTimeMs();
}
