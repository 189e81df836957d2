export const TheftKitScreen = (): null => null;
