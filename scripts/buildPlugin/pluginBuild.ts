import { resolve } from 'node:path';
import { buildCmakeProject } from '../process/buildCmakeProject';
import { captureOutput } from '../process/runCommand';

export interface PluginBuild {
  /** The bundles go to build/<name>, and CMake's own files to build/cmake/<name>. */
  readonly name: string;
  readonly hasEditor: boolean;
  readonly definitions?: Readonly<Record<string, string>>;
}

export const NATIVE_BUILD: PluginBuild = {
  name: 'plugin',
  hasEditor: process.platform !== 'win32',
};

export const WINDOWS_CROSS_BUILD: PluginBuild = {
  name: 'plugin-windows',
  hasEditor: false,
  definitions: { CMAKE_TOOLCHAIN_FILE: resolve('plugin/cmake/MingwToolchain.cmake') },
};

export function getOutputDirectory(build: PluginBuild): string {
  return resolve('build', build.name);
}

/** Returns CMake's build directory. */
export function buildPluginTarget(build: PluginBuild, target: string): string {
  return buildCmakeProject({
    sourceDirectory: 'plugin',
    buildName: `cmake/${build.name}`,
    definitions: {
      NILAS_EDITOR: build.hasEditor ? 'ON' : 'OFF',
      NILAS_OUTPUT_DIR: getOutputDirectory(build),
      ...build.definitions,
    },
    target,
  });
}

export function buildPlugin(build: PluginBuild): void {
  if (build.hasEditor) captureOutput('npm', ['run', 'build:editor']);
  buildPluginTarget(build, 'all');
}
