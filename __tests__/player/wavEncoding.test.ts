import fc from 'fast-check';
import { WaveFile } from 'wavefile';
import { WasmWavEncoder, WAV_HEADER_SIZE } from '../../src/audio/web/wasm/WasmWavEncoder';
import { createPlayerWasm } from '../../test/player/playerWasm';

const FULL_SCALE = 2 ** 23;
const encoder = new WasmWavEncoder(createPlayerWasm());

function encodeAndParse(samples: number[], lostByteCount = 0) {
  const data = encoder.encodeSamples(Float32Array.from(samples)).slice();
  const keptData = data.subarray(0, data.length - lostByteCount);
  const { header } = encoder.finalizeHeader(
    encoder.createHeader(44100),
    WAV_HEADER_SIZE + keptData.length,
  );
  return new WaveFile(Buffer.concat([header, keptData]));
}

function decodeSamples(file: WaveFile) {
  return [...file.getSamples(true)];
}

test('declares stereo 24-bit PCM at the given rate', () => {
  expect(encodeAndParse([0, 0]).fmt).toMatchObject({
    audioFormat: 1,
    numChannels: 2,
    sampleRate: 44100,
    byteRate: 264_600,
    bitsPerSample: 24,
  });
});

test('samples survive within half a step', () => {
  const sample = fc.float({ min: -0.5, max: 0.5, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(sample, sample), { minLength: 1 }), (frames) => {
      const decoded = decodeSamples(encodeAndParse(frames.flat()));
      return frames
        .flat()
        .every((value, index) => Math.abs(value * FULL_SCALE - decoded[index]) <= 0.5);
    }),
    { seed: 1 },
  );
});

test('clamps at full scale instead of wrapping', () => {
  expect(decodeSamples(encodeAndParse([1, -1, 2, NaN]))).toEqual([
    FULL_SCALE - 1,
    -FULL_SCALE,
    FULL_SCALE - 1,
    0,
  ]);
});

test('a file cut in the middle of a frame keeps its whole frames', () => {
  expect(decodeSamples(encodeAndParse([0.5, -0.5, 0.25, 0.25], 2))).toEqual([
    FULL_SCALE / 2,
    -FULL_SCALE / 2,
  ]);
});

test('a file cut inside its header has no duration', () => {
  expect(encoder.finalizeHeader(encoder.createHeader(48000).subarray(0, 10), 10).durationSec).toBe(
    0,
  );
});

test('a file past 4 GB becomes RF64', () => {
  const dataByteCount = 5 * 3600 * 48000 * 6;
  const finalized = encoder.finalizeHeader(
    encoder.createHeader(48000),
    WAV_HEADER_SIZE + dataByteCount,
  );
  const header = Buffer.from(finalized.header);
  expect([header.toString('ascii', 0, 4), header.toString('ascii', 12, 16)]).toEqual([
    'RF64',
    'ds64',
  ]);
  expect(Number(header.readBigUInt64LE(28))).toBe(dataByteCount);
  expect(finalized.durationSec).toBe(5 * 3600);
});
