import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the Android Back action with `onPress` for as long as it is defined. */
export function useBackButton(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (!onPress) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
