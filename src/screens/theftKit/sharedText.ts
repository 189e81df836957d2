import type { TFunction } from 'i18next';
import { getBrand } from '../../checklist/vendors';
import { formatPhoneNumber } from '../../contact/finderContact';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import type { AppServices } from '../../services/createAppServices';
import { IMEI_FIELDS } from '../../validation/imeiForm';

/** Joins lists of lines into plain text, and skips the empty lists. */
export function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

/** The lines that identify the phone and its owner. A value that is not stored has no line. */
export function listIdentityLines(
  { platform: { deviceInfo }, stores }: AppServices,
  t: TFunction,
): string[] {
  const theftKit = stores.theftKit.getState();
  const { name, phone } = stores.ownerContact.getState();
  const entries = [
    [t('sharing.brand'), getBrand(deviceInfo.getManufacturer()).displayName],
    [t('sharing.model'), deviceInfo.getModel()],
    ...IMEI_FIELDS.map(field => [t(`theftKit.imei.${field}`), theftKit[field]]),
    [t('sharing.owner'), name],
    [
      t('sharing.contactNumber'),
      phone && isolateLeftToRight(formatPhoneNumber(phone)),
    ],
  ];
  return entries
    .filter(([, value]) => value)
    .map(([label, value]) => t('sharing.labeledValue', { label, value }));
}
