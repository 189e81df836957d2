export const ChecklistScreen = (): null => null;
