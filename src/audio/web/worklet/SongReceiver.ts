import type { WasmPlayer } from '../wasm/WasmPlayer';

/** Moves one stream's chunks from the decoding worker into the player. */
export class SongReceiver {
  private readonly pendingChunks: Uint8Array<ArrayBuffer>[] = [];

  constructor(
    private readonly player: WasmPlayer,
    private readonly port: MessagePort,
  ) {
    port.onmessage = ({ data }: MessageEvent<Uint8Array<ArrayBuffer>>) =>
      this.pendingChunks.push(data);
  }

  pushPendingChunks(): void {
    while (this.pendingChunks.length > 0 && this.player.pushSongChunk(this.pendingChunks[0])) {
      // Left here, the buffers would add up to tens of megabytes and force full garbage collections.
      this.port.postMessage(null, [this.pendingChunks[0].buffer]);
      this.pendingChunks.shift();
    }
  }

  close(): void {
    this.port.close();
  }
}
