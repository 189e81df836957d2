const TOLERANCE_PX = 2;
/** Runs of letters and digits, within which a line should not break. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]{2,}/gu;

function getTextRects(node: Node, start: number, end: number): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return Array.from(range.getClientRects());
}

/** Content that a scroll view can reveal does not count as clipped. */
function isClipped(element: Element, wordRects: DOMRect[]): boolean {
  // Glyph boxes can exceed the line height, so the vertical extent is the element's.
  const { top, bottom } = element.getBoundingClientRect();
  const left = Math.min(...wordRects.map(rect => rect.left));
  const right = Math.max(...wordRects.map(rect => rect.right));
  let canScrollX = false;
  let canScrollY = false;
  for (
    let ancestor: Element | null = element;
    ancestor;
    ancestor = ancestor.parentElement
  ) {
    const { overflowX, overflowY, backgroundColor, borderWidth } =
      getComputedStyle(ancestor);
    canScrollX ||= overflowX === 'auto';
    canScrollY ||= overflowY === 'auto';
    const bounds = ancestor.getBoundingClientRect();
    const hasEdge =
      overflowX !== 'visible' ||
      backgroundColor !== 'rgba(0, 0, 0, 0)' ||
      borderWidth !== '0px';
    const excessX = canScrollX
      ? 0
      : Math.max(bounds.left - left, right - bounds.right);
    const excessY = canScrollY
      ? 0
      : Math.max(bounds.top - top, bottom - bounds.bottom);
    if (hasEdge && Math.max(excessX, excessY) > TOLERANCE_PX) {
      return true;
    }
  }
  return false;
}

function isLineClamped(element: Element): boolean {
  const { overflowY, fontSize } = getComputedStyle(element);
  return (
    overflowY !== 'visible' &&
    element.scrollHeight - element.clientHeight > parseFloat(fontSize)
  );
}

function findDefect(node: Node, element: Element): string | null {
  const rectsByWord = Array.from(
    node.nodeValue!.matchAll(WORD_PATTERN),
    match => getTextRects(node, match.index, match.index + match[0].length),
  );
  if (rectsByWord.flat().length === 0) {
    return null;
  }
  if (isLineClamped(element) || isClipped(element, rectsByWord.flat())) {
    return 'clipped or overflowing';
  }
  const hasBrokenWord = rectsByWord.some(rects =>
    rects.some(rect => rect.top - rects[0].top > rect.height / 2),
  );
  return hasBrokenWord ? 'broken inside a word' : null;
}

/** Describes each visible text that is cut off, leaves its container or wraps inside a word. */
export function findClippedText(): string[] {
  const descriptions: string[] = [];
  const walker = document.createTreeWalker(
    document.querySelector('.app-window')!,
    NodeFilter.SHOW_TEXT,
  );
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const isVisible = element.checkVisibility({
      visibilityProperty: true,
      opacityProperty: true,
    });
    const defect = isVisible && findDefect(node, element);
    if (defect) {
      descriptions.push(`${defect}: "${node.nodeValue}"`);
    }
  }
  return descriptions;
}
