import { createContext, useContext } from 'react';
import type { LanguageCode } from '../types/languages';
import { getLayoutDirection } from './languages';

/** Selects the font and the writing direction of the text below it. */
export const LanguageContext = createContext<LanguageCode>('en');

export function useLanguage(): LanguageCode {
  return useContext(LanguageContext);
}

export function useIsRightToLeft(): boolean {
  return getLayoutDirection(useLanguage()) === 'rtl';
}
