import os from 'node:os';

import type { Page } from 'playwright-core';

import { readUnderrunCount, recordOutput } from '../../test/e2e/outputTap';

/** Chromium updates its count about once a second. */
const MAX_REPORT_DELAY_SEC = 2;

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

  /** Since the previous call. */
  async readDropouts(): Promise<Dropouts> {
    const { previous } = this;
    const current = createReading(await readUnderrunCount(this.page));
    this.previous = current;
    return {
      count: current.underrunCount - previous.underrunCount,
      idleCoreCount: (current.idleMs - previous.idleMs) / (current.timeMs - previous.timeMs),
    };
  }

  /** Leaves every dropout until now out of the next reading. */
  async skipDropouts(): Promise<void> {
    await recordOutput(this.page, MAX_REPORT_DELAY_SEC);
    await this.readDropouts();
  }
}
