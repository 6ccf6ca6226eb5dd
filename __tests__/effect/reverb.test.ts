import {
  applyHighpass,
  applyLowpass,
  computeSpectrum,
  dbToGain,
  generateMusic,
  generateNoise,
  generateTone,
  getMean,
  getRange,
  measureBandDb,
  measureClickDb,
  measureDecaySec,
  measureEnvelopeDb,
  measurePeak,
  measureRmsDb,
  midiNoteToHz,
  mixSignals,
  powerToDb,
  scaleSignal,
  sliceSeconds,
  sliceStereoSeconds,
} from '../../test/signal';
import { createTaps, renderWet, TONE_RMS_DB } from '../../test/sound/renderWet';

const SIZES = [0, 0.25, 0.5, 0.75, 1];
const TAIL_START_SEC = 1.12;

function getDecaySec(size) {
  return 0.3 * 200 ** size;
}

function renderHoldWithReverb(input, params, lengthSec, events = []) {
  return renderWet({
    input,
    params: { reverb: 1, ...params },
    events: [...createTaps(0.4), ...events],
    lengthSec,
  });
}

/** What rings on after a blurred hold of noise is cleared. */
function renderTail(params, durationSec, sampleRate = 48000) {
  const endSec = TAIL_START_SEC + durationSec;
  const output = renderWet({
    input: generateNoise(0.5, { sampleRate }),
    sampleRate,
    params: { reverb: 1, damp: 0, blur: 1, fadeOutSec: 0, ...params },
    events: [...createTaps(0.3), { atSec: 1, action: 'clear' }],
    lengthSec: endSec,
  });
  return sliceStereoSeconds(output, TAIL_START_SEC, endSec, sampleRate);
}

/** The tail at Size 0.5, with its nominal decay undone. */
function renderSteadyTail() {
  const decaySec = getDecaySec(0.5);
  const { left } = renderTail({ size: 0.5 }, 3);
  return applyLowpass(left, 4000).map(
    (sample, frame) => sample * dbToGain((60 * frame) / 48000 / decaySec),
  );
}

describe('the tail', () => {
  test.each(SIZES)('decays within 15 %% of the time of Size %f', (size) => {
    const expectedSec = getDecaySec(size);
    const decaySec = measureDecaySec(renderTail({ size }, 0.8 * expectedSec));
    expect(Math.abs(decaySec / expectedSec - 1)).toBeLessThan(0.15);
  });

  test.each([44100, 96000, 192000])('decays in the same time at %i Hz', (sampleRate) => {
    const decaySec = measureDecaySec(renderTail({ size: 0.25 }, 1, sampleRate), sampleRate);
    expect(Math.abs(decaySec / getDecaySec(0.25) - 1)).toBeLessThan(0.15);
  });

  test('has an even envelope, without flutter', () => {
    expect(getRange(measureEnvelopeDb(renderSteadyTail(), 0.03))).toBeLessThan(3);
  });

  test('has no band that rings above the others', () => {
    const spectrum = computeSpectrum(renderSteadyTail());
    const levelsDb = Array.from({ length: 56 }, (_, index) =>
      measureBandDb(spectrum, 200 + 50 * index, 250 + 50 * index),
    );
    // Most of this margin is the unevenness of the captured noise.
    expect(Math.max(...levelsDb) - getMean(levelsDb)).toBeLessThan(4.5);
  });

  test('of a mono source has as much side as mid', () => {
    const { left, right } = renderTail({ size: 0.25 }, 1);
    const sideDb = measureRmsDb(mixSignals(left, scaleSignal(right, -1)));
    expect(Math.abs(sideDb - measureRmsDb(mixSignals(left, right)))).toBeLessThan(1);
  });

  test('ends in exact silence', () => {
    expect(measurePeak(sliceStereoSeconds(renderTail({ size: 0 }, 3), 2, 3))).toBe(0);
  });
});

describe('Damp 1', () => {
  const measureBandDecaySec = (minHz, maxHz) => {
    const { left } = renderTail({ size: 0.5, damp: 1 }, 4);
    return measureDecaySec(sliceSeconds(applyHighpass(applyLowpass(left, maxHz), minHz), 0.05, 4));
  };

  test.each([3000, 6000, 12000])('halves the decay in the octave from %i Hz', (minHz) => {
    expect(measureBandDecaySec(minHz, 1.9 * minHz)).toBeLessThan(0.5 * getDecaySec(0.5));
  });

  test('keeps the decay of the bass', () => {
    expect(measureBandDecaySec(60, 400)).toBeGreaterThan(0.85 * getDecaySec(0.5));
  });
});

describe('a hold', () => {
  test('of a full mix stays within 3 dB across Size', () => {
    const input = generateMusic(0.5);
    const levelsDb = SIZES.map((size) =>
      measureRmsDb(sliceStereoSeconds(renderHoldWithReverb(input, { size }, 12), 8, 12)),
    );
    expect(getRange(levelsDb)).toBeLessThan(3);
  });

  test.each(SIZES)('of a single note neither vanishes nor booms at Size %f', (size) => {
    const errorsDb = [36, 45, 53, 62, 70, 79].map((note) => {
      const output = renderHoldWithReverb(generateTone(midiNoteToHz(note), 0.5), { size }, 20);
      return Math.abs(measureRmsDb(sliceStereoSeconds(output, 10, 20)) - TONE_RMS_DB);
    });
    expect(Math.max(...errorsDb)).toBeLessThan(4);
  });

  test('keeps 90 % of its energy within 15 cents while Size jumps back and forth', () => {
    const events = [1, 0, 1, 0].map((size, index) => ({ atSec: 2 + index, action: { size } }));
    const { left } = renderHoldWithReverb(generateTone(440, 0.5), { size: 0 }, 7, events);
    const spectrum = computeSpectrum(sliceSeconds(left, 1, 7));
    expect(
      measureBandDb(spectrum, 436.2, 443.8) - measureBandDb(spectrum, 0, Infinity),
    ).toBeGreaterThan(powerToDb(0.9));
  });

  test('does not swell when Size jumps from 0 to 1', () => {
    const output = renderHoldWithReverb(generateMusic(0.5), { size: 0 }, 4, [
      { atSec: 2, action: { size: 1 } },
    ]);
    const [beforeDb, ...afterDb] = measureEnvelopeDb(sliceStereoSeconds(output, 1.5, 4), 0.5);
    expect(Math.max(...afterDb) - beforeDb).toBeLessThan(3);
  });

  test.each(['reverb', 'size', 'damp'])('gets no click when %s jumps between its ends', (id) => {
    const events = [1, 0].map((value, index) => ({ atSec: 1 + index, action: { [id]: value } }));
    const output = renderHoldWithReverb(generateTone(220, 0.5), { [id]: 0 }, 3, events);
    expect(measureClickDb(output, 0.9, 3)).toBeLessThan(-70);
  });
});
