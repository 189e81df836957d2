import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../i18n/LanguageContext';
import { TYPEFACES } from './typography';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 740;

export interface WindowClass {
  /** True when two columns or a large headline would break words apart. */
  isNarrow: boolean;
  /** True when the keypad leaves no room for a large illustration. */
  isShort: boolean;
}

/** Classifies the window by how much text fits in it. */
export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  const { wordWidthRatio } = TYPEFACES[useLanguage()];
  return {
    isNarrow: width / (fontScale * wordWidthRatio) < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
