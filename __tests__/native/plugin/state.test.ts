import fc from 'fast-check';
import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { captureOutput } from '../../../scripts/process/runCommand';
import { getParameterIndex } from '../../../src/audio/parameterEncoding';
import { sampleHostValues } from '../../../test/plugin/arbitraryValues';
import { waitFor } from '../../../test/plugin/editor/waitFor';
import { encodeState } from '../../../test/plugin/encodeState';
import { findFinalTones, WET_ONLY } from '../../../test/plugin/holdSignals';
import { buildHostCommands } from '../../../test/plugin/pluginBuilds';
import { setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { PluginHost } from '../../../test/plugin/PluginHost';
import { PluginInstance } from '../../../test/plugin/PluginInstance';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import { generateSilence, generateTone, measurePeak } from '../../../test/signal';

function applyValues(plugin, values) {
  return plugin.render(new Float32Array(1), { events: [setValues(0, values)] });
}

function waitForErrorLog({ host }) {
  return waitFor(() => expect(host.getErrorOutput()).toMatch(/^Nilas: .* truncated or corrupt/));
}

describe.each(['clap', 'vst3'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format);

  /** Holds 440 Hz while 660 Hz plays, so that any trigger would change what is held. */
  async function expectRejection(corruptState) {
    const plugin = await createPlugin();
    await plugin.render(generateTone(440, 1), { events: [WET_ONLY, tapTrigger(0.5, 'freeze')] });
    await plugin.render(generateTone(660, 0.5));
    const stateBefore = await plugin.saveState();
    const source = await createPlugin();
    await applyValues(source, sampleHostValues(1)[0]);
    for (const state of corruptState(await source.saveState())) {
      expect(await plugin.loadState(state)).toBe(false);
    }
    expect(await plugin.saveState()).toEqual(stateBefore);
    expect(findFinalTones(await plugin.render(generateSilence(1)), [440, 660])).toEqual([440]);
  }

  test('1,000 parameter sets survive a round trip exactly', async () => {
    const source = await createPlugin();
    const destination = await createPlugin();
    for (const values of sampleHostValues(1000)) {
      await applyValues(source, values);
      await destination.loadState(await source.saveState());
      expect(await destination.getValues()).toEqual(await source.getValues());
    }
  });

  test('every truncation is refused and changes nothing', () =>
    expectRejection((state) => state.map((_byte, length) => state.slice(0, length))));

  test('10,000 mutations are refused and change nothing', () =>
    expectRejection((state) => {
      const change = fc.tuple(fc.nat(state.length - 1), fc.integer({ min: 1, max: 255 }));
      const changes = fc.array(change, { minLength: 1, maxLength: 6 }).map((list) => new Map(list));
      return fc
        .sample(changes, { seed: 1, numRuns: 10_000 })
        .map((masks) => state.map((byte, index) => byte ^ (masks.get(index) ?? 0)));
    }));

  test('a refused state is logged', async () => {
    const plugin = await createPlugin();
    await plugin.loadState((await plugin.saveState()).slice(0, 20));
    await waitForErrorLog(plugin);
  });

  test('the state holds the values and the preset id, and no spectrum', async () => {
    const plugin = await createPlugin();
    await plugin.render(generateTone(440, 1), { events: [WET_ONLY, tapTrigger(0.5, 'freeze')] });
    const expected = encodeState(await plugin.getValues(), 'factory/default');
    expect(await plugin.saveState()).toEqual(expected);
  });

  test('the preset id survives a round trip', async () => {
    const plugin = await createPlugin();
    const state = encodeState(await plugin.getValues(), 'user/air-bell');
    await plugin.loadState(state);
    expect(await plugin.saveState()).toEqual(state);
  });

  test('rows that a state predates take their defaults', async () => {
    const plugin = await createPlugin();
    const defaults = await plugin.getValues();
    await applyValues(plugin, { pitchSemitones: 12 });
    await plugin.loadState(encodeState([2, 1], ''));
    expect(await plugin.getValues()).toEqual([2, 1, ...defaults.slice(2)]);
  });

  test('rows of a later release are ignored', async () => {
    const plugin = await createPlugin();
    const values = (await plugin.getValues()).with(getParameterIndex('mix'), 0.25);
    await plugin.loadState(encodeState([...values, 0.5, 0.5], ''));
    expect(await plugin.getValues()).toEqual(values);
  });

  test.each([
    ['mix', 7, 1],
    ['mix', NaN, 0.5],
    ['mode', -Infinity, 0],
    ['freeze', 1, 0],
  ] as const)('%s stored as %f loads as %f', async (id, stored, expected) => {
    const plugin = await createPlugin();
    const index = getParameterIndex(id);
    await plugin.loadState(encodeState((await plugin.getValues()).with(index, stored), ''));
    expect((await plugin.getValues())[index]).toBe(expected);
  });
});

// The test host's LV2 state is text: the port values, then `key type "value"` for each property.
describe('lv2', () => {
  const createPlugin = setUpPluginHost('lv2');

  async function editState(plugin, pattern, replacement) {
    return Buffer.from(String(Buffer.from(await plugin.saveState())).replace(pattern, replacement));
  }

  test('a property of another type is refused, logged and changes nothing', async () => {
    const plugin = await createPlugin();
    const stateBefore = await plugin.saveState();
    const corruptState = await editState(plugin, /\d+ "factory\/default"/, '9999 "17"');
    expect(await plugin.loadState(corruptState)).toBe(false);
    expect(await plugin.saveState()).toEqual(stateBefore);
    await waitForErrorLog(plugin);
  });

  test('Freeze that was saved on does not fire after the properties are lost', async () => {
    const source = await createPlugin();
    await source.render(generateSilence(0.1), {
      events: [WET_ONLY, setValues(0, { freeze: true })],
    });
    const plugin = await createPlugin();
    await plugin.loadState(await editState(source, /\d+ \d+ ".*/, ''));
    expect(measurePeak(await plugin.render(generateTone(440, 1)))).toBe(0);
  });
});

test('a host locale with a decimal comma changes neither the state nor the text', async () => {
  const localeDirectory = resolve('build/locales');
  mkdirSync(localeDirectory, { recursive: true });
  captureOutput('localedef', ['-i', 'de_DE', '-f', 'ISO-8859-1', join(localeDirectory, 'de_DE')]);
  const host = new PluginHost(['env', `LOCPATH=${localeDirectory}`, ...buildHostCommands().clap]);
  try {
    const plugin = await PluginInstance.create(host);
    await applyValues(plugin, sampleHostValues(1)[0]);
    const state = await plugin.saveState();
    expect(await host.send('locale', 'de_DE')).toBe(',');
    const reopened = await PluginInstance.create(host);
    await reopened.loadState(state);
    expect(await reopened.saveState()).toEqual(state);
    expect(await reopened.parseValue('mix', await reopened.formatValue('mix', 0.125))).toBe(0.125);
  } finally {
    await host.close();
  }
});
