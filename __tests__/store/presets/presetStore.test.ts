import fc from 'fast-check';

import { DEFAULT_PRESET } from '../../../src/constants/factoryPresets';
import { DEFAULT_PARAMS } from '../../../src/constants/parameters';
import { serializeRecords } from '../../../src/store/presets/presetRecords';
import { paramsArbitrary } from '../../../test/parameterArbitraries';
import { createStandaloneServices } from '../../../test/standIn/createStandInServices';
import {
  flushPromises,
  getNoticeMessage,
  launchStores,
  relaunchStores,
  type LaunchedStores,
} from '../../../test/store/launchStores';
import { buildPreset, buildPresets } from '../../../test/store/presetFixtures';

function launchWithText(text: string, { failReads = false } = {}) {
  const services = createStandaloneServices();
  services.storage.values.set('presets/v1', text);
  services.storage.failReads = failReads;
  return launchStores(services);
}

function launchWithRecords(records: unknown[], options = {}) {
  return launchWithText(serializeRecords(records), options);
}

function getNames(app: LaunchedStores) {
  return app.presets.getState().userPresets.map(({ name }) => name);
}

async function readStoredRecords(app: LaunchedStores) {
  await flushPromises();
  return JSON.parse(app.services.storage.values.get('presets/v1')!);
}

async function savePreset(app: LaunchedStores, name: string) {
  app.presets.getState().createPreset(name, DEFAULT_PARAMS);
  await flushPromises();
}

