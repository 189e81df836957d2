import { BackHandler } from 'react-native';
import type { BackButton } from '../system';

export function createAndroidBackButton(): BackButton {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          // Returning true withholds the press from older listeners and the activity.
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
