import type { Page } from 'playwright-core';

import { getButton, pressButton, selectRadio, startExport } from '../../test/e2e/appActions';
import type { FilePayload } from '../../test/e2e/audioFiles';
import { chooseFileWithoutLeak } from '../../test/e2e/chooseFileWithoutLeak';
import type { Action } from './Action';
import { corruptFile, pickSongFile, truncateFile } from './inputFiles';
import type { Random } from './Random';

/** Selects `file` as the song if the app opens it. */
export async function tryImportSong(page: Page, file: FilePayload): Promise<void> {
  // With a song already imported, the first press only selects it.
  while (!(await getButton(page, 'Back').isVisible())) await selectRadio(page, 'Song');
  await chooseFileWithoutLeak(page, /^Choose/, file);
  await page.getByRole('button', { name: /^Choose/, disabled: false }).waitFor();
  const isOpened = await page.getByText(file.name, { exact: true }).isVisible();
  await pressButton(page, isOpened ? 'Use this song' : 'Back');
}

function importGoodSong(page: Page, random: Random): Promise<void> {
  return tryImportSong(page, pickSongFile(random));
}

function importTruncatedSong(page: Page, random: Random): Promise<void> {
  return tryImportSong(page, truncateFile(pickSongFile(random), random));
}

function importCorruptSong(page: Page, random: Random): Promise<void> {
  return tryImportSong(page, corruptFile(pickSongFile(random), random));
}

async function visitAbout(page: Page): Promise<void> {
  await pressButton(page, 'About');
  await pressButton(page, 'Back');
}

/** Returns false, on the Main Panel, if the app offers no export because it would be silent. */
async function tryStartExport(page: Page, random: Random): Promise<boolean> {
  await pressButton(page, 'Export');
  await getButton(page, 'Back').waitFor();
  const isOffered = await getButton(page, 'Export').isEnabled();
  const hasLength = await page.getByRole('textbox', { name: 'Length' }).isVisible();
  await pressButton(page, 'Back');
  if (isOffered) {
    await startExport(page, {
      format: random.pickItem(['WAV 24-bit', 'M4A AAC 256k'] as const),
      lengthSec: hasLength ? random.getInteger(10, 90) : undefined,
      tailSec: random.getInteger(0, 30),
    });
  }
  return isOffered;
}

/** A finished export returns to the Main Panel by itself. A failed or cancelled one stays. */
async function waitForExportEnd(page: Page): Promise<void> {
  const outcome = page.getByText(/^Export (failed|cancelled)/);
  await getButton(page, 'Freeze').or(outcome).first().waitFor();
  if (await getButton(page, 'Back').isVisible()) await pressButton(page, 'Back');
}

async function exportSound(page: Page, random: Random): Promise<void> {
  if (await tryStartExport(page, random)) await waitForExportEnd(page);
}

async function cancelExport(page: Page, random: Random): Promise<void> {
  if (!(await tryStartExport(page, random))) return;
  // A short export may have finished, so this does not wait for the button.
  await getButton(page, 'Cancel').evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
  await waitForExportEnd(page);
}

export const SCREEN_ACTIONS: readonly Action[] = [
  { weight: 3, run: importGoodSong },
  { weight: 1, run: importTruncatedSong },
  { weight: 2, run: importCorruptSong },
  { weight: 1, run: visitAbout },
  { weight: 2, run: exportSound },
  { weight: 2, run: cancelExport },
];
