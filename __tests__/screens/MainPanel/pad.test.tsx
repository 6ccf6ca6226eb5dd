import { fireEvent, screen } from '@testing-library/react-native';

import { LONG_PRESS_MS } from '../../../src/constants/engine';
import { createStandaloneServices } from '../../../test/standIn/createStandInServices';
import {
  advanceTimers,
  createKeyEvent,
  fireAccessibilityAction,
  pressControl,
} from '../../../test/ui/events';
import { beginPan, fireGesture } from '../../../test/ui/gestures';
import { getPad, getPadButton } from '../../../test/ui/mainPanel';
import { renderApp } from '../../../test/ui/renderApp';
import { DESKTOP_SIZE } from '../../../test/windowSizes';

jest.useFakeTimers();

async function renderPlayingPanel() {
  const { engine } = await renderApp(createStandaloneServices(), DESKTOP_SIZE);
  await pressControl('button', 'Play');
  return engine;
}

test('the first screen tells a newcomer what to do', async () => {
  await renderApp(createStandaloneServices());
  expect(getPad()).toHaveTextContent(/Press Play, then tap here/);
});

test('a tap on silence says why nothing is held', async () => {
  await renderApp(createStandaloneServices());
  fireGesture('pad-press');
  expect(getPad()).toHaveTextContent(/Only silence to freeze/);
});

test('the pad captures on touch-down', async () => {
  const engine = await renderPlayingPanel();
  beginPan('pad-press');
  expect(engine.layers).toEqual([1]);
});

test('the press that makes the first capture never clears it', async () => {
  const engine = await renderPlayingPanel();
  beginPan('pad-press');
  advanceTimers(2 * LONG_PRESS_MS);
  expect(engine.layers).toEqual([1]);
});

test('a long press shows the ring, and then clears', async () => {
  const engine = await renderPlayingPanel();
  fireGesture('pad-press');
  const press = beginPan('pad-press');
  advanceTimers(LONG_PRESS_MS - 1);
  expect(screen.getByTestId('long-press-ring')).toBeOnTheScreen();
  expect(engine.layers).toEqual([1]);

  advanceTimers(1);
  press.release();
  expect(engine.layers).toEqual([]);
});

test('a release before the ring closes captures again and does not clear', async () => {
  const engine = await renderPlayingPanel();
  fireGesture('pad-press');
  const press = beginPan('pad-press');
  advanceTimers(LONG_PRESS_MS - 1);
  press.release();
  advanceTimers(LONG_PRESS_MS);
  expect(engine.layers).toEqual([2]);
});

test('in Smear, a long press keeps the captured layers', async () => {
  const engine = await renderPlayingPanel();
  fireGesture('pad-press');
  await pressControl('radio', 'Smear');
  beginPan('pad-press');
  advanceTimers(2 * LONG_PRESS_MS);
  expect(engine.layers).toEqual([1]);
});

test.each(['release', 'cancel'] as const)(
  'a momentary hold lasts until the touch ends by %s',
  async (ending) => {
    const engine = await renderPlayingPanel();
    await pressControl('switch', 'Momentary');
    const press = beginPan('pad-press');
    advanceTimers(2 * LONG_PRESS_MS);
    expect(engine.layers).toEqual([1]);
    press[ending]();
    expect(engine.layers).toEqual([]);
  },
);

test('a pad that unmounts while pressed is released', async () => {
  const engine = await renderPlayingPanel();
  const releaseFreeze = jest.spyOn(engine, 'releaseFreeze');
  beginPan('pad-press');
  screen.unmount();
  expect(releaseFreeze).toHaveBeenCalledTimes(1);
});

test('the badge counts the layers', async () => {
  await renderPlayingPanel();
  await pressControl('switch', 'Layer');
  fireGesture('pad-press');
  fireGesture('pad-press');
  expect(screen.getByTestId('layer-badge')).toHaveTextContent('2');
});

test('Undo restores what Clear released', async () => {
  const engine = await renderPlayingPanel();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  fireGesture('pad-press');
  await pressControl('button', 'Clear');
  expect(engine.layers).toEqual([]);
  await pressControl('button', 'Undo');
  expect(engine.layers).toEqual([1]);
});

test('an auto-repeating key captures once', async () => {
  const engine = await renderPlayingPanel();
  fireEvent(getPadButton(), 'keyDown', createKeyEvent('Enter'));
  fireEvent(getPadButton(), 'keyDown', createKeyEvent('Enter'));
  fireEvent(getPadButton(), 'keyUp', createKeyEvent('Enter'));
  expect(engine.layers).toEqual([1]);
});

test('a screen reader freezes with one activation', async () => {
  const engine = await renderPlayingPanel();
  fireAccessibilityAction(getPadButton(), 'activate');
  expect(engine.layers).toEqual([1]);
});

test("VoiceOver's double tap starts Smear's hold", async () => {
  await renderPlayingPanel();
  await pressControl('radio', 'Smear');
  fireEvent(getPadButton(), 'accessibilityTap');
  expect(getPad()).toHaveTextContent(/Holding the wash/);
});

test("a screen reader toggles Smear's hold", async () => {
  await renderPlayingPanel();
  await pressControl('radio', 'Smear');
  fireAccessibilityAction(getPadButton(), 'activate');
  expect(getPad()).toHaveTextContent(/Holding the wash/);
  fireAccessibilityAction(getPadButton(), 'activate');
  expect(getPad()).toHaveTextContent(/Smearing/);
});
