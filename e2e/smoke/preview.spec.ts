import { expect } from '@playwright/test';
import { test } from './PreviewDriver';

const GRACE_DURATION_MS = 5000;

test('a new owner onboards, arms, hears the siren after the grace period and stops it with the PIN', async ({
  preview,
}) => {
  await preview.completeOnboarding();

  await preview.armAndLiftPhone();
  await expect(preview.screen).toContainText('Enter your PIN');
  await expect(preview.getOutput('Sound')).toHaveText('Silent');

  await preview.advanceTimeMs(GRACE_DURATION_MS);
  await expect(preview.getOutput('Sound')).toHaveText('Siren');
  await expect.poll(() => preview.isAudioPlaying()).toBe(true);

  await preview.enterPin();
  await preview.advanceTimeMs(1000);
  await expect(preview.screen).toContainText('Disarmed');
  await expect.poll(() => preview.isAudioPlaying()).toBe(false);
});

test('a reload while ringing restores Ringing', async ({ page, preview }) => {
  await preview.completeOnboarding();
  await preview.armAndLiftPhone();
  await preview.advanceTimeMs(GRACE_DURATION_MS);

  await page.reload();

  await expect(preview.screen).toContainText('Put this phone down');
  await preview.advanceTimeMs(1000);
  await expect(preview.getOutput('Sound')).toHaveText('Siren');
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
