import type { SongFormat } from '../wasm/WasmSongFeed';

export interface TimedBlock {
  /** Negative for an encoder's priming samples. */
  readonly startSec: number;
  readonly samples: Float32Array;
}

export interface TrackDecoder extends SongFormat {
  /** Begins with the block that contains `startSec`. Corrupt packets become silence. */
  decodeBlocks(startSec: number): AsyncGenerator<TimedBlock, void>;
}
