/** Brings the app into one known state, in which its sound and its resources can be compared. */

import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import {
  exportFile,
  freezeSound,
  getButton,
  playSource,
  pressButton,
  waitForCheckedRadio,
} from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { recordOutput } from '../../test/e2e/outputTap';
import { waitForLayerCount } from '../../test/e2e/panelActions';
import { openPresetBrowser } from '../../test/e2e/presetActions';
import { DESKTOP, PHONE } from '../../test/e2e/windows';
import { getIntervalCents, measurePitchHz, measureRmsDb } from '../../test/signal';
import { dismissNotices } from './messages';
import { setWindowSize } from './panelActions';
import { tryImportSong } from './screenActions';

const TONE_HZ = 440;
const TONE_FILE = createToneFile(TONE_HZ, 10);
const TONE_RMS_DB = -23;
/** These allow for the Motion and the reverb of the Default preset. */
const MAX_PITCH_ERROR_CENTS = 5;
const MAX_LEVEL_ERROR_DB = 12;
const WORKER_SHUTDOWN_SEC = 3;

async function resetPanel(page: Page): Promise<void> {
  // A change of layout remounts most controls, which resets those that are disabled and ignore a hover.
  await setWindowSize(page, PHONE.viewport);
  await setWindowSize(page, DESKTOP.viewport);
  await openPresetBrowser(page);
  await page.getByLabel('Search presets').fill('Default');
  await pressButton(page, 'Default');
  await pressButton(page, 'Back');
  await tryImportSong(page, TONE_FILE);
  await waitForCheckedRadio(page, 'Song');
  for (const name of ['Stop recording', 'Stop', 'Clear']) {
    if (await getButton(page, name).isVisible()) await pressButton(page, name);
  }
  await getButton(page, 'Record').waitFor();
  await waitForLayerCount(page, 0);
}

/** Reads the list again after each deletion, since the screen refreshes it in the background. */
async function deleteRecordings(page: Page): Promise<void> {
  await pressButton(page, 'Export');
  const emptyText = page.getByText(/^No recordings yet/);
  const firstButton = getButton(page, /^Delete .+\.wav$/).first();
  await firstButton.or(emptyText).waitFor();
  while (!(await emptyText.isVisible())) {
    const button = getButton(page, String(await firstButton.getAttribute('aria-label')));
    await button.click();
    await pressButton(page, 'Delete');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await button.waitFor({ state: 'detached' });
  }
  await pressButton(page, 'Back');
}

/**
 * In react-native-web, a control that has been hovered keeps three more listeners and its last
 * `pointerenter` event, whose `relatedTarget` may hold a closed screen. Playwright adds attribute
 * nodes to each element that it acts on. Hovering every control makes both the same each time.
 */
async function hoverControls(page: Page): Promise<void> {
  const controls = page.locator('[role=button], [role=radio], [role=switch], [role=slider]');
  for (const control of await controls.all()) await control.hover({ force: true });
}

/** A worker ends some time after its job. */
async function waitForStableWorkerCount(page: Page): Promise<void> {
  let previousCount: number;
  do {
    previousCount = page.workers().length;
    await recordOutput(page, WORKER_SHUTDOWN_SEC);
  } while (page.workers().length !== previousCount);
}

async function assertFreezeHoldsTone(page: Page): Promise<void> {
  await playSource(page);
  await freezeSound(page);
  await pressButton(page, 'Stop');
  await recordOutput(page, 1);
  const { left } = await recordOutput(page, 1);
  const levelErrorDb = measureRmsDb(left) - TONE_RMS_DB;
  assert(Math.abs(levelErrorDb) < MAX_LEVEL_ERROR_DB, `The hold is off by ${levelErrorDb} dB`);
  const errorCents = getIntervalCents(measurePitchHz(left), TONE_HZ);
  assert(Math.abs(errorCents) < MAX_PITCH_ERROR_CENTS, `The hold is off by ${errorCents} cents`);
}

/** Rejects if the app no longer imports, freezes or exports. Leaves one song and one export stored. */
export async function runCheckpoint(page: Page): Promise<void> {
  await resetPanel(page);
  await assertFreezeHoldsTone(page);
  await exportFile(page);
  await deleteRecordings(page);
  await pressButton(page, 'Clear');
  await waitForLayerCount(page, 0);
  await dismissNotices(page);
  await hoverControls(page);
  await waitForStableWorkerCount(page);
}
