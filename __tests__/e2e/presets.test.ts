import type { Page } from 'playwright-core';

import { FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import { serializePresetFile } from '../../src/store/presets/presetFile';
import {
  chooseFile,
  downloadWithButton,
  getButton,
  pressButton,
  pressControl,
  waitForText,
} from '../../test/e2e/appActions';
import { createFile } from '../../test/e2e/audioFiles';
import { dragPointer } from '../../test/e2e/dragPointer';
import { getKnob } from '../../test/e2e/panelActions';
import {
  importPresets,
  openPresetBrowser,
  savePresetAs,
  submitPresetName,
} from '../../test/e2e/presetActions';
import { setUpApp } from '../../test/e2e/setUpApp';
import { DESKTOP, openWindow, PHONE, reloadApp } from '../../test/e2e/windows';
import { buildPreset, buildPresets } from '../../test/store/presetFixtures';

const { openApp } = setUpApp();

async function openAppOnBrowser(device = DESKTOP) {
  const page = await openApp(device);
  await openPresetBrowser(page);
  return page;
}

function readKnobValue(page: Page, name: string) {
  return getKnob(page, name).getAttribute('aria-valuenow');
}

async function listUserPresetsAfterRestart(page: Page) {
  await reloadApp(page);
  await openPresetBrowser(page);
  return getButton(page, /^Actions for /).evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel!.replace('Actions for ', '')),
  );
}

