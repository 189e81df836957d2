import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/LanguageContext';
import { TYPEFACES } from './typography';

const MIN_REGULAR_WIDTH = 350;
const MIN_GRID_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 730;

interface WindowClass {
  /** True when two columns or a large headline would break words apart. */
  isNarrow: boolean;
  /** True when even a grid of short labels needs fewer columns. It ignores the language. */
  isVeryNarrow: boolean;
  /** True when the keypad leaves no room for a large illustration. */
  isShort: boolean;
  /** The height between the system bars. */
  usableHeight: number;
  /** The width of a word relative to English at the default font scale. */
  wordWidthScale: number;
}

/** Classifies the window by how much text fits in it, at the system's font scale or the given one. */
export function useWindowClass(override?: { fontScale: number }): WindowClass {
  const { width, height, fontScale } = {
    ...useWindowDimensions(),
    ...override,
  };
  const insets = useSafeAreaInsets();
  const usableHeight = height - insets.top - insets.bottom;
  const wordWidthScale = fontScale * TYPEFACES[useLanguage()].wordWidthRatio;
  return {
    isNarrow: width / wordWidthScale < MIN_REGULAR_WIDTH,
    isVeryNarrow: width / fontScale < MIN_GRID_WIDTH,
    isShort: usableHeight / fontScale < MIN_REGULAR_HEIGHT,
    usableHeight,
    wordWidthScale,
  };
}
