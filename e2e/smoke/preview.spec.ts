import { expect } from '@playwright/test';
import { test } from './PreviewDriver';

const GRACE_DURATION_MS = 5000;

test.describe('after a lift', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.completeOnboarding();
    await preview.armAndLiftPhone();
  });

  test('Grace shows the keypad without sound', async ({ preview }) => {
    await expect(preview.screen).toContainText('Siren in');
    await expect(preview.getOutput('Sound')).toHaveText('Silent');
  });

  test('the siren plays when Grace ends', async ({ preview }) => {
    await preview.advanceTimeMs(GRACE_DURATION_MS);
    await expect.poll(() => preview.isAudioPlaying()).toBe(true);
  });

  test('the PIN stops the siren', async ({ preview }) => {
    await preview.advanceTimeMs(GRACE_DURATION_MS);
    await preview.enterPin();
    await preview.advanceTimeMs(1000);
    await expect(preview.screen).toContainText('Disarmed');
    await expect.poll(() => preview.isAudioPlaying()).toBe(false);
  });

  test('a reload restores Ringing', async ({ page, preview }) => {
    await preview.advanceTimeMs(GRACE_DURATION_MS);
    await page.reload();
    await expect(preview.screen).toContainText('Put this phone down');
    await preview.advanceTimeMs(1000);
    await expect(preview.getOutput('Sound')).toHaveText('Siren');
  });
});

test('a double click on Continue does not press Start over', async ({
  preview,
}) => {
  await preview.pressButton('Continue');
  await preview.enterPin();

  await preview.getButton('Continue').dblclick();

  await expect(preview.screen).toContainText('Enter it again');
});

test.describe('in a phone-sized window', () => {
  const viewport = { width: 360, height: 740 };
  test.use({ viewport });

  test('the app fills the viewport', async ({ preview }) => {
    expect(await preview.screen.boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...viewport,
    });
  });

  test('one button reveals the device controls', async ({ page, preview }) => {
    await expect(preview.screen).toBeVisible();
    await expect(preview.panel).toBeHidden();

    await page.getByRole('button', { name: 'Device controls' }).click();

    await expect(preview.panel).toBeVisible();
  });
});
