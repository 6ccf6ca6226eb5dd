import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import {
  downloadWithButton,
  freezeSound,
  importSong,
  playSource,
  pressButton,
  recordPerformance,
  selectMicrophone,
  selectRadio,
  waitForCheckedRadio,
  waitForSound,
  waitForText,
} from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { decodeFile } from '../../test/e2e/decodeFile';
import { recordOutput } from '../../test/e2e/outputTap';
import { INPUT_METHODS, setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import { DESKTOP } from '../../test/e2e/windows';
import {
  generateTone,
  measurePeak,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../test/signal';

const LEFT_HZ = 300;
const RIGHT_HZ = 700;
/** Chromium's fake input drops blocks on a busy machine, which blurs a capture. */
const TOLERANCE_CENTS = 50;
const MICROPHONE_FILE = path.resolve('build', 'e2e', 'microphone.wav');

const { openApp } = setUpApp({ microphoneFile: MICROPHONE_FILE });

beforeAll(() => {
  const wav = new WaveFile();
  wav.fromScratch(2, SAMPLE_RATE, '16', [
    new Int16Array(generateTone(LEFT_HZ, 5, { amplitude: 8000 })),
    new Int16Array(generateTone(RIGHT_HZ, 5, { amplitude: 2000 })),
  ]);
  writeFileSync(MICROPHONE_FILE, wav.toBuffer());
});

/** Runs in the page, and collects the page's microphone tracks in `window.inputTracks`. */
function collectInputTracks() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.inputTracks = [];
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.inputTracks.push(...stream.getTracks());
    return stream;
  };
}

async function playMicrophone(device = DESKTOP) {
  const page = await openApp({ ...device, permissions: ['microphone'] });
  await page.evaluate(collectInputTracks);
  await selectMicrophone(page);
  await waitForCheckedRadio(page, 'Mic');
  await pressButton(page, 'Play');
  await page.waitForFunction(() => window.inputTracks.at(-1).readyState === 'live');
  await recordOutput(page, 0.5);
  return page;
}

describe.each(INPUT_METHODS)('by $inputMethod', ({ device }) => {
  test('a frozen microphone goes on after Stop', async () => {
    const page = await playMicrophone(device);
    await freezeSound(page);
    await pressButton(page, 'Stop');

    expectPitch(sliceSeconds((await recordOutput(page, 3)).left, 2, 3), LEFT_HZ, TOLERANCE_CENTS);
  });

  test('acceptance check 8: a denied microphone shows the banner and reverts to Demo', async () => {
    const page = await openApp(device);
    await importSong(page, createToneFile(440, 1));
    await selectMicrophone(page);

    await waitForText(page, 'Microphone access is off. Enable it in Settings.');
    await waitForCheckedRadio(page, 'Demo');
  });
});

test('the microphone is opened without voice processing', async () => {
  const page = await playMicrophone();
  expect(await page.evaluate(() => window.inputTracks.at(-1).getSettings())).toMatchObject({
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  });
});

test('the dry microphone is silent until Monitor is on', async () => {
  const page = await playMicrophone();
  expect(measurePeak(await recordOutput(page, 0.3))).toBe(0);

  await page.getByRole('switch', { name: 'Monitor' }).click();
  await waitForSound(page);
  expectPitch((await recordOutput(page, 1)).left, LEFT_HZ, TOLERANCE_CENTS);
});

test('a chosen channel of a chosen device is heard in the centre', async () => {
  const page = await playMicrophone();
  await page.getByRole('switch', { name: 'Monitor' }).click();
  await pressButton(page, /^Input/);
  await selectRadio(page, 'Fake Audio Input 2');
  await selectRadio(page, 'Channel 2');
  await page.waitForFunction(() => window.inputTracks.at(-1).label === 'Fake Audio Input 2');
  await recordOutput(page, 0.5);

  const { left, right } = await recordOutput(page, 1);
  expectPitch(left, RIGHT_HZ, TOLERANCE_CENTS);
  expect(measureRmsDb(right)).toBeCloseTo(measureRmsDb(left));
});

test('Stop releases the microphone', async () => {
  const page = await playMicrophone();
  await pressButton(page, 'Stop');
  await page.waitForFunction(() =>
    window.inputTracks.every((track) => track.readyState === 'ended'),
  );
});

test('a lost microphone pauses and keeps the hold', async () => {
  const page = await playMicrophone();
  await freezeSound(page);

  await page.evaluate(() => window.inputTracks.at(-1).dispatchEvent(new Event('ended')));
  await waitForText(page, 'The microphone was disconnected.');
  await playSource(page);

  expectPitch((await recordOutput(page, 1)).left, LEFT_HZ, TOLERANCE_CENTS);
});

test('unplugging the output pauses', async () => {
  const page = await playMicrophone();
  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [
      { kind: 'audiooutput', groupId: 'speakers' },
    ];
    navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
  });
  await waitForText(page, 'The audio output was disconnected.');
});

test('a recording has the dry microphone although Monitor is off', async () => {
  const page = await playMicrophone();
  await recordPerformance(page, 1);

  const { left } = await decodeFile(page, await downloadWithButton(page, 'Stop recording'));
  expectPitch(left, LEFT_HZ, TOLERANCE_CENTS);
});
