import type { TFunction } from 'i18next';
import { formatPhoneNumber } from '../../contact/finderContact';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { preventWrapping } from '../../i18n/preventWrapping';
import type { LimitedText } from '../../validation/limitedText';
import type {
  PhoneNumber,
  PhoneNumberResult,
} from '../../validation/phoneNumber';

function getPlaceholders({ e164 }: PhoneNumber): { phoneNumber: string } {
  const formattedNumber = preventWrapping(formatPhoneNumber(e164));
  return { phoneNumber: isolateLeftToRight(formattedNumber) };
}

export function getLengthError(
  { excessLength }: LimitedText,
  t: TFunction,
): string | undefined {
  return excessLength > 0
    ? t('contact.tooLong', { count: excessLength })
    : undefined;
}

/** Shows the parsed form of a valid number, and the default hint otherwise. */
export function getPhoneHint(
  { phoneNumber }: PhoneNumberResult,
  t: TFunction,
): string {
  if (!phoneNumber?.isInNumberingPlan) {
    return t('contact.phoneHint');
  }
  return t(
    phoneNumber.isCountryAssumed
      ? 'contact.phoneCountryAssumed'
      : 'contact.phoneUnderstood',
    getPlaceholders(phoneNumber),
  );
}

export function getPhoneError(
  { phoneNumber, error }: PhoneNumberResult,
  t: TFunction,
): string | undefined {
  if (error !== null) {
    return t(`contact.phoneErrors.${error}`);
  }
  return phoneNumber?.isInNumberingPlan === false
    ? t('contact.unknownNumber.message', getPlaceholders(phoneNumber))
    : undefined;
}
