import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';
import { transferIn, viewFloats } from './playerMemory';
import type { SongFormat } from './WasmSongFeed';

/**
 * cpp/player/song/SongConverter.h. It lives as long as its instance. Returns interleaved stereo,
 * valid until the next call into the instance.
 */
export class WasmSongConverter {
  private readonly converter: Pointer;

  constructor(
    private readonly wasm: PlayerWasm,
    private readonly format: SongFormat,
    outputRate: number,
  ) {
    this.converter = wasm.createSongConverter(format.sampleRate, format.channelCount, outputRate);
  }

  process(interleaved: Float32Array): Float32Array {
    const samples = transferIn(this.wasm, interleaved);
    const frameCount = interleaved.length / this.format.channelCount;
    return this.readOutput(this.wasm.songConverterProcess(this.converter, samples, frameCount));
  }

  flush(): Float32Array {
    return this.readOutput(this.wasm.songConverterFlush(this.converter));
  }

  private readOutput(frameCount: number): Float32Array {
    const sampleCount = 2 * frameCount;
    const samples = this.wasm.reserveTransferBuffer(sampleCount * Float32Array.BYTES_PER_ELEMENT);
    this.wasm.songConverterRead(this.converter, samples);
    return viewFloats(this.wasm, samples, sampleCount);
  }
}
