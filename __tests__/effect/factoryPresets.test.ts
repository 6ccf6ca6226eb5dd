import { renderEffect } from '../../scripts/engine/renderEffect';
import { FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import {
  generateMusic,
  getMean,
  getRange,
  measureBandDb,
  measureRmsDb,
  midiNoteToHz,
  sliceStereoSeconds,
} from '../../test/signal';
import { computeSpectrumBetween, createTaps } from '../../test/sound/renderWet';

const input = generateMusic(1);
const renders = FACTORY_PRESETS.map(({ name, params }) => ({
  name,
  output: renderEffect({ input, params, events: createTaps(0.8), lengthSec: 9 }),
}));

/** The drone's level in each semitone from 55 Hz to 14 kHz, down to −70 dB. */
function measureSemitonesDb(output) {
  const spectrum = computeSpectrumBetween(output, 8, 9);
  return Array.from({ length: 96 }, (_, index) =>
    Math.max(-70, measureBandDb(spectrum, midiNoteToHz(32.5 + index), midiNoteToHz(33.5 + index))),
  );
}

test.each(renders)('$name lets the source be heard before the first tap', ({ output }) => {
  const inputDb = measureRmsDb(sliceStereoSeconds(input, 0, 0.8));
  expect(measureRmsDb(sliceStereoSeconds(output, 0, 0.8))).toBeGreaterThan(inputDb - 4);
});

test("the presets' drones are within 6 dB of each other", () => {
  const levelsDb = renders.map(({ output }) => measureRmsDb(sliceStereoSeconds(output, 5, 9)));
  expect(getRange(levelsDb)).toBeLessThan(6);
});

test('no two presets have nearly the same spectrum', () => {
  const spectra = renders.map(({ name, output }) => ({
    name,
    levelsDb: measureSemitonesDb(output),
  }));
  const getDistanceDb = (first, second) =>
    getMean(first.levelsDb.map((levelDb, index) => Math.abs(levelDb - second.levelsDb[index])));
  const similarPairs = spectra.flatMap((first, index) =>
    spectra
      .slice(index + 1)
      .filter((second) => getDistanceDb(first, second) < 3)
      .map((second) => [first.name, second.name]),
  );
  expect(similarPairs).toEqual([]);
});
