import { machine } from 'node:os';
import { join, resolve } from 'node:path';
import {
  buildPlugin,
  getCmakeDirectory,
  getOutputDirectory,
  NATIVE_BUILD,
  type PluginBuild,
} from '../../scripts/buildPlugin/pluginBuild';
import { runQuietly } from './runQuietly';

export type PluginFormat = 'clap' | 'vst3' | 'lv2';

const BINARY_PATHS = {
  clap: 'Nilas.clap',
  vst3: `Nilas.vst3/Contents/${machine()}-linux/Nilas.so`,
  lv2: 'Nilas.lv2/Nilas.so',
  engine: '',
};

/** Builds the plugins of `build` and the named programs of test/plugin/CMakeLists.txt. */
export function buildForTests(
  build: PluginBuild = NATIVE_BUILD,
  testTargets: readonly string[] = ['nilas_plugin_host'],
): Promise<void> {
  const cmakeOptions = [...build.cmakeOptions, `-DNILAS_TEST_DIR=${resolve('test/plugin')}`];
  const targets = [...build.targets, ...testTargets];
  return buildPlugin({ ...build, cmakeOptions, targets }, runQuietly);
}

export function getTestProgramPath(name: string, build: PluginBuild = NATIVE_BUILD): string {
  return join(getCmakeDirectory(build), 'test', name);
}

/** The format `engine` is the bare engine, which the host links in. */
export function getHostCommand(
  format: PluginFormat | 'engine',
  build: PluginBuild = NATIVE_BUILD,
): string[] {
  const binaryPath = join(getOutputDirectory(build), BINARY_PATHS[format]);
  return [getTestProgramPath('nilas_plugin_host', build), format, binaryPath];
}
