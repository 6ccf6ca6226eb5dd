import fc from 'fast-check';

import { DEFAULT_PRESET, FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import { DEFAULT_PARAMS } from '../../src/constants/parameters';
import { areParamsEqual } from '../../src/store/parameterSet';
import { paramsArbitrary } from '../../test/parameterArbitraries';
import { createPluginServices } from '../../test/standIn/createStandInServices';
import {
  flushPromises,
  launchPluginStores,
  launchStores,
  relaunchStores,
} from '../../test/store/launchStores';

const [FIRST_PRESET] = FACTORY_PRESETS;

describe('standalone', () => {
  test('starts on Default', async () => {
    const { sound } = await launchStores();
    expect(sound.getState()).toMatchObject({ presetId: DEFAULT_PRESET.id, params: DEFAULT_PARAMS });
  });

  test('a changed parameter reaches the engine', async () => {
    const { sound, engine } = await launchStores();
    sound.getState().setParam('blur', 0.3);
    expect(engine.params).toEqual({ ...DEFAULT_PARAMS, blur: 0.3 });
  });

  test("a reset takes Default's value, whichever preset is loaded", async () => {
    const { sound } = await launchStores();
    sound.getState().loadPreset(FIRST_PRESET);
    sound.getState().resetParam('size');
    expect(sound.getState().params.size).toBe(DEFAULT_PARAMS.size);
  });

  test('unsaved tweaks survive a restart', async () => {
    const app = await launchStores();
    app.sound.getState().loadPreset(FIRST_PRESET);
    app.sound.getState().setParam('warp', -0.5);
    const { sound, engine } = await relaunchStores(app);
    expect(sound.getState().presetId).toBe(FIRST_PRESET.id);
    expect(engine.params).toEqual({ ...FIRST_PRESET.params, warp: -0.5 });
  });

  test('a drag is stored once, when it ends', async () => {
    const { sound, services } = await launchStores();
    const update = jest.spyOn(services.storage, 'update');
    sound.getState().beginGesture('blur');
    for (const blur of [0.1, 0.2, 0.3]) {
      sound.getState().setParam('blur', blur);
      await flushPromises();
    }
    sound.getState().endGesture('blur');
    await flushPromises();
    expect(update).toHaveBeenCalledTimes(1);
  });

  test('the right arrow goes through the user presets and wraps to the first', async () => {
    const { sound, presets } = await launchStores();
    const userPreset = presets.getState().createPreset('Mine', DEFAULT_PARAMS);
    sound.getState().stepPreset(1);
    expect(sound.getState().presetId).toBe(userPreset.id);
    sound.getState().stepPreset(1);
    expect(sound.getState().presetId).toBe(FIRST_PRESET.id);
  });

  test('the left arrow wraps from the first preset to the last', async () => {
    const { sound } = await launchStores();
    sound.getState().loadPreset(FIRST_PRESET);
    sound.getState().stepPreset(-1);
    expect(sound.getState().presetId).toBe(DEFAULT_PRESET.id);
  });

  test('Mix lock keeps Mix when a preset loads', async () => {
    const { sound, settings, engine } = await launchStores();
    sound.getState().setParam('mix', 1);
    settings.getState().updateSettings({ mixLock: true });
    sound.getState().loadPreset(FIRST_PRESET);
    expect(engine.params).toEqual({ ...FIRST_PRESET.params, mix: 1 });
  });

  test('Save does nothing on a factory preset', async () => {
    const { sound, presets } = await launchStores();
    sound.getState().savePreset();
    expect(presets.getState().userPresets).toEqual([]);
  });

  test('Save as with an existing name overwrites that preset', async () => {
    const { sound, presets } = await launchStores();
    const { id } = presets.getState().createPreset('mine', DEFAULT_PARAMS);
    sound.getState().setParam('blur', 0.6);
    sound.getState().savePresetAs('Mine');
    expect(presets.getState().userPresets).toMatchObject([
      { id, name: 'Mine', params: { blur: 0.6 } },
    ]);
  });
});

describe('plugin', () => {
  test("an opening editor shows the host's values, not the settings'", async () => {
    const services = createPluginServices();
    services.storage.values.set('settings/v1', '{"lastParams":{"blur":1}}');
    services.host.presetId = FIRST_PRESET.id;
    services.host.automateParams({ blur: 0.25 });
    const { sound } = await launchPluginStores(services);
    expect(sound.getState()).toMatchObject({ presetId: FIRST_PRESET.id, params: { blur: 0.25 } });
  });

  test('an opening editor writes nothing', async () => {
    const services = createPluginServices();
    const setParams = jest.spyOn(services.engine, 'setParams');
    await launchPluginStores(services);
    await flushPromises();
    expect(setParams).not.toHaveBeenCalled();
    expect(services.host.presetId).toBeNull();
    expect(services.storage.values.size).toBe(0);
  });

  test('automation moves the knobs and is not written back', async () => {
    const { sound, host, services } = await launchPluginStores();
    const setParams = jest.spyOn(services.engine, 'setParams');
    host.automateParams({ size: 0.75 });
    expect(sound.getState().params.size).toBe(0.75);
    expect(setParams).not.toHaveBeenCalled();
  });

  test('a drag is one host gesture', async () => {
    const { sound, host } = await launchPluginStores();
    sound.getState().beginGesture('blur');
    sound.getState().setParam('blur', 0.5);
    sound.getState().endGesture('blur');
    expect(host.gestureLog).toEqual(['begin blur', 'end blur']);
  });

  test('a loaded preset is kept by the host and not in the settings', async () => {
    const { sound, host, services } = await launchPluginStores();
    sound.getState().loadPreset(FIRST_PRESET);
    await flushPromises();
    expect(host.presetId).toBe(FIRST_PRESET.id);
    expect(services.storage.values.size).toBe(0);
  });

  test("a host's rounding never counts as a modification", () => {
    const { host } = createPluginServices();
    const property = fc.property(paramsArbitrary, (params) => {
      host.automateParams(params);
      expect(areParamsEqual(host.getParams(), params)).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a change of 0.01 % counts as a modification', () => {
    const changedParams = { ...DEFAULT_PARAMS, mix: DEFAULT_PARAMS.mix + 0.0001 };
    expect(areParamsEqual(changedParams, DEFAULT_PARAMS)).toBe(false);
  });
});
