import fc from 'fast-check';
import { createFileName, createRecordingName } from '../../../src/audio/player/fileNames';

test.each([
  ['Glåss Bells (氷) 🧊', 'Glåss Bells (氷) 🧊.wav'],
  ['../a\\b:c', '_a_b_c.wav'],
  [' . ', 'Nilas.wav'],
  ['CON', '_CON.wav'],
  ['a\u0000\u202eb\ud800', 'a__b_.wav'],
])('the title %j becomes %j', (title, expected) => {
  expect(createFileName(title, 'wav')).toBe(expected);
});

test('any title gives one visible path component of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const name = createFileName(title, 'wav');
      expect(name).toMatch(/^[^./\\][^/\\]*\.wav$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test('a recording is named after its local start time', () => {
  expect(createRecordingName(new Date(2027, 0, 8, 9, 5, 3), [])).toBe(
    'Nilas 2027-01-08 09.05.03.wav',
  );
});
