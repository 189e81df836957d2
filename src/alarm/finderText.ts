import type { TFunction } from 'i18next';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { isolateLeftToRight } from '../i18n/isolateLeftToRight';
import type { OwnerContact } from '../store/ownerContactStore';

/** Groups the digits of an E.164 number as its country writes them. */
export function formatPhoneNumber(phoneNumber: string): string {
  return formatIncompletePhoneNumber(phoneNumber);
}

/** The title of the lock-screen notification, which a collapsed notification still shows. */
export function getFinderTitle(
  { phone }: Pick<OwnerContact, 'phone'>,
  t: TFunction,
): string {
  if (phone === '') {
    return t('finder.noContact');
  }
  return t('finder.callNumber', {
    phoneNumber: isolateLeftToRight(formatPhoneNumber(phone)),
  });
}
