import type { SongFormat } from '../wasm/WasmSongFeed';

export interface DecodedBlock extends SongFormat {
  /** Negative for an encoder's priming samples. */
  readonly startSec: number;
  readonly frameCount: number;
  readonly samples: Float32Array;
  /** The decoder was restarted, so this block need not begin where the previous one ended. */
  readonly isDiscontinuous?: boolean;
}

export interface DecodeOptions {
  /** Lets `samples` be empty, which spares a scan the garbage of a whole song. */
  readonly omitsSamples?: boolean;
}

/** Begins with the block that contains `startSec`, or the next. May throw `CorruptPacketError`. */
export type BlockDecoder = (
  startSec: number,
  options?: DecodeOptions,
) => AsyncGenerator<DecodedBlock, void>;

export class CorruptPacketError extends Error {
  constructor(cause: unknown) {
    super('A packet cannot be decoded', { cause });
  }
}

export function getBlockEndSec(block: DecodedBlock): number {
  return block.startSec + block.frameCount / block.sampleRate;
}
