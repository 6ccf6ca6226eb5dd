import type { ByteRange } from '../findChunk';

/** What a decoder must be configured with. Frames with the same object decode in one pass. */
export interface StreamConfig {
  readonly sampleRate: number;
  /** What a demuxer needs before the first frame: a range of the file, or bytes. */
  readonly header: ByteRange | Uint8Array<ArrayBuffer>;
}

export interface FrameAudio {
  readonly config: StreamConfig;
  readonly endSec: number;
  /** The song time of timestamp 0, for a demuxer that reads `config.header` and then this frame. */
  readonly originSec: number;
  /** Audio was lost between the previous frame and this one. */
  readonly followsDamage: boolean;
}

/** An MP3, ADTS or FLAC frame, or an Ogg page. */
export interface Frame {
  readonly byteCount: number;
  /** Absent if the frame holds only metadata, or belongs to another stream. */
  readonly audio?: FrameAudio;
}

export interface FramePosition {
  /** A window on the file. */
  readonly view: DataView;
  /** The file offset of `view`. */
  readonly viewOffset: number;
  /** The offset in `view` at which to parse. */
  readonly offset: number;
  /** The bytes since the end of the previous frame, in which no frame was found. */
  readonly skippedByteCount: number;
}

/** Parses one file of a self-synchronising format, at ascending positions. */
export interface FrameParser {
  /** The file offset of the first frame. */
  readonly dataOffset: number;
  /** The byte count that `parseFrame` needs after its position, unless the file ends first. */
  readonly lookaheadSize: number;
  /** The first byte of every frame. */
  readonly syncByte: number;
  /** Returns `null` if no intact frame starts at `position`. */
  parseFrame(position: FramePosition): Frame | null;
}
