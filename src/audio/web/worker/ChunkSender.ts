/** Chunks sent that the player has not yet taken. Its own queue holds seconds more. */
const MAX_PENDING_CHUNK_COUNT = 16;

/** Sends one stream's chunks to the worklet, no faster than the player takes them. */
export class ChunkSender {
  private pendingCount = 0;
  private closed = false;
  private resumeSending?: () => void;

  constructor(private readonly port: MessagePort) {
    port.onmessage = () => {
      this.pendingCount -= 1;
      this.resumeSending?.();
    };
  }

  isClosed(): boolean {
    return this.closed;
  }

  /** Resolves when there is room for another chunk, or the sender is closed. */
  async sendChunk(chunk: Uint8Array<ArrayBuffer>): Promise<void> {
    if (this.closed) return;
    this.port.postMessage(chunk, [chunk.buffer]);
    this.pendingCount += 1;
    if (this.pendingCount < MAX_PENDING_CHUNK_COUNT) return;
    await new Promise<void>((resolve) => {
      this.resumeSending = resolve;
    });
  }

  close(): void {
    this.closed = true;
    this.port.close();
    this.resumeSending?.();
  }
}
