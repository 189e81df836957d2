export const PowerOffGuideScreen = (): null => null;
