import fc from 'fast-check';

import { DEFAULT_PARAMS } from '../../../src/constants/parameters';
import { parsePresetFile, serializePresetFile } from '../../../src/store/presets/presetFile';
import { paramsArbitrary } from '../../../test/parameterArbitraries';
import {
  flushPromises,
  getNoticeMessage,
  launchStores,
  type LaunchedStores,
} from '../../../test/store/launchStores';
import { buildPreset, buildPresets } from '../../../test/store/presetFixtures';

const AIR_BELL_FILE = serializePresetFile([buildPreset('Air Bell', { blur: 0.4 })]);

function buildFile(presets: unknown, version: unknown = 1) {
  return JSON.stringify({ format: 'nilas-presets', version, presets });
}

async function importFile(app: LaunchedStores, text: string | null) {
  app.services.presetFiles.fileText = text;
  await app.presetFiles.getState().importPresets();
  await flushPromises();
  return app.presets.getState().userPresets;
}

test('any preset moves exactly from one install to another', async () => {
  const property = fc.asyncProperty(paramsArbitrary, async (params) => {
    const sender = await launchStores();
    await sender.presetFiles.getState().exportPresets([buildPreset('Ísjaki 🧊', params)]);
    const imported = await importFile(await launchStores(), sender.services.presetFiles.fileText);
    expect(imported).toMatchObject([{ name: 'Ísjaki 🧊', params }]);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test('imports 1,000 presets', async () => {
  const file = serializePresetFile(buildPresets(1000));
  expect(await importFile(await launchStores(), file)).toHaveLength(1000);
});

test('a missing parameter takes its default', async () => {
  const file = buildFile([{ name: 'Minimal', params: { blur: 0.2 } }]);
  const [preset] = await importFile(await launchStores(), file);
  expect(preset.params).toEqual({ ...DEFAULT_PARAMS, blur: 0.2 });
});

test('a byte order mark and CRLF line endings change nothing', () => {
  const windowsFile = `\ufeff${AIR_BELL_FILE.replaceAll('\n', '\r\n')}`;
  expect(parsePresetFile(windowsFile)).toEqual(parsePresetFile(AIR_BELL_FILE));
});

test("a preset's name cannot put a path in the file name", async () => {
  const app = await launchStores();
  const save = jest.spyOn(app.services.presetFiles, 'save');
  await app.presetFiles.getState().exportPresets([buildPreset('../A/B')]);
  expect(save).toHaveBeenCalledWith('_A_B.json', expect.any(String));
});

describe('name clashes', () => {
  test('both presets are kept', async () => {
    const app = await launchStores();
    app.sound.getState().savePresetAs('air bell');
    expect(await importFile(app, AIR_BELL_FILE)).toMatchObject([
      { name: 'air bell', params: { blur: DEFAULT_PARAMS.blur } },
      { name: 'Air Bell (2)', params: { blur: 0.4 } },
    ]);
    expect(getNoticeMessage(app)).toBe('Imported 1 preset. 1 got a number, as the name was taken.');
  });

  test("a factory preset's name gets a number", async () => {
    const file = serializePresetFile([buildPreset('Nebula')]);
    expect(await importFile(await launchStores(), file)).toMatchObject([{ name: 'Nebula (2)' }]);
  });

  test('a second import of the same file adds nothing', async () => {
    const app = await launchStores();
    app.sound.getState().savePresetAs('Air Bell');
    await importFile(app, AIR_BELL_FILE);
    expect(await importFile(app, AIR_BELL_FILE)).toHaveLength(2);
    expect(getNoticeMessage(app)).toMatch('Skipped 1 that you already have.');
  });
});

describe('bad files', () => {
  const goodPreset = { name: 'Good', params: {} };

  test.each([
    ['empty', ' \n', 'is empty'],
    ['truncated', AIR_BELL_FILE.slice(0, 200), "isn't valid UTF-8 JSON"],
    ['other JSON', '{"name":"nilas"}', "isn't a Nilas preset file"],
    ['unversioned', buildFile([goodPreset], null), 'no version number'],
    ['newer', buildFile([goodPreset], 2), 'newer version'],
    ['without presets', buildFile([]), 'no presets'],
    [
      'out of range',
      buildFile([goodPreset, { name: 'Bad', params: { regen: 2 } }]),
      'Preset 2 in this file has no valid "params.regen"',
    ],
    ['without a name', buildFile([{ name: ' ', params: {} }]), 'no valid "name"'],
    ['too many presets', buildFile(buildPresets(2001)), 'limit of 2000 presets'],
    ['oversized', AIR_BELL_FILE.padEnd(10_000_001), 'over 10 MB'],
  ])('%s: names the cause and stores nothing', async (_description, text, expected) => {
    const app = await launchStores();
    await importFile(app, text);
    expect(getNoticeMessage(app)).toMatch(expected);
    expect(app.services.storage.values.size).toBe(0);
  });

  test('no JSON value in place of a preset makes the parser throw', () => {
    const records = fc.oneof(
      fc.jsonValue(),
      fc.record({ name: fc.jsonValue(), params: fc.jsonValue() }),
    );
    const property = fc.property(records, (record) => {
      expect(() => parsePresetFile(buildFile([record]))).not.toThrow();
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  test('a cancelled picker shows no notice', async () => {
    const app = await launchStores();
    await importFile(app, null);
    expect(getNoticeMessage(app)).toBeUndefined();
  });

  test('a failed save names its cause', async () => {
    const app = await launchStores();
    jest.spyOn(app.services.presetFiles, 'save').mockRejectedValue(new Error('read-only volume'));
    await app.presetFiles.getState().exportPresets(buildPresets(2));
    expect(getNoticeMessage(app)).toBe("The file couldn't be saved: read-only volume");
  });
});
