import { subscribeIsolated } from '../../async/runIsolated';
import { createDebouncer } from '../../async/timers';
import { DISARMED_STATE, type ArmState } from '../../store/schemas/armState';
import {
  reportReading,
  type Effect,
  type EngineContext,
} from '../engine/EngineContext';

const FIRING_FAR_DURATION_MS = 1000;
const STABLE_NEAR_DURATION_MS = 2000;
const STABLE_FAR_DURATION_MS = 5000;

/** Keeps running during an alarm, because auto-stop needs the current reading. */
export function createPocketMonitor(context: EngineContext): Effect {
  const { platform, readings, dispatch } = context;
  const { clock } = platform;
  /** Null until the sensor's first event. */
  let isNear: boolean | null = null;
  const firingDebouncer = createDebouncer(clock, FIRING_FAR_DURATION_MS, () =>
    dispatch({ type: 'triggerFired', trigger: 'pocket' }),
  );
  const nearDebouncer = createDebouncer(clock, STABLE_NEAR_DURATION_MS, () =>
    reportReading(context, 'stableProximity', 'near'),
  );
  const farDebouncer = createDebouncer(clock, STABLE_FAR_DURATION_MS, () =>
    reportReading(context, 'stableProximity', 'far'),
  );

  function updateEffect({
    state,
    activeTriggers,
    pendingTriggers,
  }: ArmState): void {
    const isWaiting = pendingTriggers.pocket === 'notInPocket';
    firingDebouncer.setCondition(
      state === 'Armed' &&
        activeTriggers.includes('pocket') &&
        isNear === false,
    );
    nearDebouncer.setCondition(isWaiting && isNear === true);
    farDebouncer.setCondition(isWaiting && isNear !== true);
    if (!isWaiting) {
      readings.stableProximity = null;
    }
  }

  function setReading(reading: boolean | null): void {
    isNear = reading;
    // No event yet counts as far, so a first event that confirms it keeps the stable reading.
    if (readings.isProximityNear !== (reading === true)) {
      readings.isProximityNear = reading === true;
      readings.stableProximity = null;
    }
  }

  return {
    name: 'pocket monitor',
    isNeeded: ({ activeTriggers, pendingTriggers }) =>
      activeTriggers.includes('pocket') || 'pocket' in pendingTriggers,
    startEffect() {
      const unsubscribe = subscribeIsolated<boolean>(
        platform.errorLog,
        platform.proximitySensor,
        reading => {
          setReading(reading);
          dispatch({ type: 'refreshRequested' });
        },
      );
      return () => {
        unsubscribe();
        setReading(null);
        updateEffect(DISARMED_STATE);
      };
    },
    updateEffect,
  };
}
