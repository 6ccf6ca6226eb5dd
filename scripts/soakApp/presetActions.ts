import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { parsePresetFile } from '../../src/store/presets/presetFile';
import { getButton, pressButton } from '../../test/e2e/appActions';
import type { FilePayload } from '../../test/e2e/audioFiles';
import { chooseFileWithoutLeak } from '../../test/e2e/chooseFileWithoutLeak';
import { openPresetBrowser, submitPresetName } from '../../test/e2e/presetActions';
import type { Action } from './Action';
import { corruptFile, createPresetFile, truncateFile } from './inputFiles';
import { expectMessage } from './messages';
import type { Random } from './Random';

/** Few enough that names clash. */
const PRESET_NAMES = ['Air Bell', 'air bell', 'Drone <b>2</b>', 'Ледяной хор', '氷 ❄️'];

async function savePreset(page: Page, random: Random): Promise<void> {
  await openPresetBrowser(page);
  await pressButton(page, 'Save as…');
  await submitPresetName(page, random.pickItem(PRESET_NAMES));
  await page.getByRole('textbox', { name: 'Name' }).waitFor({ state: 'detached' });
  if (await getButton(page, 'Overwrite').isVisible()) await pressButton(page, 'Overwrite');
  await pressButton(page, 'Back');
  assert.ok(await readStoredPresets(page), 'No presets are stored after a save');
}

/** Takes the writers' lock, so that it sees the result of a write in progress. */
function readStoredPresets(page: Page): Promise<unknown> {
  return page.evaluate(
    (key) =>
      navigator.locks.request(key, async () => {
        const opening = indexedDB.open('nilas');
        await new Promise((resolve) => opening.addEventListener('success', resolve));
        const database = opening.result;
        const storeName = database.objectStoreNames[0];
        const reading = database.transaction(storeName).objectStore(storeName).get(key);
        await new Promise((resolve) => reading.addEventListener('success', resolve));
        database.close();
        return reading.result as unknown;
      }),
    'presets/v1',
  );
}

/** Rejects unless the app imports `file`, or says why not and leaves the stored presets unchanged. */
async function importPresetFile(page: Page, file: FilePayload): Promise<void> {
  const content = parsePresetFile(file.buffer.toString());
  const chooseFile = (): Promise<void> => chooseFileWithoutLeak(page, 'Import presets', file);
  await openPresetBrowser(page);
  if (content.status === 'ok') {
    await expectMessage(page, 'Imported', chooseFile);
  } else {
    const expectedPresets = await readStoredPresets(page);
    await expectMessage(page, content.message, chooseFile);
    assert.deepEqual(await readStoredPresets(page), expectedPresets);
  }
  await pressButton(page, 'Back');
}

function importGoodPresets(page: Page, random: Random): Promise<void> {
  return importPresetFile(page, createPresetFile(random));
}

function importTruncatedPresets(page: Page, random: Random): Promise<void> {
  return importPresetFile(page, truncateFile(createPresetFile(random), random));
}

function importCorruptPresets(page: Page, random: Random): Promise<void> {
  return importPresetFile(page, corruptFile(createPresetFile(random), random));
}

export const PRESET_ACTIONS: readonly Action[] = [
  { weight: 2, run: savePreset },
  { weight: 1, run: importGoodPresets },
  { weight: 1, run: importTruncatedPresets },
  { weight: 1, run: importCorruptPresets },
];
