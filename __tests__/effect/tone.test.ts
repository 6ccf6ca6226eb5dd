import { generateTone, measureRmsDb } from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  createMidiEvent,
  createTaps,
  measureNoteDbAt,
  renderHold,
  renderWet,
  TONE_LEVEL_DB,
} from '../../test/sound/renderWet';

function measureGainDb(frequencyHz, params) {
  const input = generateTone(frequencyHz, 0.6);
  return measureRmsDb(renderHold(input, params, 1)) - measureRmsDb(renderHold(input, {}, 1));
}

test.each([60, 400, 2000])('Low Cut at %i Hz is 3 dB down there', (lowCutHz) => {
  expectNear(measureGainDb(lowCutHz, { lowCutHz }), -3, 0.1);
});

test.each([1000, 6000])('High Cut at %i Hz is 3 dB down there', (highCutHz) => {
  expectNear(measureGainDb(highCutHz, { highCutHz }), -3, 0.1);
});

test('Low Cut falls by 12 dB an octave', () => {
  const params = { lowCutHz: 1600 };
  expectNear(measureGainDb(400, params) - measureGainDb(200, params), 12, 0.2);
});

test('High Cut falls by 12 dB an octave', () => {
  const params = { highCutHz: 1000 };
  expectNear(measureGainDb(3000, params) - measureGainDb(6000, params), 12, 0.2);
});

test.each([
  [20, -6],
  [1000, 0],
  [20000, 6],
])('Tilt +6 changes %i Hz by %i dB', (frequencyHz, expectedDb) => {
  expectNear(measureGainDb(frequencyHz, { tiltDb: 6 }), expectedDb, 0.1);
});

test('a Low Cut above High Cut pushes High Cut to 100 Hz over it', () => {
  const pushedDb = measureGainDb(3000, { lowCutHz: 1500, highCutHz: 1000 });
  expect(pushedDb).toBe(measureGainDb(3000, { lowCutHz: 1500, highCutHz: 1600 }));
});

test('a cut that moves under a steady hold takes effect', () => {
  const output = renderWet({
    input: generateTone(400, 0.6),
    events: [
      ...createTaps(0.5),
      { atSec: 1.5, action: (effect) => effect.setParams({ lowCutHz: 400 }) },
    ],
    lengthSec: 2.5,
  });
  expectNear(measureNoteDbAt(output, 400, 2), TONE_LEVEL_DB - 3, 0.1);
});

test('each played note is filtered at its own pitch', () => {
  const output = renderWet({
    input: generateTone(500, 0.6),
    params: { highCutHz: 1000 },
    events: [
      ...createTaps(0.5),
      createMidiEvent(1, 0x90, 72, 127),
      createMidiEvent(1.5, 0x90, 84, 127),
    ],
    lengthSec: 2.5,
  });
  expectNear(measureNoteDbAt(output, 1000, 2), TONE_LEVEL_DB - 3, 0.1);
  expectNear(measureNoteDbAt(output, 2000, 2), TONE_LEVEL_DB - 12.3, 0.1);
});
