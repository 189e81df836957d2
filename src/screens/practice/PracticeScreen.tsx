export const PracticeScreen = (): null => null;
