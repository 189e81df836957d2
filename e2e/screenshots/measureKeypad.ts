import type { Page } from '@playwright/test';
import { MIN_TOUCH_TARGET } from '../../src/theme/metrics';

export interface KeypadMeasurement {
  /** The size and offset in pixels, as "272x204+24+332". */
  bounds: string;
  /** The names of the keys that are too small, covered or outside the window. */
  unusableKeys: string[];
  /** True when the screen has the owner's number, but only after scrolling. */
  isPhoneNumberHidden: boolean;
}

/** Returns null on a screen without a keypad, and while a dialog covers it. */
export function measureKeypad(page: Page): Promise<KeypadMeasurement | null> {
  return page.evaluate(minKeySize => {
    const keypad = document.querySelector(
      'div:has(> div > button[aria-label="0"])',
    );
    if (!keypad || document.querySelector('[aria-modal]')) {
      return null;
    }

    const isUsable = (key: Element): boolean => {
      const { left, top, right, bottom, width, height } =
        key.getBoundingClientRect();
      return (
        Math.min(width, height) >= minKeySize &&
        keypad.contains(document.elementFromPoint(left + 1, top + 1)) &&
        keypad.contains(document.elementFromPoint(right - 1, bottom - 1))
      );
    };

    const isScrolledOut = (element: Element): boolean => {
      const { left, width, bottom } = element.getBoundingClientRect();
      return (
        document.elementFromPoint(left + width / 2, bottom - 4) !== element
      );
    };

    const bounds = keypad.getBoundingClientRect();
    return {
      bounds: `${bounds.width}x${bounds.height}+${bounds.x}+${bounds.y}`,
      unusableKeys: Array.from(keypad.querySelectorAll('button'))
        .filter(key => !isUsable(key))
        .map(key => String(key.ariaLabel)),
      isPhoneNumberHidden: Array.from(
        document.querySelectorAll('.app-window [dir="auto"]'),
      )
        .filter(text => /^\+[\d ]+$/.test(text.textContent))
        .some(isScrolledOut),
    };
  }, MIN_TOUCH_TARGET);
}
