import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';
import { readBytes, transferIn } from './playerMemory';

/** What a decoder produces: interleaved floats, with channels in WAV order. */
export interface SongFormat {
  readonly sampleRate: number;
  readonly channelCount: number;
}

/** cpp/player/song/SongFeed.h. */
export class WasmSongFeed {
  private readonly feed: Pointer;

  constructor(
    private readonly wasm: PlayerWasm,
    private readonly format: SongFormat,
    outputRate: number,
    generation: number,
    startSec: number,
  ) {
    const { sampleRate, channelCount } = format;
    this.feed = wasm.createSongFeed(sampleRate, channelCount, outputRate, generation, startSec);
  }

  write(interleaved: Float32Array): void {
    const frameCount = interleaved.length / this.format.channelCount;
    this.wasm.songFeedWrite(this.feed, transferIn(this.wasm, interleaved), frameCount);
  }

  /** Returns false if the song has no samples. */
  markEnd(): boolean {
    return this.wasm.songFeedMarkEnd(this.feed) !== 0;
  }

  /** A chunk for `WasmPlayer.pushSongChunk`, or `null` if the feed needs more input. */
  readChunk(): Uint8Array<ArrayBuffer> | null {
    const { wasm } = this;
    const byteCount = wasm.getSongChunkByteCount();
    const chunk = wasm.reserveTransferBuffer(byteCount);
    return wasm.songFeedReadChunk(this.feed, chunk) ? readBytes(wasm, chunk, byteCount) : null;
  }

  dispose(): void {
    this.wasm.destroySongFeed(this.feed);
  }
}
