import { normalizeNumericText, removeSeparators } from './numericText';

export const IMEI_LENGTH = 15;

/** "IMEI", "IMEI1:", "IMEI 2" or "IMEI (SIM slot 1)", as dialers and Settings print it. */
const LABEL_PREFIX = /^imei\s*(?:\([^)]*\)|[12](?!\d))?\s*:?/i;

/** Some dialers print the software version after the IMEI, as in "/01". */
const IMEI_WITH_SOFTWARE_VERSION = /^(\d{15})\/\d{0,2}$/;

export type ImeiResult =
  /** `imei` is null for an empty field. */
  | { error: null; imei: string | null }
  | { error: 'length'; digitCount: number }
  | { error: 'characters' | 'checkDigit' | 'duplicate' };

function passesLuhnCheck(imei: string): boolean {
  const checksum = Array.from(imei, Number)
    .map((digit, index) => (index % 2 === 1 ? digit * 2 : digit))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}

/** Reads an IMEI as typed or pasted. `otherImei` is the one stored for the other SIM slot. */
export function parseImei(text: string, otherImei: string | null): ImeiResult {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return { error: null, imei: null };
  }
  const digits = removeSeparators(normalizedText.replace(LABEL_PREFIX, ''))
    .replace(IMEI_WITH_SOFTWARE_VERSION, '$1')
    .replaceAll('/', '');
  if (/\D/.test(digits)) {
    return { error: 'characters' };
  }
  if (digits.length !== IMEI_LENGTH) {
    return { error: 'length', digitCount: digits.length };
  }
  if (!passesLuhnCheck(digits)) {
    return { error: 'checkDigit' };
  }
  if (digits === otherImei) {
    return { error: 'duplicate' };
  }
  return { error: null, imei: digits };
}
