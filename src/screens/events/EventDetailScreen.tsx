export const EventDetailScreen = (): null => null;
