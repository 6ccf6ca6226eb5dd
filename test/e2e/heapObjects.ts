/** What a page keeps in memory once its garbage has been collected. */

import type { CDPSession, Page } from 'playwright-core';

export interface PageMemory {
  readonly heapByteCount: number;
  readonly nodeCount: number;
  readonly listenerCount: number;
}

/** Finalizers run between collections and release more. */
const COLLECTION_COUNT = 3;

async function inspectHeap<Result>(
  page: Page,
  inspect: (session: CDPSession) => Promise<Result>,
): Promise<Result> {
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index < COLLECTION_COUNT; index++) {
    await session.send('HeapProfiler.collectGarbage');
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  }
  // Detaching releases the objects that the inspection referred to.
  return inspect(session).finally(() => session.detach());
}

export function countInstances(page: Page, className: string): Promise<number> {
  return inspectHeap(page, async (session) => {
    const expression = `${className}.prototype`;
    const { result } = await session.send('Runtime.evaluate', { expression });
    const { objects } = await session.send('Runtime.queryObjects', {
      prototypeObjectId: result.objectId!,
    });
    return Number(/\d+/.exec(objects.description!));
  });
}

export function readPageMemory(page: Page): Promise<PageMemory> {
  return inspectHeap(page, async (session) => {
    const { usedSize } = await session.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
    return { heapByteCount: usedSize, nodeCount: nodes, listenerCount: jsEventListeners };
  });
}
