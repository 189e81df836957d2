import { defineConfig } from 'vite';
import createPreviewConfig from '../../dev/vite.config.mjs';

export default defineConfig(configEnv => {
  const previewConfig = createPreviewConfig(configEnv);
  return {
    ...previewConfig,
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite-scenes',
    // A dependency that Vite first finds in a scene would invalidate the page that is loading.
    optimizeDeps: {
      ...previewConfig.optimizeDeps,
      entries: ['main.tsx', '../scenes/*.ts'],
    },
  };
});
