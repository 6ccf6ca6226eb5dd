import { WaveFile } from 'wavefile';

import {
  downloadWithButton,
  freezeSound,
  importSong,
  playSource,
  pressButton,
  recordPerformance,
  waitForText,
} from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { decodeFile } from '../../test/e2e/decodeFile';
import { INPUT_METHODS, setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch, expectSteadyLevel } from '../../test/e2e/soundAssertions';
import {
  blockMainThread,
  interruptAudio,
  limitFreeSpace,
  listStoredFileSizes,
  waitForStoredFiles,
} from '../../test/e2e/systemConditions';
import { DESKTOP, openWindow, restartApp } from '../../test/e2e/windows';
import { sliceStereoSeconds } from '../../test/signal';

const TONE_HZ = 400;
const BYTES_PER_SECOND = 48000 * 2 * 3;

const { openApp } = setUpApp();

async function playTone(device = DESKTOP) {
  const page = await openApp(device);
  await importSong(page, createToneFile(TONE_HZ, 30));
  await playSource(page);
  return page;
}

/** Shares the only recording from the Export screen, and checks what its own header declares. */
async function expectKeptRecording(page, minDurationSec) {
  await pressButton(page, 'Export');
  const file = await downloadWithButton(page, /^Share .*\.wav$/);
  expect(new WaveFile(file.buffer).data.chunkSize).toBeGreaterThan(
    minDurationSec * BYTES_PER_SECOND,
  );
  expectPitch((await decodeFile(page, file)).left, TONE_HZ);
}

describe.each(INPUT_METHODS)('by $inputMethod', ({ device }) => {
  test('Record keeps the performance as a 24-bit WAV', async () => {
    const page = await playTone(device);
    await freezeSound(page);
    await pressButton(page, 'Stop');
    await recordPerformance(page, 2);
    const file = await downloadWithButton(page, 'Stop recording');

    expect(new WaveFile(file.buffer).fmt).toMatchObject({ sampleRate: 48000, bitsPerSample: 24 });
    expectPitch((await decodeFile(page, file)).left, TONE_HZ);
  });
});

test('a blocked main thread loses no recorded sample', async () => {
  const page = await playTone();
  await recordPerformance(page, 0.2);
  await blockMainThread(page, 4);

  const recording = await decodeFile(page, await downloadWithButton(page, 'Stop recording'));
  expectSteadyLevel(sliceStereoSeconds(recording, 0.1, 4.1));
});

test('an interruption keeps what was recorded', async () => {
  const page = await playTone();
  await recordPerformance(page, 1.2);
  await interruptAudio(page);
  await expectKeptRecording(page, 1);
});

test('a full disk keeps what was recorded', async () => {
  const page = await playTone();
  await waitForStoredFiles(page, 'songs', (sizes) => sizes.length === 1 && sizes[0] > 0);
  await limitFreeSpace(page, 1_500_000);
  await pressButton(page, 'Record');
  await waitForText(page, 'Recording stopped: not enough space.');
  await expectKeptRecording(page, 3);
});

test('the empty file of a recording that was never written is deleted', async () => {
  const page = await openApp();
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('recordings', { create: true });
    await directory.getFileHandle(`${crypto.randomUUID()}-Take.wav`, { create: true });
  });

  await pressButton(page, 'Export');
  await waitForText(page, 'No recordings yet.');
  expect(await listStoredFileSizes(page, 'recordings')).toEqual([]);
});

test('a recording that is stopped before its first sample can be deleted', async () => {
  const page = await openApp();
  await playSource(page);
  // The output does not resume, so it renders nothing between the two presses.
  await page.evaluate(() => {
    AudioContext.prototype.resume = async () => {};
  });
  await interruptAudio(page);
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Record');
  await downloadWithButton(page, 'Stop recording');

  await pressButton(page, 'Export');
  await pressButton(page, /^Delete .*\.wav$/);
  await pressButton(page, 'Delete');
  await waitForText(page, 'No recordings yet.');
  expect(await listStoredFileSizes(page, 'recordings')).toEqual([]);
});

test('a closed app keeps what was recorded', async () => {
  const page = await playTone();
  await pressButton(page, 'Record');
  await waitForStoredFiles(page, 'recordings', ([size]) => size > 1.2 * BYTES_PER_SECOND);
  await expectKeptRecording(await restartApp(page), 1);
});

test('another window does not list a recording in progress', async () => {
  const page = await playTone();
  await recordPerformance(page, 0.5);

  const otherWindow = await openWindow(page.context());
  await pressButton(otherWindow, 'Export');
  await waitForText(otherWindow, 'No recordings yet.');
});
