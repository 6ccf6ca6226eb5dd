import { act, fireEvent, screen } from '@testing-library/react-native';

import { KNOB_PARAMETERS } from '../../../src/constants/parameters';
import { createStandaloneServices } from '../../../test/standIn/createStandInServices';
import { createKeyEvent, fireAccessibilityAction, pressControl } from '../../../test/ui/events';
import { beginPan, fireGesture } from '../../../test/ui/gestures';
import { getKnob } from '../../../test/ui/mainPanel';
import { renderApp } from '../../../test/ui/renderApp';
import { DESKTOP_SIZE } from '../../../test/windowSizes';

jest.useFakeTimers();

function getKnobLabels() {
  return screen.getAllByRole('adjustable').map((knob) => knob.props['aria-label']);
}

describe('groups', () => {
  test('a desktop shows a knob for every number in the parameter table', async () => {
    await renderApp(createStandaloneServices(), DESKTOP_SIZE);
    const expectedLabels = KNOB_PARAMETERS.map(({ label }) => label);
    expect(getKnobLabels().sort()).toEqual(expectedLabels.sort());
  });

  test.each([
    ['Sculpt', ['Blur', 'Sparkle', 'Warp', 'Motion']],
    ['Tone', ['Low Cut', 'High Cut', 'Tilt']],
    ['Space', ['Reverb', 'Size', 'Damp', 'Spread', 'Width']],
    ['Play', ['Fade In', 'Fade Out', 'Pitch', 'Sensitivity']],
  ])("a phone's %s tab shows its knobs and Mix", async (tab, expectedLabels) => {
    await renderApp(createStandaloneServices());
    await pressControl('tab', tab);
    expect(getKnobLabels()).toEqual(['Regen', ...expectedLabels, 'Mix']);
  });
});

describe('dragging', () => {
  test.each([
    { direction: 'up', x: 0, y: -40, expected: 0.7 },
    { direction: 'down', x: 0, y: 40, expected: 0.3 },
    { direction: 'right', x: 40, y: 0, expected: 0.7 },
  ])('40 points $direction takes Mix to $expected', async ({ x, y, expected }) => {
    const { engine } = await renderApp(createStandaloneServices());
    beginPan('mix-drag').moveTo(x, y);
    expect(engine.params.mix).toBe(expected);
  });

  test('knobSensitivity scales the drag', async () => {
    const services = createStandaloneServices();
    await services.storage.update('settings/v1', () => JSON.stringify({ knobSensitivity: 0.5 }));
    await renderApp(services);
    beginPan('mix-drag').moveTo(0, -40);
    expect(services.engine.params.mix).toBe(0.6);
  });

  test('a drag past the limit responds as soon as it turns back', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    const drag = beginPan('mix-drag');
    drag.moveTo(0, -500);
    drag.moveTo(0, -480);
    expect(engine.params.mix).toBe(0.9);
  });

  test('the exact value shows over the spectrum until the release', async () => {
    await renderApp(createStandaloneServices());
    const queryReadout = () =>
      screen.queryByTestId('drag-readout', { includeHiddenElements: true });
    const drag = beginPan('warp-drag');
    drag.moveTo(0, -20);
    expect(queryReadout()).toHaveTextContent('Warp+0.20');
    drag.release();
    expect(queryReadout()).toBeNull();
  });

  test('a change shows the modified dot', async () => {
    await renderApp(createStandaloneServices());
    expect(screen.queryByTestId('modified-dot')).toBeNull();
    beginPan('mix-drag').moveTo(0, -20);
    expect(screen.getByTestId('modified-dot')).toBeOnTheScreen();
  });

  test('Low Cut pushes the High Cut that is shown, and leaves the stored one', async () => {
    const { engine } = await renderApp(createStandaloneServices(), DESKTOP_SIZE);
    beginPan('highCutHz-drag').moveTo(0, 200);
    beginPan('lowCutHz-drag').moveTo(0, -200);
    expect(getKnob('High Cut')).toHaveAccessibilityValue({ text: '2.10 kHz' });
    expect(engine.params.highCutHz).toBe(1000);
  });
});

test("a double tap resets to the Default preset's value, not the current preset's", async () => {
  const { engine } = await renderApp(createStandaloneServices());
  const defaultMotion = engine.params.motion;
  await pressControl('button', 'Next preset');
  expect(engine.params.motion).not.toBe(defaultMotion);
  fireGesture('motion-double-tap');
  expect(engine.params.motion).toBe(defaultMotion);
});

describe('keyboard and screen reader', () => {
  test.each([
    [['ArrowUp', 'ArrowRight'], 0.52],
    [['ArrowDown', 'ArrowLeft'], 0.48],
    [['PageUp'], 0.6],
    [['Home'], 0],
    [['End'], 1],
    [['End', 'Delete'], 0.5],
  ])('the keys %j take Mix to %d', async (keys, expected) => {
    const { engine } = await renderApp(createStandaloneServices());
    keys.forEach((key) => fireEvent(getKnob('Mix'), 'keyDown', createKeyEvent(key)));
    expect(engine.params.mix).toBe(expected);
  });

  test("a knob leaves other keys to the app's shortcuts", async () => {
    await renderApp(createStandaloneServices());
    const event = createKeyEvent('f');
    fireEvent(getKnob('Mix'), 'keyDown', event);
    expect(event.preventDefault).not.toHaveBeenCalled();
  });

  test.each([
    [['increment'], 0.52],
    [['decrement'], 0.48],
    [['increment', 'reset'], 0.5],
  ])('the actions %j take Mix to %d', async (actions, expected) => {
    const { engine } = await renderApp(createStandaloneServices());
    actions.forEach((action) => fireAccessibilityAction(getKnob('Mix'), action));
    expect(engine.params.mix).toBe(expected);
  });
});

describe('MIDI learn', () => {
  async function learnMixController() {
    const { midi } = await renderApp(createStandaloneServices(), DESKTOP_SIZE);
    await pressControl('switch', 'MIDI');
    await pressControl('switch', 'Learn');
    beginPan('mix-drag').release();
    await act(async () => midi.receiveMessage([0xb0, 74, 0]));
  }

  test('the touched knob shows the controller that it learned', async () => {
    await learnMixController();
    expect(getKnob('Mix')).toHaveTextContent(/CC 74/);
  });

  test('Unassign removes the controller of the touched knob', async () => {
    await learnMixController();
    beginPan('mix-drag').release();
    await pressControl('button', 'Unassign');
    expect(getKnob('Mix')).toHaveTextContent(/No CC/);
  });

  test('a shell without MIDI has no MIDI switches', async () => {
    await renderApp({ ...createStandaloneServices(), midi: undefined }, DESKTOP_SIZE);
    expect(screen.queryByRole('switch', { name: /MIDI|Learn/ })).toBeNull();
  });
});
