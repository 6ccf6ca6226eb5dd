import fc from 'fast-check';

import { parseRenderArgs } from '../../scripts/render/parseRenderArgs';

test('any --at value gives an event at a valid time, or a usage error', () => {
  const token = fc.constantFrom('1', '.', '-', 'e999', ':', '1:', '=', 'freeze', 'mix=', ' ');
  const property = fc.property(fc.string({ unit: token, maxLength: 5 }), (text) => {
    try {
      const [{ atSec }] = parseRenderArgs(['in.wav', 'out.wav', `--at=${text}`]).events;
      return atSec >= 0 && atSec < Infinity;
    } catch (error) {
      return /^(Invalid|Unknown) /.test(error.message);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
