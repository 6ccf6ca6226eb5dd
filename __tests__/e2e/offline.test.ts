import path from 'node:path';

import {
  downloadWithButton,
  exportFile,
  freezeSound,
  importSong,
  playSource,
  pressButton,
  recordPerformance,
  selectMicrophone,
  waitForCheckedRadio,
  waitForText,
} from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { decodeFile } from '../../test/e2e/decodeFile';
import { INPUT_METHODS, setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import { APP_DIRECTORY } from '../../test/e2e/viteCli';
import { restartApp } from '../../test/e2e/windows';

const { openApp, takePageErrors } = setUpApp();

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

describe.each(INPUT_METHODS)('by $inputMethod', ({ device }) => {
  test('acceptance check 12: everything works offline and no network request is made', async () => {
    const installed = await openApp({
      ...device,
      serviceWorkers: 'allow',
      permissions: ['microphone'],
    });
    await waitForServiceWorker(installed);
    const context = installed.context();
    await (await context.newCDPSession(installed)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    const networkUrls = [];
    context.on('requestfailed', (request) => networkUrls.push(request.url()));
    context.on('request', (request) => {
      if (request.serviceWorker()) networkUrls.push(request.url());
    });

    const page = await restartApp(installed);
    await selectMicrophone(page);
    await waitForCheckedRadio(page, 'Mic');
    await importSong(page, createToneFile(330, 10));
    await playSource(page);
    await freezeSound(page);
    await recordPerformance(page, 1);
    const files = [
      await downloadWithButton(page, 'Stop recording'),
      await exportFile(page, { format: 'WAV 24-bit' }),
      await exportFile(page, { format: 'M4A AAC 256k' }),
    ];
    await pressButton(page, /^Preset: /);
    await waitForText(page, 'Glass Bells');

    for (const file of files) expectPitch((await decodeFile(page, file)).left, 330, 10);
    expect(networkUrls).toEqual([]);
  });
});

test('the first launch requests only its own origin', async () => {
  const origins = new Set();
  const page = await openApp({
    serviceWorkers: 'allow',
    prepareContext: (context) =>
      context.on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  await waitForServiceWorker(page);
  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

test('the page blocks other origins on a host that sends no policy', async () => {
  const page = await openApp({
    prepareContext: (context) =>
      context.route('./', (route) =>
        route.fulfill({ path: path.join(APP_DIRECTORY, 'index.html') }),
      ),
  });
  // The test server under its other name is another origin.
  const otherOrigin = page.url().replace('127.0.0.1', 'localhost');

  await expect(
    page.evaluate((url) => fetch(url, { mode: 'no-cors' }), otherOrigin),
  ).rejects.toThrow();
  expect(takePageErrors().join()).toContain('Content Security Policy');
});

test('Chromium finds the app installable', async () => {
  const page = await openApp({ serviceWorkers: 'allow' });
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's browser context is always incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
