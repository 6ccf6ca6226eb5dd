import { getBytes } from '../ByteSource';
import { createCrcUpdater } from './crc';
import { MAX_FLAC_HEADER_SIZE, parseFlacFrameHeader } from './flacFrameHeader';
import type { FlacMetadata } from './flacMetadata';
import type { Frame, FrameParser, FramePosition, StreamConfig } from './FrameParser';

const updateCrc16 = createCrcUpdater(0x8005, 16);

/** Anything may follow the last frame, so only its checksum shows where it ends. */
function findLastFrameEnd(view: DataView, start: number, limit: number): number | null {
  let frameEnd: number | null = null;
  let crc = 0;
  for (let end = start + 1; end <= limit; end++) {
    crc = updateCrc16(crc, view, end - 1, end);
    if (crc === 0) frameEnd = end;
  }
  return frameEnd;
}

export class FlacFrameParser implements FrameParser {
  readonly dataOffset: number;
  readonly lookaheadSize: number;
  readonly syncByte = 0xff;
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
    const limit = Math.min(offset + maxFrameSize, view.byteLength);
    const end =
      this.findFrameEnd(view, offset, limit) ??
      (mayBeLast ? findLastFrameEnd(view, offset, limit) : null);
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

  /** A frame does not declare its size. It ends in a correct checksum, before a header or EOF. */
  private findFrameEnd(view: DataView, start: number, limit: number): number | null {
    const bytes = getBytes(view).subarray(0, limit + 1);
    let end = bytes.indexOf(this.syncByte, start + 1);
    for (; end !== -1; end = bytes.indexOf(this.syncByte, end + 1)) {
      const isHeader = parseFlacFrameHeader(view, end, this.metadata.maxBlockSize) !== null;
      if (isHeader && updateCrc16(0, view, start, end) === 0) return end;
    }
    return limit === view.byteLength && updateCrc16(0, view, start, limit) === 0 ? limit : null;
  }
}
