import os from 'node:os';

import type { Page } from 'playwright-core';

import { readUnderrunCount } from '../../test/e2e/outputTap';

export interface Dropouts {
  readonly count: number;
  /** Near 0, the audio thread may have waited for a thread of Chromium's that had no core. */
  readonly idleCoreCount: number;
}

interface Reading {
  readonly underrunCount: number;
  readonly idleMs: number;
  readonly timeMs: number;
}

function createReading(underrunCount: number): Reading {
  const idleMs = os.cpus().reduce((totalMs, { times }) => totalMs + times.idle, 0);
  return { underrunCount, idleMs, timeMs: performance.now() };
}

export class DropoutCounter {
  private previous = createReading(0);

  constructor(private readonly page: Page) {}

  /** Since the previous call. Chromium updates its count about once a second. */
  async readDropouts(): Promise<Dropouts> {
    const { previous } = this;
    const current = createReading(await readUnderrunCount(this.page));
    this.previous = current;
    return {
      count: current.underrunCount - previous.underrunCount,
      idleCoreCount: (current.idleMs - previous.idleMs) / (current.timeMs - previous.timeMs),
    };
  }
}
