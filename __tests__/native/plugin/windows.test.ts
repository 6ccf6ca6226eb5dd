import { homedir } from 'node:os';
import { join } from 'node:path';
import {
  buildPlugin,
  getOutputDirectory,
  WINDOWS_CROSS_BUILD,
} from '../../../scripts/buildPlugin/pluginBuild';
import { captureOutput } from '../../../scripts/process/runCommand';
import {
  generateToneSequence,
  measureFinalErrorCents,
  measureFinalLevelDb,
  TONE_DB,
  WET_ONLY,
} from '../../../test/plugin/holdSignals';
import { buildTestProgram } from '../../../test/plugin/pluginBuilds';
import { setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import { generateMusic } from '../../../test/signal';

const WINE_ENVIRONMENT = [`WINEPREFIX=${join(homedir(), '.wine-nilas')}`];
const OUTPUT_DIRECTORY = getOutputDirectory(WINDOWS_CROSS_BUILD);
const BINARY_PATHS = {
  clap: join(OUTPUT_DIRECTORY, 'Nilas.clap'),
  vst3: join(OUTPUT_DIRECTORY, 'Nilas.vst3/Contents/x86_64-win/Nilas.vst3'),
};
const FULL_EFFECT = setValues(0, { mode: 'shimmer', blur: 0.25, sparkle: 0.25, warp: 0.5 });

let hostPath;

beforeAll(() => {
  buildPlugin(WINDOWS_CROSS_BUILD);
  hostPath = `${buildTestProgram('nilas_plugin_host', WINDOWS_CROSS_BUILD)}.exe`;
});

afterAll(() => {
  captureOutput('env', [...WINE_ENVIRONMENT, 'wineserver', '--wait']);
});

describe.each(['clap', 'vst3'] as const)('the Windows %s under Wine', (format) => {
  const createLinuxPlugin = setUpPluginHost(format);
  const createPlugin = setUpPluginHost(format, () => ({
    [format]: ['env', ...WINE_ENVIRONMENT, 'wine', hostPath, format, BINARY_PATHS[format]],
  }));

  test('imports only libraries that Windows has', () => {
    const headers = captureOutput('x86_64-w64-mingw32-objdump', ['-p', BINARY_PATHS[format]]);
    expect(headers.match(/(?<=DLL Name: ).+/g)).toEqual(['KERNEL32.dll', 'msvcrt.dll']);
  });

  test('holds a tone at its pitch and level', async () => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440], 2), {
      events: [WET_ONLY, tapTrigger(0.5, 'freeze')],
    });
    expect(measureFinalErrorCents(output, 440)).toBeLessThan(0.1);
    expect(measureFinalLevelDb(output)).toBeCloseTo(TONE_DB, 0);
  });

  test('runs the full effect at the level of the Linux build', async () => {
    const music = generateMusic(3);
    const events = [FULL_EFFECT, setValues(0, { mix: 1 }), tapTrigger(1, 'freeze')];
    const expected = await (await createLinuxPlugin()).render(music, { events });
    const output = await (await createPlugin()).render(music, { events });
    expect(measureFinalLevelDb(output)).toBeCloseTo(measureFinalLevelDb(expected), 1);
  });

  test('loads state that the Linux build saved', async () => {
    const source = await createLinuxPlugin();
    await source.render(new Float32Array(1), { events: [FULL_EFFECT] });
    const plugin = await createPlugin();
    await plugin.loadState(await source.saveState());
    expect(await plugin.getValues()).toEqual(await source.getValues());
  });
});
