import type { BrowserContext, Page } from 'playwright-core';

import { DESKTOP_SIZE, PHONE_SIZE } from '../windowSizes';
import { getButton } from './appActions';
import { installOutputTap } from './outputTap';

export const DESKTOP = { viewport: DESKTOP_SIZE };
export const PHONE = { viewport: PHONE_SIZE, hasTouch: true, isMobile: true };

export async function prepareWindows(context: BrowserContext): Promise<void> {
  await context.addInitScript(installOutputTap);
  // Some systems have a share sheet, which a test cannot operate. Without one, files download.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'canShare'));
}

/** Opens one more window of the app, on the storage of `context`. */
export async function openWindow(context: BrowserContext): Promise<Page> {
  const page = await context.newPage();
  await page.goto('./');
  await getButton(page, 'Freeze').first().waitFor();
  return page;
}

/** Closes the window without warning, as quitting does, and opens a new one. */
export async function restartApp(page: Page): Promise<Page> {
  await page.close();
  return openWindow(page.context());
}

/** A write holds a Web Lock that is named after its storage key. */
function waitForStorageWrites(page: Page): Promise<void> {
  return page.evaluate(async () => {
    while ((await navigator.locks.query()).held!.some(({ name }) => name!.endsWith('/v1')));
  });
}

export async function reloadApp(page: Page): Promise<void> {
  await waitForStorageWrites(page);
  await page.reload();
  await getButton(page, 'Freeze').waitFor();
}
