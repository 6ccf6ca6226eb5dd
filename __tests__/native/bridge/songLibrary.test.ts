import { readdirSync, rmSync } from 'node:fs';

import { createSineExpression, synthesizeFile } from '../../../test/bridge/audioFiles';
import {
  createToneFile,
  expectAudibleTone,
  getScratchPath,
  phone,
  setUpPhone,
  waitUntil,
} from '../../../test/bridge/setUpPhone';

setUpPhone();

function countCopies() {
  return readdirSync(phone.system.documentDirectory).length;
}

test('a dismissed picker is not an error', async () => {
  expect(await phone.engine.pickSong()).toEqual({ status: 'cancelled' });
});

test('a song plays after its original is deleted and an update moves the container', async () => {
  const path = createToneFile('Étude 100% #1?.wav', 330);
  const song = await phone.loadSong(path);
  await phone.kill();
  rmSync(path);
  phone.system.moveContainer();
  await phone.launch();

  expect(await phone.engine.openSong(song.uri)).toEqual({ status: 'ok', song });
  await phone.engine.setSource('song', song.uri);
  await phone.engine.play();

  await expectAudibleTone(330);
});

test('a song whose copy is gone is missing', async () => {
  const song = await phone.loadSong(createToneFile('song.wav'));
  rmSync(phone.system.documentDirectory, { recursive: true });

  expect(await phone.engine.openSong(song.uri)).toEqual({ status: 'missing' });
});

test('a song that disappears while it is loaded is reported, and Demo is selected', async () => {
  await phone.loadSong(createToneFile('song.wav'));
  rmSync(phone.system.documentDirectory, { recursive: true });

  await phone.engine.seek(1);
  await waitUntil(async () => (await phone.engine.getPlaybackState()).source === 'demo');

  expect((await phone.app.events.onError)[0]).toMatchObject({ code: 'songUnreadable' });
});

test('selecting a song removes the copies of earlier ones', async () => {
  const first = await phone.loadSong(createToneFile('first.wav'));
  await phone.pickSong(createToneFile('unconfirmed.wav'));

  const latest = await phone.loadSong(createToneFile('latest.wav'));
  await waitUntil(() => countCopies() === 1);

  expect((await phone.engine.openSong(first.uri)).status).toBe('missing');
  expect((await phone.engine.openSong(latest.uri)).status).toBe('ok');
});

test('picking a song without selecting it keeps the current one', async () => {
  const current = await phone.loadSong(createToneFile('current.wav'));

  await phone.pickSong(createToneFile('unconfirmed.wav'));

  expect((await phone.engine.openSong(current.uri)).status).toBe('ok');
});

test('a copy that fills the disk gives noSpace and is removed', async () => {
  phone.system.documents.copyError = 'write failed: ENOSPC (No space left on device)';

  expect(await phone.pickSong(createToneFile('song.wav'))).toEqual({ status: 'noSpace' });
  expect(countCopies()).toBe(0);
});

test.each([
  ['short.wav', 4],
  ['long.flac', 400],
  ['long.mp3', 400],
])('the waveform of %s shows where the sound is', async (fileName, durationSec) => {
  const expression = `gte(t,${0.49 * durationSec})*${createSineExpression(440)}`;
  const path = synthesizeFile(getScratchPath(fileName), expression, durationSec, ['-ar', '8000']);
  const song = await phone.loadSong(path);

  const peaks = await phone.engine.getWaveform(song, 4);

  expect(peaks[0]).toBe(0);
  expect([peaks[2], peaks[3]]).toEqual([expect.closeTo(0.25, 1), expect.closeTo(0.25, 1)]);
});
