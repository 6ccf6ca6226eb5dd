import fc from 'fast-check';
import { fileURLToPath } from 'node:url';

import { convertPathToUri, convertUriToPath } from '../../../src/audio/native/fileUris';
import { createSongUri, parseSongUri } from '../../../src/audio/native/songUris';

const anyName = fc.string({ unit: 'binary' });
const anyPath = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
  .map((name) => `/cache/a${name.replaceAll('/', '')}.wav`);

test('a song URI keeps any file name', () => {
  fc.assert(
    fc.property(fc.uuid(), anyName, (directoryName, name) => {
      expect(parseSongUri(createSongUri({ directoryName, name }))).toEqual({ directoryName, name });
    }),
    { seed: 1 },
  );
});

test('no text parses to a directory outside the document directory', () => {
  const part = fc.oneof(fc.uuid(), anyName, fc.constantFrom('/', '..', '\n'));
  fc.assert(
    fc.property(fc.array(part, { maxLength: 4 }), (parts) => {
      expect(parseSongUri(`nilas-song:${parts.join('')}`)?.directoryName ?? '').not.toMatch(/[./]/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['nilas-song:../song.wav', 'nilas-song:recordings/a.wav', 'file:///song.wav', ''])(
  '"%s" is not a song URI',
  (uri) => {
    expect(parseSongUri(uri)).toBeNull();
  },
);

test.each([
  ['a standard URL parser', fileURLToPath],
  ['convertUriToPath', convertUriToPath],
])('%s reads any path back from its file URI', (_name, parseUri) => {
  fc.assert(
    fc.property(anyPath, (path) => {
      expect(parseUri(convertPathToUri(path))).toBe(path);
    }),
    { seed: 1 },
  );
});
