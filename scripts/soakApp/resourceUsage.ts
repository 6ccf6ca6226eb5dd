import type { Page } from 'playwright-core';

import { readPageMemory } from '../../test/e2e/heapObjects';
import { listStoredFileSizes } from '../../test/e2e/systemConditions';
import { readRendererUsage } from '../benchApp/rendererUsage';
import { readThreadHeapByteCount } from './threadHeaps';

export interface ResourceUsage {
  readonly heapMb: number;
  readonly workerHeapMb: number;
  readonly workletHeapMb: number;
  /** Of the whole renderer process, so it covers wasm memories and Chromium's own objects. */
  readonly residentMb: number;
  readonly nodeCount: number;
  readonly listenerCount: number;
  readonly workerCount: number;
  readonly lockCount: number;
  readonly songFileCount: number;
  readonly exportFileCount: number;
  readonly recordingFileCount: number;
}

function convertToMb(byteCount: number): number {
  return Number((byteCount / 2 ** 20).toFixed(2));
}

export async function readResourceUsage(page: Page): Promise<ResourceUsage> {
  const { heapByteCount, nodeCount, listenerCount } = await readPageMemory(page);
  const { held = [] } = await page.evaluate(() => navigator.locks.query());
  return {
    heapMb: convertToMb(heapByteCount),
    workerHeapMb: convertToMb(await readThreadHeapByteCount(page, 'worker')),
    workletHeapMb: convertToMb(await readThreadHeapByteCount(page, 'worklet')),
    residentMb: (await readRendererUsage(page)).residentMb,
    nodeCount,
    listenerCount,
    workerCount: page.workers().length,
    lockCount: held.length,
    songFileCount: (await listStoredFileSizes(page, 'songs')).length,
    exportFileCount: (await listStoredFileSizes(page, 'exports')).length,
    recordingFileCount: (await listStoredFileSizes(page, 'recordings')).length,
  };
}
