import fc from 'fast-check';

import { readAlacConfig } from '../../../src/audio/formats/alac/AlacConfig';
import { decodeAlacPacket } from '../../../src/audio/formats/alac/decodeAlacPacket';
import { createFrameIndex } from '../../../src/audio/formats/frames/createFrameIndex';
import { identifyFile } from '../../../src/audio/formats/identifyFile';
import { isTruncated } from '../../../src/audio/formats/isTruncated';
import { ID3V1_TAG, mutateBytes } from '../../../test/formats/alteredFiles';
import { createMemorySource } from '../../../test/formats/decodeSong';
import { readEncodedFile } from '../../../test/formats/encodedFiles';
import {
  createAiffFile,
  createCafFile,
  createCommonChunk,
  createSoundChunk,
  createWavFile,
} from '../../../test/formats/pcmFiles';

const RUNS = { seed: 1, numRuns: 2000 };
const WHOLE_FILE_RUNS = { seed: 1, numRuns: 200 };
const SAMPLES = Buffer.alloc(24, 1);
const ALAC_FILE = readEncodedFile('alac-5.1.m4a');
const MOOV_OFFSET = ALAC_FILE.indexOf('moov') - 4;

const PCM_FILES = [
  ['AIFC', createAiffFile('AIFC', createCommonChunk(8, 24, 'NONE'), createSoundChunk(SAMPLES))],
  ['CAF', createCafFile(SAMPLES)],
  ['WAV', createWavFile(SAMPLES, { dataSize: 0 })],
  ['RF64', createWavFile(SAMPLES, { dataSize: 0, isRf64: true })],
];
const ENCODED_FILES = ['mp3', 'aac', 'flac', 'ogg', 'opus'].map((extension) => [
  extension,
  Buffer.concat([readEncodedFile(`tone.${extension}`), ID3V1_TAG]),
]);

test.each(PCM_FILES)(
  'the samples of a mutated %s are never placed outside the file',
  (_name, file) =>
    fc.assert(
      fc.asyncProperty(mutateBytes(file), async (bytes) => {
        const { pcm } = await identifyFile(createMemorySource(bytes));
        if (pcm === undefined) return true;
        const dataSize = pcm.frameCount * pcm.channelCount * pcm.bytesPerSample;
        return dataSize > 0 && pcm.dataOffset + dataSize <= bytes.length;
      }),
      RUNS,
    ),
);

test.each([...PCM_FILES, ...ENCODED_FILES, ['MP4', ALAC_FILE]])(
  'the truncation check of a mutated %s never rejects',
  (_name, file) =>
    fc.assert(
      fc.asyncProperty(mutateBytes(file), async (bytes) => {
        const result = await isTruncated(createMemorySource(bytes), { durationSec: 1, gaps: [] });
        return typeof result === 'boolean';
      }),
      WHOLE_FILE_RUNS,
    ),
);

test.each(ENCODED_FILES)('the gaps of a mutated %s lie within its duration', (_name, file) =>
  fc.assert(
    fc.asyncProperty(mutateBytes(file), async (bytes) => {
      const source = createMemorySource(bytes);
      const identity = await identifyFile(source);
      fc.pre(['mp3', 'adts', 'flac', 'ogg'].includes(identity.container));
      const { durationSec, gaps } = await (await createFrameIndex(source, identity)).readExtent();
      return (
        Number.isFinite(durationSec) &&
        gaps.every(({ startSec, endSec }) => startSec <= endSec && endSec <= durationSec)
      );
    }),
    WHOLE_FILE_RUNS,
  ),
);

test('mutated MP4 boxes give a bounded ALAC configuration or a RangeError', () =>
  fc.assert(
    fc.asyncProperty(mutateBytes(ALAC_FILE.subarray(MOOV_OFFSET)), (bytes) =>
      readAlacConfig(createMemorySource(bytes)).then(
        ({ framesPerPacket, channelCount }) => framesPerPacket * channelCount <= 8 * 65536,
        (error) => error instanceof RangeError,
      ),
    ),
    RUNS,
  ));

test('a mutated ALAC packet gives at most one packet of samples or a RangeError', async () => {
  const config = await readAlacConfig(createMemorySource(ALAC_FILE));
  const packet = ALAC_FILE.subarray(ALAC_FILE.indexOf('mdat') + 4, MOOV_OFFSET);
  fc.assert(
    fc.property(mutateBytes(packet), (bytes) => {
      try {
        return (
          decodeAlacPacket(bytes, config).length <= config.framesPerPacket * config.channelCount
        );
      } catch (error) {
        return error instanceof RangeError;
      }
    }),
    RUNS,
  );
});
