import { BIN_COUNT } from '../../../constants/engine';
import { STATUS_LENGTH, type Command } from '../../player/protocol';
import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';
import { readBytes, readFloats, transferIn } from './playerMemory';

/** Web Audio's limit for one node. */
const MAX_CHANNEL_COUNT = 32;
/** Web Audio renders 128 frames at a time unless a context asks for another size. */
const MAX_FRAME_COUNT = 1024;
const STEREO_FRAME_BYTE_COUNT = 2 * Float32Array.BYTES_PER_ELEMENT;

/** cpp/player/Player.h. It lives as long as its instance. Returned arrays are copies. */
export class WasmPlayer {
  private readonly player: Pointer;
  private channels: Float32Array[];

  constructor(
    private readonly wasm: PlayerWasm,
    sampleRate: number,
  ) {
    this.player = wasm.createPlayer(sampleRate, MAX_CHANNEL_COUNT, MAX_FRAME_COUNT);
    // The largest transfer, reserved now so that memory never grows during playback.
    this.reserveRecordingBuffer();
    this.channels = this.createChannelViews(0);
  }

  pushCommand(command: Command): boolean {
    return this.wasm.playerPushCommand(this.player, ...command) !== 0;
  }

  pushSongChunk(chunk: Uint8Array): boolean {
    return this.wasm.playerPushSongChunk(this.player, transferIn(this.wasm, chunk)) !== 0;
  }

  /** Returns true if there is a new status and spectrum. Allocates nothing at a steady block size. */
  process(inputs: readonly Float32Array[], left: Float32Array, right: Float32Array): boolean {
    // A detached view has length 0, so this also follows memory growth.
    if (this.channels[0].length !== left.length)
      this.channels = this.createChannelViews(left.length);
    for (let channel = 0; channel < inputs.length; channel++) {
      this.channels[channel].set(inputs[channel]);
    }
    const published = this.wasm.playerProcess(this.player, inputs.length, left.length);
    left.set(this.channels[0]);
    right.set(this.channels[1]);
    return published !== 0;
  }

  readStatus(): Float64Array<ArrayBuffer> {
    const status = this.wasm.playerReadStatus(this.player);
    return new Float64Array(this.wasm.memory.buffer, status, STATUS_LENGTH).slice();
  }

  readSpectrum(): { live: Float32Array<ArrayBuffer>; held: Float32Array<ArrayBuffer> } {
    const { wasm, player } = this;
    return {
      live: readFloats(wasm, wasm.playerReadLiveSpectrum(player), BIN_COUNT),
      held: readFloats(wasm, wasm.playerReadHeldSpectrum(player), BIN_COUNT),
    };
  }

  readHold(kind: number): Uint8Array<ArrayBuffer> {
    const { wasm, player } = this;
    return readBytes(wasm, wasm.playerReadHold(player, kind), wasm.getHoldByteCount());
  }

  startRecording(): void {
    this.wasm.playerStartRecording(this.player);
  }

  stopRecording(): void {
    this.wasm.playerStopRecording(this.player);
  }

  /** All that the tap has buffered, as interleaved stereo. */
  readRecording(): Float32Array<ArrayBuffer> {
    const { wasm, player } = this;
    const samples = this.reserveRecordingBuffer();
    const frameCount = wasm.playerReadRecording(player, samples, wasm.getRecordingCapacity());
    return readFloats(wasm, samples, 2 * frameCount);
  }

  hasRecordingOverflowed(): boolean {
    return this.wasm.playerHasRecordingOverflowed(this.player) !== 0;
  }

  private reserveRecordingBuffer(): Pointer {
    return this.wasm.reserveTransferBuffer(
      this.wasm.getRecordingCapacity() * STEREO_FRAME_BYTE_COUNT,
    );
  }

  private createChannelViews(frameCount: number): Float32Array[] {
    if (frameCount > MAX_FRAME_COUNT) {
      throw new RangeError(`frameCount ${frameCount} exceeds ${MAX_FRAME_COUNT}`);
    }
    const { wasm, player } = this;
    return Array.from(
      { length: MAX_CHANNEL_COUNT },
      (_, channel) =>
        new Float32Array(wasm.memory.buffer, wasm.playerGetChannel(player, channel), frameCount),
    );
  }
}
