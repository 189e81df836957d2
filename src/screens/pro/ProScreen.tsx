export const ProScreen = (): null => null;