describe.each([
  ['mouse', DESKTOP],
  ['touch', PHONE],
])('by %s', (_input, device) => {
  test('acceptance check 1: a fresh install lists 16 factory presets and no saved one', async () => {
    const page = await openAppOnBrowser(device);
    await waitForText(page, 'No saved presets yet');
    const lockedNames = await page
      .getByRole('button')
      .filter({ has: page.getByTestId('preset-lock') })
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
    expect(lockedNames).toHaveLength(16);
    expect(lockedNames).toEqual(FACTORY_PRESETS.map(({ name }) => name));
  });

  test('acceptance check 6: "Air Bell" loads its saved Blur after a restart', async () => {
    const page = await openAppOnBrowser(device);
    await pressButton(page, 'Glass Bells');
    await pressButton(page, 'Back');
    await dragPointer(getKnob(page, 'Blur'), [0.5, 0.4], [0.5, -0.6]);
    await getButton(page, 'Preset: Glass Bells, modified').waitFor();
    const expectedBlur = await readKnobValue(page, 'Blur');
    await openPresetBrowser(page);
    await savePresetAs(page, 'Air Bell');
    await pressButton(page, 'Default');

    await reloadApp(page);
    expect(await readKnobValue(page, 'Blur')).not.toBe(expectedBlur);
    await openPresetBrowser(page);
    await pressButton(page, 'Air Bell');
    await pressButton(page, 'Back');
    expect(await readKnobValue(page, 'Blur')).toBe(expectedBlur);
  });

  test('acceptance check 7: Save is disabled for a factory preset', async () => {
    const page = await openAppOnBrowser(device);
    expect(await getButton(page, 'Save').isDisabled()).toBe(true);
    await savePresetAs(page, 'Mine');
    expect(await getButton(page, 'Save').isDisabled()).toBe(false);
  });

  async function swipeSavedPreset() {
    const page = await openAppOnBrowser(device);
    await importPresets(page, [buildPreset('Mine')]);
    await dragPointer(getButton(page, 'Mine'), [0.95, 0.5], [0.2, 0.5]);
    return page;
  }

  test('a swipe offers Rename, and does not load the preset', async () => {
    const page = await swipeSavedPreset();
    await pressButton(page, 'Rename');
    await submitPresetName(page, 'Renamed');
    expect(await getButton(page, 'Renamed').getAttribute('aria-current')).toBe('false');
  });

  test('a swipe offers Delete', async () => {
    const page = await swipeSavedPreset();
    await pressButton(page, 'Delete');
    await pressControl(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
    expect(await listUserPresetsAfterRestart(page)).toEqual([]);
  });
});

test('a finger on a saved preset still scrolls the list', async () => {
  const page = await openAppOnBrowser(PHONE);
  await importPresets(page, buildPresets(3));
  const row = getButton(page, 'Take 1');
  await row.scrollIntoViewIfNeeded();
  const initialY = (await row.boundingBox())!.y;
  await dragPointer(row, [0.5, 0.5], [0.5, 2.5]);
  expect((await row.boundingBox())!.y).toBeGreaterThan(initialY + 20);
});

test('unsaved changes keep their modified dot across a restart, until Save', async () => {
  const page = await openAppOnBrowser();
  await savePresetAs(page, 'Mine');
  await pressButton(page, 'Back');
  await getKnob(page, 'Warp').press('End');
  await reloadApp(page);
  await pressButton(page, 'Preset: Mine, modified');
  await pressButton(page, 'Save');
  await reloadApp(page);
  expect(await getButton(page, 'Preset: Mine').isVisible()).toBe(true);
  expect(await readKnobValue(page, 'Warp')).toBe('1');
});

test('Mix lock keeps Mix while browsing', async () => {
  const page = await openApp();
  await getKnob(page, 'Mix').press('End');
  await openPresetBrowser(page);
  await page.getByRole('switch', { name: 'Mix lock' }).click();
  await pressButton(page, 'Nebula');
  await pressButton(page, 'Back');
  expect(await readKnobValue(page, 'Mix')).toBe('1');
});

test('a name survives a tap outside its dialog', async () => {
  const page = await openAppOnBrowser(PHONE);
  const field = page.getByRole('textbox', { name: 'Name' });
  await pressButton(page, 'Save as…');
  await field.fill('Half a na');
  await page.touchscreen.tap(200, 100);
  await pressButton(page, 'Save as…');
  expect(await field.inputValue()).toBe('Half a na');
});

test('a refused name can be corrected without another click', async () => {
  const page = await openAppOnBrowser();
  await pressButton(page, 'Save as…');
  await submitPresetName(page, '');
  await waitForText(page, 'Enter a name.');
  await page.keyboard.type('Mine\n');
  await getButton(page, 'Actions for Mine').waitFor();
  expect(await listUserPresetsAfterRestart(page)).toEqual(['Mine']);
});

test('markup in a name stays text', async () => {
  const page = await openAppOnBrowser();
  await savePresetAs(page, '<b>Bold</b> & "Ice"');
  expect(await getButton(page, '<b>Bold</b> & "Ice"').innerText()).toContain('<b>Bold</b>');
});

test("two windows that save at the same time keep each other's presets", async () => {
  const first = await openAppOnBrowser();
  const second = await openWindow(first.context());
  await openPresetBrowser(second);
  for (const number of [1, 2]) {
    await Promise.all([savePresetAs(first, `A${number}`), savePresetAs(second, `B${number}`)]);
  }
  expect(await listUserPresetsAfterRestart(first)).toEqual(['A1', 'A2', 'B1', 'B2']);
});

test('a preset saved on a full disk is stored by Retry once there is space', async () => {
  const page = await openAppOnBrowser();
  // Chromium's quota override does not stop small IndexedDB writes.
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await savePresetAs(page, 'Mine');
  await waitForText(page, "Couldn't save your presets");
  await originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await pressButton(page, 'Retry');
  expect(await listUserPresetsAfterRestart(page)).toEqual(['Mine']);
});

test('the factory reset on About deletes the saved presets', async () => {
  const page = await openAppOnBrowser();
  await savePresetAs(page, 'Mine');
  for (const name of ['Back', 'About', 'Reset presets…', 'Delete all']) {
    await pressButton(page, name);
  }
  expect(await listUserPresetsAfterRestart(page)).toEqual([]);
});

test('the list of 1,000 presets opens at the current one', async () => {
  const page = await openAppOnBrowser();
  await importPresets(page, buildPresets(1000));
  await page.getByLabel('Search presets').fill('take 987');
  await pressButton(page, 'Take 987');
  await reloadApp(page);
  await openPresetBrowser(page);
  const { y } = (await getButton(page, 'Take 987').boundingBox())!;
  expect(Math.abs(y - DESKTOP.viewport.height / 2)).toBeLessThan(100);
});

describe('preset files', () => {
  test('carry presets to another install', async () => {
    const sender = await openAppOnBrowser();
    await savePresetAs(sender, 'Ísjaki 🧊');
    const file = await downloadWithButton(sender, 'Export presets');

    const receiver = await openAppOnBrowser(PHONE);
    await chooseFile(receiver, 'Import presets', file);
    await waitForText(receiver, 'Imported 1 preset.');
    expect(await listUserPresetsAfterRestart(receiver)).toEqual(['Ísjaki 🧊']);
  });

  test.each(['utf8', 'utf16le'] as const)('open as %s with a byte order mark', async (encoding) => {
    const page = await openAppOnBrowser();
    const text = `\ufeff${serializePresetFile([buildPreset('Ísjaki 🧊')])}`;
    await chooseFile(page, 'Import presets', createFile('a.json', Buffer.from(text, encoding)));
    await waitForText(page, 'Imported 1 preset.');
    expect(await getButton(page, 'Ísjaki 🧊').innerText()).toBe('Ísjaki 🧊');
  });

  test.each([
    ['a truncated file', '{"format":"nilas-presets","vers', /it's damaged/],
    ['an oversized file', new Uint8Array(10_000_001), /over 10 MB/],
  ])('%s is refused and changes nothing', async (_description, content, expectedMessage) => {
    const page = await openAppOnBrowser();
    await savePresetAs(page, 'Mine');
    await chooseFile(page, 'Import presets', createFile('presets.json', content));
    await waitForText(page, expectedMessage);
    expect(await listUserPresetsAfterRestart(page)).toEqual(['Mine']);
  });
});
