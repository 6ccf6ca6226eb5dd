/** The notices, banners and errors that the app shows during a run. */

import type { Page } from 'playwright-core';

import { getButton } from '../../test/e2e/appActions';

declare global {
  interface Window {
    reportMessage(text: string): void;
  }
}

/** Failures that no input of the run justifies. */
const FAULT_PATTERN = /failed|couldn't|can't be found|not enough space/i;

export function isFaultMessage(text: string): boolean {
  return FAULT_PATTERN.test(text);
}

/** Does not wait for a notice, as one may time out at any moment. */
export async function dismissNotices(page: Page): Promise<void> {
  const dismissButtons = getButton(page, 'Dismiss');
  while ((await dismissButtons.count()) > 0) {
    await dismissButtons.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
  }
}

/** Reports each message as it appears, and dismisses a notice before it can cover a control. */
export async function watchMessages(page: Page, onMessage: (text: string) => void): Promise<void> {
  await page.exposeFunction('reportMessage', onMessage);
  await page.evaluate(() => {
    const reportedBanners = new WeakSet<Element>();
    new MutationObserver(() => {
      for (const banner of document.querySelectorAll('[role=alert], [role=status]')) {
        if (reportedBanners.has(banner)) continue;
        reportedBanners.add(banner);
        // Icons are private-use characters.
        window.reportMessage(banner.textContent.replace(/\p{Private_Use}/gu, ''));
      }
    }).observe(document.body, { childList: true, subtree: true });
  });
  await page.addLocatorHandler(getButton(page, 'Dismiss').first(), () => dismissNotices(page), {
    noWaitAfter: true,
  });
}
