import { AppState } from 'react-native';
import type { AppVisibility } from '../system';

export function createAndroidAppVisibility(): AppVisibility {
  return {
    isForeground: () => AppState.currentState === 'active',

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
