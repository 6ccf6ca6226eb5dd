import os from 'node:os';

import type { Page } from 'playwright-core';

import { readUnderrunCount } from '../../test/e2e/outputTap';

/**
 * With less idle time than this, the audio thread can wait on a lock in Chromium whose holder gets
 * no core. That is the machine's doing.
 */
const MIN_IDLE_CORE_COUNT = 0.5;

export interface Dropouts {
  readonly count: number;
  readonly wasMachineSaturated: boolean;
}

function readIdleMs(): number {
  return os.cpus().reduce((idleMs, { times }) => idleMs + times.idle, 0);
}

export async function countDropouts(page: Page, run: () => Promise<void>): Promise<Dropouts> {
  const startCount = await readUnderrunCount(page);
  const startIdleMs = readIdleMs();
  const startMs = performance.now();
  await run();
  const idleCoreCount = (readIdleMs() - startIdleMs) / (performance.now() - startMs);
  return {
    count: (await readUnderrunCount(page)) - startCount,
    wasMachineSaturated: idleCoreCount < MIN_IDLE_CORE_COUNT,
  };
}
