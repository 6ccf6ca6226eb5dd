/** The notices, banners and errors that the app shows during a run. */

import type { Page } from 'playwright-core';

import { getButton } from '../../test/e2e/appActions';

declare global {
  interface Window {
    reportMessage(text: string): void;
    /** Set by `expectMessage`, and removed when a message that contains it appears. */
    expectedMessage?: string;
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
        const text = banner.textContent.replace(/\p{Private_Use}/gu, '');
        window.reportMessage(text);
        if (window.expectedMessage && text.includes(window.expectedMessage)) {
          delete window.expectedMessage;
        }
      }
    }).observe(document.body, { childList: true, subtree: true });
  });
  await page.addLocatorHandler(getButton(page, 'Dismiss').first(), () => dismissNotices(page), {
    noWaitAfter: true,
  });
}

/** Rejects unless `run` makes `text` appear, however briefly. Needs `watchMessages`. */
export async function expectMessage(
  page: Page,
  text: string,
  run: () => Promise<void>,
): Promise<void> {
  await page.evaluate((expected) => (window.expectedMessage = expected), text);
  await run();
  try {
    await page.waitForFunction(() => window.expectedMessage === undefined);
  } catch (cause) {
    throw new Error(`The app did not show "${text}"`, { cause });
  }
}
