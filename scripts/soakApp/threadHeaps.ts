/** The JavaScript heaps of a page's other threads. Playwright has no API for a worklet. */

import type { CDPSession, Page } from 'playwright-core';

export type ThreadType = 'worker' | 'worklet';

interface Reply<Result> {
  readonly id?: number;
  readonly result: Result;
  readonly error?: { readonly message: string };
}

let nextRequestId = 1;

function sendToThread<Result>(
  session: CDPSession,
  sessionId: string,
  method: string,
): Promise<Result> {
  const id = nextRequestId++;
  return new Promise((resolve, reject) => {
    session.on('Target.receivedMessageFromTarget', ({ message }) => {
      const reply = JSON.parse(message) as Reply<Result>;
      if (reply.id !== id) return;
      if (reply.error) reject(new Error(`${method} failed: ${reply.error.message}`));
      else resolve(reply.result);
    });
    session.on('Target.detachedFromTarget', () =>
      reject(new Error(`A thread ended during ${method}`)),
    );
    const message = JSON.stringify({ id, method });
    session.send('Target.sendMessageToTarget', { sessionId, message }).catch(reject);
  });
}

/** The total of all threads of `type`, after a garbage collection in each. */
export async function readThreadHeapByteCount(page: Page, type: ThreadType): Promise<number> {
  const session = await page.context().newCDPSession(page);
  const sessionIds: string[] = [];
  session.on('Target.attachedToTarget', ({ sessionId }) => sessionIds.push(sessionId));
  await session.send('Target.setAutoAttach', {
    autoAttach: true,
    waitForDebuggerOnStart: false,
    filter: [{ type }],
  });
  if (sessionIds.length === 0) throw new Error(`The page has no ${type}`);

  let byteCount = 0;
  for (const sessionId of sessionIds) {
    await sendToThread(session, sessionId, 'HeapProfiler.collectGarbage');
    const usage = await sendToThread<{ usedSize: number }>(
      session,
      sessionId,
      'Runtime.getHeapUsage',
    );
    byteCount += usage.usedSize;
  }
  await session.detach();
  return byteCount;
}
