import type { Page } from 'playwright-core';

import { listStoredFileSizes } from '../../test/e2e/systemConditions';
import { readRendererUsage } from '../benchApp/rendererUsage';

/** How far each figure may rise from the middle checkpoint to the last. */
const MAX_GROWTH = {
  heapMb: 2,
  residentMb: 50,
  /** The count rises and falls by up to about 500 between checkpoints. */
  nodeCount: 600,
  listenerCount: 50,
  workerCount: 0,
  fileCount: 0,
  lockCount: 0,
};

export type ResourceUsage = Readonly<typeof MAX_GROWTH>;

const STORAGE_AREAS = ['songs', 'exports', 'recordings'];

/** Collects garbage first. */
export async function readResourceUsage(page: Page): Promise<ResourceUsage> {
  const session = await page.context().newCDPSession(page);
  // Finalizers run between collections and release more.
  for (let pass = 0; pass < 3; pass++) await session.send('HeapProfiler.collectGarbage');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
  await session.detach();
  const fileSizes = await Promise.all(STORAGE_AREAS.map((area) => listStoredFileSizes(page, area)));
  const { held = [] } = await page.evaluate(() => navigator.locks.query());
  return {
    heapMb: Number((usedSize / 2 ** 20).toFixed(1)),
    residentMb: (await readRendererUsage(page)).residentMb,
    nodeCount: nodes,
    listenerCount: jsEventListeners,
    workerCount: page.workers().length,
    fileCount: fileSizes.flat().length,
    lockCount: held.length,
  };
}

/** Ignores the first half of the run, in which code is compiled and caches fill. */
export function findLeaks(checkpoints: readonly ResourceUsage[]): string[] {
  const middle = checkpoints[Math.floor(checkpoints.length / 2)];
  const last = checkpoints[checkpoints.length - 1];
  return (Object.keys(MAX_GROWTH) as (keyof ResourceUsage)[])
    .filter((name) => last[name] - middle[name] > MAX_GROWTH[name])
    .map((name) => `${name} grew from ${middle[name]} to ${last[name]}`);
}
