import { startPeriodicTask } from '../../async/timers';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isSirenAudible } from '../stateMachine/statePredicates';

const PULSE_INTERVAL_MS = 1000;
const PULSE_DURATION_MS = 700;

/** Issues single pulses, because Android ends a repeating pattern when the screen turns off. */
export function createVibrationOutput({ platform }: EngineContext): Effect {
  return {
    name: 'vibration',
    isNeeded: armState =>
      isSirenAudible(armState) && armState.settings.vibration,
    startEffect() {
      const cancelPulses = startPeriodicTask(
        platform,
        'start vibration',
        PULSE_INTERVAL_MS,
        () => platform.vibrator.startVibration(PULSE_DURATION_MS),
      );
      return () => {
        cancelPulses();
        platform.vibrator.cancelVibration();
      };
    },
  };
}
