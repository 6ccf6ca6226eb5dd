import fc from 'fast-check';

import type { Preset } from '../../src/constants/factoryPresets';
import {
  DEFAULT_PARAMS,
  PRESET_PARAMETERS,
  type Parameter,
  type ParameterSet,
} from '../../src/constants/parameters';

const DATE = '2027-01-01T00:00:00.000Z';

export function buildPreset(name: string, params: Partial<ParameterSet> = {}): Preset {
  return {
    id: `user/${name}`,
    name,
    isFactory: false,
    params: { ...DEFAULT_PARAMS, ...params },
    createdAt: DATE,
    updatedAt: DATE,
  };
}

/** Named "Take 1", "Take 2" and so on. */
export function buildPresets(count: number): Preset[] {
  return Array.from({ length: count }, (_, index) =>
    buildPreset(`Take ${index + 1}`, { blur: index / count }),
  );
}

function createValueArbitrary(parameter: Parameter): fc.Arbitrary<unknown> {
  switch (parameter.kind) {
    case 'number':
      return fc
        .nat(1e6)
        .map((step) => parameter.min + (parameter.max - parameter.min) * (step / 1e6));
    case 'choice':
      return fc.constantFrom(...parameter.choices.map(({ value }) => value));
    default:
      return fc.boolean();
  }
}

export const paramsArbitrary = fc.record(
  Object.fromEntries(PRESET_PARAMETERS.map((row) => [row.id, createValueArbitrary(row)])),
) as fc.Arbitrary<ParameterSet>;
