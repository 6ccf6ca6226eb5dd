import { convertPositionToValue, convertValueToPosition } from '../../constants/parameterCurves';
import {
  HIGH_CUT_PUSH_HZ,
  type NumberParameter,
  type NumberParameterId,
  type ParameterSet,
} from '../../constants/parameters';
import { clamp } from '../../utils/clamp';

const DRAG_DISTANCE = 200;
const DRAG_DISTANCE_PER_SEMITONE = 10;

/** The value that sounds. It differs from the stored one while Low Cut pushes High Cut. */
export function getEffectiveValue(params: ParameterSet, id: NumberParameterId): number {
  const pushed = id === 'highCutHz' && params.lowCutHz >= params.highCutHz;
  return pushed ? params.lowCutHz + HIGH_CUT_PUSH_HZ : params[id];
}

/** The position where the arc starts: the centre for a knob that is neutral there. */
export function getArcOrigin({ id, min }: NumberParameter): number {
  return min < 0 || id === 'width' ? 0.5 : 0;
}

/** The drag in points that covers the whole range, at a sensitivity of 1. */
export function getDragDistance({ unit, min, max }: NumberParameter): number {
  return unit === 'st' ? (max - min) * DRAG_DISTANCE_PER_SEMITONE : DRAG_DISTANCE;
}

/** The smallest change near `value`: the last digit that `formatValue` shows, or one semitone. */
function getResolution(parameter: NumberParameter, value: number, fine: boolean): number {
  if (parameter.mapsTo) return 0.005;
  switch (parameter.unit) {
    case 'Hz':
      return Math.max(1, getThirdDigitUnit(value));
    case 's':
      return Math.max(0.001, getThirdDigitUnit(value));
    case 'st':
      return fine ? 0.1 : 1;
    case 'dB':
      return 0.1;
    default:
      return parameter.curve === 'square' && value < 0.1 ? 0.001 : 0.01;
  }
}

function getThirdDigitUnit(value: number): number {
  return 10 ** (Math.floor(Math.log10(Math.abs(value))) - 2);
}

function quantizeValue(parameter: NumberParameter, value: number, fine: boolean): number {
  const resolution = getResolution(parameter, value, fine);
  // toFixed removes the binary rounding error of the product, and a negative zero.
  const quantized = Number((Math.round(value / resolution) * resolution).toFixed(3));
  return clamp(quantized, parameter.min, parameter.max);
}

/** Quantized, so that the number shown is the exact value. */
export function getValueAtPosition(
  parameter: NumberParameter,
  position: number,
  fine = false,
): number {
  return quantizeValue(parameter, convertPositionToValue(parameter, position), fine);
}

/** Moves by `stepCount` percent of the travel (a tenth of that if `fine`), and at least one digit. */
export function stepValue(
  parameter: NumberParameter,
  value: number,
  stepCount: number,
  fine: boolean,
): number {
  const direction = Math.sign(stepCount);
  const position = convertValueToPosition(parameter, value) + stepCount * (fine ? 0.001 : 0.01);
  const steppedValue = getValueAtPosition(parameter, position, fine);
  const resolution = getResolution(parameter, value, fine);
  // A host's 32-bit value is slightly off the grid, and rounding it is not a step.
  const moved = (steppedValue - value) * direction > resolution / 100;
  return moved ? steppedValue : quantizeValue(parameter, value + direction * resolution, fine);
}
