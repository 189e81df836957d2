import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { BackendModule, i18n, ResourceKey } from 'i18next';
import { LANGUAGE_CODES, type LanguageCode } from '../types/languages';
import ar from './locales/ar.json';
import bn from './locales/bn.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import id from './locales/id.json';
import mr from './locales/mr.json';
import or from './locales/or.json';
import pt from './locales/pt.json';
import ta from './locales/ta.json';
import te from './locales/te.json';

// babel.config.js makes imports from ./locales lazy, so a file is evaluated
// only when its loader is first called.
const TRANSLATION_LOADERS: Record<LanguageCode, () => ResourceKey> = {
  ar: () => ar,
  bn: () => bn,
  de: () => de,
  en: () => en,
  es: () => es,
  fr: () => fr,
  hi: () => hi,
  id: () => id,
  mr: () => mr,
  or: () => or,
  pt: () => pt,
  ta: () => ta,
  te: () => te,
};

const BUNDLED_BACKEND: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language: LanguageCode, _namespace, callback) =>
    callback(null, TRANSLATION_LOADERS[language]()),
};

/** Returns a ready instance. Its `changeLanguage` also applies synchronously. */
export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance();
  instance.use(BUNDLED_BACKEND).init({
    lng: language,
    fallbackLng: 'en',
    supportedLngs: LANGUAGE_CODES,
    // Asynchronous initialization uses setTimeout, which needs a resumed activity.
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
