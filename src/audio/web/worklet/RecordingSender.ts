import type { WasmPlayer } from '../wasm/WasmPlayer';
import type { RecordingMessage } from './messages';

/** About 85 ms: the most that closing the app can lose, and far less than the tap can buffer. */
const BATCH_FRAME_COUNT = 4096;

/** Moves one recording from the player's tap to the worker that writes it. */
export class RecordingSender {
  private unsentFrameCount = 0;

  constructor(
    private readonly player: WasmPlayer,
    private readonly port: MessagePort,
  ) {
    player.startRecording();
  }

  handleRenderedFrames(frameCount: number): void {
    this.unsentFrameCount += frameCount;
    if (this.unsentFrameCount >= BATCH_FRAME_COUNT) this.sendSamples();
  }

  stop(): void {
    this.player.stopRecording();
    this.sendSamples();
    this.port.postMessage(null satisfies RecordingMessage);
  }

  private sendSamples(): void {
    const samples = this.player.readRecording();
    this.port.postMessage(samples satisfies RecordingMessage, [samples.buffer]);
    this.unsentFrameCount = 0;
  }
}
