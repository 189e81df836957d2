import { useEffect, useReducer } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from './useIsForeground';

/** Whole seconds, rounded up, until the monotonic time `deadlineMs`. Renders again at each change. */
export function useRemainingSeconds(deadlineMs: number): number {
  const { clock } = useServices().platform;
  const isForeground = useIsForeground();
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - clock.getMonotonicTimeMs()) / 1000),
  );
  useEffect(() => {
    if (isForeground && remainingSeconds > 0) {
      const nextChangeMs = deadlineMs - (remainingSeconds - 1) * 1000;
      return clock.startTimer(
        Math.max(0, nextChangeMs - clock.getMonotonicTimeMs()),
        addTick,
      );
    }
  }, [clock, deadlineMs, isForeground, remainingSeconds, tickCount]);
  return remainingSeconds;
}
