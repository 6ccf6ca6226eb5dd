import type { Page } from 'playwright-core';

import { exportFile } from '../../test/e2e/appActions';
import { setUpApp } from '../../test/e2e/setUpApp';

const { openApp } = setUpApp();

async function countWorkerObjects(page: Page) {
  const session = await page.context().newCDPSession(page);
  // Finalizers run between collections and release more.
  for (let pass = 0; pass < 3; pass++) {
    await session.send('HeapProfiler.collectGarbage');
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  }
  const { result } = await session.send('Runtime.evaluate', { expression: 'Worker.prototype' });
  const { objects } = await session.send('Runtime.queryObjects', {
    prototypeObjectId: result.objectId!,
  });
  return Number(/\d+/.exec(objects.description!));
}

test("finished exports leave only the song stream's Worker in memory", async () => {
  const page = await openApp();
  await exportFile(page, { lengthSec: 10 });
  await exportFile(page, { lengthSec: 10, format: 'M4A AAC 256k' });
  while (page.workers().length > 1) await page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await countWorkerObjects(page)).toBe(1);
});
