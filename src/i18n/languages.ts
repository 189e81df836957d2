import { findSupportedLanguage, type LanguageCode } from '../types/languages';

export const NATIVE_LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  mr: 'मराठी',
  te: 'తెలుగు',
  ta: 'தமிழ்',
  or: 'ଓଡ଼ିଆ',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  id: 'Indonesia',
  ar: 'العربية',
  fr: 'Français',
};

/** Returns the first supported language of `languageTags`, or English. */
export function findPreferredLanguage(languageTags: string[]): LanguageCode {
  return languageTags.map(findSupportedLanguage).find(Boolean) ?? 'en';
}

export function getLayoutDirection(language: LanguageCode): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
