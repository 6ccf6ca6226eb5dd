import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import type { MessageTransport } from '../../../src/audio/plugin/SessionClient';

/** Loads the output of `npm run build:editor` as a plugin's web view does: from a string. */
export async function loadEditorPage(page: Page, session: MessageTransport): Promise<void> {
  session.onMessage((message) => {
    const event = `new MessageEvent('nilas', { data: ${JSON.stringify(message)} })`;
    // A reply may still be on its way when the page closes.
    page.evaluate(`dispatchEvent(${event})`).catch(() => {});
  });
  await page.exposeFunction('sendToSession', (message: string) => session.send(message));
  await page.evaluate('webkit = { messageHandlers: { nilas: { postMessage: sendToSession } } }');
  await page.setContent(readFileSync('build/editor/index.html', 'utf8'));
}
