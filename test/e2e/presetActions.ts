import type { Page } from 'playwright-core';

import type { Preset } from '../../src/constants/factoryPresets';
import { serializePresetFile } from '../../src/store/presets/presetFile';
import { chooseFile, getButton, pressButton, waitForText } from './appActions';
import { createFile } from './audioFiles';

export async function openPresetBrowser(page: Page): Promise<void> {
  await pressButton(page, /^Preset: /);
  await getButton(page, 'Save as…').waitFor();
}

export async function submitPresetName(page: Page, name: string): Promise<void> {
  const field = page.getByRole('textbox', { name: 'Name' });
  await field.fill(name);
  await field.press('Enter');
}

export async function savePresetAs(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Save as…');
  await submitPresetName(page, name);
  await getButton(page, `Actions for ${name}`).waitFor();
}

export async function importPresets(page: Page, presets: readonly Preset[]): Promise<void> {
  const file = createFile('presets.json', serializePresetFile(presets));
  await chooseFile(page, 'Import presets', file);
  await waitForText(page, /^Imported/);
}
