import {
  computeSpectrum,
  dbToGain,
  findStrongestPeak,
  generateChord,
  generateMusic,
  generateSilence,
  generateTone,
  getMean,
  getRange,
  measureBandDb,
  measureNote,
  measurePeak,
  measureRmsDb,
  measureStrayEnergyDb,
  mixSignals,
  scaleSignal,
  sliceSeconds,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  ABSENT_DB,
  computeSpectrumBetween,
  createTaps,
  measureNoteDbAt,
  renderHold,
  renderWet,
  TONE_LEVEL_DB,
} from '../../test/sound/renderWet';

const CHORD_HZ = [130.81, 261.63, 329.63, 392, 987.77];

function measureCorrelation(first, second) {
  let product = 0;
  for (let frame = 0; frame < second.length; frame++) product += first[frame] * second[frame];
  return product / second.length / dbToGain(measureRmsDb(first) + measureRmsDb(second));
}

describe('Blur', () => {
  test.each([0.02, 0.3, 1])('%f keeps the level within 1 dB', (blur) => {
    const input = generateMusic(1);
    expectNear(measureRmsDb(renderHold(input, { blur })), measureRmsDb(renderHold(input)), 1);
  });

  test.each([512, 2048])('1 does not repeat after %i samples', (lag) => {
    const { left } = renderHold(generateTone(375, 1), { blur: 1 });
    expectNear(measureCorrelation(left, left.subarray(lag)), 0, 0.2);
  });

  test('1 spreads a tone over 65 bins', () => {
    const spectrum = computeSpectrum(renderHold(generateTone(3000, 1), { blur: 1 }, 4).left);
    expectNear(measureBandDb(spectrum, 3500, 3700), measureBandDb(spectrum, 3050, 3250), 1);
    expect(measureBandDb(spectrum, 3900, 24000)).toBeLessThan(ABSENT_DB);
  });

  test('keeps a source in its channel', () => {
    const hold = renderHold({ left: generateSilence(1), right: generateTone(440, 1) }, { blur: 1 });
    expect(measurePeak(hold.left)).toBeLessThan(1e-6);
  });
});

describe('Sparkle', () => {
  const loudAndSoft = mixSignals(generateTone(110, 3), generateTone(2000, 3, { amplitude: 0.03 }));

  test.each(['freeze', 'smear'])('in %s keeps a partial above peak × sparkle² whole', (mode) => {
    const events = mode === 'freeze' ? createTaps(0.5) : [];
    const output = renderWet({ input: loudAndSoft, params: { mode, sparkle: 0.5 }, events });
    expectNear(measureNoteDbAt(output, 2000, 2), 20 * Math.log10(0.03), 0.2);
  });

  test.each(['freeze', 'smear'])('in %s zeroes a partial below peak × sparkle²', (mode) => {
    const events = mode === 'freeze' ? createTaps(0.5) : [];
    const output = renderWet({ input: loudAndSoft, params: { mode, sparkle: 0.6 }, events });
    expect(measureNoteDbAt(output, 2000, 2)).toBeLessThan(ABSENT_DB);
  });

  test('lets Low Cut choose which peaks survive', () => {
    const spectrum = computeSpectrum(renderHold(loudAndSoft, { sparkle: 1, lowCutHz: 500 }).left);
    expectNear(findStrongestPeak(spectrum).frequencyHz, 2000, 1);
  });

  test('restores the energy that it removes', () => {
    const input = generateMusic(1);
    expectNear(
      measureRmsDb(renderHold(input, { sparkle: 1 })),
      measureRmsDb(renderHold(input)),
      0.2,
    );
  });
});

