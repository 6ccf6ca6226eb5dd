import { isTruncated } from '../../../src/audio/formats/isTruncated';
import { ID3V1_TAG, truncateFile } from '../../../test/formats/alteredFiles';
import { createMemorySource, decodeSong } from '../../../test/formats/decodeSong';
import { readEncodedFile } from '../../../test/formats/encodedFiles';
import {
  createAiffFile,
  createCafFile,
  createCommonChunk,
  createSoundChunk,
  createWavFile,
} from '../../../test/formats/pcmFiles';

const SAMPLES = Buffer.alloc(1000, 1);

function checkFile(bytes) {
  return isTruncated(createMemorySource(bytes), { durationSec: 1, gaps: [] });
}

describe.each([
  ['WAV', createWavFile(SAMPLES)],
  ['RF64', createWavFile(SAMPLES, { isRf64: true })],
  ['AIFF', createAiffFile('AIFF', createCommonChunk(500, 16), createSoundChunk(SAMPLES))],
  ['M4A', readEncodedFile('tone.m4a')],
])('%s', (_format, file) => {
  test('is whole with a tag appended', async () => {
    expect(await checkFile(Buffer.concat([file, ID3V1_TAG]))).toBe(false);
  });

  test('is truncated without its second half', async () => {
    expect(await checkFile(truncateFile(file, 0.5))).toBe(true);
  });
});

describe.each([
  ['a WAV from FFmpeg', createWavFile(SAMPLES, { dataSize: 0xffffffff })],
  ['a WAV from SoX', createWavFile(SAMPLES, { dataSize: 0x7ffff000 })],
  ['a WAV from an interrupted recorder', createWavFile(SAMPLES, { dataSize: 0 })],
  ['an RF64 from FFmpeg', createWavFile(SAMPLES, { dataSize: 0, isRf64: true })],
  ['a CAF', createCafFile(SAMPLES)],
])('%s with an unknown length', (_description, file) => {
  test('is not truncated', async () => {
    expect(await checkFile(file)).toBe(false);
  });

  test('decodes to its end', async () => {
    expect(await decodeSong(file)).toHaveLength(500);
  });
});
