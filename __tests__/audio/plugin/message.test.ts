import fc from 'fast-check';

import { decodeText, formatRequest } from '../../../src/audio/plugin/message';

const anyTexts = fc.array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })));

test('any texts make one line of ASCII fields', () => {
  fc.assert(
    fc.property(anyTexts, (texts) => {
      expect(formatRequest(7, 'write', texts)).toMatch(/^7 write( [\w+/=]*)*$/);
    }),
    { seed: 1 },
  );
});

test('any texts decode from their fields unchanged', () => {
  fc.assert(
    fc.property(anyTexts, (texts) => {
      const fields = formatRequest(7, 'write', texts).split(' ').slice(2);
      expect(fields.map(decodeText)).toEqual(texts);
    }),
    { seed: 1 },
  );
});