describe('Warp', () => {
  const harmonicsHz = Array.from({ length: 40 }, (_, index) => 125 * (index + 1));
  const getFormantGain = (frequencyHz) =>
    dbToGain(24 * Math.exp(-8 * Math.log2(frequencyHz / 1000) ** 2));
  const vowel = mixSignals(
    ...harmonicsHz.map((frequencyHz) =>
      generateTone(frequencyHz, 0.6, { amplitude: 0.003 * getFormantGain(frequencyHz) }),
    ),
  );

  test.each([
    [1, 2000],
    [-1, 500],
    [0.585, 1500],
  ])('%f moves a formant from 1 kHz to %i Hz', (warp, expectedHz) => {
    const spectrum = computeSpectrum(renderHold(vowel, { warp }).left);
    expectNear(findStrongestPeak(spectrum).frequencyHz, expectedHz, 130);
  });

  test('leaves the pitches where they are', () => {
    const spectrum = computeSpectrum(renderHold(vowel, { warp: 0.4 }, 3).left);
    expect(measureStrayEnergyDb(spectrum, harmonicsHz)).toBeLessThan(-50);
  });

  test.each([-1, 1])('%i keeps the level', (warp) => {
    expectNear(measureRmsDb(renderHold(vowel, { warp })), measureRmsDb(vowel), 0.3);
  });
});

describe('Motion 1', () => {
  const trackNote = (hold, frequencyHz) =>
    Array.from({ length: 239 }, (_, index) =>
      measureNote(computeSpectrumBetween(hold, index / 2, index / 2 + 0.08), frequencyHz),
    );
  let low;
  let high;
  beforeAll(() => {
    const hold = renderHold(generateChord([440, 1500], 1), { motion: 1 }, 120);
    low = trackNote(hold, 440);
    high = trackNote(hold, 1500);
  });

  test('breathes within ±3 dB', () => {
    const levelsDb = low.map((note) => note.levelDb);
    expect(getRange(levelsDb)).toBeGreaterThan(3);
    for (const levelDb of levelsDb) expectNear(levelDb, TONE_LEVEL_DB, 3);
  });

  test('averages to unity gain', () => {
    expectNear(getMean(low.map((note) => dbToGain(note.levelDb - TONE_LEVEL_DB))), 1, 0.02);
  });

  test('breathes differently in each band', () => {
    expect(getRange(low.map((note, index) => note.levelDb - high[index].levelDb))).toBeGreaterThan(
      3,
    );
  });

  test('drifts by at most 0.05 radians a hop', () => {
    const driftsRadians = high.map(
      (note) => (2 * Math.PI * Math.abs(note.frequencyHz - 1500) * 512) / 48000,
    );
    expect(Math.max(...driftsRadians)).toBeGreaterThan(0.01);
    expect(Math.max(...driftsRadians)).toBeLessThan(0.05);
  });
});

describe('Spread', () => {
  test.each([0, 1])('0 keeps a mono source mono at Blur %i', (blur) => {
    const { left, right } = renderHold(generateChord(CHORD_HZ, 1), { blur });
    expectNear(measureCorrelation(left, right), 1, 0.001);
  });

  test.each([0, 1])('1 decorrelates the channels at Blur %i', (blur) => {
    const { left, right } = renderHold(generateChord(CHORD_HZ, 1), { spread: 1, blur });
    expect(measureCorrelation(left, right)).toBeLessThan(0.3);
  });

  test('1 costs no centred note more than 3 dB in mono', () => {
    const { left, right } = renderHold(generateChord(CHORD_HZ, 1), { spread: 1 });
    const spectrum = computeSpectrum(scaleSignal(mixSignals(left, right), 0.5));
    for (const noteHz of CHORD_HZ) {
      expect(measureNote(spectrum, noteHz).levelDb).toBeGreaterThan(TONE_LEVEL_DB - 3.05);
    }
  });
});

test('turning the controls back restores the captured sound exactly', () => {
  const input = generateMusic(1);
  const changes = [
    { atSec: 1, action: { blur: 1, sparkle: 1, warp: 1, lowCutHz: 2000, motion: 1, spread: 1 } },
    { atSec: 2, action: { blur: 0, sparkle: 0, warp: 0, lowCutHz: 20, motion: 0, spread: 0 } },
  ];
  const untouched = renderWet({ input, events: createTaps(0.7), lengthSec: 4 });
  const restored = renderWet({ input, events: [...createTaps(0.7), ...changes], lengthSec: 4 });
  const difference = mixSignals(untouched.left, scaleSignal(restored.left, -1));
  expect(measurePeak(sliceSeconds(difference, 3, 4))).toBe(0);
});
