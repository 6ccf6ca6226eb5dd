import { readFileSync, writeFileSync } from 'node:fs';

import { createSineExpression, synthesizeFile } from '../../../test/bridge/audioFiles';
import {
  createToneFile,
  DRY_PARAMS,
  exportDrySong,
  freezeSource,
  getScratchPath,
  phone,
  setUpPhone,
} from '../../../test/bridge/setUpPhone';
import {
  createRandomBytes,
  ID3V1_TAG,
  ID3V2_TAG,
  overwriteSpan,
  TRAILERS,
  truncateFile,
} from '../../../test/formats/alteredFiles';
import { SAMPLE_RATE } from '../../../test/signal';

const DURATION_SEC = 4;
const ONSET_SEC = 3.5;
/** Quiet noise keeps the bit rate even, so the middle of a file is the middle of its song. */
const EXPRESSION = `gte(t,${ONSET_SEC})*3*${createSineExpression(440)}+random(0)/50`;
const INDEX_FIRST = ['-movflags', '+faststart'];
const SHORT_PAGES = ['-page_duration', '200000'];

const TIMESTAMPED_ENCODINGS: [fileName: string, outputArgs: string[]][] = [
  ['song.flac', []],
  ['aac.m4a', INDEX_FIRST],
  ['alac.m4a', ['-c:a', 'alac', ...INDEX_FIRST]],
  ['song.ogg', SHORT_PAGES],
  ['song.opus', SHORT_PAGES],
];
const COMPRESSED_ENCODINGS = [...TIMESTAMPED_ENCODINGS, ['song.mp3', []]];

setUpPhone();
beforeEach(() => phone.engine.setParams(DRY_PARAMS));

function encodeSong(fileName: string, outputArgs: string[] = []) {
  return readFileSync(
    synthesizeFile(getScratchPath(fileName), EXPRESSION, DURATION_SEC, outputArgs),
  );
}

function writeSong(...parts: Buffer[]) {
  writeFileSync(getScratchPath('altered'), Buffer.concat(parts));
  return getScratchPath('altered');
}

async function loadAndCheckSong(...parts: Buffer[]) {
  return phone.engine.checkSong(await phone.loadSong(writeSong(...parts)));
}

describe.each([...COMPRESSED_ENCODINGS, ['song.wav', []]])('%s', (fileName, outputArgs) => {
  test('without its second half has its true duration at once, and is reported', async () => {
    const song = await phone.loadSong(
      writeSong(truncateFile(encodeSong(fileName, outputArgs), 0.5)),
    );

    expect(song.durationSec).toBeCloseTo(DURATION_SEC / 2, 0);
    expect((await phone.engine.checkSong(song)).damage).toEqual({
      gapTimesSec: [],
      isTruncated: true,
    });
  });

  test('is intact whatever follows its audio', async () => {
    const file = encodeSong(fileName, outputArgs);

    for (const [description, trailer] of TRAILERS) {
      const { durationSec, damage } = await loadAndCheckSong(file, trailer);

      expect({ description, durationSec, damage }).toEqual({
        description,
        durationSec: expect.closeTo(DURATION_SEC, 1),
      });
    }
  });
});

test.each(COMPRESSED_ENCODINGS)('random bytes in %s are located', async (fileName, outputArgs) => {
  const file = overwriteSpan(encodeSong(fileName, outputArgs), 0.5, createRandomBytes(2000));

  expect((await loadAndCheckSong(file)).damage).toEqual({
    gapTimesSec: [expect.closeTo(DURATION_SEC / 2, 0)],
    isTruncated: false,
  });
});

test.each(TIMESTAMPED_ENCODINGS)(
  'the audio after a damaged span of %s keeps its time',
  async (fileName, outputArgs) => {
    const file = overwriteSpan(encodeSong(fileName, outputArgs), 0.5, Buffer.alloc(2000));
    await phone.loadSong(writeSong(file));

    const { left } = await exportDrySong(DURATION_SEC);

    const onsetIndex = left.findIndex((sample, index) => index > 3 * SAMPLE_RATE && sample > 0.3);
    expect(onsetIndex / SAMPLE_RATE).toBeCloseTo(ONSET_SEC, 3);
  },
);

test.each(['song.ogg', 'song.opus'])(
  'the sampled waveform of a long %s shows its gap',
  async (fileName) => {
    const outputArgs = ['-ar', '8000', '-compression_level', '0'];
    const path = synthesizeFile(getScratchPath(fileName), 'random(0)/2', 400, outputArgs);
    const file = readFileSync(path);
    const song = await phone.loadSong(
      writeSong(overwriteSpan(file, 0.5, Buffer.alloc(file.length >> 4))),
    );

    const peaks = await phone.engine.getWaveform(song, 100);

    expect([peaks[47], peaks[53], peaks[59]].map(Math.sign)).toEqual([1, 0, 1]);
  },
);

test('the tags between concatenated MP3 files are neither damage nor time', async () => {
  const file = encodeSong('song.mp3');

  const { durationSec, damage } = await loadAndCheckSong(file, ID3V1_TAG, ID3V2_TAG, file);

  expect({ durationSec, damage }).toEqual({ durationSec: expect.closeTo(2 * DURATION_SEC, 0.7) });
});

test('a chained Ogg is intact', async () => {
  const { durationSec, damage } = await loadAndCheckSong(encodeSong('a.ogg'), encodeSong('b.ogg'));

  expect({ durationSec, damage }).toEqual({ durationSec: 2 * DURATION_SEC });
});

test('a chained Ogg that changes its channel count is refused by name', async () => {
  const path = writeSong(encodeSong('stereo.ogg', ['-ac', '2']), encodeSong('mono.ogg'));

  expect(await phone.pickSong(path)).toEqual({
    status: 'unsupported',
    formatName: 'mixed-format Ogg',
  });
});

test.each([
  [0, 'empty'],
  [0.5, 'damaged'],
])('%d of an M4A with its index last is refused as %s', async (keptFraction, cause) => {
  const path = writeSong(truncateFile(encodeSong('song.m4a'), keptFraction));

  expect(await phone.pickSong(path)).toEqual({ status: 'unreadable', cause });
});

test('a refusal leaves the song, its markers and the hold', async () => {
  const song = await phone.loadSong(createToneFile('tone.wav', 440, 30));
  await phone.engine.play();
  await phone.captureOutput(0.5);
  await freezeSource();

  await phone.pickSong(writeSong(encodeSong('song.flac').subarray(0, 30)));

  expect(await phone.engine.openSong(song.uri)).toEqual({ status: 'ok', song });
  expect(await phone.engine.getPlaybackState()).toMatchObject({ source: 'song', playing: true });
  expect(await phone.engine.getMarkers()).toHaveLength(1);
  expect(await phone.engine.getHoldState()).toMatchObject({ frozen: true });
});
