import fc from 'fast-check';

import {
  getFrequencyPosition,
  PATH_UNITS_PER_POINT,
  SpectrumTrace,
} from '../../../src/components/spectrum/SpectrumTrace';
import { BIN_COUNT, FRAME_SIZE } from '../../../src/constants/engine';

const SIZE = { width: 600, height: 200 };
const SILENCE = new Float32Array(BIN_COUNT);

function createPeak(bin: number) {
  const magnitudes = new Float32Array(BIN_COUNT);
  magnitudes.set([0.025, 0.05, 0.025], bin - 1);
  return magnitudes;
}

function findHighestPoint(path: string) {
  const points = [...path.matchAll(/L(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x) / PATH_UNITS_PER_POINT,
    y: Number(y) / PATH_UNITS_PER_POINT,
  }));
  return points.reduce((highest, point) => (point.y < highest.y ? point : highest));
}

test('every octave is equally wide', () => {
  const lowOctave = getFrequencyPosition(100) - getFrequencyPosition(50);
  expect(getFrequencyPosition(10_000) - getFrequencyPosition(5000)).toBeCloseTo(lowOctave, 9);
});

test('a partial is drawn within 3 points of its frequency, at any sample rate', () => {
  fc.assert(
    fc.property(
      // Below this a lobe spans so many columns that the display's slope moves its top.
      fc.integer({ min: 200, max: 19_000 }),
      fc.constantFrom(44_100, 48_000, 96_000),
      (frequencyHz, sampleRate) => {
        const bin = Math.round((frequencyHz * FRAME_SIZE) / sampleRate);
        const path = new SpectrumTrace(SIZE).advancePath(createPeak(bin), sampleRate, 1000);
        const expectedX = getFrequencyPosition((bin * sampleRate) / FRAME_SIZE) * SIZE.width;
        expect(Math.abs(findHighestPoint(path).x - expectedX)).toBeLessThan(3);
      },
    ),
    { seed: 1025 },
  );
});

test('the path is finite for any size and sample rate', () => {
  const anySize = fc.record({ width: fc.nat(3000), height: fc.nat(1000) });
  const fullScale = new Float32Array(BIN_COUNT).fill(1);
  fc.assert(
    fc.property(anySize, fc.nat(768_000), (size, sampleRate) => {
      expect(new SpectrumTrace(size).advancePath(fullScale, sampleRate, 16)).not.toMatch(
        /NaN|Infinity/,
      );
    }),
    { seed: 1025 },
  );
});

test('a partial that stops falls gradually, until the path is empty', () => {
  const trace = new SpectrumTrace(SIZE);
  const peakY = findHighestPoint(trace.advancePath(createPeak(40), 48_000, 1000)).y;
  const fallingY = findHighestPoint(trace.advancePath(SILENCE, 48_000, 50)).y;
  expect(fallingY).toBeGreaterThan(peakY);
  expect(fallingY).toBeLessThan(SIZE.height);
  expect(trace.advancePath(SILENCE, 48_000, 1000)).toBe('');
});
