import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { captureOutput } from './runCommand';

export interface CmakeProject {
  readonly sourceDirectory: string;
  /** The subdirectory of build/. Each set of definitions needs its own. */
  readonly buildName: string;
  /** Cache variables. CMAKE_BUILD_TYPE is Release unless it is given here. */
  readonly definitions?: Readonly<Record<string, string>>;
  readonly target?: string;
}

/** Configures and builds with Ninja, and returns the absolute build directory. */
export function buildCmakeProject({
  sourceDirectory,
  buildName,
  definitions,
  target = 'all',
}: CmakeProject): string {
  const buildDirectory = resolve('build', buildName);
  const definitionArgs = Object.entries({ CMAKE_BUILD_TYPE: 'Release', ...definitions }).map(
    ([name, value]) => `-D${name}=${value}`,
  );
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  captureOutput('cmake', [
    '-GNinja',
    '-S',
    sourceDirectory,
    '-B',
    buildDirectory,
    ...definitionArgs,
  ]);
  captureOutput('cmake', ['--build', buildDirectory, '--target', target, '--parallel', jobCount]);
  return buildDirectory;
}