describe('saving', () => {
  test('a save does not read the other presets again', async () => {
    const app = await launchWithRecords(buildPresets(1));
    const [existingPreset] = app.presets.getState().userPresets;
    await savePreset(app, 'Air Bell');
    expect(app.presets.getState().userPresets).toContain(existingPreset);
  });

  test('any parameter set survives a restart exactly', async () => {
    const property = fc.asyncProperty(paramsArbitrary, async (params) => {
      const app = await launchStores();
      const preset = app.presets.getState().createPreset('Air Bell', params);
      expect((await relaunchStores(app)).presets.getState().userPresets).toEqual([preset]);
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('sorts by name, ignoring case and comparing numbers by value', async () => {
    const app = await launchWithRecords(
      ['Pad 10', 'Zinc', 'pad 2', 'air'].map((name) => buildPreset(name)),
    );
    expect(getNames(app)).toEqual(['air', 'pad 2', 'Pad 10', 'Zinc']);
  });

  test('keeps 1,000 presets when one more is saved', async () => {
    const app = await launchWithRecords(buildPresets(1000));
    await savePreset(app, 'One More');
    expect(getNames(await relaunchStores(app))).toHaveLength(1001);
  });

  test('a rename over another preset replaces that preset', async () => {
    const app = await launchWithRecords([buildPreset('A', { blur: 0.1 }), buildPreset('B')]);
    app.presets.getState().renamePreset('user/A', 'B', 'user/B');
    expect(await readStoredRecords(app)).toMatchObject([{ name: 'B', params: { blur: 0.1 } }]);
  });
});

describe('records from other versions', () => {
  test('a missing parameter takes its default', async () => {
    const app = await launchWithRecords([{ ...buildPreset('Old'), params: { blur: 0.4 } }]);
    expect(app.presets.getState().userPresets[0].params).toEqual({ ...DEFAULT_PARAMS, blur: 0.4 });
  });

  test('a value that a host rounded just out of range is clamped', async () => {
    const app = await launchWithRecords([buildPreset('Rounded', { regen: 0.950001 })]);
    expect(app.presets.getState().userPresets[0].params.regen).toBe(0.95);
  });

  test('unknown fields survive an overwrite and a rename', async () => {
    const record = { ...buildPreset('New'), tags: ['pad'], params: { grain: 3 } };
    const app = await launchWithRecords([record]);
    const { userPresets, overwritePreset, renamePreset } = app.presets.getState();
    overwritePreset(userPresets[0], { ...DEFAULT_PARAMS, blur: 0.7 });
    renamePreset(record.id, 'Newer');
    expect(await readStoredRecords(app)).toMatchObject([
      { name: 'Newer', tags: ['pad'], params: { grain: 3, blur: 0.7 } },
    ]);
  });
});

describe('corrupt storage', () => {
  const badRecords = [null, 7, { ...buildPreset('Bad'), params: { mode: 'granular' } }];

  test('a bad record does not hide the others', async () => {
    const app = await launchWithRecords([...badRecords, buildPreset('Good')]);
    expect(getNames(app)).toEqual(['Good']);
    expect(app.presets.getState().unreadableCount).toBe(3);
  });

  test('deleting presets leaves bad records as they are', async () => {
    const app = await launchWithRecords([...badRecords, buildPreset('Good')]);
    app.presets.getState().deletePresets(['user/Good', 'user/Bad']);
    expect(await readStoredRecords(app)).toEqual(badRecords);
  });

  test.each(['{"broken', '{"not":"an array"}'])('a save after %s keeps that text', async (text) => {
    const app = await launchWithText(text);
    await savePreset(app, 'Fresh');
    expect(await readStoredRecords(app)).toMatchObject([
      { unreadableText: text },
      { name: 'Fresh' },
    ]);
  });

  test('every record before a truncation is recovered', async () => {
    const presets = buildPresets(5);
    const text = serializeRecords(presets);
    const property = fc.asyncProperty(fc.nat(text.length), async (length) => {
      const truncatedText = text.slice(0, length);
      const expected = presets.filter((preset) => truncatedText.includes(JSON.stringify(preset)));
      const app = await launchWithText(truncatedText);
      expect(app.presets.getState().userPresets).toEqual(expected);
    });
    await fc.assert(property, { seed: 2 });
  });
});

describe('a failed read', () => {
  const launchUnreadable = () => launchWithRecords([buildPreset('Kept')], { failReads: true });

  test('falls back to Default and an empty list', async () => {
    const app = await launchUnreadable();
    expect(getNames(app)).toEqual([]);
    expect(app.sound.getState().presetId).toBe(DEFAULT_PRESET.id);
    expect(getNoticeMessage(app)).toMatch(/presets couldn't be read/);
  });

  test('does not let a save overwrite a stored preset of the same name', async () => {
    const app = await launchUnreadable();
    app.services.storage.failReads = false;
    app.sound.getState().savePresetAs('Kept');
    expect(getNames(await relaunchStores(app))).toEqual(['Kept', 'Kept (2)']);
  });
});

describe('a failed write', () => {
  async function launchWithUnsavedPreset() {
    const app = await launchStores();
    app.services.storage.failWrites = true;
    await savePreset(app, 'First');
    app.services.storage.failWrites = false;
    return app;
  }

  test('is reported', async () => {
    expect(getNoticeMessage(await launchWithUnsavedPreset())).toMatch(/Couldn't save your presets/);
  });

  test('keeps the preset in memory, also across a refresh', async () => {
    const app = await launchWithUnsavedPreset();
    await app.presets.getState().refreshPresets();
    expect(getNames(app)).toEqual(['First']);
  });

  test('is retried by the next save', async () => {
    const app = await launchWithUnsavedPreset();
    await savePreset(app, 'Second');
    expect(getNames(await relaunchStores(app))).toEqual(['First', 'Second']);
    expect(getNoticeMessage(app)).toBeUndefined();
  });
});

describe('two windows', () => {
  test('a name clash is found in what the other window saved', async () => {
    const first = await launchStores();
    await savePreset(await relaunchStores(first), 'Shared');
    expect(await first.presets.getState().findNameClash('shared')).toMatchObject({
      name: 'Shared',
    });
  });

  test('a rename keeps the values that the other window saved', async () => {
    const preset = buildPreset('A');
    const first = await launchWithRecords([preset]);
    const second = await relaunchStores(first);
    second.presets.getState().overwritePreset(preset, { ...DEFAULT_PARAMS, blur: 0.9 });
    await flushPromises();
    first.presets.getState().renamePreset(preset.id, 'B');
    expect(await readStoredRecords(first)).toMatchObject([{ name: 'B', params: { blur: 0.9 } }]);
  });

  test('Save restores a preset that the other window deleted', async () => {
    const preset = buildPreset('A');
    const first = await launchWithRecords([preset]);
    (await relaunchStores(first)).presets.getState().deletePresets([preset.id]);
    await flushPromises();
    first.presets.getState().overwritePreset(preset, DEFAULT_PARAMS);
    expect(await readStoredRecords(first)).toMatchObject([{ name: 'A' }]);
  });

  test('no sequence of saves and storage failures loses a preset', async () => {
    const stepArbitrary = fc.record({
      windowIndex: fc.nat(1),
      name: fc.constantFrom('A', 'a', 'B'),
      failReads: fc.boolean(),
      failWrites: fc.boolean(),
      waitsForWrite: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const first = await launchStores();
      const windows = [first, await relaunchStores(first)].map((app) => app.presets.getState());
      const expectedIds = new Set<string>();
      for (const { windowIndex, name, waitsForWrite, ...failures } of steps) {
        Object.assign(first.services.storage, failures);
        expectedIds.add(windows[windowIndex].createPreset(name, DEFAULT_PARAMS).id);
        if (waitsForWrite) await flushPromises();
      }
      Object.assign(first.services.storage, { failReads: false, failWrites: false });
      await Promise.all(windows.map((presets) => presets.flushPresets()));

      const { userPresets } = (await relaunchStores(first)).presets.getState();
      expect(userPresets.map(({ id }) => id).sort()).toEqual([...expectedIds].sort());
    });
    await fc.assert(property, { seed: 3 });
  });
});
