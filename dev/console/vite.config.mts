import path from 'node:path';

import { mergeConfig } from 'vite';

import productionConfig from '../../console/vite.config.mjs';

export default mergeConfig(productionConfig, {
  root: import.meta.dirname,
  logLevel: 'warn',
  clearScreen: false,
  cacheDir: path.resolve(import.meta.dirname, '../dist/vite-cache'),
  build: { outDir: path.resolve(import.meta.dirname, '../dist/console') },
  server: { strictPort: true },
});
