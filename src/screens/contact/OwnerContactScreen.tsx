export const OwnerContactScreen = (): null => null;
