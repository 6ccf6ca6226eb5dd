import {
  chooseSongFile,
  exportFile,
  freezeSound,
  importSong,
  playSource,
  pressButton,
  waitForCheckedRadio,
  waitForText,
} from '../../test/e2e/appActions';
import { createFile, createToneFile } from '../../test/e2e/audioFiles';
import { decodeFile } from '../../test/e2e/decodeFile';
import { setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import { overwriteSpan, truncateFile } from '../../test/formats/alteredFiles';
import { readEncodedFile } from '../../test/formats/encodedFiles';
import { sliceSeconds } from '../../test/signal';

const TONE_HZ = 400;
const REFUSAL = "This file can't be opened as audio. It's damaged or incomplete.";

const { openApp } = setUpApp();

function createDamagedFile(name) {
  return createFile(name, overwriteSpan(readEncodedFile(name), 0.7, Buffer.alloc(500)));
}

async function exportSong(page) {
  return (await decodeFile(page, await exportFile(page))).left;
}

test.each(['tone.flac', 'tone.ogg', 'tone.m4a'])(
  'a damaged span of %s is reported, and the audio after it keeps its time',
  async (name) => {
    const page = await openApp();
    await chooseSongFile(page, createDamagedFile(name));
    await waitForText(page, /damaged at 0:0[01]\./);
    await pressButton(page, 'Use this song');
    expectPitch(sliceSeconds(await exportSong(page), 1.85, 1.95), TONE_HZ);
  },
);

test('the Export screen reports the damage too', async () => {
  const page = await openApp();
  await chooseSongFile(page, createDamagedFile('tone.mp3'));
  await waitForText(page, 'damaged at 0:01.');
  await pressButton(page, 'Use this song');
  await pressButton(page, 'Export');
  await waitForText(page, 'damaged at 0:01.');
});

test('a truncated song is reported with its true duration', async () => {
  const page = await openApp();
  const { name, buffer } = createToneFile(TONE_HZ, 9);
  await chooseSongFile(page, createFile(name, truncateFile(buffer, 0.5)));
  await waitForText(page, 'stops early, at 0:04.');
  await waitForText(page, '0:04.50');
});

test('a chained Ogg plays past its first link', async () => {
  const page = await openApp();
  const link = readEncodedFile('tone.opus');
  await importSong(page, createFile('chain.opus', Buffer.concat([link, link])));
  expectPitch(sliceSeconds(await exportSong(page), 3.5, 3.9), TONE_HZ);
});

test('an M4A with a corrupt codec description is refused as damaged', async () => {
  const page = await openApp();
  const bytes = readEncodedFile('tone.m4a');
  bytes.write('xxxx', bytes.indexOf('esds'));
  await chooseSongFile(page, createFile('song.m4a', bytes));
  await waitForText(page, REFUSAL);
});

test('a refusal leaves the song, its markers and the hold', async () => {
  const page = await openApp();
  await importSong(page, createToneFile(TONE_HZ, 60));
  await playSource(page);
  await freezeSound(page);

  await chooseSongFile(page, createFile('cut.flac', readEncodedFile('tone.flac').subarray(0, 30)));
  await waitForText(page, REFUSAL);

  await waitForText(page, '400 Hz.wav');
  await pressButton(page, 'Back');
  await waitForText(page, /^Holding/);
  await pressButton(page, 'Export');
  await waitForCheckedRadio(page, 'As played');
});
