import { defineConfig } from '@playwright/test';
import { createRunnerConfig } from '../runnerConfig';

export default defineConfig(
  createRunnerConfig('e2e/scenePage/vite.config.mts'),
  {
    timeout: 1_800_000,
    use: { contextOptions: { reducedMotion: 'reduce' } },
  },
);
