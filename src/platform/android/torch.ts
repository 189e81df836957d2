import type { Torch } from '../device';

/** react-native-torch ships no type declarations. */
export interface TorchLibrary {
  switchState(isEnabled: boolean): Promise<boolean>;
}

export function createAndroidTorch(loadTorch: () => TorchLibrary): Torch {
  return {
    async setEnabled(isEnabled) {
      await loadTorch().switchState(isEnabled);
    },
  };
}
