import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);

/** Static hosts answer an unknown path, such as a label's `/t/<code>`, with `404.html`. */
const fallbackPagePlugin: Plugin = {
  name: 'fallback-page',
  writeBundle: ({ dir = '' }) => copyFile(path.join(dir, 'index.html'), path.join(dir, '404.html')),
};

export default defineConfig({
  root: import.meta.dirname,
  envDir: ROOT_DIRECTORY,
  envPrefix: 'EXPO_PUBLIC_',
  plugins: [react(), fallbackPagePlugin],
  resolve: { tsconfigPaths: true },
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'dist/console'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      output: {
        // These download beside the console's own code, and stay cached across releases that do not change them.
        codeSplitting: {
          groups: [
            { name: 'framework', test: /node_modules[\\/](react-dom|react-router|@mantine)[\\/].*js$/ },
          ],
        },
      },
    },
  },
});
