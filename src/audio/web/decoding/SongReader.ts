import type { SongFormat } from '../wasm/WasmSongFeed';

/** Decodes one file piece by piece, so that no more than a few blocks are in memory. */
export interface SongReader extends SongFormat {
  readDurationSec(): Promise<number>;
  /** Interleaved samples without gaps, from exactly `startSec` to the end of the song. */
  readBlocks(startSec: number): AsyncGenerator<Float32Array, void>;
  /** Indexes the file in the background, for formats that can only seek by reading through. */
  buildSeekIndex?(): Promise<void>;
  dispose(): void;
}

/** The file is audio in a format that has no decoder here. */
export class UnsupportedFormatError extends Error {
  constructor(readonly formatName: string) {
    super(`No decoder for ${formatName}`);
  }
}
