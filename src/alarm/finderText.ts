import type { TFunction } from 'i18next';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import type { OwnerContact } from '../store/ownerContactStore';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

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
  // Without the isolate, right-to-left text reverses the order of the digit groups.
  return t('finder.callNumber', {
    phoneNumber:
      LEFT_TO_RIGHT_ISOLATE +
      formatPhoneNumber(phone) +
      POP_DIRECTIONAL_ISOLATE,
  });
}
