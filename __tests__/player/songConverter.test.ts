import { WasmSongConverter } from '../../src/audio/web/wasm/WasmSongConverter';
import { createPlayerWasm } from '../../test/player/playerWasm';
import { measureRmsDb, sliceSeconds } from '../../test/signal';

const OUTPUT_RATE = 48000;
const TONE_HZ = 3001;

function generateSine(sampleRate: number) {
  return Float32Array.from({ length: sampleRate }, (_, frame) =>
    Math.sin((2 * Math.PI * TONE_HZ * frame) / sampleRate),
  );
}

/** The left channel of one second of a full-scale sine at `sampleRate`, after conversion. */
function convertSine(sampleRate: number) {
  const format = { sampleRate, channelCount: 1 };
  const converter = new WasmSongConverter(createPlayerWasm(), format, OUTPUT_RATE);
  const interleaved = [...converter.process(generateSine(sampleRate)), ...converter.flush()];
  return Float32Array.from(interleaved.filter((_, index) => index % 2 === 0));
}

describe.each([8000, 44100, 48000, 192000])('a song at %d Hz', (sampleRate) => {
  test('lines up with its input, with an error under −120 dBFS', () => {
    const converted = convertSine(sampleRate);
    const error = generateSine(OUTPUT_RATE).map((expected, frame) => converted[frame] - expected);
    expect(measureRmsDb(sliceSeconds(error, 0.25, 0.75))).toBeLessThan(-120);
  });

  test('keeps its last frames', () => {
    expect(measureRmsDb(sliceSeconds(convertSine(sampleRate), 0.999, 1))).toBeGreaterThan(-6);
  });
});
