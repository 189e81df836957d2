export const BillPhotoScreen = (): null => null;
