import fc from 'fast-check';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSineExpression, probeFile, synthesizeFile } from '../../../test/bridge/audioFiles';
import {
  createExportJob,
  createToneFile,
  DRY_PARAMS,
  expectAudibleTone,
  exportDrySong,
  getScratchPath,
  phone,
  setUpPhone,
} from '../../../test/bridge/setUpPhone';
import { listFileNames } from '../../../test/bridge/VirtualPhone';
import { decodeWithFfmpeg } from '../../../test/ffmpeg';
import { mutateBytes } from '../../../test/formats/alteredFiles';
import {
  getIntervalCents,
  measurePitchHz,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../test/signal';

const ENCODINGS: [fileName: string, outputArgs: string[]][] = [
  ['song.wav', []],
  ['song.aiff', []],
  ['float64.caf', ['-c:a', 'pcm_f64le']],
  ['song.flac', []],
  ['song.mp3', []],
  ['aac.m4a', []],
  ['alac.m4a', ['-c:a', 'alac']],
  ['song.ogg', []],
  ['song.opus', []],
];

setUpPhone();
beforeEach(() => phone.engine.setParams(DRY_PARAMS));

function findOnsetSec(samples: Float32Array) {
  return samples.findIndex((sample) => Math.abs(sample) > 0.1) / SAMPLE_RATE;
}

const audioDirectory = process.env.NILAS_AUDIO_DIR;
(audioDirectory ? describe : describe.skip)('files as musicians bring them', () => {
  const directory = join(audioDirectory ?? '', 'formats');
  const fileNames = audioDirectory ? readdirSync(directory) : ['every format'];

  test.each(fileNames.filter((name) => name !== 'not-audio.wav'))(
    '%s opens at its rate, duration and pitch',
    async (fileName) => {
      const path = join(directory, fileName);
      const { sampleRate, channels, durationSec } = probeFile(path);

      const song = await phone.loadSong(path);
      const { left } = await exportDrySong(song.durationSec);

      expect(song).toMatchObject({ name: fileName, sampleRate, channels });
      expect(Math.abs(song.durationSec - durationSec)).toBeLessThan(0.05);
      expect(measureRmsDb(left)).toBeGreaterThan(-60);
      const expectedPitchHz = measurePitchHz(decodeWithFfmpeg(path).left.subarray(0, left.length));
      expect(Math.abs(getIntervalCents(measurePitchHz(left), expectedPitchHz))).toBeLessThan(5);
    },
  );
});

describe.each(ENCODINGS)('%s', (fileName, outputArgs) => {
  const createFile = (expression: string, durationSec: number) =>
    synthesizeFile(getScratchPath(fileName), expression, durationSec, outputArgs);

  test('plays from a seek position within 1 ms', async () => {
    await phone.loadSong(createFile(`gte(t,2)*${createSineExpression(440)}+0.02*cos(2000*t)`, 3));
    await phone.engine.seek(1.777);

    const capture = phone.captureOutput(0.6);
    await phone.engine.play();
    const { left } = await capture;

    const startSec = left.findIndex((sample) => sample !== 0) / SAMPLE_RATE;
    expect(Math.abs(findOnsetSec(left) - startSec - 0.223)).toBeLessThan(0.001);
  });

  test('exports in line with the song', async () => {
    await phone.loadSong(createFile(`gte(t,1)*${createSineExpression(440)}`, 2));

    const { left } = await exportDrySong(2);

    expect(findOnsetSec(left)).toBeCloseTo(1.0002, 3);
  });

  test('survives corruption and truncation', async () => {
    const original = readFileSync(createFile(createSineExpression(440), 0.3));

    const property = fc.asyncProperty(mutateBytes(original), async (bytes) => {
      writeFileSync(getScratchPath('corrupt'), bytes);

      const result = await phone.pickSong(getScratchPath('corrupt'));
      expect(['ok', 'unreadable', 'unsupported', 'tooLong']).toContain(result.status);
      if (result.status !== 'ok') return;
      await Promise.allSettled([
        phone.engine.checkSong(result.song),
        phone.engine.getWaveform(result.song, 8),
      ]);
      await phone.engine.setSource('song', result.song.uri);
      await phone.engine.seek(result.song.durationSec * 0.9);
      const job = await phone.engine.exportOffline(createExportJob({ source: 'song' }));
      expect(['done', 'failed']).toContain(job.state);
    });
    await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
  });
});

test('acceptance check 9: the phone refuses a text file named .wav and keeps no copy', async () => {
  writeFileSync(getScratchPath('notes.wav'), 'This is a text file.\n');

  expect(await phone.pickSong(getScratchPath('notes.wav'))).toEqual({ status: 'unreadable' });
  expect(listFileNames(phone.system.documentDirectory)).toEqual([]);
});

test.each([
  ['song.aac', [], 'ADTS AAC'],
  ['song.webm', [], 'WebM'],
  ['adpcm.wav', ['-c:a', 'adpcm_yamaha'], 'Compressed WAV'],
  ['film.mp4', ['-c:a', 'ac3'], 'MP4 with AC3'],
])('%s is refused with the name of its format', async (fileName, outputArgs, formatName) => {
  const path = synthesizeFile(getScratchPath(fileName), createSineExpression(440), 1, outputArgs);

  expect(await phone.pickSong(path)).toEqual({ status: 'unsupported', formatName });
});

test.each(['surround.ogg', 'surround.opus', 'surround.m4a'])(
  'the centre channel of %s is heard in the centre',
  async (fileName) => {
    const expression = `0|0|${createSineExpression(440)}|0|0|0`;
    await phone.loadSong(synthesizeFile(getScratchPath(fileName), expression, 1));

    const { left, right } = await exportDrySong(1);

    expect(measureRmsDb(left)).toBeGreaterThan(-35);
    expect(measureRmsDb(right)).toBeCloseTo(measureRmsDb(left), 0);
  },
);

test('a variable-rate MP3 without a header has its true duration', async () => {
  const outputArgs = ['-q:a', '2', '-write_xing', '0'];
  const path = synthesizeFile(getScratchPath('vbr.mp3'), 'gte(t,5)*random(0)/2', 10, outputArgs);

  expect((await phone.loadSong(path)).durationSec).toBeCloseTo(10, 1);
});

test.each([
  ['streamed.wav', []],
  ['streamed-rf64.wav', ['-rf64', 'always']],
  ['streamed.flac', []],
])('%s, whose header has no length, has its true duration', async (fileName, outputArgs) => {
  const expression = createSineExpression(440);
  const path = synthesizeFile(getScratchPath(fileName), expression, 2, [
    ...outputArgs,
    '-seekable',
    '0',
  ]);

  expect((await phone.loadSong(path)).durationSec).toBeCloseTo(2, 2);
});

test('concatenated mono and stereo MP3 files play as one', async () => {
  const stereoExpression = `${createSineExpression(660)}|${createSineExpression(660)}`;
  const parts = [
    createToneFile('mono.mp3', 440, 1),
    synthesizeFile(getScratchPath('stereo.mp3'), stereoExpression, 1),
  ];
  writeFileSync(getScratchPath('both.mp3'), Buffer.concat(parts.map((path) => readFileSync(path))));
  await phone.loadSong(getScratchPath('both.mp3'));

  const { left } = await exportDrySong(2);

  expect(measurePitchHz(sliceSeconds(left, 1.3, 1.9))).toBeCloseTo(660, 0);
});

test('a song shorter than the queue loops', async () => {
  await phone.loadSong(createToneFile('short.flac', 400, 0.1));
  await phone.engine.setLoop(true);

  await phone.engine.play();

  await expectAudibleTone(400);
});
