import { createCrcTable, updateCrc } from './crc';
import { MAX_FLAC_HEADER_SIZE, parseFlacFrameHeader } from './flacFrameHeader';
import type { FlacMetadata } from './flacMetadata';
import type { Frame, FrameParser, FramePosition, StreamConfig } from './FrameParser';

const CRC_16_TABLE = createCrcTable(0x8005, 16);

export class FlacFrameParser implements FrameParser {
  readonly dataOffset: number;
  readonly lookaheadSize: number;
  private readonly config: StreamConfig;
  /** Not 0 in an excerpt that was cut without encoding it again. */
  private originSampleIndex = 0;
  private nextSampleIndex = 0;

  constructor(private readonly metadata: FlacMetadata) {
    this.dataOffset = metadata.dataOffset;
    this.lookaheadSize = metadata.maxFrameSize + MAX_FLAC_HEADER_SIZE;
    this.config = { sampleRate: metadata.sampleRate, header: Uint8Array.from(metadata.header) };
  }

  parseFrame({ view, viewOffset, offset }: FramePosition): Frame | null {
    const header = parseFlacFrameHeader(view, offset, this.metadata.maxBlockSize);
    if (header === null || header.firstSampleIndex < this.nextSampleIndex) return null;
    const { firstSampleIndex, blockSize } = header;
    const { sampleCount, maxFrameSize } = this.metadata;
    const mayBeLast =
      sampleCount > 0
        ? firstSampleIndex + blockSize === sampleCount
        : offset + maxFrameSize > view.byteLength;
    const end = this.findFrameEnd(view, offset, mayBeLast);
    if (end === null) return null;

    const isFirst = viewOffset + offset === this.dataOffset;
    if (isFirst) this.originSampleIndex = firstSampleIndex;
    const followsDamage = !isFirst && firstSampleIndex > this.nextSampleIndex;
    this.nextSampleIndex = firstSampleIndex + blockSize;
    return {
      byteCount: end - offset,
      audio: {
        config: this.config,
        originSec: this.getTimeSec(firstSampleIndex),
        endSec: this.getTimeSec(this.nextSampleIndex),
        followsDamage,
      },
    };
  }

  private getTimeSec(sampleIndex: number): number {
    return (sampleIndex - this.originSampleIndex) / this.metadata.sampleRate;
  }

  /**
   * A frame does not declare its size. It ends where its checksum is correct and a header follows,
   * except for the last one, which anything may follow.
   */
  private findFrameEnd(view: DataView, start: number, mayBeLast: boolean): number | null {
    const limit = Math.min(start + this.metadata.maxFrameSize, view.byteLength);
    let lastCandidate: number | null = null;
    let crc = 0;
    for (let end = start + 1; end <= limit; end++) {
      const previousCrc = crc;
      crc = updateCrc(CRC_16_TABLE, crc, view.getUint8(end - 1));
      if (crc !== 0) continue;
      if (end === view.byteLength) return end;
      if (parseFlacFrameHeader(view, end, this.metadata.maxBlockSize) !== null) return end;
      // The checksum stays correct through any zeros that follow the frame.
      if (previousCrc !== 0) lastCandidate = end;
    }
    return mayBeLast ? lastCandidate : null;
  }
}
