import type { Page } from '@playwright/test';

/** A Latin letter comes first, with no right-to-left mark before it, and Arabic follows. */
const MISORDERED_PATTERN =
  /^[^\p{L}\u200f]*\p{Script=Latin}.*\p{Script=Arabic}/u;

/**
 * Describes each Arabic paragraph that Android would lay out left to right. It takes the
 * direction from the first letter, whereas the browser follows the layout direction.
 */
export async function findMisorderedText(page: Page): Promise<string[]> {
  const text = await page.locator('.app-window').innerText();
  return text
    .split('\n')
    .filter(paragraph => MISORDERED_PATTERN.test(paragraph))
    .map(paragraph => `left to right on Android: "${paragraph}"`);
}
