import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Recording } from '../../../src/audio/AudioEngine';
import { probeFile } from '../../../test/bridge/audioFiles';
import { phone, playMicrophone, setUpPhone, waitUntil } from '../../../test/bridge/setUpPhone';
import { decodeWithFfmpeg } from '../../../test/ffmpeg';
import { measurePitchHz } from '../../../test/signal';

const BYTES_PER_SECOND = 48000 * 6;

setUpPhone();
beforeEach(() => playMicrophone(440));

async function recordOneSecond() {
  await phone.engine.startRecording();
  await phone.captureOutput(1);
}

function waitUntilRecordingStops() {
  return waitUntil(async () => !(await phone.engine.getPlaybackState()).recording);
}

function expectCompleteRecording({ uri, durationSec }: Recording) {
  const path = fileURLToPath(uri);
  const bytes = readFileSync(path);
  const dataByteCount = bytes.readUInt32LE(bytes.indexOf('data') + 4);
  expect(durationSec).toBeGreaterThan(0.99);
  expect(dataByteCount / BYTES_PER_SECOND).toBeCloseTo(durationSec, 6);
  expect(probeFile(path)).toMatchObject({ codec: 'pcm_s24le', sampleRate: 48000 });
  expect(measurePitchHz(decodeWithFfmpeg(path).left)).toBeCloseTo(440, 1);
}

test('a recording holds the dry microphone with Monitor off', async () => {
  await recordOneSecond();

  const recording = await phone.engine.stopRecording();

  expectCompleteRecording(recording!);
  expect(await phone.engine.listRecordings()).toEqual([recording]);
});

test('an interruption keeps what was recorded', async () => {
  await recordOneSecond();

  await phone.app.host.dispatchAudioEvent('interruption', 'began');
  await waitUntilRecordingStops();

  expectCompleteRecording((await phone.engine.listRecordings())[0]);
});

test('a full disk is reported and keeps what was recorded', async () => {
  await phone.engine.startRecording();

  await phone.app.host.limitFileSize(BYTES_PER_SECOND + 1001);
  await waitUntil(async () => (await phone.app.events.onError).length > 0);

  expect(await phone.app.events.onError).toMatchObject([{ code: 'recordingWriteFailed' }]);
  expectCompleteRecording((await phone.engine.listRecordings())[0]);
});

test('a killed app keeps what was recorded', async () => {
  const directory = join(phone.system.documentDirectory, 'recordings');
  await phone.engine.startRecording();
  const path = join(directory, readdirSync(directory)[0]);
  await waitUntil(() => statSync(path).size > BYTES_PER_SECOND);

  await phone.kill();
  await phone.launch();

  expectCompleteRecording((await phone.engine.listRecordings())[0]);
});

test('a recording that cannot be created is refused and leaves no file', async () => {
  await phone.app.host.limitFileSize(0);

  await expect(phone.engine.startRecording()).rejects.toThrow('File too large');
  expect(await phone.engine.listRecordings()).toEqual([]);
});

test('deleting a recording removes it', async () => {
  await phone.engine.startRecording();
  const recording = await phone.engine.stopRecording();

  await phone.engine.deleteRecording(recording!.uri);

  expect(await phone.engine.listRecordings()).toEqual([]);
});
