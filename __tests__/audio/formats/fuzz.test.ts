import fc from 'fast-check';

import { readAlacConfig } from '../../../src/audio/formats/alac/AlacConfig';
import { decodeAlacPacket } from '../../../src/audio/formats/alac/decodeAlacPacket';
import { identifyFile } from '../../../src/audio/formats/identifyFile';
import { createMemorySource } from '../../../test/formats/decodeSong';
import { readEncodedFile } from '../../../test/formats/encodedFiles';
import {
  createAiffFile,
  createCafFile,
  createCommonChunk,
  createSoundChunk,
} from '../../../test/formats/pcmFiles';

const RUNS = { seed: 1, numRuns: 2000 };
const SAMPLES = Buffer.alloc(24, 1);
const ALAC_FILE = readEncodedFile('alac-5.1.m4a');
const MOOV_OFFSET = ALAC_FILE.indexOf('moov') - 4;

/** Copies of `original` with a few bytes replaced, half of them truncated too. */
function mutateBytes(original) {
  const offset = fc.nat(original.length - 1);
  const edits = fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 6 });
  return fc
    .tuple(edits, fc.oneof(offset, fc.constant(original.length)))
    .map(([changes, length]) => {
      const bytes = Uint8Array.from(original);
      changes.forEach(([index, value]) => bytes.fill(value, index, index + 1));
      return bytes.subarray(0, length);
    });
}

test.each([
  ['AIFC', createAiffFile('AIFC', createCommonChunk(8, 24, 'NONE'), createSoundChunk(SAMPLES))],
  ['CAF', createCafFile(SAMPLES)],
])('the samples of a mutated %s are never placed outside the file', (_name, file) =>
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
