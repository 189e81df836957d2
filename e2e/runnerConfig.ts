import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const SERVER_PORT = process.env.PORT ?? '5198';
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      PATH.split(delimiter).map(directory => join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** The settings of a Playwright run against the page that `viteConfigPath` serves. */
export function createRunnerConfig(
  viteConfigPath: string,
): PlaywrightTestConfig {
  return {
    outputDir: '../../test-results',
    reporter: 'list',
    fullyParallel: true,
    reportSlowTests: null,
    // With a cold cache, the first page load waits for Vite to bundle the dependencies.
    timeout: 300_000,
    expect: { timeout: 60_000 },
    use: {
      actionTimeout: 60_000,
      navigationTimeout: 240_000,
      baseURL: SERVER_URL,
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-gpu'],
      },
    },
    webServer: {
      command: `npx vite --config ${viteConfigPath} --mode test --port ${SERVER_PORT} --strictPort`,
      cwd: '../..',
      url: SERVER_URL,
      timeout: 180_000,
    },
  };
}
