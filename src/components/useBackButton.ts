import { createContext, useContext, useEffect } from 'react';
import type { BackButton } from '../platform/system';

export const BackButtonContext = createContext<BackButton | null>(null);

/** Replaces the Android Back action with `onPress` for as long as it is defined. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const backButton = useContext(BackButtonContext);
  if (!backButton) {
    throw new Error('useBackButton requires a BackButtonContext provider');
  }
  useEffect(
    () => onPress && backButton.subscribe(onPress),
    [backButton, onPress],
  );
}
