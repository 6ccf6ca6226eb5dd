import { startsWithTag } from '../startsWithTag';
import type { Frame, FrameParser, FramePosition, StreamConfig } from './FrameParser';
import { parseMp3InfoFrame } from './mp3LengthHeader';
import {
  hasSameFormat,
  isFrameSequence,
  SYNC_FRAME_COUNT,
  type MpegFrameHeader,
  type MpegHeaderParser,
} from './mpegFrameHeaders';

const MAX_FRAME_SIZE = 8192;
/** Fewer skipped bytes than this cannot have held a frame. */
const MIN_FRAME_SIZE = 8;

interface MpegConfig extends StreamConfig {
  readonly isMono: boolean;
}

function createConfig({ sampleRate, isMono }: MpegFrameHeader): MpegConfig {
  return { sampleRate, isMono, header: new Uint8Array() };
}

/** MP3 and ADTS. Their frames have no timestamps, so the audio after damage moves earlier. */
export class MpegFrameParser implements FrameParser {
  readonly lookaheadSize = SYNC_FRAME_COUNT * MAX_FRAME_SIZE;
  readonly syncByte = 0xff;
  private config: MpegConfig | null = null;
  /** Negative during the encoder's delay. */
  private nextFrameSec = 0;
  private isSkippingTag = false;

  constructor(
    readonly dataOffset: number,
    private readonly parseHeader: MpegHeaderParser,
  ) {}

  parseFrame(position: FramePosition): Frame | null {
    const { view, offset, skippedByteCount } = position;
    const header = this.parseConfirmedHeader(position);
    if (header === null) {
      // Concatenated files have tags between their frames.
      if (skippedByteCount === 0) this.isSkippingTag = startsWithTag(view, offset);
      return null;
    }

    const { byteCount, sampleCount, sampleRate } = header;
    const isFirst = this.config === null;
    const info = isFirst || skippedByteCount > 0 ? parseMp3InfoFrame(view, offset, header) : null;
    if (this.config === null || !hasSameFormat(header, this.config) || info !== null) {
      this.config = createConfig(header);
    }
    if (info !== null) {
      if (isFirst) this.nextFrameSec = -info.delaySampleCount / sampleRate;
      return { byteCount };
    }

    const originSec = this.nextFrameSec;
    this.nextFrameSec += sampleCount / sampleRate;
    const endSec = Math.max(this.nextFrameSec, 0);
    const followsDamage = !isFirst && skippedByteCount >= MIN_FRAME_SIZE && !this.isSkippingTag;
    return { byteCount, audio: { config: this.config, originSec, endSec, followsDamage } };
  }

  /** A header that does not continue the stream counts only if more like it follow. */
  private parseConfirmedHeader(position: FramePosition): MpegFrameHeader | null {
    const { view, offset, skippedByteCount } = position;
    const header = this.parseHeader(view, offset);
    if (header === null || offset + header.byteCount > view.byteLength) return null;
    const continuesStream =
      skippedByteCount === 0 && this.config !== null && hasSameFormat(header, this.config);
    return continuesStream || isFrameSequence(view, offset, this.parseHeader) ? header : null;
  }
}
