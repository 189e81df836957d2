import { startPeriodicTask } from '../../async/periodicTask';
import { runIsolated } from '../../async/runIsolated';
import type { Effect } from '../effectRunner';
import type { EngineContext } from '../EngineContext';
import { isRinging } from '../statePredicates';
import type { PhotoQueue } from './photoQueue';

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
        runIsolated(platform.errorLog, 'disable torch', () =>
          platform.torch.setEnabled(false),
        );
      };
    },
  };
}
