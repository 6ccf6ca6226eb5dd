import { defineConfig, mergeConfig } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';

import { createBaseConfig } from '../../vite.base.mts';

// Tests build the release plugins too, and Jest's NODE_ENV would select React's development build.
process.env.NODE_ENV = 'production';

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig('editor', environment), {
    root: import.meta.dirname,
    base: './',
    plugins: [viteSingleFile({ useRecommendedBuildConfig: false })],
    build: {
      outDir: '../../build/editor',
      // The WebKit of macOS 12 and iOS 15.
      target: 'safari15',
      cssCodeSplit: false,
      modulePreload: false,
      // Paper refers to the whole icon font, which is never loaded: the page has a WOFF2 subset.
      assetsInlineLimit: (filePath: string) => !filePath.endsWith('.ttf'),
      rolldownOptions: { output: { codeSplitting: false } },
    },
  }),
);
