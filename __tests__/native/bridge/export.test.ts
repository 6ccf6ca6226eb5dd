import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { WRITE_FAILED, type ExportJob } from '../../../src/audio/AudioEngine';
import { probeFile, synthesizeFile } from '../../../test/bridge/audioFiles';
import {
  createExportJob,
  createToneFile,
  expectAudibleTone,
  freezeSource,
  getScratchPath,
  holdTone,
  phone,
  setUpPhone,
  STEADY_PARAMS,
  waitUntil,
} from '../../../test/bridge/setUpPhone';
import { listFileNames } from '../../../test/bridge/VirtualPhone';
import { decodeWithFfmpeg } from '../../../test/ffmpeg';
import { measurePitchHz, sliceSeconds } from '../../../test/signal';

setUpPhone();

async function exportFile(overrides: Partial<ExportJob>) {
  const job = await phone.engine.exportOffline(createExportJob(overrides));
  expect(job).toMatchObject({ state: 'done' });
  return fileURLToPath(job.outputUri!);
}

function listCachedFiles() {
  return listFileNames(phone.system.cacheDirectory);
}

test('acceptance check 10: a 30 s song with a 10 s tail reaches the share sheet as a 40 s WAV', async () => {
  await phone.loadSong(createToneFile('song.mp3', 440, 30));
  const request = createExportJob({ source: 'song', lengthSec: 30, tailSec: 10, title: 'A #1/2' });

  const job = await phone.engine.exportOffline(request);
  await phone.app.services.shareFile(job.outputUri!);

  const path = fileURLToPath(phone.system.shareSheet.requests[0].urls![0]);
  expect(basename(path)).toBe('A #1_2.wav');
  expect(probeFile(path)).toMatchObject({ codec: 'pcm_s24le', sampleRate: 48000, durationSec: 40 });
});

test('M4A is stereo AAC at 256 kbit/s and 48 kHz', async () => {
  await phone.loadSong(synthesizeFile(getScratchPath('noise.wav'), 'random(0)/4|-random(0)/8', 10));

  const stream = probeFile(await exportFile({ source: 'song', format: 'm4a256', lengthSec: 10 }));

  expect(stream).toMatchObject({ codec: 'aac', sampleRate: 48000, channels: 2 });
  expect(stream.durationSec).toBeCloseTo(10, 1);
  expect(stream.bitRate / 256_000).toBeCloseTo(1, 1);
});

test('"As played" holds the note that was playing at the tap', async () => {
  const expression = '0.25*sin(2*PI*if(lt(t,4),440,660)*t)';
  await phone.loadSong(synthesizeFile(getScratchPath('notes.flac'), expression, 6));
  await phone.engine.setParams({ ...STEADY_PARAMS, mix: 1 });
  await phone.engine.play();
  await waitUntil(async () => (await phone.engine.getSongPositionSec()) > 0.4);
  await freezeSource();

  const path = await exportFile({ source: 'song', content: 'asPlayed', lengthSec: 6 });

  expect(measurePitchHz(sliceSeconds(decodeWithFfmpeg(path).left, 4.5, 5.5))).toBeCloseTo(440, 0);
});

test('the hold plays on during an export', async () => {
  await holdTone(440);

  const job = phone.engine.exportOffline(createExportJob({ format: 'm4a256', lengthSec: 600 }));
  await expectAudibleTone(440);
  await phone.engine.cancelExport();

  expect((await job).state).toBe('cancelled');
});

test('a cancel before the first progress leaves no file', async () => {
  const job = phone.engine.exportOffline(createExportJob({ lengthSec: 600 }));
  await phone.engine.cancelExport();

  expect((await job).state).toBe('cancelled');
  expect(listCachedFiles()).toEqual([]);
});

describe.each(['wav24', 'm4a256'] as const)('%s', (format) => {
  async function startLongExport() {
    const job = phone.engine.exportOffline(createExportJob({ format, lengthSec: 3600 }));
    await waitUntil(() => listCachedFiles().length > 0);
    return { job };
  }

  test('contains the current hold', async () => {
    await holdTone(440);

    const { left } = decodeWithFfmpeg(await exportFile({ source: 'mic', format }));

    expect(measurePitchHz(left)).toBeCloseTo(440, 1);
  });

  test('reports rising progress up to 1', async () => {
    await exportFile({ format, lengthSec: 10 });

    const values = (await phone.app.events.onProgress).map((job) => job.progress);

    expect(values.length).toBeGreaterThan(10);
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.at(-1)).toBe(1);
  });

  test('Cancel removes the partial file', async () => {
    const { job } = await startLongExport();

    await phone.engine.cancelExport();

    expect((await job).state).toBe('cancelled');
    expect(listCachedFiles()).toEqual([]);
  });

  test('the launch after a killed app removes the partial file', async () => {
    await startLongExport();
    await phone.kill();

    await phone.launch();
    await exportFile({ format: 'wav24', title: 'Next' });

    expect(listCachedFiles()).toEqual(['Next.wav']);
  });

  test.each([
    ['the first byte', () => 0],
    ['the middle', (byteCount: number) => Math.floor(byteCount / 2)],
    ['the last byte', (byteCount: number) => byteCount - 1],
  ])('a disk that is full at %s fails the job and leaves no file', async (_name, getLimit) => {
    const completePath = await exportFile({ format, lengthSec: 20, title: 'Complete' });
    await phone.app.host.limitFileSize(getLimit(statSync(completePath).size));

    const job = await phone.engine.exportOffline(createExportJob({ format, lengthSec: 20 }));

    expect(job).toMatchObject({ state: 'failed', error: WRITE_FAILED, outputUri: null });
    expect(listCachedFiles()).toEqual([basename(completePath)]);
  });
});
