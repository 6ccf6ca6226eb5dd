import { SILENT_TAP_DISPLAY_MS } from '../../src/store/holdStore';
import { launchStores } from '../../test/store/launchStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a capture that the engine made by itself', async () => {
  const { hold, engine } = await launchStores();
  engine.play();
  engine.freeze();
  expect(hold.getState()).toMatchObject({ frozen: true, layerCount: 1 });
});

test('a tap on silence is flagged and does not count as a hold', async () => {
  const { hold } = await launchStores();
  hold.getState().freeze();
  expect(hold.getState()).toMatchObject({ frozen: false, silentTap: true });
});

test('the silent tap flag times out', async () => {
  const { hold } = await launchStores();
  hold.getState().freeze();
  jest.advanceTimersByTime(SILENT_TAP_DISPLAY_MS);
  expect(hold.getState().silentTap).toBe(false);
});
