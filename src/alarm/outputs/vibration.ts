import { startPeriodicTask } from '../../async/timers';
import type { PlatformServices } from '../../platform/PlatformServices';
import type {
  Effect,
  EngineContext,
  StopEffect,
} from '../engine/EngineContext';
import { isSirenAudible } from '../stateMachine/statePredicates';

const PULSE_INTERVAL_MS = 1000;
const RINGING_PULSE_MS = 700;
const GRACE_PULSE_MS = 150;

/** Issues single pulses, because Android ends a repeating pattern when the screen turns off. */
function startPulses(
  platform: PlatformServices,
  durationMs: number,
): StopEffect {
  const cancelPulses = startPeriodicTask(
    platform,
    'start vibration',
    PULSE_INTERVAL_MS,
    () => platform.vibrator.startVibration(durationMs),
  );
  return () => {
    cancelPulses();
    platform.vibrator.cancelVibration();
  };
}

export function createVibrationOutput({ platform }: EngineContext): Effect {
  return {
    name: 'vibration',
    isNeeded: armState =>
      isSirenAudible(armState) && armState.settings.vibration,
    startEffect: () => startPulses(platform, RINGING_PULSE_MS),
  };
}

export function createGraceVibrationOutput({
  platform,
}: EngineContext): Effect {
  return {
    name: 'grace vibration',
    isNeeded: ({ state, settings }) =>
      state === 'Grace' && settings.graceVibration,
    startEffect: () => startPulses(platform, GRACE_PULSE_MS),
  };
}
