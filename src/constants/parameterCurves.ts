import type { NumberParameter } from './parameters';

const CURVE_EXPONENTS = { linear: 1, square: 2, cubic: 3 } as const;

/** The value at `position`, the knob's travel from 0 to 1. */
export function convertPositionToValue(parameter: NumberParameter, position: number): number {
  const { min, max, curve } = parameter;
  if (position <= 0) return min;
  if (position >= 1) return max;
  return curve === 'log'
    ? min * (max / min) ** position
    : min + (max - min) * position ** CURVE_EXPONENTS[curve];
}

/** The inverse of `convertPositionToValue`. */
export function convertValueToPosition(parameter: NumberParameter, value: number): number {
  const { min, max, curve } = parameter;
  if (value <= min) return 0;
  if (value >= max) return 1;
  return curve === 'log'
    ? Math.log(value / min) / Math.log(max / min)
    : ((value - min) / (max - min)) ** (1 / CURVE_EXPONENTS[curve]);
}
