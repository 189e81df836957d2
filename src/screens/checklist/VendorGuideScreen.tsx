export const VendorGuideScreen = (): null => null;
