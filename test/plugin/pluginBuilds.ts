import { existsSync } from 'node:fs';
import { machine } from 'node:os';
import { join, resolve } from 'node:path';
import {
  buildPlugin,
  buildPluginTarget,
  getOutputDirectory,
  NATIVE_BUILD,
  type PluginBuild,
} from '../../scripts/buildPlugin/pluginBuild';
import { BUILDS } from '../native/effectBuilds';

/** `engine` is the bare engine, which the test host links in. */
export type PluginFormat = 'clap' | 'vst3' | 'lv2' | 'engine';

export type HostCommands = Readonly<Record<PluginFormat, readonly string[]>>;

export function createSanitizedBuild(name: 'asan' | 'rtsan' | 'tsan'): PluginBuild {
  return { name: `plugin-${name}`, hasEditor: false, definitions: BUILDS[name] };
}

/** Builds a program of test/plugin/CMakeLists.txt and returns its path. */
export function buildTestProgram(name: string, build: PluginBuild = NATIVE_BUILD): string {
  const definitions = { ...build.definitions, NILAS_TEST_DIR: resolve('test/plugin') };
  return join(buildPluginTarget({ ...build, definitions }, name), 'test', name);
}

/** Builds the plugins and the test host, and returns the command line that hosts each format. */
export function buildHostCommands(build: PluginBuild = NATIVE_BUILD): HostCommands {
  // These hosts open no editor, so an existing page will do, and saves relinking every format.
  if (build.hasEditor && !existsSync('build/editor/index.html')) buildPlugin(build);
  const host = buildTestProgram('nilas_plugin_host', build);
  const directory = getOutputDirectory(build);
  return {
    clap: [host, 'clap', join(directory, 'Nilas.clap')],
    vst3: [host, 'vst3', join(directory, `Nilas.vst3/Contents/${machine()}-linux/Nilas.so`)],
    lv2: [host, 'lv2', join(directory, 'Nilas.lv2/Nilas.so')],
    engine: [host, 'engine', ''],
  };
}
