import { defineConfig } from 'vite';
import createPreviewConfig from '../../dev/vite.config.mjs';

export default defineConfig(configEnv => ({
  ...createPreviewConfig(configEnv),
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite-scenes',
}));
