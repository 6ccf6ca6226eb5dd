import type { ResourceUsage } from './resourceUsage';

interface Limit {
  /** Memory is compared with the middle checkpoint, as code is compiled and caches fill until then. */
  readonly baseline: 'first' | 'middle';
  readonly maxGrowth: number;
}

const LIMITS: Readonly<Record<keyof ResourceUsage, Limit>> = {
  heapMb: { baseline: 'middle', maxGrowth: 2 },
  workerHeapMb: { baseline: 'middle', maxGrowth: 1 },
  workletHeapMb: { baseline: 'middle', maxGrowth: 0.1 },
  residentMb: { baseline: 'middle', maxGrowth: 50 },
  // An inline cache of V8's may hold one layout event, and through it one unmounted screen.
  nodeCount: { baseline: 'first', maxGrowth: 600 },
  listenerCount: { baseline: 'first', maxGrowth: 50 },
  workerCount: { baseline: 'first', maxGrowth: 0 },
  lockCount: { baseline: 'first', maxGrowth: 0 },
  songFileCount: { baseline: 'first', maxGrowth: 0 },
  exportFileCount: { baseline: 'first', maxGrowth: 0 },
  recordingFileCount: { baseline: 'first', maxGrowth: 0 },
};

/** Describes each figure that exceeds its limit at any checkpoint after its baseline. */
export function findLeaks(checkpoints: readonly ResourceUsage[]): string[] {
  return (Object.keys(LIMITS) as (keyof ResourceUsage)[]).flatMap((name) => {
    const { baseline, maxGrowth } = LIMITS[name];
    const values = checkpoints.map((usage) => usage[name]);
    const baselineIndex = baseline === 'first' ? 0 : Math.floor(values.length / 2);
    const growth = Math.max(...values.slice(baselineIndex)) - values[baselineIndex];
    if (growth <= maxGrowth) return [];
    return `${name} grew by more than ${maxGrowth} after the ${baseline} checkpoint: ${values.join(', ')}`;
  });
}
