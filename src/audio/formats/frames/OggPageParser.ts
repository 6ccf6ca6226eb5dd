import { getTag } from '../ByteSource';
import type { Frame, FrameAudio, FrameParser, FramePosition, StreamConfig } from './FrameParser';
import { isOggPageIntact, MAX_OGG_PAGE_SIZE, parseOggPage, type OggPage } from './oggPage';

interface OggCodec {
  readonly sampleRate: number;
  readonly preSkipSec: number;
  readonly headerPacketCount: number;
}

/** The audio stream of one link. A chained file has several links in a row. */
interface Link {
  readonly codec: OggCodec;
  readonly serialNumber: number;
  readonly startOffset: number;
  packetCount: number;
  nextSequenceNumber: number;
  /** `null` until the header packets have ended. */
  config: StreamConfig | null;
  /** `null` until the first page of audio. */
  originSec: number | null;
}

const MIN_IDENTIFICATION_SIZE = 19;
const OPUS_SAMPLE_RATE = 48000;
/** Opus's limit, which is above Vorbis's. */
const MAX_PACKET_SAMPLE_COUNT = 5760;

function parseCodec(view: DataView, start: number, page: OggPage): OggCodec | null {
  if (page.byteCount - page.headerSize < MIN_IDENTIFICATION_SIZE) return null;
  const body = start + page.headerSize;
  if (getTag(view, body, 8) === 'OpusHead') {
    const preSkipSec = view.getUint16(body + 10, true) / OPUS_SAMPLE_RATE;
    return { sampleRate: OPUS_SAMPLE_RATE, preSkipSec, headerPacketCount: 2 };
  }
  const sampleRate = view.getUint32(body + 12, true);
  const isVorbis = getTag(view, body, 7) === '\x01vorbis' && sampleRate > 0;
  return isVorbis ? { sampleRate, preSkipSec: 0, headerPacketCount: 3 } : null;
}

/** Vorbis and Opus. Of several streams in one link, it follows the first. */
export class OggPageParser implements FrameParser {
  readonly lookaheadSize = MAX_OGG_PAGE_SIZE;
  readonly syncByte = 'O'.charCodeAt(0);
  private link: Link | null = null;
  private endSec = 0;
  private hasLostPage = false;

  constructor(readonly dataOffset: number) {}

  parseFrame(position: FramePosition): Frame | null {
    const { view, viewOffset, offset, skippedByteCount } = position;
    const page = parseOggPage(view, offset);
    if (page === null || !isOggPageIntact(view, offset, page)) return null;
    const { byteCount } = page;
    if (page.beginsStream && this.link?.config !== null) this.startLink(position, page);
    const { link } = this;
    if (link?.serialNumber !== page.serialNumber) return { byteCount };

    // In a recorded broadcast, the first page of audio does not follow the headers in sequence.
    const joinsBroadcast = link.originSec === null && skippedByteCount === 0;
    if (page.sequenceNumber !== link.nextSequenceNumber && !joinsBroadcast) this.hasLostPage = true;
    link.nextSequenceNumber = page.sequenceNumber + 1;
    if (link.config !== null) return { byteCount, audio: this.parseAudio(link, link.config, page) };

    link.packetCount += page.packetCount;
    if (link.packetCount >= link.codec.headerPacketCount && !this.hasLostPage) {
      const header = { start: link.startOffset, end: viewOffset + offset + byteCount };
      link.config = { sampleRate: link.codec.sampleRate, header };
    }
    return { byteCount };
  }

  private startLink({ view, viewOffset, offset }: FramePosition, page: OggPage): void {
    const codec = parseCodec(view, offset, page);
    if (codec === null) return;
    this.hasLostPage = false;
    this.link = {
      codec,
      serialNumber: page.serialNumber,
      startOffset: viewOffset + offset,
      packetCount: 0,
      nextSequenceNumber: page.sequenceNumber,
      config: null,
      originSec: null,
    };
  }

  private parseAudio(link: Link, config: StreamConfig, page: OggPage): FrameAudio | undefined {
    const followsDamage = this.hasLostPage;
    if (followsDamage && page.continuesPacket) return undefined;
    this.hasLostPage = false;

    const timestampSec = page.granulePosition / config.sampleRate - link.codec.preSkipSec;
    if (link.originSec === null) {
      const startsLate = page.granulePosition > page.packetCount * MAX_PACKET_SAMPLE_COUNT;
      link.originSec = startsLate && !followsDamage ? this.endSec - timestampSec : this.endSec;
    }
    this.endSec = Math.max(this.endSec, link.originSec + timestampSec);
    return { config, originSec: link.originSec, endSec: this.endSec, followsDamage };
  }
}
