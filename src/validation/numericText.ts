const DECIMAL_DIGIT = /\p{Nd}/u;

/** Zero-width spaces, soft hyphens and bidirectional marks, which come with pasted text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** White space, periods, slashes, brackets, hyphens, dashes and the minus sign. */
const SEPARATORS = /[\s./()[\]\u2010-\u2015\u2212-]+/g;

/** Unicode encodes the digits of every script as a run from 0 to 9. */
function convertToAsciiDigit(character: string): string {
  if (!DECIMAL_DIGIT.test(character)) {
    return character;
  }
  const codePoint = character.codePointAt(0)!;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** Converts native digits and full-width forms to ASCII, and removes invisible characters. */
export function normalizeNumericText(text: string): string {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTERS, '');
  return Array.from(visibleText, convertToAsciiDigit).join('').trim();
}

export function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/** Replaces each run of separators with one space. */
export function collapseSeparators(text: string): string {
  return text.replace(SEPARATORS, ' ').trim();
}
