import type { TFunction } from 'i18next';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import type { OwnerContact } from '../store/ownerContactStore';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps right-to-left text around `text` from reversing its digit groups. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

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
