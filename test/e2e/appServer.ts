import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { preview } from 'vite';

export interface AppServer {
  readonly url: string;
  close(): Promise<void>;
}

export const APP_DIRECTORY = path.resolve('build', 'e2e', 'app');

/** The release build, in a directory of its own so that `dist/` is left alone. */
export function buildApp(): void {
  const viteCli = path.join(path.dirname(require.resolve('vite/package.json')), 'bin', 'vite.js');
  execFileSync(process.execPath, [viteCli, 'build', '--outDir', APP_DIRECTORY, '-l', 'warn'], {
    // Jest sets NODE_ENV to "test", which would select React's development build.
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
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
