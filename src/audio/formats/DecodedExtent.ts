/** A damaged span. In an MP3, whose frames have no timestamps, it may have no length. */
export interface Gap {
  readonly startSec: number;
  readonly endSec: number;
}

/** What a decoder finds by reading a whole file. */
export interface DecodedExtent {
  /** The end of the last audio that can be decoded. */
  readonly durationSec: number;
  /** In ascending order. Audio follows each. */
  readonly gaps: readonly Gap[];
}
