import { getButton, pressButton, selectRadio, waitForText } from '../../test/e2e/appActions';
import { dragPointer } from '../../test/e2e/dragPointer';
import { getCenter, getKnob } from '../../test/e2e/panelActions';
import { openPresetBrowser } from '../../test/e2e/presetActions';
import { setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import {
  loadToneWetOnly,
  recordSettledOutput,
  TONE_HZ,
  waitForToneHistory,
} from '../../test/e2e/toneSession';
import { measurePeak } from '../../test/signal';

const SILENT_PEAK = 1e-4;

const { openApp } = setUpApp();

async function playToneWithKey(key: string) {
  const page = await openApp();
  await loadToneWetOnly(page);
  await page.keyboard.press(key);
  await waitForToneHistory(page);
  return page;
}

test('Space plays, F freezes, and the hold outlasts Stop', async () => {
  const page = await playToneWithKey('Space');
  await page.keyboard.press('f');
  await waitForText(page, /^Holding/);
  await page.keyboard.press('Space');
  await getButton(page, 'Play').waitFor();
  expectPitch(await recordSettledOutput(page), TONE_HZ);
});

test('C clears, and Z brings the hold back', async () => {
  const page = await playToneWithKey('p');
  await page.keyboard.press('f');
  await waitForText(page, /^Holding/);
  await page.keyboard.press('c');
  expect(measurePeak(await recordSettledOutput(page))).toBeLessThan(SILENT_PEAK);
  await page.keyboard.press('z');
  expectPitch(await recordSettledOutput(page), TONE_HZ);
});

test.each([
  ['PageDown', 'PageUp'],
  ['ArrowRight', 'ArrowLeft'],
])('a pedal that sends %s and %s works after a knob was dragged', async (forwardKey, backKey) => {
  const page = await playToneWithKey('p');
  await dragPointer(getKnob(page, 'Spread'), [0.5, 0.4], [0.5, 0]);
  await page.keyboard.press(forwardKey);
  expectPitch(await recordSettledOutput(page), TONE_HZ);
  await page.keyboard.press(backKey);
  expect(measurePeak(await recordSettledOutput(page))).toBeLessThan(SILENT_PEAK);
});

test('a pedal freezes while a knob is being dragged', async () => {
  const page = await playToneWithKey('p');
  const { x, y } = await getCenter(getKnob(page, 'Spread'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 20, { steps: 4 });
  await page.keyboard.press('PageDown');
  expectPitch(await recordSettledOutput(page), TONE_HZ);
});

test('a held pedal does not scroll a panel that is taller than the window', async () => {
  const page = await openApp({ viewport: { width: 400, height: 500 } });
  const pad = getButton(page, 'Freeze');
  await pad.click();
  const expectedBox = await pad.boundingBox();
  // The second press is a key repeat.
  await page.keyboard.down('PageDown');
  await page.keyboard.down('PageDown');
  await recordSettledOutput(page);
  expect(await pad.boundingBox()).toEqual(expectedBox);
});

test('scrolling About with the arrow keys keeps the hold', async () => {
  const page = await playToneWithKey('p');
  await page.keyboard.press('f');
  await pressButton(page, 'About');
  await waitForText(page, '2048 samples');
  await page.keyboard.press('ArrowUp');
  expectPitch(await recordSettledOutput(page), TONE_HZ);
});

test('N wraps from the last preset to the first', async () => {
  const page = await openApp();
  await page.keyboard.press('n');
  expect(await getButton(page, /^Preset: /).innerText()).toBe('Infinite Cathedral');
});

test('a dialog blocks the shortcuts', async () => {
  const page = await openApp();
  await selectRadio(page, 'Mic');
  await getButton(page, 'Not now').press('n');
  await pressButton(page, 'Not now');
  expect(await getButton(page, /^Preset: /).innerText()).toBe('Default');
});

test('typing a name triggers no shortcut', async () => {
  const page = await openApp();
  await openPresetBrowser(page);
  await page.getByLabel('Search presets').pressSequentially('rain pad');
  await pressButton(page, 'Back');
  for (const name of ['Preset: Default', 'Play', 'Record']) {
    expect(await getButton(page, name).isVisible()).toBe(true);
  }
});
