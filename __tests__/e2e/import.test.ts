import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  chooseSongFile,
  importSong,
  playSource,
  pressButton,
  pressControl,
  selectRadio,
  waitForCheckedRadio,
  waitForText,
} from '../../test/e2e/appActions';
import { createFile, createToneFile, createWavFile } from '../../test/e2e/audioFiles';
import { recordOutput } from '../../test/e2e/outputTap';
import { INPUT_METHODS, setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import {
  limitFreeSpace,
  listStoredFileSizes,
  waitForStoredFiles,
} from '../../test/e2e/systemConditions';
import { openWindow, restartApp } from '../../test/e2e/windows';
import { concatSignals, generateTone } from '../../test/signal';

const { openApp } = setUpApp();

function waitForOnlyStoredSong(page, song) {
  return waitForStoredFiles(page, 'songs', (sizes) => sizes.join() === String(song.buffer.length));
}

async function expectSongToPlay(page, expectedHz) {
  await waitForCheckedRadio(page, 'Song');
  await playSource(page);
  expectPitch((await recordOutput(page, 0.5)).left, expectedHz);
}

describe.each(INPUT_METHODS)('by $inputMethod', ({ device }) => {
  test('acceptance check 9: a text file named .wav is refused', async () => {
    const page = await openApp(device);
    await chooseSongFile(page, createFile('notes.wav', 'Verse, chorus, verse.'));
    await waitForText(page, "This file can't be opened as audio.");
  });

  test('pressing the waveform seeks', async () => {
    const page = await openApp(device);
    const melody = concatSignals(generateTone(220, 8), generateTone(550, 12));
    await importSong(page, createWavFile('melody.wav', melody));
    await pressControl(page.getByRole('slider', { name: 'Song position' }));
    await expectSongToPlay(page, 550);
  });
});

test('a recognised format without a decoder is named', async () => {
  const page = await openApp();
  await chooseSongFile(page, createFile('album.wav', 'wvpk'.padEnd(64, '\0')));
  await waitForText(page, "Nilas can't play WavPack files");
});

test('a song over 4 hours is refused with the limit', async () => {
  const page = await openApp();
  const sampleRate = 1000;
  const header = createWavFile('header.wav', new Float32Array(2), sampleRate).buffer.subarray(
    0,
    44,
  );
  const samples = Buffer.alloc((4 * 3600 + 1) * sampleRate * 2);
  header.writeUInt32LE(samples.length + 36, 4);
  header.writeUInt32LE(samples.length, 40);
  const songPath = path.resolve('build', 'e2e', 'night.wav');
  writeFileSync(songPath, Buffer.concat([header, samples]));
  await chooseSongFile(page, songPath);
  await waitForText(page, 'longer than the limit of 4 hours');
});

test('a truncated song plays what it holds', async () => {
  const page = await openApp();
  const { name, buffer } = createToneFile(440, 8);
  await chooseSongFile(page, createFile(name, buffer.subarray(0, buffer.length / 2 + 1)));
  await waitForText(page, '0:04.00');
  await pressButton(page, 'Use this song');
  await expectSongToPlay(page, 440);
});

test('a file dropped on the window opens in Import', async () => {
  const page = await openApp();
  const dataTransfer = await page.evaluateHandle((base64) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([Uint8Array.fromBase64(base64)], 'dropped.wav'));
    return transfer;
  }, createToneFile(440, 2).buffer.toString('base64'));
  await page.dispatchEvent('#root', 'drop', { dataTransfer });
  await pressButton(page, 'Use this song');
  await expectSongToPlay(page, 440);
});

test('the song is still there after a restart, whatever its name', async () => {
  const page = await openApp();
  const song = { ...createToneFile(440, 2), name: '<b>Été\\100% 🎹 #1?.wav' };
  await importSong(page, song);
  await waitForOnlyStoredSong(page, song);

  const restarted = await restartApp(page);
  await expectSongToPlay(restarted, 440);
  await selectRadio(restarted, 'Song');
  await restarted.getByRole('heading', { name: song.name }).waitFor();
});

test('only the current song is kept', async () => {
  const page = await openApp();
  for (const song of [createToneFile(440, 1), createToneFile(660, 2)]) {
    await importSong(page, song);
    await waitForOnlyStoredSong(page, song);
  }
});

test('an import leaves alone the song of another window', async () => {
  const page = await openApp();
  const song = createToneFile(440, 1);
  await importSong(page, song);
  await waitForOnlyStoredSong(page, song);
  const otherWindow = await openWindow(page.context());
  await waitForCheckedRadio(otherWindow, 'Song');

  const nextSong = createToneFile(660, 2);
  await importSong(page, nextSong);
  await waitForStoredFiles(page, 'songs', (sizes) => sizes.includes(nextSong.buffer.length));

  expect(await listStoredFileSizes(page, 'songs')).toContain(song.buffer.length);
});

test('a song with no space for its copy plays, and is reported gone after a restart', async () => {
  const page = await openApp();
  await limitFreeSpace(page, 200_000);
  await importSong(page, createToneFile(440, 10));
  await waitForText(page, "Couldn't save a copy of this song.");
  await expectSongToPlay(page, 440);

  await waitForText(await restartApp(page), "Your last song can't be found.");
});
