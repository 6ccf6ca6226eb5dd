import fc from 'fast-check';
import { renderEffect } from '../../scripts/engine/renderEffect';
import { LATENCY_SAMPLES } from '../../src/constants/engine';
import {
  computeSpectrum,
  concatSignals,
  dbToGain,
  gainToDb,
  generateChord,
  generateMusic,
  generateNoise,
  generateSignal,
  generateSilence,
  generateTone,
  measureBandDb,
  measureClickDb,
  measureNote,
  measurePeak,
  measureRmsDb,
  mixSignals,
  SAMPLE_RATE,
  scaleSignal,
  sliceSeconds,
} from '../../test/signal';
import { createTaps, renderWet } from '../../test/sound/renderWet';

/** The index of the first sample whose bits differ from the input's, or -1. */
function findChangedSample(output, input, startFrame = 0) {
  return output
    .subarray(startFrame + LATENCY_SAMPLES)
    .findIndex((sample, index) => !Object.is(sample, input[startFrame + index]));
}

describe('Mix', () => {
  test.each([{ mix: 0 }, { bypass: true }])(
    '%j passes any input within ±1 bit for bit',
    (params) => {
      const edgeCases = Float32Array.of(-0, 1, -1, 1e-45, -1e-39);
      const samples = fc.float32Array({ min: -1, max: 1, noNaN: true, size: 'large' });
      const property = fc.property(samples, (arbitrarySamples) => {
        const input = concatSignals(
          generateNoise(0.3, { amplitude: 1 }),
          edgeCases,
          arbitrarySamples,
          generateSilence(0.1),
        );
        const { left } = renderEffect({
          input,
          params: { ...params, width: 2 },
          events: createTaps(0.1),
        });
        expect(findChangedSample(left, input)).toBe(-1);
      });
      fc.assert(property, { seed: 1, numRuns: 10 });
    },
  );

  test.each([
    { mix: 0.25, dryGain: 1, wetGain: 0.5 },
    { mix: 0.5, dryGain: 1, wetGain: 1 },
    { mix: 0.75, dryGain: 0.5, wetGain: 1 },
  ])('$mix gives dry $dryGain and wet $wetGain', ({ mix, dryGain, wetGain }) => {
    const input = concatSignals(generateTone(440, 0.5), generateTone(700, 1));
    const { left } = renderWet({ input, params: { mix }, events: createTaps(0.4) });
    const spectrum = computeSpectrum(sliceSeconds(left, 1, 1.5));
    expect(measureNote(spectrum, 700).levelDb).toBeCloseTo(gainToDb(0.1 * dryGain), 1);
    expect(measureNote(spectrum, 440).levelDb).toBeCloseTo(gainToDb(0.1 * wetGain), 1);
  });
});

describe('Width', () => {
  const renderWithWidth = (width) =>
    renderWet({ input: generateMusic(0.5), params: { width }, events: createTaps(0.3) });
  const measureSideDb = ({ left, right }) => measureRmsDb(mixSignals(left, scaleSignal(right, -1)));

  test('0 is mono', () => {
    expect(measureSideDb(renderWithWidth(0))).toBe(-Infinity);
  });

  test('2 doubles the side signal', () => {
    expect(measureSideDb(renderWithWidth(2)) - measureSideDb(renderWithWidth(1))).toBeCloseTo(
      gainToDb(2),
      2,
    );
  });

  test('leaves the dry signal alone', () => {
    const input = generateMusic(0.2);
    expect(findChangedSample(renderEffect({ input, params: { width: 0 } }).left, input.left)).toBe(
      -1,
    );
  });
});

test.each([
  ['mix', 0, 1],
  ['width', 0, 2],
  ['bypass', true, false],
])('jumps of %s add no click', (id, first, second) => {
  const events = [
    ...createTaps(0.4),
    { atSec: 1, action: { [id]: first } },
    { atSec: 1.503, action: { [id]: second } },
  ];
  const input = { left: generateTone(220, 2), right: generateSilence(2) };
  expect(measureClickDb(renderWet({ input, events }), 0.9, 2)).toBeLessThan(-70);
});

describe('the limiter', () => {
  const OVERLOAD_FRAME = 4800;

  /** The gain over time, read from DC on the right while the left has one sample at +6 dBFS. */
  function measureGainAt(offsetSec) {
    const input = { left: generateSilence(1), right: generateSignal(1, () => 0.25) };
    input.left[OVERLOAD_FRAME] = 2;
    const { right } = renderEffect({ input });
    return right[LATENCY_SAMPLES + OVERLOAD_FRAME + Math.round(offsetSec * SAMPLE_RATE)] / 0.25;
  }

  test('reduces both channels by just what a peak needs', () => {
    expect(measureGainAt(0)).toBeCloseTo(0.5, 5);
  });

  test('starts 5 ms before the peak', () => {
    expect(measureGainAt(-0.0055)).toBe(1);
    expect(measureGainAt(-0.004)).toBeLessThan(1);
  });

  test('holds for 30 ms', () => {
    expect(measureGainAt(0.025)).toBeCloseTo(0.5, 5);
    expect(measureGainAt(0.04)).toBeGreaterThan(0.51);
  });

  test('releases with a time constant of 200 ms', () => {
    expect(measureGainAt(0.23)).toBeCloseTo(1 - 0.5 / Math.E, 2);
  });

  test('returns to exactly unity after an overload', () => {
    const input = concatSignals(generateNoise(0.1, { amplitude: 4 }), generateNoise(2.5));
    expect(findChangedSample(renderEffect({ input }).left, input, 2 * SAMPLE_RATE)).toBe(-1);
  });

  test('scales every peak down without clipping it', () => {
    const peaks = fc.array(fc.tuple(fc.nat(9999), fc.float({ min: 1, max: 30, noNaN: true })), {
      minLength: 1,
    });
    const sampleRates = fc.constantFrom(1234.5, 8000, 44100, 48000, 768000);
    const property = fc.property(peaks, sampleRates, (frameAndLevels, sampleRate) => {
      const input = { left: new Float32Array(12288), right: new Float32Array(12288).fill(1) };
      for (const [frame, level] of frameAndLevels) input.left[frame] = level;
      const gains = renderEffect({ input, sampleRate }).right.subarray(LATENCY_SAMPLES);
      expect(measurePeak(gains.map((gain, frame) => gain * input.left[frame]))).toBeLessThan(
        1.0001,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  // The master has only bass, so all that is above 300 Hz is distortion.
  test.each([1, 2, 3])(
    'distorts a -9 dBFS master and its hold by under -70 dB (seed %i)',
    (seed) => {
      const bass = generateChord([55, 82.4, 110.3, 138.6], 6, { seed });
      const input = scaleSignal(bass, dbToGain(-9 - measureRmsDb(bass)));
      const { left } = renderWet({ input, params: { mix: 0.5 }, events: createTaps(0.5) });
      const spectrum = computeSpectrum(sliceSeconds(left, 1, 6));
      expect(measurePeak(left)).toBeCloseTo(1, 3);
      expect(measureBandDb(spectrum, 300, Infinity) - measureBandDb(spectrum, 0, 300)).toBeLessThan(
        -70,
      );
    },
  );
});
