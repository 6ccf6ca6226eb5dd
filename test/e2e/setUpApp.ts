import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';

import { getLaunchOptions } from './chromium';
import { DESKTOP, openWindow, PHONE, prepareWindows } from './windows';

/** For `describe.each`. */
export const INPUT_METHODS = [
  { inputMethod: 'mouse', device: DESKTOP },
  { inputMethod: 'touch', device: PHONE },
];

export interface OpenAppOptions extends BrowserContextOptions {
  /** Runs before the first navigation, for init scripts and listeners. */
  prepareContext?(context: BrowserContext): Promise<unknown> | unknown;
}

/**
 * Call it once at the top of a suite. Each `openApp` is a fresh install, closed after its test.
 * An uncaught exception or a `console.error` in any window fails that test.
 */
export function setUpApp({ microphoneFile }: { microphoneFile?: string } = {}) {
  let browser: Browser;
  const pageErrors: string[] = [];

  beforeAll(async () => {
    browser = await chromium.launch(getLaunchOptions(microphoneFile));
  });

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(takePageErrors()).toEqual([]);
  });

  afterAll(() => browser.close());

  async function createContext({ prepareContext, ...options }: OpenAppOptions = {}) {
    const baseURL = process.env.NILAS_APP_URL;
    const context = await browser.newContext({
      baseURL,
      serviceWorkers: 'block',
      ...DESKTOP,
      ...options,
    });
    context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error') pageErrors.push(message.text());
    });
    await prepareWindows(context);
    await prepareContext?.(context);
    return context;
  }

  async function openApp(options?: OpenAppOptions): Promise<Page> {
    return openWindow(await createContext(options));
  }

  /** Returns and forgets the errors so far, for a test that provokes one. */
  function takePageErrors(): string[] {
    return pageErrors.splice(0);
  }

  return { createContext, openApp, takePageErrors };
}
