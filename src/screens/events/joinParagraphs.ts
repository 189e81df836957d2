/** Joins lists of lines into plain text, and skips the empty lists. */
export function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
