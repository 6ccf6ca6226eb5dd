import type { WasmPlayer } from '../wasm/WasmPlayer';

/** Moves one stream's chunks from the decoding worker into the player. */
export class SongReceiver {
  private readonly pendingChunks: Uint8Array[] = [];

  constructor(
    private readonly player: WasmPlayer,
    private readonly port: MessagePort,
  ) {
    port.onmessage = ({ data }: MessageEvent<Uint8Array>) => this.pendingChunks.push(data);
  }

  pushPendingChunks(): void {
    while (this.pendingChunks.length > 0 && this.player.pushSongChunk(this.pendingChunks[0])) {
      this.pendingChunks.shift();
      this.port.postMessage(null);
    }
  }

  close(): void {
    this.port.close();
  }
}
