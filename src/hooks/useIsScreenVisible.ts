import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useIsForeground } from './useIsForeground';

/** A screen outside the navigator, such as an alarm screen, is always focused. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsScreenFocused();
  return useIsForeground() && isFocused;
}
