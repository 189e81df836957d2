import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { TEST_PIN } from '../../dev/testPins';

const PRESS_INTERVAL_MS = 400;

/** Drives the page of `npm run dev`. Its clock is paused, so a slow machine misses no deadline. */
class PreviewDriver {
  readonly screen: Locator;
  readonly panel: Locator;

  constructor(private readonly page: Page) {
    this.screen = page.getByRole('main', { name: 'Phone screen' });
    this.panel = page.getByRole('complementary', { name: 'Simulated phone' });
  }

  getOutput(name: string): Locator {
    return this.panel.getByRole('status', { name, exact: true });
  }

  /** True when the browser has decoded a sound and plays it above zero volume. */
  isAudioPlaying(): Promise<boolean> {
    return this.page
      .locator('audio')
      .evaluateAll((elements: HTMLAudioElement[]) =>
        elements.some(
          audio => !audio.paused && audio.currentTime > 0 && audio.volume > 0,
        ),
      );
  }

  advanceTimeMs(durationMs: number): Promise<void> {
    return this.page.clock.runFor(durationMs);
  }

  getButton(name: string): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** Lets time pass afterward, so that the next press is not the second of a double tap. */
  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
    await this.advanceTimeMs(PRESS_INTERVAL_MS);
  }

  async enterPin(): Promise<void> {
    for (const digit of TEST_PIN) {
      await this.pressButton(digit);
    }
  }

  async completeOnboarding(): Promise<void> {
    await this.pressButton('Continue');
    await this.enterPin();
    await this.pressButton('Continue');
    await this.enterPin();
    await this.pressButton('Continue');
    await this.pressButton('Finish');
  }

  /** Ends less than 1 s into the grace period. */
  async armAndLiftPhone(): Promise<void> {
    await this.pressButton('Arm');
    await expect(this.screen).toContainText('Countdown');
    await this.advanceTimeMs(6000);
    await this.panel.getByRole('button', { name: 'Lift' }).click();
    await this.advanceTimeMs(1000);
  }
}

export const test = baseTest.extend<{ preview: PreviewDriver }>({
  preview: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await page.clock.install({ time: '2027-01-11T11:00:00Z' });
    await page.clock.pauseAt('2027-01-11T12:00:00Z');
    await page.goto('/');
    await runTest(new PreviewDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
