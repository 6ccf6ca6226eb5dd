import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';
import { readFloats, transferIn } from './playerMemory';
import type { SongFormat } from './WasmSongFeed';

/** cpp/player/song/SongConverter.h. It lives as long as its instance. Returns interleaved stereo. */
export class WasmSongConverter {
  private readonly converter: Pointer;

  constructor(
    private readonly wasm: PlayerWasm,
    private readonly format: SongFormat,
    outputRate: number,
  ) {
    this.converter = wasm.createSongConverter(format.sampleRate, format.channelCount, outputRate);
  }

  process(interleaved: Float32Array): Float32Array<ArrayBuffer> {
    const samples = transferIn(this.wasm, interleaved);
    const frameCount = interleaved.length / this.format.channelCount;
    return this.readOutput(this.wasm.songConverterProcess(this.converter, samples, frameCount));
  }

  flush(): Float32Array<ArrayBuffer> {
    return this.readOutput(this.wasm.songConverterFlush(this.converter));
  }

  private readOutput(frameCount: number): Float32Array<ArrayBuffer> {
    const sampleCount = 2 * frameCount;
    const samples = this.wasm.reserveTransferBuffer(sampleCount * Float32Array.BYTES_PER_ELEMENT);
    this.wasm.songConverterRead(this.converter, samples);
    return readFloats(this.wasm, samples, sampleCount);
  }
}
