import axeCore from 'axe-core';
import type { Page } from 'playwright-core';

import {
  chooseFile,
  chooseSongFile,
  configureExport,
  downloadWithButton,
  freezeSound,
  getButton,
  importSong,
  playSource,
  pressButton,
  pressControl,
  recordPerformance,
  selectRadio,
  waitForText,
} from '../../test/e2e/appActions';
import { createFile, createToneFile } from '../../test/e2e/audioFiles';
import { openPresetBrowser, savePresetAs, submitPresetName } from '../../test/e2e/presetActions';
import { setUpApp } from '../../test/e2e/setUpApp';
import { DESKTOP, PHONE } from '../../test/e2e/windows';

declare const axe: typeof axeCore;

const { openApp } = setUpApp();

async function expectNoSeriousViolations(page: Page) {
  await page.evaluate(`window.axe || (() => { ${axeCore.source} })(); null`);
  const violations = await page.evaluate(async () => {
    const results = await axe.run({ resultTypes: ['violations'] });
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  });
  expect(violations).toEqual([]);
}

async function auditDialog(page: Page, title: string | RegExp) {
  await page.getByRole('dialog', { name: title }).waitFor();
  await expectNoSeriousViolations(page);
}

describe.each([
  ['desktop', DESKTOP],
  ['phone', PHONE],
])('axe finds nothing serious on a %s', (_name, device) => {
  test('Main Panel, idle and holding in each mode', async () => {
    const page = await openApp(device);
    await expectNoSeriousViolations(page);
    await playSource(page);
    await freezeSound(page);
    for (const mode of ['Smear', 'Shimmer', 'Freeze']) {
      await selectRadio(page, mode);
      await expectNoSeriousViolations(page);
    }
    for (const tab of await page.getByRole('tab').all()) {
      await pressControl(tab);
      await expectNoSeriousViolations(page);
    }
  });

  test('microphone prompt, banner and help', async () => {
    const page = await openApp(device);
    await selectRadio(page, 'Mic');
    await auditDialog(page, /microphone/);
    await pressButton(page, 'Continue');
    await waitForText(page, 'Microphone access is off');
    await expectNoSeriousViolations(page);
    await pressButton(page, 'Show me how');
    await auditDialog(page, /microphone/);
  });

  test('Preset Browser and its dialogs', async () => {
    const page = await openApp(device);
    await openPresetBrowser(page);
    await savePresetAs(page, 'Mine');
    await expectNoSeriousViolations(page);
    await pressButton(page, 'Actions for Mine');
    await auditDialog(page, 'Mine');
    await pressButton(page, 'Rename');
    await submitPresetName(page, 'Default');
    await auditDialog(page, 'Rename preset');
  });

  test('Import, with an error and with a song', async () => {
    const page = await openApp(device);
    await chooseSongFile(page, createFile('text.wav', 'not audio'));
    await waitForText(page, "This file can't be opened as audio.");
    await expectNoSeriousViolations(page);
    await chooseFile(page, /^Choose/, createToneFile(440, 5));
    await getButton(page, 'Use this song').waitFor();
    await expectNoSeriousViolations(page);
  });

  test('Export, with a marker, a recording and an invalid field', async () => {
    const page = await openApp(device);
    await importSong(page, createToneFile(440, 5));
    await playSource(page);
    await freezeSound(page);
    await recordPerformance(page, 0.2);
    await downloadWithButton(page, 'Stop recording');
    await configureExport(page, { tailSec: 99 });
    await expectNoSeriousViolations(page);
  });

  test('About and a license', async () => {
    const page = await openApp(device);
    await pressButton(page, 'About');
    await expectNoSeriousViolations(page);
    await pressButton(page, /^FFmpeg/);
    await auditDialog(page, /LGPL/);
  });
});

test('a keyboard alone deletes a preset', async () => {
  const page = await openApp();
  await openPresetBrowser(page);
  await savePresetAs(page, 'Mine');
  for (const name of ['Actions for Mine', 'Delete', 'Delete']) {
    while ((await page.evaluate(() => document.activeElement!.ariaLabel)) !== name) {
      await page.keyboard.press('Shift+Tab');
    }
    await page.keyboard.press('Enter');
  }
  expect(await page.getByText('No saved presets yet').isVisible()).toBe(true);
});
