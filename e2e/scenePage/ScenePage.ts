import type { LanguageCode } from '../../src/types/languages';

/** What the scene page offers to the screenshot runner. */
export interface ScenePage {
  listScenes(
    area: string,
  ): Promise<{ name: string; isInAllLanguages?: boolean }[]>;
  showScene(
    area: string,
    sceneIndex: number,
    language: LanguageCode,
  ): Promise<void>;
  /** Applies `fontScale` and waits for the layout to follow it, the viewport and the theme. */
  updateLayout(fontScale: 1 | 2): Promise<void>;
  /** Returns false when the content ends before page `pageIndex`. */
  scrollToPage(pageIndex: number): Promise<boolean>;
  findClippedText(): string[];
}

declare global {
  interface Window {
    scenePage: ScenePage;
    // The runner exposes these two, so that input goes through Playwright's locators.
    pressElement(name: string): Promise<void>;
    fillField(label: string, text: string): Promise<void>;
  }
}
