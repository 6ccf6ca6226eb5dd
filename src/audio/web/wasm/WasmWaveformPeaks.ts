import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';
import { readFloats, transferIn } from './playerMemory';

/** cpp/player/song/WaveformPeaks.h. */
export class WasmWaveformPeaks {
  private readonly waveform: Pointer;

  constructor(
    private readonly wasm: PlayerWasm,
    private readonly barCount: number,
    songFrameCount: number,
    private readonly channelCount: number,
  ) {
    this.waveform = wasm.createWaveform(barCount, songFrameCount, channelCount);
  }

  write(startFrame: number, interleaved: Float32Array): void {
    const samples = transferIn(this.wasm, interleaved);
    const frameCount = interleaved.length / this.channelCount;
    this.wasm.waveformWrite(this.waveform, startFrame, samples, frameCount);
  }

  getPeaks(): Float32Array<ArrayBuffer> {
    return readFloats(this.wasm, this.wasm.waveformGetPeaks(this.waveform), this.barCount);
  }

  dispose(): void {
    this.wasm.destroyWaveform(this.waveform);
  }
}
