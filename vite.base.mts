import path from 'node:path';

import react from '@vitejs/plugin-react';
import type { ConfigEnv, UserConfig } from 'vite';

/** React Native libraries ship their browser variants as `.web.js`. Our own source has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];

/**
 * Runs React Native source on react-native-web. Extend it with Vite's `mergeConfig`.
 * `entryName` keeps each entry's pre-bundled dependencies in a cache directory of its own.
 */
export function createBaseConfig(entryName: string, { command }: ConfigEnv): UserConfig {
  return {
    cacheDir: path.join(import.meta.dirname, 'build', 'vite', entryName),
    plugins: [react()],
    define: { __DEV__: JSON.stringify(command === 'serve'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    // The bundles load from local storage, where their size costs no download time.
    build: { emptyOutDir: true, chunkSizeWarningLimit: 2000 },
  };
}
