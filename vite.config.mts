import { defineConfig, mergeConfig, type Plugin, type UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

import packageJson from './package.json' with { type: 'json' };
import { createBaseConfig } from './vite.base.mts';

const BACKGROUND_COLOR = '#0A0F16';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web creates its style sheet at run time.
  "style-src 'self' 'unsafe-inline'",
  // The AAC encoder starts its worker from a blob.
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** In the page, so that it holds on any static host. The dev server needs inline scripts. */
const contentSecurityPolicy: Plugin = {
  name: 'content-security-policy',
  apply: 'build',
  transformIndexHtml: () => [
    {
      tag: 'meta',
      attrs: { 'http-equiv': 'Content-Security-Policy', content: CONTENT_SECURITY_POLICY },
    },
  ],
};

const progressiveWebApp = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Nilas',
    short_name: 'Nilas',
    description: packageJson.description,
    categories: ['music'],
    theme_color: BACKGROUND_COLOR,
    background_color: BACKGROUND_COLOR,
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  // An update waits until every window has closed, so it never reloads a performance.
  workbox: { clientsClaim: true, globPatterns: ['**/*.{html,js,css,wasm,woff2,png,svg}'] },
});

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig('app', environment), {
    root: 'web',
    base: './',
    publicDir: '../assets/icons',
    plugins: [contentSecurityPolicy, progressiveWebApp],
    // Vite's scan does not enter workers, and it reloads the page when it finds a dependency late.
    optimizeDeps: { include: ['mediabunny', '@mediabunny/aac-encoder'] },
    worker: { format: 'es' },
    build: { outDir: '../dist', assetsInlineLimit: 0 },
    // A worker takes its policy from its own response, not from the page.
    preview: { headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY } },
  } satisfies UserConfig),
);
