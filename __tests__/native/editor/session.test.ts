import fc from 'fast-check';
import { getParameterIndex } from '../../../src/audio/parameterEncoding';
import { FRAME_SIZE } from '../../../src/constants/engine';
import { FACTORY_PRESETS } from '../../../src/constants/factoryPresets';
import { DEFAULT_PARAMS, KNOB_PARAMETERS } from '../../../src/constants/parameters';
import type { PluginServices } from '../../../src/services/Services';
import { areParamsEqual } from '../../../src/store/parameterSet';
import { connectServices, getTapEdits } from '../../../test/plugin/editor/FakeSession';
import type { NativeSession } from '../../../test/plugin/editor/NativeSession';
import { setUpSessions } from '../../../test/plugin/editor/setUpSessions';
import { waitFor } from '../../../test/plugin/editor/waitFor';

const { startSession } = setUpSessions();
let session: NativeSession;
let services: PluginServices;

beforeEach(async () => {
  session = startSession();
  services = await connectServices(session.openPage());
});

async function tapFreeze(amplitude: number) {
  await session.processTone(amplitude);
  services.engine.freeze();
  await waitFor(() => expect(session.edits).toEqual(getTapEdits('freeze')));
  await session.processTone(amplitude);
}

test('nothing is sent before the page is ready', async () => {
  expect(await startSession().automate('size', 0.9)).toEqual([]);
});

test('automation is reported once', async () => {
  const report = `parameters ${getParameterIndex('size')} 0.9`;

  expect(await session.automate('size', 0.9)).toEqual([report]);
  expect(await session.automate('size', 0.9)).toEqual([]);
});

test('a state error reaches the open editor', async () => {
  const listener = jest.fn();
  services.host.onStateError(listener);
  await session.reportStateError();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a state error behind a closed editor is reported at the next opening only', async () => {
  await session.losePage();
  await session.reportStateError();
  const listeners = [jest.fn(), jest.fn()];
  for (const listener of listeners) {
    (await connectServices(session.openPage())).host.onStateError(listener);
  }

  expect(listeners.map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});

test('a reopened editor reads every factory preset back exactly', async () => {
  for (const { id, params } of FACTORY_PRESETS) {
    services.engine.setParams(params);
    services.host.setPresetId(id);
    services = await connectServices(session.openPage());

    expect(services.host.getParams()).toEqual(params);
    expect(services.host.getPresetId()).toBe(id);
  }
});

test('a reopened editor shows no modified dot for any knob positions', async () => {
  const property = fc.asyncProperty(fc.integer({ min: 0, max: 1e9 }), async (position) => {
    const values = KNOB_PARAMETERS.map(({ id, min, max }) => [
      id,
      min + ((max - min) * position) / 1e9,
    ]);
    const params = { ...DEFAULT_PARAMS, ...Object.fromEntries(values) };
    services.engine.setParams(params);
    services = await connectServices(session.openPage());

    expect(areParamsEqual(services.host.getParams(), params)).toBe(true);
  });
  await fc.assert(property, { seed: 1 });
});

test('a tap freezes the effect and the badge shows it', async () => {
  await tapFreeze(0.25);

  expect(services.engine.getHoldState()).toMatchObject({ frozen: true, layerCount: 1 });
});

test('a tap on silence is reported', async () => {
  const listener = jest.fn();
  services.engine.onSilentCapture(listener);
  await tapFreeze(0);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['live', 'held'] as const)('the %s spectrum peaks at the tone', async (name) => {
  await tapFreeze(0.25);

  await waitFor(async () => {
    await session.processTone();
    const magnitudes = services.engine.getSpectrum()[name];
    expect(magnitudes.indexOf(Math.max(...magnitudes))).toBe(
      Math.round((500 * FRAME_SIZE) / 48000),
    );
  });
});

test('a page that dies under a pressed pad releases Freeze', async () => {
  services.engine.pressFreeze('pad');
  await waitFor(() => expect(session.edits).toContain('freeze set 1'));
  await session.losePage();

  expect(session.edits).toEqual(getTapEdits('freeze'));
});

test('a page that dies during a drag ends the gesture and keeps the value', async () => {
  services.host.beginGesture('mix');
  services.engine.setParams({ ...DEFAULT_PARAMS, mix: 0.7 });
  await session.losePage();

  expect(session.edits).toEqual(['mix begin', 'mix set 0.7', 'mix end']);
});

describe('saving a file', () => {
  const file = { fileName: 'Glåss “氷” 🧊.json', text: '"</script>\n\\ \'' };

  test('the name and the text reach the dialog unchanged', async () => {
    await Promise.all([
      services.presetFiles.save(file.fileName, file.text),
      session.finishSave(''),
    ]);

    expect(session.saveDialogs).toEqual([file]);
  });

  test('a write failure reaches the page', async () => {
    const save = services.presetFiles.save(file.fileName, file.text);
    void session.finishSave('No space left on device');

    await expect(save).rejects.toThrow('No space left on device');
  });

  test('a second dialog is refused while one is open', async () => {
    void services.presetFiles.save(file.fileName, file.text);

    await expect(services.presetFiles.save('Other.json', '')).rejects.toThrow('already open');
  });
});
