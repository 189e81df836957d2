/** Code points of zero: Arabic, Eastern Arabic, Devanagari, Bengali, Odia, Tamil, Telugu. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xb66, 0xbe6, 0xc66];

/** Zero-width spaces, soft hyphens and bidirectional marks, which come with pasted text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** White space, periods, brackets, hyphens, dashes and the minus sign. */
const SEPARATORS = /[\s.()[\]\u2010-\u2015\u2212-]/g;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint === undefined
    ? character
    : String(codePoint - zeroCodePoint);
}

/** Converts native digits and full-width forms to ASCII, and removes invisible characters. */
export function normalizeNumericText(text: string): string {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTERS, '');
  return Array.from(visibleText, convertToAsciiDigit).join('').trim();
}

export function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}
