import type { DecodedExtent } from '../../formats/DecodedExtent';
import type { SongFormat } from '../wasm/WasmSongFeed';

/** Decodes one file piece by piece, so that no more than a few blocks are in memory. */
export interface SongReader extends SongFormat {
  /** Quick for a file of any size. Damage may make the true duration shorter. */
  readDurationSec(): Promise<number>;
  /** Reads as much of the file as it takes to find all damage that can be detected. */
  readExtent(): Promise<DecodedExtent>;
  /** Interleaved samples from exactly `startSec` to the end of the song. Gaps are silent. */
  readBlocks(startSec: number): AsyncGenerator<Float32Array, void>;
  /** Indexes the file in the background, for formats that can only seek by reading through. */
  buildSeekIndex?(): Promise<void>;
  dispose(): void;
}

/** The file is an intact container, such as a silent film. */
export class NoAudioTrackError extends Error {}

/** The file is audio in a format that has no decoder here. */
export class UnsupportedFormatError extends Error {
  constructor(readonly formatName: string) {
    super(`No decoder for ${formatName}`);
  }
}
