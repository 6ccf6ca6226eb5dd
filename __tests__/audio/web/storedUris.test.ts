import fc from 'fast-check';

import { createStoredUri, parseStoredUri } from '../../../src/audio/web/files/storedFiles';

const anyName = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

test('a stored URI keeps any file name', () => {
  fc.assert(
    fc.property(anyName, (fileName) => {
      const parsed = parseStoredUri(createStoredUri('songs', fileName));
      expect(parsed).toMatchObject({ area: 'songs', fileName });
    }),
    { seed: 1 },
  );
});

test('a URI with a further path segment is refused', () => {
  fc.assert(
    fc.property(anyName, anyName, (fileName, segment) => {
      const uri = `${createStoredUri('songs', fileName)}/${segment}`;
      expect(() => parseStoredUri(uri)).toThrow('Not the URI of a stored file');
    }),
    { seed: 1 },
  );
});
