import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const VITE_CLI = path.resolve('node_modules', 'vite', 'bin', 'vite.js');
/** What the test server serves. */
export const APP_DIRECTORY = path.resolve('build', 'e2e', 'app');

export function runViteBuild(configPath: string, outputDirectory: string): void {
  const options = ['--config', configPath, '--outDir', outputDirectory, '--logLevel', 'warn'];
  execFileSync(process.execPath, [VITE_CLI, 'build', ...options], {
    // Jest sets NODE_ENV to "test", which would select React's development build.
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
}
