export const LicensesScreen = (): null => null;
