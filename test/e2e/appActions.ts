/** What a user does in the app: by touch where the page has a touch screen, and otherwise by mouse. */

import type { Locator, Page } from 'playwright-core';

import { readDownload, type FilePayload } from './audioFiles';
import { recordOutput } from './outputTap';

export interface ExportOptions {
  readonly format?: 'WAV 24-bit' | 'M4A AAC 256k';
  readonly lengthSec?: number;
  readonly tailSec?: number;
}

export async function pressControl(control: Locator): Promise<void> {
  const hasTouch = await control.page().evaluate(() => navigator.maxTouchPoints > 0);
  await (hasTouch ? control.tap() : control.click());
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return pressControl(getButton(page, name));
}

export function selectRadio(page: Page, name: string): Promise<void> {
  return pressControl(page.getByRole('radio', { name, exact: true }));
}

export function waitForCheckedRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true, checked: true }).waitFor();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function waitForSound(page: Page): Promise<void> {
  let samples: Float32Array;
  do {
    samples = (await recordOutput(page, 0.02)).left;
  } while (samples.every((sample) => Math.abs(sample) < 0.001));
}

export async function playSource(page: Page): Promise<void> {
  await pressButton(page, 'Play');
  await waitForSound(page);
}

/** First lets the sound fill the history that a capture analyses. */
export async function freezeSound(page: Page): Promise<void> {
  await recordOutput(page, 0.4);
  await pressButton(page, 'Freeze');
  await waitForText(page, /^Holding/);
}

/** Presses a button that opens the file picker, and picks `file`, which may be a path. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: FilePayload | string,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

/** Ends on the Import screen, before the confirmation. */
export async function chooseSongFile(page: Page, file: FilePayload | string): Promise<void> {
  await selectRadio(page, 'Song');
  await chooseFile(page, /^Choose/, file);
}

export async function importSong(page: Page, file: FilePayload | string): Promise<void> {
  await chooseSongFile(page, file);
  await pressButton(page, 'Use this song');
  await waitForCheckedRadio(page, 'Song');
}

export async function selectMicrophone(page: Page): Promise<void> {
  await selectRadio(page, 'Mic');
  await pressButton(page, 'Continue');
}

/** Opens the Export screen and fills it in. */
export async function configureExport(page: Page, options: ExportOptions): Promise<void> {
  const { format = 'WAV 24-bit', lengthSec, tailSec = 0 } = options;
  await pressButton(page, 'Export');
  if (lengthSec !== undefined) {
    await page.getByRole('textbox', { name: 'Length' }).fill(String(lengthSec));
  }
  await page.getByRole('textbox', { name: 'Tail' }).fill(String(tailSec));
  await selectRadio(page, format);
}

export async function startExport(page: Page, options: ExportOptions): Promise<void> {
  await configureExport(page, options);
  await pressButton(page, 'Export');
}

export async function downloadWithButton(
  page: Page,
  buttonName: string | RegExp,
): Promise<FilePayload> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readDownload(download);
}

export async function exportFile(page: Page, options: ExportOptions = {}): Promise<FilePayload> {
  await configureExport(page, options);
  return downloadWithButton(page, 'Export');
}

/** Starts a recording and lets it run for at least `durationSec`. */
export async function recordPerformance(page: Page, durationSec: number): Promise<void> {
  await pressButton(page, 'Record');
  await getButton(page, 'Stop recording').waitFor();
  await recordOutput(page, durationSec);
}
