import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
