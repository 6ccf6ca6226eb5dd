import { identifyFile } from '../../../src/audio/formats/identifyFile';
import { createMemorySource, decodeSong } from '../../../test/formats/decodeSong';
import { readEncodedFile } from '../../../test/formats/encodedFiles';
import {
  createAiffFile,
  createCafFile,
  createCommonChunk,
  createSoundChunk,
  createWavFile,
} from '../../../test/formats/pcmFiles';

const ID3_TAG = Buffer.from('ID3\x04\0\0\0\0\x01\x02'.padEnd(10 + 130, 'x'));
const SAMPLES = Buffer.alloc(34);

function identifyParts(...parts) {
  return identifyFile(createMemorySource(Buffer.concat(parts)));
}

test.each([
  ['tone.mp3', 'mp3'],
  ['tone.m4a', 'mp4'],
  ['tone.flac', 'flac'],
  ['tone.ogg', 'ogg'],
  ['tone.opus', 'ogg'],
])('%s is recognised as %s', async (name, container) => {
  expect(await identifyParts(readEncodedFile(name))).toMatchObject({ container });
});

test('a FLAC is recognised behind ID3 tags', async () => {
  expect(await identifyParts(ID3_TAG, ID3_TAG, readEncodedFile('tone.flac'))).toMatchObject({
    container: 'flac',
  });
});

test('an MP3 is recognised behind zero padding', async () => {
  expect(await identifyParts(ID3_TAG, Buffer.alloc(500), Buffer.from('fffb9000', 'hex'))).toEqual({
    container: 'mp3',
  });
});

test.each([
  ['WMA', Buffer.from('3026b2758e66cf11', 'hex')],
  ['Speex', Buffer.from('OggS'.padEnd(28, '\0') + 'Speex   ')],
  [
    'Compressed AIFC',
    createAiffFile('AIFC', createCommonChunk(1, 16, 'ima4'), createSoundChunk(SAMPLES)),
  ],
  ['Compressed CAF', createCafFile(SAMPLES, { formatId: 'aac ' })],
])('%s is named as unsupported', async (formatName, file) => {
  expect(await identifyParts(file)).toEqual({ container: 'unsupported', formatName });
});

test('the browser names an ADPCM WAV as unsupported', async () => {
  const file = createWavFile(SAMPLES);
  file.writeUInt16LE(0x11, file.indexOf('fmt ') + 8);
  await expect(decodeSong(file)).rejects.toMatchObject({ formatName: 'Compressed WAV' });
});

test('an MP3 is recognised behind junk', async () => {
  expect(await identifyParts(Buffer.from('junk'), readEncodedFile('tone.mp3'))).toEqual({
    container: 'mp3',
  });
});

test('a file without bytes is empty', async () => {
  expect(await identifyParts()).toEqual({ container: 'empty' });
});

test.each([
  ['AIFF', createAiffFile('AIFF', createCommonChunk(17, 16), createSoundChunk(SAMPLES))],
  ['CAF', createCafFile(SAMPLES)],
  ['FLAC', readEncodedFile('tone.flac')],
  ['MP3', Buffer.concat([ID3_TAG, readEncodedFile('tone.mp3')])],
])('%s that is truncated in its header is damaged', async (_format, file) => {
  expect(await identifyParts(file.subarray(0, 30))).toEqual({ container: 'damaged' });
});

test.each(['Plain text', 'caffeine and sugar, please', 'ID3 is a tag format'])(
  'the text %j is unknown',
  async (text) => {
    expect(await identifyParts(Buffer.from(text))).toEqual({ container: 'unknown' });
  },
);
