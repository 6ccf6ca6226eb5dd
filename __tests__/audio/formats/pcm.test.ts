import { decodeSong } from '../../../test/formats/decodeSong';
import {
  createAiffChunk,
  createAiffFile,
  createCafFile,
  createCommonChunk,
  createSoundChunk,
} from '../../../test/formats/pcmFiles';

/** Every hexadecimal string below encodes these two samples. */
const SAMPLES = [0.5, -0.25];
const BIG_ENDIAN_16 = Buffer.from('4000e000', 'hex');
const COMMON_CHUNK = createCommonChunk(2, 16);
const SOUND_CHUNK = createSoundChunk(BIG_ENDIAN_16);

async function expectSamples(file, expected = SAMPLES) {
  expect([...(await decodeSong(file))]).toEqual(expected);
}

test.each([
  ['NONE', 8, '40e0'],
  ['NONE', 12, '4000e000'],
  ['twos', 16, '4000e000'],
  ['sowt', 16, '004000e0'],
  ['raw ', 8, 'c060'],
  ['in24', 24, '400000e00000'],
  ['42ni', 24, '0000400000e0'],
  ['in32', 32, '40000000e0000000'],
  ['FL32', 32, '3f000000be800000'],
  ['fl64', 64, '3fe0000000000000bfd0000000000000'],
])('AIFC "%s" with %d bits decodes', (compression, bitDepth, hex) => {
  const soundChunk = createSoundChunk(Buffer.from(hex, 'hex'));
  return expectSamples(
    createAiffFile('AIFC', createCommonChunk(2, bitDepth, compression), soundChunk),
  );
});

test.each([
  ['an odd-sized chunk', [createAiffChunk('NAME', Buffer.from('odd')), COMMON_CHUNK, SOUND_CHUNK]],
  ['its sound before its header', [SOUND_CHUNK, COMMON_CHUNK]],
  ['an offset before its samples', [COMMON_CHUNK, createSoundChunk(BIG_ENDIAN_16, 6)]],
  [
    'tags after its samples',
    [COMMON_CHUNK, SOUND_CHUNK, createAiffChunk('ID3 ', Buffer.from('tags'))],
  ],
  [
    'sizes that were never written',
    [createCommonChunk(0, 16), Buffer.from(SOUND_CHUNK).fill(0, 4, 8)],
  ],
])('an AIFF with %s decodes', (_description, chunks) =>
  expectSamples(createAiffFile('AIFF', ...chunks)),
);

test('a truncated AIFF gives its whole frames', () =>
  expectSamples(createAiffFile('AIFF', COMMON_CHUNK, SOUND_CHUNK).subarray(0, -1), [0.5]));

test.each([
  ['big-endian integers', { flags: 0 }, '4000e000'],
  ['little-endian integers', { flags: 2 }, '004000e0'],
  ['little-endian floats', { flags: 3, bytesPerSample: 4 }, '0000003f000080be'],
])('a CAF of %s decodes', (_description, format, hex) =>
  expectSamples(createCafFile(Buffer.from(hex, 'hex'), format)),
);

test('a seek starts at the exact frame and crosses blocks without a gap', async () => {
  const ramp = Int16Array.from({ length: 300_000 }, (_, frame) => frame);
  const samples = await decodeSong(createCafFile(new Uint8Array(ramp.buffer), { flags: 2 }), 0.5);
  const expected = Float32Array.from(ramp.subarray(24_000), (sample) => sample / 2 ** 15);
  expect(Buffer.from(samples.buffer).equals(Buffer.from(expected.buffer))).toBe(true);
});
