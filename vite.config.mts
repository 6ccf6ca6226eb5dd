import { defineConfig, mergeConfig } from 'vite';

import { createBaseConfig } from './vite.base.mts';

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig('app', environment), {
    root: 'web',
    base: './',
    worker: { format: 'es' },
    build: { outDir: '../dist', assetsInlineLimit: 0 },
  }),
);
