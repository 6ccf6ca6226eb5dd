import type { Command } from '../../player/protocol';

export const PROCESSOR_NAME = 'nilas-player';

export interface ProcessorOptions {
  readonly module: WebAssembly.Module;
}

/** Songs and recordings use ports that lead to a worker, so they never wait for the main thread. */
export type ProcessorRequest =
  | { readonly type: 'command'; readonly command: Command }
  /** The port delivers song chunks, and gets one reply for each chunk that the player took. */
  | { readonly type: 'receiveSong'; readonly port: MessagePort }
  /** The port gets the hold's bytes. */
  | { readonly type: 'sendHold'; readonly port: MessagePort; readonly holdKind: number }
  /** The port gets `RecordingMessage`s. */
  | { readonly type: 'startRecording'; readonly port: MessagePort }
  | { readonly type: 'stopRecording' };

export type ProcessorEvent =
  | {
      readonly type: 'snapshot';
      readonly status: Float64Array;
      readonly live: Float32Array;
      readonly held: Float32Array;
    }
  | { readonly type: 'failed'; readonly detail: string };

/** Interleaved stereo samples, or `null` after the last of them. */
export type RecordingMessage = Float32Array | null;
