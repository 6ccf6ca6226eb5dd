import fc from 'fast-check';
import { PARAMETERS, type Parameter } from '../../src/constants/parameters';
import type { HostValues } from './pluginEvents';

const STEP_COUNT = 2 ** 24;

function createArbitraryValue(row: Parameter): fc.Arbitrary<unknown> {
  if (row.kind === 'choice') return fc.constantFrom(...row.choices.map((choice) => choice.value));
  if (row.kind !== 'number') return fc.boolean();
  return fc.nat(STEP_COUNT).map((step) => row.min + ((row.max - row.min) * step) / STEP_COUNT);
}

/** Seeded values for every row but the triggers. */
export function sampleHostValues(count: number): HostValues[] {
  const rows = PARAMETERS.filter((row) => row.kind !== 'trigger');
  const fields = Object.fromEntries(rows.map((row) => [row.id, createArbitraryValue(row)]));
  return fc.sample(fc.record(fields), { seed: 1, numRuns: count });
}
