import {
  concatSignals,
  generateMusic,
  generateTone,
  measureNote,
  measureRmsDb,
  midiNoteToHz,
  sliceStereoSeconds,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  ABSENT_DB,
  computeSpectrumBetween,
  createTaps,
  generateProgression,
  measureNoteDbAt,
  renderWet,
  TONE_LEVEL_DB,
} from '../../test/sound/renderWet';

const LAYER_LEVEL_DB = TONE_LEVEL_DB + 20 * Math.log10(0.8);
const NINE_NOTES_HZ = [57, 59, 61, 63, 65, 67, 69, 71, 73].map(midiNoteToHz);

/** Taps once in each second of `input`. */
function stackLayers(input) {
  const tapCount = input.length / 48000;
  const events = createTaps(...Array.from({ length: tapCount }, (_, index) => index + 0.8));
  const output = renderWet({ input, params: { layer: true }, events, lengthSec: tapCount + 3 });
  return {
    layerCount: output.effect.getStatus().layerCount,
    spectrum: computeSpectrumBetween(output, tapCount + 0.5, tapCount + 3),
  };
}

test('acceptance check 3: three layered chords count 3, and all their pitches sound together', () => {
  const triadsHz = [
    [48, 52, 55],
    [50, 53, 57],
    [52, 55, 59],
  ].map((notes) => notes.map(midiNoteToHz));
  const { layerCount, spectrum } = stackLayers(generateProgression(...triadsHz));
  expect(layerCount).toBe(3);
  for (const noteHz of triadsHz.flat()) {
    const note = measureNote(spectrum, noteHz);
    expectNear(note.levelDb, LAYER_LEVEL_DB, 0.2);
    expectNear(note.errorCents, 0, 1);
  }
});

test('acceptance check 4: a ninth tap leaves the layer count at 8', () => {
  const input = generateProgression(...NINE_NOTES_HZ.map((noteHz) => [noteHz]));
  expect(stackLayers(input).layerCount).toBe(8);
});

test('the ninth tap removes exactly the first capture', () => {
  const { spectrum } = stackLayers(generateProgression(...NINE_NOTES_HZ.map((noteHz) => [noteHz])));
  const [firstDb, ...othersDb] = NINE_NOTES_HZ.map(
    (noteHz) => measureNote(spectrum, noteHz).levelDb,
  );
  expect(firstDb).toBeLessThan(ABSENT_DB);
  for (const levelDb of othersDb) expectNear(levelDb, LAYER_LEVEL_DB, 0.1);
});

test('of two layers within 50 cents only the stronger sounds', () => {
  const input = concatSignals(generateTone(440, 1), generateTone(450, 1, { amplitude: 0.05 }));
  const { spectrum } = stackLayers(input);
  expectNear(measureNote(spectrum, 440, 10).levelDb, LAYER_LEVEL_DB, 0.1);
  expect(measureNote(spectrum, 450, 10).levelDb).toBeLessThan(ABSENT_DB);
});

test('a masked partial sounds once the layer that masked it is dropped', () => {
  const input = concatSignals(
    generateTone(1000, 1, { amplitude: 0.2 }),
    generateProgression([1010], ...NINE_NOTES_HZ.slice(0, 7).map((noteHz) => [noteHz])),
  );
  expectNear(measureNote(stackLayers(input).spectrum, 1010, 5).levelDb, LAYER_LEVEL_DB, 0.1);
});

test('layering the same note eight times does not build up its level', () => {
  const { spectrum } = stackLayers(generateTone(440, 8));
  expectNear(measureNote(spectrum, 440).levelDb, LAYER_LEVEL_DB, 0.1);
});

test('turning Layer off keeps the stack until the next tap', () => {
  const output = renderWet({
    input: generateProgression([220], [330], [550]),
    params: { layer: true },
    events: [...createTaps(0.5, 1.5, 2.5), { atSec: 1.8, action: { layer: false } }],
  });
  expectNear(measureNoteDbAt(output, 220, 2.3), LAYER_LEVEL_DB, 0.1);
  expect(measureNoteDbAt(output, 220, 2.8)).toBeLessThan(ABSENT_DB);
  expect(output.effect.getStatus().layerCount).toBe(1);
});

test('forty quick taps under a long Fade Out end in the same hold as the last tap alone', () => {
  const input = generateMusic(5);
  const tapsSec = Array.from({ length: 40 }, (_, index) => 0.85 + index / 10);
  const measureEndDb = (events) => {
    const output = renderWet({ input, params: { fadeOutSec: 5 }, events, lengthSec: 14 });
    return measureRmsDb(sliceStereoSeconds(output, 11, 14));
  };
  expectNear(measureEndDb(createTaps(...tapsSec)), measureEndDb(createTaps(tapsSec.at(-1))), 0.1);
});
