import { defineConfig, mergeConfig } from 'vite';

import { createBaseConfig } from '../vite.base.mts';

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig('stand-in', environment), { root: import.meta.dirname }),
);
