import fc from 'fast-check';
import { EDIT_TIMEOUT_MS } from '../../../src/audio/plugin/HostParameter';
import { DEFAULT_PARAMS, type ParameterSet } from '../../../src/constants/parameters';
import type { PluginServices } from '../../../src/services/Services';
import { connectServices, FakeSession } from '../../../test/plugin/editor/FakeSession';

jest.useFakeTimers();

let session: FakeSession;
let services: PluginServices;
const onChanged = jest.fn();

async function openEditor() {
  session = new FakeSession();
  services = await connectServices(session);
  services.host.onChanged(onChanged.mockClear());
}

function changeParams(changes: Partial<ParameterSet>) {
  services.engine.setParams({ ...services.host.getParams(), ...changes });
}

beforeEach(openEditor);

test('an opening editor reads the parameters and writes nothing', async () => {
  changeParams({});
  await jest.runAllTimersAsync();

  expect(services.host.getParams()).toEqual(DEFAULT_PARAMS);
  expect(session.commands).toEqual(['ready']);
});

test('numbers, choices and switches follow automation', () => {
  session.automate('size', 0.9);
  session.automate('mode', 2);
  session.automate('layer', 1);

  expect(services.host.getParams()).toMatchObject({ size: 0.9, mode: 'shimmer', layer: true });
  expect(onChanged).toHaveBeenCalledTimes(3);
});

test('a drag is one gesture, however long it pauses', async () => {
  services.host.beginGesture('mix');
  changeParams({ mix: 0.6 });
  await jest.advanceTimersByTimeAsync(10 * EDIT_TIMEOUT_MS);
  changeParams({ mix: 0.7 });
  services.host.endGesture('mix');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.edits).toEqual(['mix begin', 'mix set 0.6', 'mix set 0.7', 'mix end']);
});

test('consecutive wheel or key steps are one gesture', async () => {
  changeParams({ mix: 0.6 });
  await jest.advanceTimersByTimeAsync(EDIT_TIMEOUT_MS - 1);
  changeParams({ mix: 0.7 });
  await jest.runAllTimersAsync();

  expect(session.edits).toEqual(['mix begin', 'mix set 0.6', 'mix set 0.7', 'mix end']);
});

test('a preset load is one gesture for each parameter that differs', async () => {
  changeParams({ mode: 'smear', blur: 0.5 });
  await jest.runAllTimersAsync();

  expect(session.edits).toEqual([
    ...['mode begin', 'mode set 1', 'blur begin', 'blur set 0.5'],
    ...['mode end', 'blur end'],
  ]);
});

test('Clear on Start is written as a gesture', async () => {
  services.host.setClearOnStart(true);
  await jest.runAllTimersAsync();

  expect(services.host.getClearOnStart()).toBe(true);
  expect(session.edits).toEqual(['clearOnStart begin', 'clearOnStart set 1', 'clearOnStart end']);
});

test('a late echo does not move a knob back', async () => {
  changeParams({ mix: 0.6 });
  changeParams({ mix: 0.7 });
  session.automate('mix', 0.6);
  expect(services.host.getParams().mix).toBe(0.7);

  session.automate('mix', 0.7);
  await jest.runAllTimersAsync();
  expect(onChanged).not.toHaveBeenCalled();
});

test('a knob returns to playing automation when the drag ends', async () => {
  services.host.beginGesture('mix');
  changeParams({ mix: 0.7 });
  session.automate('mix', 0.1);
  services.host.endGesture('mix');
  await jest.runAllTimersAsync();

  expect(services.host.getParams().mix).toBe(0.1);
  expect(onChanged).toHaveBeenCalledTimes(1);
});

test('an edit stays when the host sends no echo', async () => {
  changeParams({ mix: 0.7 });
  await jest.runAllTimersAsync();

  expect(services.host.getParams().mix).toBe(0.7);
});

test('dragging one knob never writes another that is automated', async () => {
  services.host.beginGesture('mix');
  session.automate('size', 0.9);
  changeParams({ mix: 0.7 });
  await jest.runAllTimersAsync();

  expect(session.edits).toEqual(['mix begin', 'mix set 0.7']);
});

test('any sequence of edits and automation writes values only inside closed gestures', async () => {
  const actions = [
    () => services.host.beginGesture('mix'),
    () => services.host.endGesture('mix'),
    (amount: number) => changeParams({ mix: amount }),
    (amount: number) => session.automate('mix', amount),
    (amount: number) => jest.advanceTimersByTimeAsync(amount * 2 * EDIT_TIMEOUT_MS),
  ];
  const step = fc.tuple(fc.constantFrom(...actions), fc.integer({ min: 0, max: 100 }));
  const property = fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
    await openEditor();
    for (const [action, percent] of steps) await action(percent / 100);
    services.host.endGesture('mix');
    await jest.runAllTimersAsync();

    expect(session.edits.join('')).toMatch(/^(mix begin(mix set [\d.]+)*mix end)*$/);
  });
  await fc.assert(property, { seed: 1 });
});
