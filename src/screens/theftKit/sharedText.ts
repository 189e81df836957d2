import type { TFunction } from 'i18next';
import type { TheftKit } from '../../store/schemas/theftKit';
import { IMEI_FIELDS } from './imeiFields';

/** Joins lists of lines into plain text, and skips the empty lists. */
export function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

/** One line of shared text for each stored IMEI. */
export function listImeiLines(theftKit: TheftKit, t: TFunction): string[] {
  return IMEI_FIELDS.filter(field => theftKit[field] !== null).map(field =>
    t('sharing.labeledValue', {
      label: t(`theftKit.imei.${field}`),
      value: theftKit[field],
    }),
  );
}
