import fc from 'fast-check';

import { WasmWavEncoder } from '../../src/audio/web/wasm/WasmWavEncoder';
import { mutateBytes } from '../../test/formats/alteredFiles';
import { createPlayerWasm } from '../../test/player/playerWasm';

test('a recording with a mutated header gets a finite duration', () => {
  const encoder = new WasmWavEncoder(createPlayerWasm());
  const headers = mutateBytes(encoder.createHeader(48000));
  const property = fc.property(headers, fc.maxSafeNat(), (header, fileByteCount) => {
    const { durationSec } = encoder.finalizeHeader(header, fileByteCount);
    return durationSec >= 0 && durationSec < Infinity;
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
