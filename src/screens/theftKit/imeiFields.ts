import type { TFunction } from 'i18next';
import type { TheftKit } from '../../store/theftKitStore';

export const IMEI_FIELDS = ['imei1', 'imei2'] as const;

export type ImeiField = (typeof IMEI_FIELDS)[number];

/** One line of shared text for each stored IMEI. */
export function listImeiLines(theftKit: TheftKit, t: TFunction): string[] {
  return IMEI_FIELDS.filter(field => theftKit[field] !== null).map(field =>
    t('sharing.labeledValue', {
      label: t(`theftKit.imei.${field}`),
      value: theftKit[field],
    }),
  );
}
