import {
  collapseSeparators,
  normalizeNumericText,
  removeSeparators,
} from './numericText';

export const IMEI_LENGTH = 15;

/** "IMEI No:", "IMEI1:", "SIM1 IMEI:", "IMEI/MEID" or "IMEI (SIM slot 1)", as dialers and boxes print it. */
const LABEL =
  /(?:(?:sim|slot)\s*[12][\s:-]*)?imei(?!\s*sv)(?:[\s./#-]*(?:number|nummer|no|nr|meid|sim|slot|[12](?!\d)|\([^)]*\)))*[\s.#]*:?/gi;
/** Labeled values that dialers and boxes print beside the IMEIs. */
const OTHER_IDENTIFIER =
  /\b(?:imei\s*sv|s\/?n|serial(?: number| no)?|m?eid|iccid)[\s.:]+\w+/gi;

/** 15 digits, in any grouping, and the two-digit software version that some dialers append. */
const IMEI_PATTERN = String.raw`((?:\d ?){14}\d)(?: \d\d)?`;
const ONE_IMEI = new RegExp(`^${IMEI_PATTERN}$`);
const TWO_IMEIS = new RegExp(`^${IMEI_PATTERN} ${IMEI_PATTERN}$`);

/** `imei` is null for empty or invalid text. */
type ImeiResult =
  | { imei: string | null; error: null }
  | { imei: null; error: 'length'; digitCount: number }
  | { imei: null; error: 'characters' | 'checkDigit' | 'zeros' };

function passesLuhnCheck(imei: string): boolean {
  const checksum = Array.from(imei, Number)
    .map((digit, index) => (index % 2 === 1 ? digit * 2 : digit))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}

/** Returns the groups of characters that remain without labels, separated by single spaces. */
function extractGroups(text: string): string {
  return collapseSeparators(
    normalizeNumericText(text)
      .replace(LABEL, ' ')
      .replace(OTHER_IDENTIFIER, ' ')
      .replace(/[,;|]/g, ' '),
  );
}

/** Reads one IMEI as typed or pasted. */
export function parseImei(text: string): ImeiResult {
  if (normalizeNumericText(text) === '') {
    return { imei: null, error: null };
  }
  const digits = removeSeparators(extractGroups(text).replace(ONE_IMEI, '$1'));
  if (/\D/.test(digits)) {
    return { imei: null, error: 'characters' };
  }
  if (digits.length !== IMEI_LENGTH) {
    return { imei: null, error: 'length', digitCount: digits.length };
  }
  // Zeros pass the Luhn check, and a phone that has lost its IMEI reports them.
  if (/^0+$/.test(digits)) {
    return { imei: null, error: 'zeros' };
  }
  return passesLuhnCheck(digits)
    ? { imei: digits, error: null }
    : { imei: null, error: 'checkDigit' };
}

/** Returns the digits of each IMEI when `text` holds two, and null otherwise. */
export function splitImeiPair(
  text: string,
): { imei1: string; imei2: string } | null {
  const match = TWO_IMEIS.exec(extractGroups(text));
  return (
    match && {
      imei1: removeSeparators(match[1]),
      imei2: removeSeparators(match[2]),
    }
  );
}
