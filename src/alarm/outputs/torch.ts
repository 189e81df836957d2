import { runIsolatedAsync } from '../../async/runIsolated';
import { startPeriodicTask } from '../../async/timers';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isRinging } from '../stateMachine/statePredicates';
import type { PhotoQueue } from './intruderPhoto';

/** Two flashes a second, below the photosensitivity limit of three. */
const TOGGLE_INTERVAL_MS = 250;

export function createTorchOutput(
  { platform }: EngineContext,
  photoQueue: PhotoQueue,
): Effect {
  return {
    name: 'torch',
    isNeeded: armState => isRinging(armState) && armState.settings.flashlight,
    startEffect() {
      let isEnabled = false;
      const cancelFlashing = startPeriodicTask(
        platform,
        'toggle torch',
        TOGGLE_INTERVAL_MS,
        async () => {
          // On some phones the torch and the front camera exclude each other.
          if (isEnabled || !photoQueue.isCapturing()) {
            isEnabled = !isEnabled;
            await platform.torch.setEnabled(isEnabled);
          }
        },
      );
      return () => {
        cancelFlashing();
        runIsolatedAsync(platform.errorLog, 'disable torch', () =>
          platform.torch.setEnabled(false),
        );
      };
    },
  };
}
