import * as z from 'zod/mini';

import { PRESET_PARAMETERS, type Parameter, type ParameterSet } from '../constants/parameters';
import { clamp } from '../utils/clamp';

/** A fraction of a parameter's range. A value returns from a host with about six digits. */
const ROUNDING_TOLERANCE = 1e-5;

function getTolerance(parameter: Parameter): number {
  return parameter.kind === 'number' ? (parameter.max - parameter.min) * ROUNDING_TOLERANCE : 0;
}

function createValueSchema(parameter: Parameter): z.ZodMiniType {
  switch (parameter.kind) {
    case 'number': {
      const { min, max } = parameter;
      const tolerance = getTolerance(parameter);
      return z.number().check(
        z.gte(min - tolerance),
        z.lte(max + tolerance),
        z.overwrite((value) => clamp(value, min, max)),
      );
    }
    case 'choice':
      return z.enum(parameter.choices.map((choice) => choice.value));
    default:
      return z.boolean();
  }
}

/** A missing parameter takes its default, and an unknown one is ignored. */
export const parameterSetSchema = z.object(
  Object.fromEntries(
    PRESET_PARAMETERS.map((parameter) => [
      parameter.id,
      z._default(createValueSchema(parameter), parameter.default),
    ]),
  ),
) as unknown as z.ZodMiniType<ParameterSet>;

/** Ignores the rounding that a value suffers on its way through a plugin host. */
export function areParamsEqual(left: ParameterSet, right: ParameterSet): boolean {
  return PRESET_PARAMETERS.every((parameter) =>
    parameter.kind === 'number'
      ? Math.abs(left[parameter.id] - right[parameter.id]) <= getTolerance(parameter)
      : left[parameter.id] === right[parameter.id],
  );
}
