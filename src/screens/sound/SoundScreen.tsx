export const SoundScreen = (): null => null;
