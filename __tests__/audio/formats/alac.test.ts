import { createHash } from 'node:crypto';

import { decodeSong } from '../../../test/formats/decodeSong';
import { readEncodedFile } from '../../../test/formats/encodedFiles';

const STEREO_PACKET_SAMPLE_COUNT = 2 * 4096;

// The digests begin the output of `ffmpeg -i FILE -f f32le - | sha256sum`.
test.each([
  ['alac-16bit.m4a', '5be890fefd8596ca'],
  ['alac-24bit.m4a', '8fbbef4c7d6b54e0'],
  ['alac-5.1.m4a', 'f5fb634c317c64f7'],
  ['alac-verbatim-mono.m4a', '5193b72ee876ebd2'],
])('%s decodes bit for bit as in FFmpeg', async (name, expectedDigest) => {
  const samples = await decodeSong(readEncodedFile(name));
  expect(createHash('sha256').update(samples).digest('hex').slice(0, 16)).toBe(expectedDigest);
});

test('a seek starts at the exact frame', async () => {
  const file = readEncodedFile('alac-24bit.m4a');
  expect(await decodeSong(file, 0.1)).toEqual((await decodeSong(file)).slice(2 * 4410));
});

test('a corrupt packet becomes silence and the rest keeps its time', async () => {
  const file = readEncodedFile('alac-16bit.m4a');
  const expected = (await decodeSong(file)).fill(0, 0, STEREO_PACKET_SAMPLE_COUNT);
  file[file.indexOf('mdat') + 4] = 0xff;
  expect(await decodeSong(file)).toEqual(expected);
});
