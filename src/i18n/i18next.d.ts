import 'i18next';
import type { ENGLISH_TEXT as en } from './drafts/englishText';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
