import { getTag } from '../ByteSource';
import type { Frame, FrameParser, FramePosition, StreamConfig } from './FrameParser';
import { parseMp3InfoFrame } from './mp3LengthHeader';
import {
  isFrameSequence,
  SYNC_FRAME_COUNT,
  type MpegFrameHeader,
  type MpegHeaderParser,
} from './mpegFrameHeaders';

const MAX_FRAME_SIZE = 8192;
/** Fewer skipped bytes than this cannot have held a frame. */
const MIN_FRAME_SIZE = 8;
/** Concatenated files have tags between their frames. */
const TAG_PATTERN = /^(ID3|TAG|APET|LYRI)/;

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

  parseFrame({ view, offset, skippedByteCount }: FramePosition): Frame | null {
    const isInSync = skippedByteCount === 0;
    if (!isInSync && !isFrameSequence(view, offset, this.parseHeader)) return null;
    const header = this.parseHeader(view, offset);
    if (header === null || offset + header.byteCount > view.byteLength) {
      this.isSkippingTag = TAG_PATTERN.test(getTag(view, offset));
      return null;
    }

    const { byteCount, sampleCount, sampleRate } = header;
    const isFirst = this.config === null;
    const info = isFirst || !isInSync ? parseMp3InfoFrame(view, offset, header) : null;
    if (info !== null) {
      if (isFirst) this.nextFrameSec = -info.delaySampleCount / sampleRate;
      this.config = createConfig(header);
      return { byteCount };
    }

    const originSec = this.nextFrameSec;
    this.nextFrameSec += sampleCount / sampleRate;
    const followsDamage = !isFirst && skippedByteCount >= MIN_FRAME_SIZE && !this.isSkippingTag;
    if (this.config?.sampleRate !== sampleRate || this.config.isMono !== header.isMono) {
      this.config = createConfig(header);
    }
    const endSec = Math.max(this.nextFrameSec, 0);
    return { byteCount, audio: { config: this.config, originSec, endSec, followsDamage } };
  }
}
