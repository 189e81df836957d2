import { countGraphemes } from 'unicode-segmenter/grapheme';

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** Lengths count grapheme clusters, so an emoji or an Indic conjunct is one character. */
export interface LimitedText {
  /** Trimmed, and never shortened to fit `maxLength`. */
  text: string;
  length: number;
  maxLength: number;
  excessLength: number;
}

export function parseLimitedText(
  typedText: string,
  maxLength: number,
): LimitedText {
  const text = VISIBLE_CHARACTER.test(typedText) ? typedText.trim() : '';
  const length = countGraphemes(text);
  return {
    text,
    length,
    maxLength,
    excessLength: Math.max(0, length - maxLength),
  };
}
