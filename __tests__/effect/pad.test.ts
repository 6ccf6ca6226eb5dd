import { expectNear } from '../../test/sound/expectNear';
import {
  ABSENT_DB,
  createTaps,
  generateProgression,
  measureNoteDbAt,
  renderWet,
  TONE_LEVEL_DB,
} from '../../test/sound/renderWet';

const NOTES_HZ = [220, 330, 550];
const input = generateProgression(...NOTES_HZ.map((noteHz) => [noteHz]));

const pressPad = (atSec) => ({ atSec, action: (effect) => effect.pressFreeze('pad') });
const pressPedal = (atSec) => ({ atSec, action: (effect) => effect.pressFreeze('pedal') });
const releaseFreeze = (atSec) => ({ atSec, action: 'release' });
const clearHold = (atSec) => ({ atSec, action: (effect) => effect.clear() });
const undoChange = (atSec) => ({ atSec, action: 'undo' });

function playGestures(events, params = {}) {
  return renderWet({ input, params, events, lengthSec: 5 });
}

function listNotesAt(output, atSec) {
  return NOTES_HZ.filter((noteHz) => measureNoteDbAt(output, noteHz, atSec) > ABSENT_DB);
}

describe('the pad', () => {
  test('sounds on touch-down when nothing is held', () => {
    expectNear(measureNoteDbAt(playGestures([pressPad(0.5)]), 220, 0.66), TONE_LEVEL_DB, 0.1);
  });

  test('while frozen, captures on touch-down and sounds on release', () => {
    const output = playGestures([...createTaps(0.5), pressPad(1.9), releaseFreeze(2.5)]);
    expect(listNotesAt(output, 2.3)).toEqual([220]);
    expect(listNotesAt(output, 2.8)).toEqual([330]);
  });

  test('discards its capture when a long press clears', () => {
    const output = playGestures([
      ...createTaps(0.5),
      pressPad(1.5),
      clearHold(2.2),
      releaseFreeze(2.5),
    ]);
    expect(listNotesAt(output, 2.8)).toEqual([]);
  });

  test('applies gestures of one instant in their order', () => {
    const output = playGestures([...createTaps(0.5, 1.5), clearHold(1.5), undoChange(1.5)]);
    expect(listNotesAt(output, 2)).toEqual([330]);
  });
});

test('a pedal replaces the hold as it goes down', () => {
  expect(listNotesAt(playGestures([...createTaps(0.5), pressPedal(1.5)]), 1.8)).toEqual([330]);
});

describe('Undo', () => {
  test('returns to the hold before the last capture', () => {
    expect(listNotesAt(playGestures([...createTaps(0.5, 1.5), undoChange(3)]), 3.5)).toEqual([220]);
  });

  test('removes only the last layer', () => {
    const output = playGestures([...createTaps(0.5, 1.5, 2.5), undoChange(3)], { layer: true });
    expect(listNotesAt(output, 3.5)).toEqual([220, 330]);
    expect(output.effect.getStatus().layerCount).toBe(2);
  });

  test('brings back every cleared layer, even after a second Clear', () => {
    const events = [...createTaps(0.5, 1.5), clearHold(2), clearHold(2.5), undoChange(3)];
    expect(listNotesAt(playGestures(events, { layer: true }), 3.5)).toEqual([220, 330]);
  });

  test.each([
    ['the pad', pressPad],
    ["a plugin's pad, which captures at once", pressPedal],
  ])('reverts a long press of %s', (_name, press) => {
    const events = [
      ...createTaps(0.5),
      press(1.5),
      clearHold(2.2),
      releaseFreeze(2.4),
      undoChange(3),
    ];
    expect(listNotesAt(playGestures(events), 3.5)).toEqual([220]);
  });

  test('is reverted by a second Undo', () => {
    const output = playGestures([...createTaps(0.5, 1.5), undoChange(3), undoChange(4)]);
    expect(listNotesAt(output, 4.5)).toEqual([330]);
  });

  test('is not offered before the first capture', () => {
    expect(playGestures([clearHold(1)]).effect.getStatus().canUndo).toBe(false);
  });
});

test('a momentary pad sounds only while pressed', () => {
  const output = playGestures([pressPad(0.5), releaseFreeze(2)], { momentary: true });
  expect(listNotesAt(output, 1.8)).toEqual([220]);
  expect(listNotesAt(output, 2.5)).toEqual([]);
});
