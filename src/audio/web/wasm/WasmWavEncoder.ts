import type { PlayerWasm } from './playerExports';
import { readBytes, transferIn } from './playerMemory';

export const WAV_HEADER_SIZE = 80;
const BYTES_PER_SAMPLE = 3;

export interface FinalizedWav {
  readonly header: Uint8Array<ArrayBuffer>;
  readonly durationSec: number;
}

/** cpp/player/export/WavEncoding.h. */
export class WasmWavEncoder {
  constructor(private readonly wasm: PlayerWasm) {}

  createHeader(sampleRate: number): Uint8Array<ArrayBuffer> {
    const header = this.wasm.reserveTransferBuffer(WAV_HEADER_SIZE);
    this.wasm.wavCreateHeader(header, sampleRate);
    return readBytes(this.wasm, header, WAV_HEADER_SIZE);
  }

  /** The result is valid until the next call into the instance. */
  encodeSamples(interleaved: Float32Array): Uint8Array {
    const byteCount = interleaved.length * BYTES_PER_SAMPLE;
    const samples = transferIn(this.wasm, interleaved, byteCount);
    const bytes = samples + interleaved.byteLength;
    this.wasm.wavEncodeSamples(samples, interleaved.length, bytes);
    return new Uint8Array(this.wasm.memory.buffer, bytes, byteCount);
  }

  /** `header` is the first WAV_HEADER_SIZE bytes of the file, which may have been cut short. */
  finalizeHeader(header: Uint8Array, fileByteCount: number): FinalizedWav {
    const pointer = transferIn(this.wasm, header, WAV_HEADER_SIZE);
    const durationSec = this.wasm.wavFinalizeHeader(pointer, fileByteCount);
    return { header: readBytes(this.wasm, pointer, WAV_HEADER_SIZE), durationSec };
  }
}
