import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { INJECTED_ERROR_MESSAGE } from '../../dev/testing/injectRenderError';
import { exposeInput } from './exposeInput';
import { findMisorderedText } from './findMisorderedText';
import {
  OUTPUT_DIRECTORY,
  writeLayoutReport,
  type LayoutReport,
} from './layoutReport';
import { measureKeypad } from './measureKeypad';
import {
  isSceneSelected,
  listAreas,
  listLanguages,
  listVariants,
  type Variant,
} from './variants';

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
  return clippedTexts.map(description => `${baseName}: ${description}`);
}

for (const area of listAreas()) {
  test(`captures the ${area} scenes without an error`, async ({ page }) => {
    const directory = join(OUTPUT_DIRECTORY, area);
    const report: LayoutReport = { clippedTexts: [], keypads: [] };
    let sceneLabel = 'page load';
    let errorCount = 0;

    function recordError(error: unknown): void {
      if (!String(error).includes(INJECTED_ERROR_MESSAGE)) {
        errorCount += 1;
        console.error(`${area}/${sceneLabel}: ${error}`);
      }
    }

    async function recordKeypad({ size, theme }: Variant): Promise<void> {
      const keypad = await measureKeypad(page);
      if (keypad) {
        report.keypads.push({
          ...keypad,
          size,
          label: `${sceneLabel}.${size}.${theme}`,
        });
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
          await recordKeypad(variant);
          report.clippedTexts.push(
            ...(await captureVariant(page, directory, sceneLabel, variant)),
          );
        }
      }
    }

    writeLayoutReport(area, report);
    expect(errorCount, 'errors printed above').toBe(0);
  });
}
