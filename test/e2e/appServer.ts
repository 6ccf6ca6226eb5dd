import { preview } from 'vite';

import { APP_DIRECTORY, runViteBuild } from './viteCli';

export interface AppServer {
  readonly url: string;
  close(): Promise<void>;
}

/** The release build, in a directory of its own so that `dist/` is left alone. */
export function buildApp(): void {
  runViteBuild('vite.config.mts', APP_DIRECTORY);
}

/** Serves the output of `buildApp` on an ephemeral loopback port. */
export async function serveApp(): Promise<AppServer> {
  const server = await preview({
    build: { outDir: APP_DIRECTORY },
    preview: { port: 0 },
    logLevel: 'warn',
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
