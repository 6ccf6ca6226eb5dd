import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { captureOutput } from '../../../scripts/process/runCommand';
import { buildHostCommands } from '../../../test/plugin/pluginBuilds';

describe('the binaries', () => {
  let commands;
  beforeAll(() => {
    commands = buildHostCommands();
  });

  test.each([
    ['clap', ['clap_entry']],
    ['vst3', ['GetPluginFactory', 'ModuleEntry', 'ModuleExit']],
    ['lv2', ['lv2_descriptor', 'lv2_generate_ttl', 'lv2ui_descriptor']],
  ])('%s exports only its entry points', (format, expected) => {
    const symbols = captureOutput('nm', ['-D', '--defined-only', '-j', commands[format].at(-1)]);
    expect(symbols.trim().split('\n').sort()).toEqual(expected);
  });

  test.each(['clap', 'vst3', 'lv2'])('%s loads no C++ runtime or toolkit into a host', (format) => {
    const dynamicSection = captureOutput('readelf', ['--dynamic', commands[format].at(-1)]);
    expect(dynamicSection).not.toMatch(/libstdc\+\+|gtk|glib|RUNPATH|RPATH/);
  });
});

describe('DPF_DIR', () => {
  const directory = resolve('build/plugin-configure-test');
  const dpfDirectory = join(directory, 'dpf-source');
  afterEach(() => rmSync(directory, { recursive: true }));

  function configurePlugin() {
    const args = ['-GNinja', '-S', 'plugin', '-B', directory, '-DNILAS_EDITOR=OFF'];
    captureOutput('cmake', args, { DPF_DIR: dpfDirectory });
  }

  test('a directory without DPF is named in the error', () => {
    expect(configurePlugin).toThrow(/DPF is not in\s+\S+dpf-source/);
  });

  test('a DPF that a patch does not fit stops the build', () => {
    cpSync(process.env.DPF_DIR ?? '/usr/share/dpf', dpfDirectory, { recursive: true });
    const wrapperPath = join(dpfDirectory, 'distrho/src/DistrhoPluginVST3.cpp');
    const wrapper = readFileSync(wrapperPath, 'utf8');
    writeFileSync(wrapperPath, wrapper.replaceAll('getTailSamples', 'getTail'));
    expect(configurePlugin).toThrow(/A patch does not apply: "uint32_t getTailSamples/);
  });
});
