const NO_BREAK_SPACE = '\u00a0';

/** Keeps `text`, such as a time or a phone number, on one line of a sentence. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}
