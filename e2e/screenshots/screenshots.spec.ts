import { expect, test, type Page } from '@playwright/test';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { INJECTED_ERROR_MESSAGE } from '../../dev/testing/injectRenderError';
import { exposeInput } from './exposeInput';
import { findMisorderedText } from './findMisorderedText';
import { measureKeypad } from './measureKeypad';
import {
  isSceneSelected,
  listAreas,
  listLanguages,
  listVariants,
  type Variant,
} from './variants';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const MAX_PAGE_COUNT = 7;

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.theme });
  await page.evaluate(async fontScale => {
    await window.scenePage.updateLayout(fontScale);
    await window.scenePage.scrollToPage(0);
  }, variant.fontScale);
}

/** Writes one image per page of the scene, and returns its clipped or misordered texts. */
async function captureVariant(
  page: Page,
  directory: string,
  sceneLabel: string,
  variant: Variant,
): Promise<string[]> {
  const baseName = `${sceneLabel}.${variant.size}.${variant.theme}`;
  readdirSync(directory)
    .filter(fileName => fileName.startsWith(`${baseName}.`))
    .forEach(fileName => rmSync(join(directory, fileName)));

  const maxPageCount = variant.isLayoutChecked ? MAX_PAGE_COUNT : 1;
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
    const hasPage = await page.evaluate(
      index => window.scenePage.scrollToPage(index),
      pageIndex,
    );
    if (!hasPage) {
      break;
    }
    const suffix = pageIndex === 0 ? '' : `.scroll${pageIndex}`;
    await page.screenshot({
      path: join(directory, `${baseName}${suffix}.png`),
    });
  }

  const clippedTexts = variant.isLayoutChecked
    ? [
        ...(await page.evaluate(() => window.scenePage.findClippedText())),
        ...(await findMisorderedText(page)),
      ]
    : [];
  return clippedTexts.map(description => `${baseName}: ${description}\n`);
}

for (const area of listAreas()) {
  test(`captures the ${area} scenes`, async ({ page }) => {
    const directory = join(OUTPUT_DIRECTORY, area);
    const clippedTexts: string[] = [];
    const keypadLines: string[] = [];
    const alarmKeypadBoundsBySize: Record<string, string> = {};
    let sceneLabel = 'page load';
    let errorCount = 0;

    function recordError(error: unknown): void {
      if (!String(error).includes(INJECTED_ERROR_MESSAGE)) {
        errorCount += 1;
        console.error(`${area}/${sceneLabel}: ${error}`);
      }
    }

    async function checkKeypad({ size, theme }: Variant): Promise<void> {
      const keypad = await measureKeypad(page);
      if (!keypad) {
        return;
      }
      const label = `${sceneLabel}.${size}.${theme}`;
      keypadLines.push(`${label}: ${keypad.bounds}\n`);
      expect.soft(keypad.unusableKeys, `${label}: unusable keys`).toEqual([]);
      if (area === 'alarm') {
        alarmKeypadBoundsBySize[size] ??= keypad.bounds;
        expect
          .soft(keypad.bounds, `${label}: keypad position`)
          .toBe(alarmKeypadBoundsBySize[size]);
      }
    }

    mkdirSync(directory, { recursive: true });
    page.on('pageerror', recordError);
    page.on(
      'console',
      message => message.type() === 'error' && recordError(message.text()),
    );
    await exposeInput(page);
    await page.goto('/');
    await page.waitForFunction(() => 'scenePage' in window);
    const scenes = await page.evaluate(
      name => window.scenePage.listScenes(name),
      area,
    );

    for (const [sceneIndex, { name, isInAllLanguages }] of scenes.entries()) {
      const languages = isSceneSelected(name)
        ? listLanguages(isInAllLanguages)
        : [];
      for (const language of languages) {
        sceneLabel = `${name}.${language}`;
        try {
          await page.evaluate(args => window.scenePage.showScene(...args), [
            area,
            sceneIndex,
            language,
          ] as const);
        } catch (error) {
          // The images below then show where the steps stopped.
          recordError(error);
        }
        for (const variant of listVariants()) {
          await applyVariant(page, variant);
          await checkKeypad(variant);
          clippedTexts.push(
            ...(await captureVariant(page, directory, sceneLabel, variant)),
          );
        }
      }
    }

    writeFileSync(join(directory, 'clipped-text.txt'), clippedTexts.join(''));
    writeFileSync(join(directory, 'keypad-bounds.txt'), keypadLines.join(''));
    process.stdout.write(clippedTexts.join(''));
    expect(errorCount, 'errors printed above').toBe(0);
  });
}
