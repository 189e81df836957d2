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

export function findSupportedLanguage(
  languageTag: string,
): LanguageCode | undefined {
  const [subtag] = languageTag.toLowerCase().split(/[-_]/);
  // Android before 15 reports Indonesian with its obsolete ISO 639 code.
  const languageCode = subtag === 'in' ? 'id' : subtag;
  return LANGUAGE_CODES.find(code => code === languageCode);
}
