export const LANGUAGE_CODES = [
  'en',
  'hi',
  'bn',
  'mr',
  'te',
  'ta',
  'or',
  'de',
  'es',
  'pt',
  'id',
  'ar',
  'fr',
] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];
