export const IMEI_FIELDS = ['imei1', 'imei2'] as const;

export type ImeiField = (typeof IMEI_FIELDS)[number];
