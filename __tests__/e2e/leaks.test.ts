import type { Page } from 'playwright-core';

import {
  exportFile,
  pressButton,
  selectMicrophone,
  selectRadio,
  waitForCheckedRadio,
} from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { chooseFileWithoutLeak } from '../../test/e2e/chooseFileWithoutLeak';
import { countInstances, readPageMemory } from '../../test/e2e/heapObjects';
import { setUpApp } from '../../test/e2e/setUpApp';
import { waitForStoredFiles } from '../../test/e2e/systemConditions';

const { openApp } = setUpApp();

async function waitForJobWorkers(page: Page) {
  while (page.workers().length > 1) await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** The duration tells the stored copy from the previous one. */
async function importTone(page: Page, durationSec: number) {
  const file = createToneFile(440, durationSec);
  await selectRadio(page, 'Song');
  await chooseFileWithoutLeak(page, /^Choose/, file);
  await page.getByRole('button', { name: /^Choose/, disabled: false }).waitFor();
  await pressButton(page, 'Use this song');
  await waitForStoredFiles(page, 'songs', (sizes) => sizes.includes(file.buffer.length));
  await waitForJobWorkers(page);
}

async function selectSource(page: Page, name: string) {
  await selectRadio(page, name);
  await waitForCheckedRadio(page, name);
}

test("finished exports leave only the song stream's Worker in memory", async () => {
  const page = await openApp();
  await exportFile(page, { lengthSec: 10 });
  await exportFile(page, { lengthSec: 10, format: 'M4A AAC 256k' });
  await waitForJobWorkers(page);
  expect(await countInstances(page, 'Worker')).toBe(1);
});

test('a replaced song leaves no File in memory', async () => {
  const page = await openApp();
  await importTone(page, 1);
  const expectedCount = await countInstances(page, 'File');

  await importTone(page, 2);
  await importTone(page, 3);
  expect(await countInstances(page, 'File')).toBe(expectedCount);
});

test('a closed microphone leaves no event listener', async () => {
  const page = await openApp({ permissions: ['microphone'] });
  await selectMicrophone(page);
  await waitForCheckedRadio(page, 'Mic');
  await selectSource(page, 'Demo');
  const { listenerCount: expectedCount } = await readPageMemory(page);

  await selectSource(page, 'Mic');
  await selectSource(page, 'Demo');
  expect((await readPageMemory(page)).listenerCount).toBe(expectedCount);
});
