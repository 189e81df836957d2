import {
  getCountryCallingCode,
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  parsePhoneNumberWithError,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';
import { z } from 'zod';
import { normalizeNumericText, removeSeparators } from './numericText';

/** "tel:", "Tel.", "Mobile" or another label that was copied with the number. */
const LABEL_PREFIX = /^[^\d+]*(?::|[\p{L}\p{M}][.\s])/u;

const ERRORS_BY_LENGTH_RESULT = {
  NOT_A_NUMBER: 'tooShort',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong',
  INVALID_LENGTH: 'length',
  INVALID_COUNTRY: 'countryCode',
} as const;

export interface PhoneNumber {
  e164: string;
  /** True when the country code was not typed but taken from the phone's region. */
  isCountryAssumed: boolean;
  /** False for a typing mistake, but also for a range newer than the bundled numbering plans. */
  isInNumberingPlan: boolean;
}

/** Both fields are null for empty text. */
export interface PhoneNumberResult {
  phoneNumber: PhoneNumber | null;
  error:
    'characters' | 'tooShort' | 'tooLong' | 'length' | 'countryCode' | null;
}

/** Whether `typedNumber` is a valid number as `region` writes it, with any trunk prefix. */
function isNationalFormat(typedNumber: string, region: CountryCode): boolean {
  const phoneNumber = parsePhoneNumberFromString(typedNumber, region);
  return (
    phoneNumber?.isValid() === true &&
    removeSeparators(phoneNumber.formatNational()) === typedNumber
  );
}

/** Adds the "+" that `typedNumber` implies, if any. */
function getDialString(
  typedNumber: string,
  region: CountryCode | undefined,
): string {
  // Read as national, 4915112345678 would be a valid German landline with the area code 491.
  if (
    region !== undefined &&
    typedNumber.startsWith(getCountryCallingCode(region)) &&
    isValidPhoneNumber(`+${typedNumber}`) &&
    !isNationalFormat(typedNumber, region)
  ) {
    return `+${typedNumber}`;
  }
  // "00" stands for "+", unless it starts the region's own exit code, such as 0011 in Australia.
  const candidates = [typedNumber.replace(/^00/, '+'), typedNumber];
  return (
    candidates.find(candidate => isValidPhoneNumber(candidate, region)) ??
    candidates[0]
  );
}

/** Reads a phone number as typed or pasted. A national number belongs to `regionCode`. */
export function parsePhoneNumber(
  text: string,
  regionCode: string,
): PhoneNumberResult {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return { phoneNumber: null, error: null };
  }
  const typedNumber = removeSeparators(
    normalizedText.replace(LABEL_PREFIX, ''),
  );
  if (!/^\+?\d*$/.test(typedNumber)) {
    return { phoneNumber: null, error: 'characters' };
  }

  const region = isSupportedCountry(regionCode) ? regionCode : undefined;
  const dialString = getDialString(typedNumber, region);
  const lengthResult = validatePhoneNumberLength(dialString, region);
  if (lengthResult !== undefined) {
    return { phoneNumber: null, error: ERRORS_BY_LENGTH_RESULT[lengthResult] };
  }

  const parsedNumber = parsePhoneNumberWithError(dialString, region);
  // Some numbering plans, such as Germany's, allow lengths that the stored format does not.
  if (!z.e164().safeParse(parsedNumber.number).success) {
    return { phoneNumber: null, error: 'length' };
  }
  return {
    phoneNumber: {
      e164: parsedNumber.number,
      isCountryAssumed: !/^(\+|00)/.test(typedNumber),
      isInNumberingPlan: parsedNumber.isValid(),
    },
    error: null,
  };
}
