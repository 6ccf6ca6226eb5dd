import fc from 'fast-check';
import { PRESET_PARAMETERS, type Parameter, type ParameterSet } from '../src/constants/parameters';

const STEP_COUNT = 2 ** 24;

function createValueArbitrary(row: Parameter): fc.Arbitrary<unknown> {
  if (row.kind === 'choice') return fc.constantFrom(...row.choices.map((choice) => choice.value));
  if (row.kind !== 'number') return fc.boolean();
  return fc.nat(STEP_COUNT).map((step) => row.min + ((row.max - row.min) * step) / STEP_COUNT);
}

/** Records with a valid value for each of `rows`, by id. */
export function createValuesArbitrary(rows: readonly Parameter[]) {
  return fc.record(Object.fromEntries(rows.map((row) => [row.id, createValueArbitrary(row)])));
}

export const paramsArbitrary = createValuesArbitrary(
  PRESET_PARAMETERS,
) as fc.Arbitrary<ParameterSet>;
