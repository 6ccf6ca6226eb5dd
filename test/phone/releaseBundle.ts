import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { relative } from 'node:path';

import { captureOutput } from '../../scripts/process/runCommand';
import { listCaptures, readText } from './projectFiles';

const HERMESC_PATH = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

export interface ReleaseBundle {
  readonly bytecodePath: string;
  /** Relative to the repository root. */
  readonly modulePaths: readonly string[];
  /** The globals that the bundle reads and Hermes's compiler does not know. */
  readonly undeclaredGlobals: readonly string[];
}

/** Runs Metro and hermesc as a release build does. Throws if either fails. */
export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  const outputDirectory = `build/phone/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  captureOutput(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { NODE_ENV: 'production' },
  );
  const { status, stderr } = spawnSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-max-diagnostic-width=80', '-out', bytecodePath, bundlePath],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  if (status !== 0) throw new Error(`hermesc exited with status ${status}\n${stderr}`);

  return {
    bytecodePath,
    modulePaths: JSON.parse(readText(sourceMapPath)).sources.map((path) => relative('.', path)),
    undeclaredGlobals: listCaptures(stderr, /the variable "(.+?)" was not declared/g),
  };
}
