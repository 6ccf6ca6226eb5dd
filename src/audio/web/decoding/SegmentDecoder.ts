import { BlobSource, Input, OGG, type InputFormat } from 'mediabunny';

import type { FrameIndex, SeekPoint, Segment } from '../../formats/frames/FrameIndex';
import { CorruptPacketError, getBlockEndSec, type DecodedBlock } from './BlockDecoder';
import { createWebCodecsDecoder } from './createWebCodecsDecoder';

/** Covers the frames that a decoder needs before a seek's target, such as MP3's bit reservoir. */
const PREROLL_SEC = 1;
/** The index stays further ahead of the decoded audio than the demuxer does. */
const READ_AHEAD_SEC = 10;

interface Excerpt {
  readonly seekPoint: SeekPoint;
  /** False if the segment's end was not indexed yet, so `input` runs to the end of the file. */
  readonly isBounded: boolean;
  readonly input: Input;
}

/** Decodes an indexed file by handing Mediabunny each segment as a file of its own. */
export class SegmentDecoder {
  private excerpt: Excerpt | null = null;

  constructor(
    private readonly file: Blob,
    private readonly format: InputFormat,
    private readonly index: FrameIndex,
  ) {}

  /** A `BlockDecoder`. Each call ends the use of the previous call's result. */
  async *decodeBlocks(startSec: number): AsyncGenerator<DecodedBlock, void> {
    let segment = await this.index.findSegment(startSec);
    while (segment !== undefined) {
      const excerpt = this.openExcerpt(segment, startSec);
      try {
        yield* this.decodeSegment(segment, excerpt, startSec);
      } catch (error) {
        // The demuxer reads ahead, and may have met what follows the segment.
        const hasOverrun = !excerpt.isBounded && this.index.isComplete(segment);
        throw hasOverrun ? new CorruptPacketError(error) : error;
      }
      segment = await this.index.findSegment(segment.endSec);
    }
  }

  dispose(): void {
    this.excerpt?.input.dispose();
  }

  private async *decodeSegment(
    segment: Segment,
    { input, seekPoint: { originSec } }: Excerpt,
    startSec: number,
  ): AsyncGenerator<DecodedBlock, void> {
    const track = await input.getPrimaryAudioTrack();
    if (track === null) throw new Error('The segment has no audio track');
    let isDiscontinuous = true;
    for await (const block of createWebCodecsDecoder(track)(startSec - originSec)) {
      await this.index.extendTo(originSec + getBlockEndSec(block) + READ_AHEAD_SEC);
      const blockStartSec = originSec + block.startSec;
      const remainingFrameCount = Math.round((segment.endSec - blockStartSec) * block.sampleRate);
      const frameCount = Math.min(block.frameCount, remainingFrameCount);
      if (frameCount <= 0) return;
      const samples = block.samples.subarray(0, frameCount * block.channelCount);
      yield { ...block, startSec: blockStartSec, frameCount, samples, isDiscontinuous };
      isDiscontinuous = false;
    }
  }

  private findSeekPoint({ seekPoints }: Segment, timeSec: number): SeekPoint {
    // Mediabunny bisects an Ogg itself, and would parse its tags again for each excerpt.
    if (this.format === OGG) return seekPoints[0];
    return seekPoints.findLast(({ endSec }) => endSec <= timeSec - PREROLL_SEC) ?? seekPoints[0];
  }

  private openExcerpt(segment: Segment, timeSec: number): Excerpt {
    const seekPoint = this.findSeekPoint(segment, timeSec);
    const isBounded = this.index.isComplete(segment);
    if (this.excerpt?.seekPoint !== seekPoint || this.excerpt.isBounded !== isBounded) {
      this.dispose();
      const { header } = segment.config;
      const blob = new Blob([
        header instanceof Uint8Array ? header : this.file.slice(header.start, header.end),
        this.file.slice(seekPoint.offset, isBounded ? segment.endOffset : this.file.size),
      ]);
      // A stream would read megabytes ahead for each of a waveform's hundreds of excerpts.
      const source = new BlobSource(blob, { useStreamReader: false });
      const input = new Input({ source, formats: [this.format] });
      this.excerpt = { seekPoint, isBounded, input };
    }
    return this.excerpt;
  }
}
