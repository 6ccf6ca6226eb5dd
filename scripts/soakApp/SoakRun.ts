import path from 'node:path';

import type { Page } from 'playwright-core';

import { playSource, selectMicrophone, waitForCheckedRadio } from '../../test/e2e/appActions';
import { runCheckpoint } from './checkpoint';
import { DropoutCounter } from './DropoutCounter';
import { findLeaks } from './findLeaks';
import { isFaultMessage, watchMessages } from './messages';
import { readOutputTotals, startOutputMonitor } from './outputMonitor';
import { PANEL_ACTIONS } from './panelActions';
import { PRESET_ACTIONS } from './presetActions';
import { Random } from './Random';
import { readResourceUsage, type ResourceUsage } from './resourceUsage';
import { SCREEN_ACTIONS } from './screenActions';

const ROUND_COUNT = 4;
const MAX_SEED = 2 ** 31 - 1;
const SCREENSHOT_PATH = path.resolve('build', 'soak', 'failure.png');
const WEIGHTED_ACTIONS = [...PANEL_ACTIONS, ...PRESET_ACTIONS, ...SCREEN_ACTIONS].flatMap(
  ({ weight, run }) => Array.from({ length: weight }, () => run),
);

interface StepTotals {
  runCount: number;
  dropoutCount: number;
}

/** One run: rounds of random actions, with a checkpoint before the first and after each. */
export class SoakRun {
  private readonly faults: string[] = [];
  private readonly checkpoints: ResourceUsage[] = [];
  private readonly totalsByStep: Record<string, StepTotals> = {};
  private readonly countsByMessage: Record<string, number> = {};
  private readonly stepNames: string[] = [];
  private readonly dropoutCounter: DropoutCounter;

  constructor(
    private readonly page: Page,
    private readonly random: Random,
  ) {
    this.dropoutCounter = new DropoutCounter(page);
  }

  /** Prints the figures, and returns a description of each fault. */
  async runRounds(durationMs: number): Promise<string[]> {
    try {
      await this.startMonitors();
      await this.recordCheckpoint();
      for (let round = 0; round < ROUND_COUNT; round++) {
        const endMs = performance.now() + durationMs / ROUND_COUNT;
        while (performance.now() < endMs) await this.runAction();
        await this.recordCheckpoint();
      }
      this.faults.push(...findLeaks(this.checkpoints));
    } catch (error) {
      this.reportFault(`${String(error)}\nSee ${SCREENSHOT_PATH}.`);
      await this.page.screenshot({ path: SCREENSHOT_PATH });
    }
    const output = await readOutputTotals(this.page);
    if (output.peak > 1) this.faults.push(`The output peaked at ${output.peak}`);
    if (output.nonFiniteCount > 0) this.faults.push('The output had non-finite samples');
    [this.totalsByStep, this.countsByMessage, this.checkpoints, { output }].forEach((table) =>
      console.table(table),
    );
    return this.faults;
  }

  private async startMonitors(): Promise<void> {
    const { page } = this;
    page.context().on('weberror', (webError) => this.reportFault(String(webError.error().stack)));
    page.context().on('console', (message) => {
      if (message.type() === 'error') this.reportFault(message.text());
    });
    await watchMessages(page, (text) => {
      this.countsByMessage[text] = (this.countsByMessage[text] ?? 0) + 1;
      if (isFaultMessage(text)) this.reportFault(text);
    });
    await page.context().grantPermissions(['microphone']);
    await playSource(page);
    await startOutputMonitor(page);
    await selectMicrophone(page);
    await waitForCheckedRadio(page, 'Mic');
  }

  private async runAction(): Promise<void> {
    const run = this.random.pickItem(WEIGHTED_ACTIONS);
    // With a generator of its own, an action that depends on timing does not change later ones.
    const actionRandom = new Random(this.random.getInteger(0, MAX_SEED));
    await this.runStep(run.name, () => run(this.page, actionRandom));
  }

  private async recordCheckpoint(): Promise<void> {
    await this.runStep(runCheckpoint.name, () => runCheckpoint(this.page));
    const usage = await readResourceUsage(this.page);
    // The reading forces a garbage collection on the audio thread, which is no dropout of the app's.
    await this.dropoutCounter.skipDropouts();
    this.checkpoints.push(usage);
    console.log(`After step ${this.stepNames.length}: ${JSON.stringify(usage)}`);
  }

  private async runStep(name: string, run: () => Promise<void>): Promise<void> {
    this.stepNames.push(name);
    await run();
    const { count, idleCoreCount } = await this.dropoutCounter.readDropouts();
    const totals = (this.totalsByStep[name] ??= { runCount: 0, dropoutCount: 0 });
    totals.runCount++;
    totals.dropoutCount += count;
    if (count > 0) {
      this.reportFault(`${count} dropouts, with ${idleCoreCount.toFixed(1)} cores idle`);
    }
  }

  private reportFault(text: string): void {
    this.faults.push(`Step ${this.stepNames.length} (${this.stepNames.at(-1)}): ${text}`);
  }
}
