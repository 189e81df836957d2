import type { TFunction } from 'i18next';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import { isolateLeftToRight } from '../i18n/isolateLeftToRight';
import type { Dialer } from '../platform/externalApps';
import type { OwnerContact } from '../store/schemas/ownerContact';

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

/** Calls directly, or opens the dialer when Android refuses, as without the call permission. */
export async function callOwner(
  dialer: Dialer,
  phoneNumber: string,
): Promise<void> {
  try {
    await dialer.placeCall(phoneNumber);
  } catch {
    await dialer.openDialer(phoneNumber);
  }
}
