import { defineConfig } from '@playwright/test';
import { createRunnerConfig } from '../runnerConfig';

export default defineConfig(
  createRunnerConfig('e2e/scenePage/vite.config.mts'),
  {
    timeout: 3_600_000,
    projects: [
      { name: 'capture', testMatch: 'capture.spec.ts' },
      {
        name: 'layout',
        testMatch: 'layout.spec.ts',
        dependencies: ['capture'],
      },
    ],
    use: { contextOptions: { reducedMotion: 'reduce' } },
  },
);
