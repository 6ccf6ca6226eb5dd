/** What the system does to the app, and what the app leaves on it, all from outside the product. */

import type { Page } from 'playwright-core';

/** Lets the app store `byteCount` more bytes, through Chromium's own quota system. */
export async function limitFreeSpace(page: Page, byteCount: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + byteCount });
}

/** As a call or another app would. */
export function interruptAudio(page: Page): Promise<void> {
  return page.evaluate(() => (window.outputTap!.destination.context as AudioContext).suspend());
}

/** The size in bytes of each file in a directory of the origin private file system. */
export function listStoredFileSizes(page: Page, directoryName: string): Promise<number[]> {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(name, { create: true });
    const sizes: number[] = [];
    for await (const handle of directory.values()) {
      const file = await (handle as FileSystemFileHandle).getFile().catch(() => null);
      if (file !== null) sizes.push(file.size);
    }
    return sizes;
  }, directoryName);
}

export async function waitForStoredFiles(
  page: Page,
  directoryName: string,
  isExpected: (sizes: number[]) => boolean,
): Promise<void> {
  while (!isExpected(await listStoredFileSizes(page, directoryName))) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export function blockMainThread(page: Page, durationSec: number): Promise<void> {
  return page.evaluate((seconds) => {
    const { context } = window.outputTap!.destination;
    const endSec = context.currentTime + seconds;
    while (context.currentTime < endSec);
  }, durationSec);
}
