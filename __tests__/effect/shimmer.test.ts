import { renderEffect } from '../../scripts/engine/renderEffect';
import {
  generateChord,
  generateTone,
  getRange,
  measureNote,
  measurePeak,
  measureRmsDb,
  measureStrayEnergyDb,
  sliceStereoSeconds,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  ABSENT_DB,
  computeSpectrumBetween,
  createTaps,
  measureNoteDbAt,
  renderWet,
} from '../../test/sound/renderWet';

function renderShimmer(params, lengthSec) {
  const input = generateTone(220, 1);
  return renderWet({
    input,
    params: { mode: 'shimmer', ...params },
    events: createTaps(0.5),
    lengthSec,
  });
}

describe.each([
  ['oct', 2],
  ['fifth', 1.5],
  ['octFifth', 3],
  ['twoOct', 4],
])('interval %s', (interval, ratio) => {
  const generationsHz = Array.from({ length: 16 }, (_, index) => 220 * ratio ** index).filter(
    (frequencyHz) => frequencyHz < 24000,
  );
  const renderSpectrum = () =>
    computeSpectrumBetween(renderShimmer({ interval, regen: 0.95 }, 12), 7, 12);

  test('every generation sounds within 2 cents', () => {
    const spectrum = renderSpectrum();
    for (const generationHz of generationsHz) {
      const note = measureNote(spectrum, generationHz);
      expectNear(note.errorCents, 0, 2);
      expect(note.levelDb).toBeGreaterThan(-45);
    }
  });

  test('nothing folds back from above Nyquist', () => {
    expect(measureStrayEnergyDb(renderSpectrum(), generationsHz)).toBeLessThan(-60);
  });
});

test('Regen 0 is one shifted voice', () => {
  const output = renderShimmer({ regen: 0 }, 4);
  expect(measureNoteDbAt(output, 440, 3.5)).toBeGreaterThan(-26);
  expect(measureNoteDbAt(output, 880, 3.5)).toBeLessThan(ABSENT_DB);
});

test('generations enter half a second apart', () => {
  const output = renderShimmer({ regen: 0.95 }, 3);
  for (const [index, generationHz] of [880, 1760, 3520].entries()) {
    const entrySec = 1 + index / 2;
    expect(measureNoteDbAt(output, generationHz, entrySec - 0.1)).toBeLessThan(ABSENT_DB);
    expect(measureNoteDbAt(output, generationHz, entrySec + 0.5)).toBeGreaterThan(-45);
  }
});

test('at Regen 0.95 the generations still swell after two minutes', () => {
  const output = renderShimmer({ regen: 0.95 }, 123);
  const balancesDb = [120, 120.5, 121, 121.5, 122].map(
    (atSec) => measureNoteDbAt(output, 1760, atSec) - measureNoteDbAt(output, 440, atSec),
  );
  expect(getRange(balancesDb)).toBeGreaterThan(10);
});

test('Shimmer is silent without a capture', () => {
  expect(measurePeak(renderWet({ input: generateTone(220, 2), params: { mode: 'shimmer' } }))).toBe(
    0,
  );
});

test('acceptance check 5: two minutes of octave Shimmer at Regen 0.95 never exceed 0 dBFS', () => {
  const output = renderEffect({
    input: generateChord([110, 220, 330], 1, { amplitude: 0.33 }),
    params: { mode: 'shimmer', interval: 'oct', regen: 0.95 },
    events: createTaps(0.5),
    lengthSec: 121,
  });
  expect(measurePeak(output)).toBeLessThanOrEqual(1);
  expect(measureRmsDb(sliceStereoSeconds(output, 120, 121))).toBeGreaterThan(-20);
});
