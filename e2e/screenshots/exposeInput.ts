import type { Locator, Page } from '@playwright/test';

const INPUT_TIMEOUT_MS = 8000;

function locateByName(
  container: Locator,
  name: string,
  exact: boolean,
): Locator {
  return container
    .getByLabel(name, { exact })
    .or(container.getByText(name, { exact }))
    .filter({ visible: true });
}

async function pressElement(page: Page, name: string): Promise<void> {
  const container = page.locator('.app-window, [aria-modal]').last();
  // A heading often repeats the label of its screen's button.
  const controls = page.locator(
    'button, button *, [tabindex="0"], [tabindex="0"] *',
  );
  const exactMatches = locateByName(container, name, true).and(controls);
  const matches =
    (await exactMatches.count()) > 0
      ? exactMatches
      : locateByName(container, name, false).and(controls);
  // Unlike click(), this leaves no hover state, focus ring or scroll offset.
  await matches
    .first()
    .dispatchEvent('click', {}, { timeout: INPUT_TIMEOUT_MS });
}

async function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  const field = page.getByRole('textbox', { name: label, exact: true });
  await field.fill(text, { timeout: INPUT_TIMEOUT_MS });
  await field.blur();
}

/** Provides the input functions that `SceneApp` calls from inside the page. */
export async function exposeInput(page: Page): Promise<void> {
  await page.exposeFunction('pressElement', pressElement.bind(null, page));
  await page.exposeFunction('fillField', fillField.bind(null, page));
}
