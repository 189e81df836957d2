import { defineConfig } from '@playwright/test';
import { createRunnerConfig } from '../runnerConfig';

export default defineConfig(createRunnerConfig('dev/vite.config.mts'), {
  workers: 1,
});
