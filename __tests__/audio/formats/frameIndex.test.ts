import { createFrameIndex } from '../../../src/audio/formats/frames/createFrameIndex';
import { identifyFile } from '../../../src/audio/formats/identifyFile';
import { isTruncated } from '../../../src/audio/formats/isTruncated';
import {
  createRandomBytes,
  ID3V1_TAG,
  ID3V2_TAG,
  overwriteSpan,
  TRAILERS,
  truncateFile,
} from '../../../test/formats/alteredFiles';
import { createMemorySource } from '../../../test/formats/decodeSong';
import { readEncodedFile } from '../../../test/formats/encodedFiles';

const MP3_FILE = readEncodedFile('tone.mp3');
const TIMESTAMPED_NAMES = ['tone.flac', 'tone.ogg', 'tone.opus'];

async function openIndex(...parts) {
  const source = createMemorySource(Buffer.concat(parts));
  return { source, index: await createFrameIndex(source, await identifyFile(source)) };
}

async function scanFile(...parts) {
  const { source, index } = await openIndex(...parts);
  const extent = await index.readExtent();
  return { ...extent, isTruncated: await isTruncated(source, extent) };
}

function createIntactScan(durationSec) {
  return { durationSec: expect.closeTo(durationSec, 0.7), gaps: [], isTruncated: false };
}

describe.each(['tone.mp3', 'tone.aac', ...TIMESTAMPED_NAMES])('%s', (name) => {
  const file = readEncodedFile(name);

  test.each(TRAILERS)('followed by %s is intact', async (_description, trailer) => {
    expect(await scanFile(file, trailer)).toEqual(createIntactScan(2));
  });

  test.each([
    ['zeros', Buffer.alloc(600)],
    ['random bytes', createRandomBytes(600)],
  ])('has one gap, where %s overwrite it', async (_description, span) => {
    const { durationSec: intactSec } = await scanFile(truncateFile(file, 0.7));
    const { gaps } = await scanFile(overwriteSpan(file, 0.7, span));
    expect(gaps).toMatchObject([{ startSec: expect.closeTo(intactSec, 1) }]);
  });
});

describe.each(['tone.mp3', ...TIMESTAMPED_NAMES])('%s is truncated', (name) => {
  const file = readEncodedFile(name);

  test('if its end is missing', async () => {
    expect(await scanFile(truncateFile(file, 0.7))).toMatchObject({ isTruncated: true, gaps: [] });
  });

  test('if its end is zeros', async () => {
    const scan = await scanFile(overwriteSpan(file, 0.7, Buffer.alloc(file.length)));
    expect(scan).toMatchObject({ isTruncated: true, gaps: [] });
  });
});

describe.each(TIMESTAMPED_NAMES)('%s, whose frames have checksums and timestamps,', (name) => {
  const file = readEncodedFile(name);
  const offset = Math.round(0.7 * file.length);

  test('has a gap if one bit is wrong', async () => {
    const damaged = overwriteSpan(file, 0.7, Buffer.of(file[offset] ^ 1));
    expect((await scanFile(damaged)).gaps).toHaveLength(1);
  });

  test('gives its duration without its middle being read', async () => {
    const filler = Buffer.alloc(2 ** 24);
    const { source, index } = await openIndex(
      file.subarray(0, offset),
      filler,
      file.subarray(offset),
    );
    const read = jest.spyOn(source, 'read');
    expect(await index.readLastTimestampSec()).toBeCloseTo(2, 3);
    expect(read).toHaveBeenCalledTimes(2);
  });
});

test.each(['tone.ogg', 'tone.opus'])('a chain of two links of %s is intact', async (name) => {
  const link = readEncodedFile(name);
  expect(await scanFile(link, link)).toEqual(createIntactScan(4));
});

test('the tags between concatenated MP3 files are not a gap', async () => {
  expect(await scanFile(MP3_FILE, ID3V1_TAG, ID3V2_TAG, MP3_FILE)).toEqual(createIntactScan(4));
});

test('one MP3 header with a wrong sample rate is a gap, not a change of format', async () => {
  const file = Buffer.from(MP3_FILE);
  file[file.indexOf('fffb', file.length / 2, 'hex') + 2] ^= 0b100;
  const { index } = await openIndex(file);
  expect((await index.readExtent()).gaps).toHaveLength(1);
  expect(index.hasMixedSampleRates()).toBe(false);
});

test('an Ogg whose last page is corrupt is truncated', async () => {
  const file = overwriteSpan(readEncodedFile('tone.opus'), 0.999, Buffer.from('x'));
  expect(await scanFile(file)).toMatchObject({ isTruncated: true });
});

test('an MP3 that a gap has shortened is not truncated', async () => {
  const scan = await scanFile(overwriteSpan(MP3_FILE, 0.3, Buffer.alloc(3000)));
  expect(scan).toMatchObject({ durationSec: expect.closeTo(1.25, 1), isTruncated: false });
});

test('a long MP3 has a seek point for each 2 s, not for each frame', async () => {
  const frames = MP3_FILE.subarray(MP3_FILE.indexOf('fffb', MP3_FILE.indexOf('Info'), 'hex'));
  const { index } = await openIndex(...Array(50).fill(frames));
  expect((await index.findSegment(99)).seekPoints.length).toBeLessThanOrEqual(52);
});
