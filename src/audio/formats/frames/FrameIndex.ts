import pLimit from 'p-limit';

import { getBytes, readView, type ByteSource } from '../ByteSource';
import type { DecodedExtent } from '../DecodedExtent';
import type { FrameAudio, FrameParser, StreamConfig } from './FrameParser';

/** A frame at which a demuxer can start. */
export interface SeekPoint extends Pick<FrameAudio, 'originSec' | 'endSec'> {
  readonly offset: number;
}

/** Intact frames that a demuxer can read in one pass. The last segment grows with the index. */
export interface Segment {
  readonly config: StreamConfig;
  readonly followsDamage: boolean;
  /** The first is the segment's first frame. */
  readonly seekPoints: SeekPoint[];
  endOffset: number;
  endSec: number;
}

const WINDOW_SIZE = 2 ** 20;
const SEEK_POINT_INTERVAL_SEC = 2;

/**
 * Divides a file into segments, reading only as far as it is asked to. A demuxer stops at damage or
 * at the end of an Ogg link, and keeps an object for every frame before the one that it seeks.
 */
export class FrameIndex {
  private readonly segments: Segment[] = [];
  private readonly enqueue = pLimit(1);
  private offset: number;
  private frameEndOffset: number;

  constructor(
    private readonly source: ByteSource,
    private readonly parser: FrameParser,
  ) {
    this.offset = parser.dataOffset;
    this.frameEndOffset = parser.dataOffset;
  }

  /** Indexes past `timeSec`, or to the end of the file. */
  async extendTo(timeSec: number): Promise<void> {
    while (!this.isFinished() && (this.segments.at(-1)?.endSec ?? -Infinity) <= timeSec) {
      await this.enqueue(() => this.indexWindow());
    }
  }

  /** The first segment that ends after `timeSec`. */
  async findSegment(timeSec: number): Promise<Segment | undefined> {
    await this.extendTo(timeSec);
    return this.segments.find(({ endSec }) => endSec > timeSec);
  }

  /** Ends all indexing, as if the file ended here. */
  stop(): void {
    this.offset = this.source.byteCount;
  }

  isComplete(segment: Segment): boolean {
    return this.isFinished() || segment !== this.segments.at(-1);
  }

  hasMixedSampleRates(): boolean {
    return new Set(this.segments.map(({ config }) => config.sampleRate)).size > 1;
  }

  /** Indexes the whole file. */
  async readExtent(): Promise<DecodedExtent> {
    await this.extendTo(Infinity);
    const { segments } = this;
    const gaps = segments.flatMap(({ followsDamage, seekPoints }, index) =>
      followsDamage
        ? { startSec: segments[index - 1]?.endSec ?? 0, endSec: seekPoints[0].endSec }
        : [],
    );
    return { durationSec: segments.at(-1)?.endSec ?? 0, gaps };
  }

  /**
   * Reads only the start and the end of a file whose frames have timestamps, which leaves the index
   * unusable. Returns `null` if the end does not continue the first stream.
   */
  async readLastTimestampSec(): Promise<number | null> {
    const first = await this.findSegment(0);
    const segmentCount = this.segments.length;
    this.offset = Math.max(this.offset, this.source.byteCount - WINDOW_SIZE);
    const { durationSec } = await this.readExtent();
    const tail = this.segments.slice(segmentCount);
    return tail.length === 1 && tail[0].config === first?.config ? durationSec : null;
  }

  private isFinished(): boolean {
    return this.offset >= this.source.byteCount;
  }

  private async indexWindow(): Promise<void> {
    const viewOffset = this.offset;
    const view = await readView(this.source, viewOffset, WINDOW_SIZE + this.parser.lookaheadSize);
    const windowEnd = Math.min(viewOffset + WINDOW_SIZE, this.source.byteCount);
    while (this.offset < windowEnd) {
      const offset = this.offset - viewOffset;
      const skippedByteCount = this.offset - this.frameEndOffset;
      const frame = this.parser.parseFrame({ view, viewOffset, offset, skippedByteCount });
      if (frame === null) {
        const syncOffset = getBytes(view).indexOf(this.parser.syncByte, offset + 1);
        this.offset = syncOffset === -1 ? windowEnd : viewOffset + syncOffset;
        continue;
      }
      this.frameEndOffset = this.offset + frame.byteCount;
      if (frame.audio) this.addFrame(frame.audio, skippedByteCount === 0);
      this.offset = this.frameEndOffset;
    }
  }

  private addFrame(audio: FrameAudio, isContiguous: boolean): void {
    const { config, followsDamage, originSec, endSec } = audio;
    let segment = this.segments.at(-1);
    if (segment?.config !== config || followsDamage || !isContiguous) {
      segment = { config, followsDamage, seekPoints: [], endOffset: 0, endSec };
      this.segments.push(segment);
    }
    if (endSec >= (segment.seekPoints.at(-1)?.endSec ?? -Infinity) + SEEK_POINT_INTERVAL_SEC) {
      segment.seekPoints.push({ offset: this.offset, originSec, endSec });
    }
    segment.endOffset = this.frameEndOffset;
    segment.endSec = endSec;
  }
}
