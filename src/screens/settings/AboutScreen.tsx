export const AboutScreen = (): null => null;
