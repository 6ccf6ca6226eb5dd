import fc from 'fast-check';

import { formatValue } from '../../../src/components/knob/formatValue';
import {
  getEffectiveValue,
  getValueAtPosition,
  stepValue,
} from '../../../src/components/knob/knobValues';
import {
  convertPositionToValue,
  convertValueToPosition,
} from '../../../src/constants/parameterCurves';
import {
  DEFAULT_PARAMS,
  KNOB_PARAMETERS,
  PARAMETER_BY_ID,
} from '../../../src/constants/parameters';

fc.configureGlobal({ seed: 2048, numRuns: 2000 });

const anyKnob = fc.constantFrom(...KNOB_PARAMETERS);
const anyPosition = fc.integer({ min: 0, max: 100_000 }).map((count) => count / 100_000);

describe('knob curves', () => {
  test('a position survives the round trip through its value', () => {
    fc.assert(
      fc.property(anyKnob, anyPosition, (knob, position) => {
        const value = convertPositionToValue(knob, position);
        expect(convertValueToPosition(knob, value)).toBeCloseTo(position, 9);
      }),
    );
  });

  test('the ends of the travel are exactly the limits', () => {
    for (const knob of KNOB_PARAMETERS) {
      expect([getValueAtPosition(knob, 0), getValueAtPosition(knob, 1)]).toEqual([
        knob.min,
        knob.max,
      ]);
    }
  });

  test('a higher position never gives a lower value', () => {
    fc.assert(
      fc.property(anyKnob, anyPosition, (knob, position) => {
        expect(getValueAtPosition(knob, position + 0.001)).toBeGreaterThanOrEqual(
          getValueAtPosition(knob, position),
        );
      }),
    );
  });

  test('Blur has half of its travel below 25 %', () => {
    expect(getValueAtPosition(PARAMETER_BY_ID.blur, 0.5)).toBe(0.25);
  });

  test('a drag lands Pitch on whole semitones', () => {
    fc.assert(
      fc.property(anyPosition, (position) => {
        expect(Number.isInteger(getValueAtPosition(PARAMETER_BY_ID.pitchSemitones, position))).toBe(
          true,
        );
      }),
    );
  });
});

describe('stepValue', () => {
  test("a step from a host's 32-bit value changes the text in its direction, unless at the limit", () => {
    const anyExactKnob = anyKnob.filter((knob) => !('mapsTo' in knob));
    fc.assert(
      fc.property(
        anyExactKnob,
        anyPosition,
        fc.constantFrom(-1, 1),
        fc.boolean(),
        (knob, position, direction, fine) => {
          const value = getValueAtPosition(knob, position);
          fc.pre(value !== (direction > 0 ? knob.max : knob.min));
          const steppedValue = stepValue(knob, Math.fround(value), direction, fine);
          expect(Math.sign(steppedValue - value)).toBe(direction);
          expect(formatValue(knob, steppedValue)).not.toBe(formatValue(knob, value));
        },
      ),
    );
  });

  test('no step leaves the range', () => {
    fc.assert(
      fc.property(
        anyKnob,
        anyPosition,
        fc.integer({ min: -200, max: 200 }),
        (knob, position, stepCount) => {
          const value = stepValue(knob, convertPositionToValue(knob, position), stepCount, false);
          expect(value).toBeGreaterThanOrEqual(knob.min);
          expect(value).toBeLessThanOrEqual(knob.max);
        },
      ),
    );
  });

  test.each([
    { value: 0, stepCount: 1, fine: false, expected: 1 },
    { value: 7, stepCount: -2, fine: false, expected: 6 },
    { value: 7, stepCount: 1, fine: true, expected: 7.1 },
    { value: 7.3, stepCount: -1, fine: false, expected: 7 },
  ])('Pitch steps from $value to $expected', ({ value, stepCount, fine, expected }) => {
    expect(stepValue(PARAMETER_BY_ID.pitchSemitones, value, stepCount, fine)).toBe(expected);
  });
});

describe('getEffectiveValue', () => {
  test.each([
    { lowCutHz: 1499, expected: 1500 },
    { lowCutHz: 1500, expected: 1600 },
    { lowCutHz: 2000, expected: 2100 },
  ])(
    'a High Cut of 1500 Hz is $expected Hz with Low Cut at $lowCutHz Hz',
    ({ lowCutHz, expected }) => {
      expect(getEffectiveValue({ ...DEFAULT_PARAMS, lowCutHz, highCutHz: 1500 }, 'highCutHz')).toBe(
        expected,
      );
    },
  );
});

describe('formatValue', () => {
  test.each([
    ['blur', 0.015, '1.5 %'],
    ['width', 1.3, '130 %'],
    ['warp', 0.2, '+0.20'],
    ['warp', -0.001, '0.00'],
    ['tiltDb', -1, '−1.0 dB'],
    ['lowCutHz', 63, '63 Hz'],
    ['lowCutHz', 999.9, '1.00 kHz'],
    ['highCutHz', 12_000, '12.0 kHz'],
    ['size', 0, '300 ms'],
    ['size', 1, '60.0 s'],
    ['damp', 0, '20.0 kHz'],
    ['damp', 1, '1.0 kHz'],
    ['fadeOutSec', 0.2, '200 ms'],
    ['fadeInSec', 0.9999, '1.00 s'],
    ['pitchSemitones', -12, '−12 st'],
    ['pitchSemitones', 0.5, '+0.5 st'],
  ])('%s at %d reads "%s"', (id, value, expected) => {
    expect(formatValue(PARAMETER_BY_ID[id], value)).toBe(expected);
  });

  test('the text of a dragged value parses back to that exact value', () => {
    const unitScales = { '%': 0.01, kHz: 1000, ms: 0.001 };
    fc.assert(
      fc.property(anyKnob, anyPosition, (knob, position) => {
        fc.pre(!('mapsTo' in knob));
        const value = getValueAtPosition(knob, position);
        const [digits, unit] = formatValue(knob, value).replace('−', '-').split(' ');
        expect(Number(digits) * (unitScales[unit] ?? 1)).toBeCloseTo(value, 9);
      }),
    );
  });
});
