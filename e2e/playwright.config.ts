import { defineConfig } from '@playwright/test';
import { findChromium } from './findChromium';

const SERVER_PORT = 5198;
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
/** The address of a running `npm run dev`, to use instead of a new server. */
const { PREVIEW_URL } = process.env;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  reportSlowTests: null,
  // With a cold cache, the first page load waits for Vite to bundle the dependencies.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    actionTimeout: 60_000,
    navigationTimeout: 240_000,
    baseURL: PREVIEW_URL ?? SERVER_URL,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'smoke', testDir: 'smoke', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 1_800_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --mode test --port ${SERVER_PORT} --strictPort`,
        url: SERVER_URL,
        timeout: 180_000,
      },
});
