import { WaveFile } from 'wavefile';

import {
  configureExport,
  downloadWithButton,
  exportFile,
  freezeSound,
  importSong,
  playSource,
  pressButton,
  selectRadio,
  startExport,
  waitForText,
} from '../../test/e2e/appActions';
import { createFile, createToneFile, createWavFile } from '../../test/e2e/audioFiles';
import { decodeFile } from '../../test/e2e/decodeFile';
import { recordOutput } from '../../test/e2e/outputTap';
import { INPUT_METHODS, setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch, expectSteadyLevel } from '../../test/e2e/soundAssertions';
import {
  limitFreeSpace,
  listStoredFileSizes,
  waitForStoredFiles,
} from '../../test/e2e/systemConditions';
import { openWindow, restartApp } from '../../test/e2e/windows';
import {
  concatSignals,
  generateNoise,
  generateSilence,
  generateTone,
  measurePeak,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../test/signal';

const M4A = 'M4A AAC 256k';
const FORMATS = ['WAV 24-bit', M4A];
/** The slowest export, so that it is still running when the test acts on it. */
const LONG_EXPORT = { format: M4A, lengthSec: 600, tailSec: 60 };

const { openApp } = setUpApp();

async function startLongExport(page) {
  await playSource(page);
  await startExport(page, LONG_EXPORT);
  await waitForStoredFiles(page, 'exports', (sizes) => sizes.some((size) => size > 0));
}

/** Runs in the page: a share sheet that keeps its files in `window.sharedFiles`. */
function installShareSheet(errorName) {
  window.sharedFiles = [];
  navigator.canShare = () => true;
  navigator.share = async ({ files }) => {
    window.sharedFiles.push(...files);
    if (errorName) throw new DOMException('The sheet did not share', errorName);
  };
}

async function readSharedFile(page) {
  await page.waitForFunction(() => window.sharedFiles.length > 0);
  const [name, base64] = await page.evaluate(async () => {
    const file = window.sharedFiles.pop();
    return [file.name, new Uint8Array(await file.arrayBuffer()).toBase64()];
  });
  return createFile(name, Buffer.from(base64, 'base64'));
}

describe.each(INPUT_METHODS)('by $inputMethod', ({ device }) => {
  test('acceptance check 10: a 30 s song with a 10 s tail is shared as 40 s at 48 kHz, 24-bit', async () => {
    const page = await openApp(device);
    await page.evaluate(installShareSheet);
    await importSong(page, createToneFile(440, 30));
    await startExport(page, { tailSec: 10 });

    const { name, buffer } = await readSharedFile(page);
    const { fmt, data } = new WaveFile(buffer);
    expect(name).toMatch(/^440 Hz.*\.wav$/);
    expect(fmt).toMatchObject({ sampleRate: 48000, bitsPerSample: 24, numChannels: 2 });
    expect(data.chunkSize / fmt.byteRate).toBe(40);
  });
});

describe.each(FORMATS)('%s', (format) => {
  test('holds the pitch that was playing at the marker', async () => {
    const page = await openApp();
    const melody = concatSignals(generateTone(330, 15), generateSilence(5));
    await importSong(page, createWavFile('melody.wav', melody));
    await playSource(page);
    await freezeSound(page);

    const { left } = await decodeFile(page, await exportFile(page, { format }));
    expectPitch(sliceSeconds(left, 16, 19), 330);
  });

  test('lines up with the song sample for sample', async () => {
    const page = await openApp();
    const impulse = generateSilence(2).fill(0.9, SAMPLE_RATE, SAMPLE_RATE + 1);
    await importSong(page, createWavFile('impulse.wav', impulse));

    const { left } = await decodeFile(page, await exportFile(page, { format }));
    expect(left.indexOf(measurePeak(left))).toBe(SAMPLE_RATE);
  });

  test('fails on a full disk and leaves no file', async () => {
    const page = await openApp();
    await playSource(page);
    await limitFreeSpace(page, 1_500_000);
    await startExport(page, { format, lengthSec: 600 });

    await waitForText(page, 'Export failed: not enough space.');
    expect(await listStoredFileSizes(page, 'exports')).toEqual([]);
  });
});

test('an M4A holds the length plus the tail at 256 kbit/s', async () => {
  const page = await openApp();
  await importSong(page, createWavFile('noise.wav', generateNoise(9)));
  await playSource(page);
  await freezeSound(page);
  const file = await exportFile(page, { format: M4A, tailSec: 1 });

  expect((await decodeFile(page, file)).left.length / SAMPLE_RATE).toBeCloseTo(10, 1);
  expect((file.buffer.length * 8) / 10 / 256_000).toBeCloseTo(1, 1);
});

test('the current hold of a stopped source is exported alone', async () => {
  const page = await openApp();
  await importSong(page, createToneFile(330, 10));
  await playSource(page);
  await freezeSound(page);
  await pressButton(page, 'Stop');
  await selectRadio(page, 'Demo');

  const { left } = await decodeFile(page, await exportFile(page, { lengthSec: 10 }));
  expectPitch(left, 330);
});

test('the song plays without a dropout during an export', async () => {
  const page = await openApp();
  await importSong(page, createToneFile(400, 60));
  await playSource(page);
  await configureExport(page, { format: M4A });

  const [output] = await Promise.all([recordOutput(page, 3), pressButton(page, 'Export')]);
  expectSteadyLevel(output);
});

test('a WAV export of the demo loads under 50 kB of code', async () => {
  const page = await openApp();
  const scriptUrls: string[] = [];
  page.on('worker', (worker) => scriptUrls.push(worker.url()));
  await exportFile(page, { lengthSec: 10 });
  const scripts = await Promise.all(scriptUrls.map(async (url) => (await fetch(url)).text()));
  expect(scripts).toHaveLength(2);
  expect(scripts.join('').length).toBeLessThan(50_000);
});

test("a song's export finishes after another song has replaced it", async () => {
  const page = await openApp();
  const song = createToneFile(440, 120);
  await importSong(page, song);
  await waitForStoredFiles(page, 'songs', (sizes) => sizes.join() === `${song.buffer.length}`);
  await startExport(page, { format: M4A });
  const downloading = page.waitForEvent('download', { timeout: 0 });
  await pressButton(page, 'Back');
  await importSong(page, createToneFile(220, 1));
  expect((await downloading).suggestedFilename()).toContain('440 Hz');
});

test('Cancel leaves no file', async () => {
  const page = await openApp();
  await startLongExport(page);
  await pressButton(page, 'Cancel');

  await waitForText(page, 'Export cancelled.');
  expect(await listStoredFileSizes(page, 'exports')).toEqual([]);
});

test('an export cut short by closing the app is deleted at the next launch', async () => {
  const page = await openApp();
  await startLongExport(page);
  await waitForStoredFiles(await restartApp(page), 'exports', (sizes) => sizes.length === 0);
});

test("a second window's launch and export leave the first window's file alone", async () => {
  const page = await openApp();
  await playSource(page);
  const file = await exportFile(page, { lengthSec: 10 });

  const otherWindow = await openWindow(page.context());
  await playSource(otherWindow);
  await exportFile(otherWindow, { lengthSec: 11 });

  await pressButton(page, 'Export');
  const sharedAgain = await downloadWithButton(page, /^Share /);
  expect(sharedAgain.buffer.equals(file.buffer)).toBe(true);
});

test('a window keeps only its last export', async () => {
  const page = await openApp();
  await playSource(page);
  await exportFile(page, { lengthSec: 10 });
  const { buffer } = await exportFile(page, { lengthSec: 11 });
  expect(await listStoredFileSizes(page, 'exports')).toEqual([buffer.length]);
});

test('a file that the share sheet refuses is downloaded', async () => {
  const page = await openApp();
  await page.evaluate(installShareSheet, 'NotAllowedError');
  await playSource(page);
  expect((await exportFile(page, { lengthSec: 10 })).name).toMatch(/\.wav$/);
});
