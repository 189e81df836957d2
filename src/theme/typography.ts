import type { LanguageCode } from '../types/languages';

const TEXT_VARIANTS = {
  display: { fontSize: 52, lineHeight: 60, weight: '600SemiBold' },
  displaySmall: { fontSize: 40, lineHeight: 48, weight: '600SemiBold' },
  headline: { fontSize: 28, lineHeight: 36, weight: '600SemiBold' },
  digit: { fontSize: 28, lineHeight: 36, weight: '500Medium' },
  title: { fontSize: 20, lineHeight: 28, weight: '600SemiBold' },
  button: { fontSize: 16, lineHeight: 24, weight: '600SemiBold' },
  heading: { fontSize: 16, lineHeight: 24, weight: '500Medium' },
  bodyLarge: { fontSize: 16, lineHeight: 24, weight: '400Regular' },
  label: { fontSize: 14, lineHeight: 20, weight: '500Medium' },
  body: { fontSize: 14, lineHeight: 20, weight: '400Regular' },
  badge: { fontSize: 12, lineHeight: 16, weight: '600SemiBold' },
  caption: { fontSize: 12, lineHeight: 16, weight: '400Regular' },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

interface Typeface {
  /** With a weight suffix, the name of a file in android/app/src/main/assets/fonts. */
  name: string;
  /** Line height over font size that keeps stacked vowel signs unclipped. */
  minLineHeightRatio: number;
  /** Typical word width relative to English. */
  wordWidthRatio: number;
}

const LATIN = { name: 'Poppins', minLineHeightRatio: 1, wordWidthRatio: 1 };
const TALL_SCRIPT = { minLineHeightRatio: 1.6, wordWidthRatio: 1 };
const DEVANAGARI = { ...LATIN, minLineHeightRatio: 1.5 };

export const TYPEFACES: Record<LanguageCode, Typeface> = {
  en: LATIN,
  de: LATIN,
  es: LATIN,
  pt: LATIN,
  id: LATIN,
  fr: LATIN,
  hi: DEVANAGARI,
  mr: DEVANAGARI,
  bn: { ...TALL_SCRIPT, name: 'NotoSansBengali' },
  te: { ...TALL_SCRIPT, name: 'NotoSansTelugu' },
  ta: { name: 'NotoSansTamil', minLineHeightRatio: 1.5, wordWidthRatio: 1.15 },
  or: { ...TALL_SCRIPT, name: 'NotoSansOriya' },
  ar: { ...TALL_SCRIPT, name: 'NotoSansArabic' },
};

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function getFontStyle(
  variant: TextVariant,
  language: LanguageCode,
): FontStyle {
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  const { name, minLineHeightRatio } = TYPEFACES[language];
  return {
    fontFamily: `${name}_${weight}`,
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * minLineHeightRatio)),
  };
}
