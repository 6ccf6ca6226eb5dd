import fc from 'fast-check';
import { PARAMETERS } from '../../src/constants/parameters';
import { createValuesArbitrary } from '../parameterArbitraries';
import type { HostValues } from './pluginEvents';

/** Seeded values for every row but the triggers. */
export function sampleHostValues(count: number): HostValues[] {
  const rows = PARAMETERS.filter((row) => row.kind !== 'trigger');
  return fc.sample(createValuesArbitrary(rows), { seed: 1, numRuns: count });
}
