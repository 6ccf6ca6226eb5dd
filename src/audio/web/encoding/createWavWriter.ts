import type { FileWriter } from '../files/FileWriter';
import type { PlayerWasm } from '../wasm/playerExports';
import { WasmWavEncoder } from '../wasm/WasmWavEncoder';
import type { AudioWriter } from './AudioWriter';

/** Rewrites the header after every block, so the file is a valid WAV whenever writing stops. */
export function createWavWriter(
  wasm: PlayerWasm,
  file: FileWriter,
  sampleRate: number,
): AudioWriter {
  const encoder = new WasmWavEncoder(wasm);
  const header = encoder.createHeader(sampleRate);
  file.write(header, 0);
  let byteCount = header.length;
  return {
    writeSamples(interleaved) {
      const bytes = encoder.encodeSamples(interleaved);
      file.write(bytes, byteCount);
      byteCount += bytes.length;
      file.write(encoder.finalizeHeader(header, byteCount).header, 0);
    },
    finish() {},
  };
}
