export const LanguageScreen = (): null => null;
