export const ChangePinScreen = (): null => null;
