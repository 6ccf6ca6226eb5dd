import { EXPORT_SAMPLE_RATE } from '../../exportRules';
import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';
import { transferIn, viewFloats, writeMemory } from './playerMemory';
import type { SongFormat } from './WasmSongFeed';

export const RENDER_FORMAT: SongFormat = { sampleRate: EXPORT_SAMPLE_RATE, channelCount: 2 };

/** cpp/player/export/ExportRenderer.h. */
export class WasmExportRenderer {
  private readonly renderer: Pointer;
  private readonly songChannelCount: number;

  /** `hold` comes from `WasmPlayer.readHold`. `songFormat` is `null` for a render without a song. */
  constructor(
    private readonly wasm: PlayerWasm,
    plan: readonly number[],
    hold: Uint8Array,
    songFormat: SongFormat | null,
  ) {
    const { sampleRate, channelCount } = songFormat ?? RENDER_FORMAT;
    const planValues = Float64Array.from(plan);
    const planPointer = transferIn(wasm, planValues, hold.byteLength);
    const holdPointer = planPointer + planValues.byteLength;
    writeMemory(wasm, holdPointer, hold);
    this.renderer = wasm.createExport(
      planPointer,
      plan.length,
      holdPointer,
      sampleRate,
      channelCount,
    );
    this.songChannelCount = channelCount;
  }

  needsSong(): boolean {
    return this.wasm.exportNeedsSong(this.renderer) !== 0;
  }

  writeSong(interleaved: Float32Array): void {
    const frameCount = interleaved.length / this.songChannelCount;
    this.wasm.exportWriteSong(this.renderer, transferIn(this.wasm, interleaved), frameCount);
  }

  endSong(): void {
    this.wasm.exportEndSong(this.renderer);
  }

  /** Interleaved stereo at EXPORT_SAMPLE_RATE, valid until the next call into the instance. */
  renderBlock(): Float32Array {
    const { wasm } = this;
    const sampleCountPointer = wasm.reserveTransferBuffer(Int32Array.BYTES_PER_ELEMENT);
    const samples = wasm.exportRenderBlock(this.renderer, sampleCountPointer);
    const [sampleCount] = new Int32Array(wasm.memory.buffer, sampleCountPointer, 1);
    return viewFloats(wasm, samples, sampleCount);
  }

  isFinished(): boolean {
    return this.wasm.exportIsFinished(this.renderer) !== 0;
  }

  getProgress(): number {
    return this.wasm.exportGetProgress(this.renderer);
  }

  dispose(): void {
    this.wasm.destroyExport(this.renderer);
  }
}
