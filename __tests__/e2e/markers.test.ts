import type { Page } from 'playwright-core';

import {
  configureExport,
  downloadWithButton,
  pressButton,
  waitForCheckedRadio,
  waitForText,
} from '../../test/e2e/appActions';
import { decodeFile } from '../../test/e2e/decodeFile';
import { dragPointer } from '../../test/e2e/dragPointer';
import { setUpApp } from '../../test/e2e/setUpApp';
import { loadToneWetOnly, TONE_DURATION_SEC, waitForToneHistory } from '../../test/e2e/toneSession';

const { openApp } = setUpApp();

async function openExportWithMarker({ hasTouch = false } = {}) {
  const page = await openApp({ hasTouch });
  await loadToneWetOnly(page);
  await pressButton(page, 'Play');
  await waitForToneHistory(page);
  await pressButton(page, 'Freeze');
  await waitForText(page, /^Holding/);
  await configureExport(page, {});
  return { page, slider: page.getByRole('slider', { name: 'Marker 1 of 1' }) };
}

async function readMarkerSec(page: Page) {
  const text = await page.getByText(/^Freeze at 0:/).innerText();
  return Number(text.split(':')[1]);
}

/** Mix is at 100 %, so the export is silent until the freeze. */
async function measureExportOnsetSec(page: Page) {
  const { left, sampleRate } = await decodeFile(page, await downloadWithButton(page, 'Export'));
  return left.findIndex((sample) => Math.abs(sample) > 0.01) / sampleRate;
}

test.each([
  ['mouse', false],
  ['touch', true],
])('a marker dragged by %s freezes at its new position', async (_input, hasTouch) => {
  const { page, slider } = await openExportWithMarker({ hasTouch });
  const startX = (await readMarkerSec(page)) / TONE_DURATION_SEC;
  await dragPointer(slider, [startX, 0.5], [0.8, 0.5]);
  expect(Math.abs((await measureExportOnsetSec(page)) - 0.8 * TONE_DURATION_SEC)).toBeLessThan(0.2);
});

test('keys move the selected marker', async () => {
  const { page, slider } = await openExportWithMarker();
  for (const key of ['Home', 'PageUp', 'ArrowRight', 'Shift+ArrowRight']) await slider.press(key);
  expect(await readMarkerSec(page)).toBe(1.11);
});

test('the Delete key removes the selected marker', async () => {
  const { page, slider } = await openExportWithMarker();
  await slider.press('Delete');
  await waitForCheckedRadio(page, 'Current hold');
  expect(await slider.count()).toBe(0);
});
