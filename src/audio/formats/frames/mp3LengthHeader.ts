import { getTag, readView, type ByteSource } from '../ByteSource';
import { skipId3Tags } from '../skipId3Tags';
import { findFirstMp3Frame, MP3_SEARCH_SIZE } from './findFirstMp3Frame';
import { parseMp3Header, type MpegFrameHeader } from './mpegFrameHeaders';

/** The content of a Xing, Info or VBRI frame, which holds no audio. An absent field is 0. */
export interface Mp3InfoFrame {
  readonly frameCount: number;
  readonly byteCount: number;
  /** The samples that the encoder and the decoder put before the song. */
  readonly delaySampleCount: number;
}

export interface Mp3LengthHeader {
  readonly durationSec: number;
  /** The file offset at which the frames end. */
  readonly dataEnd: number;
}

const VBRI_OFFSET = 36;
/** The frame count, byte count, seek table and quality. Each is present if its flag is set. */
const XING_FIELD_SIZES = [4, 4, 100, 4];
const LAME_DELAY_OFFSET = 21;
const DECODER_DELAY_SAMPLE_COUNT = 529;

/** A small frame omits its last fields. */
function getField(frame: DataView, offset: number): number {
  return offset + 4 <= frame.byteLength ? frame.getUint32(offset) : 0;
}

/** The size of the frame's header and side information. */
function getXingOffset({ sampleCount, isMono }: MpegFrameHeader): number {
  if (sampleCount === 1152) return isMono ? 21 : 36;
  return isMono ? 13 : 21;
}

function parseXingFields(frame: DataView, start: number): Mp3InfoFrame {
  const flags = getField(frame, start + 4);
  let offset = start + 8;
  const [frameCount, byteCount] = XING_FIELD_SIZES.map((size, index) => {
    if ((flags & (1 << index)) === 0) return 0;
    offset += size;
    return getField(frame, offset - size);
  });
  const hasDelay = /^(LAME|Lavf|Lavc)$/.test(getTag(frame, offset));
  const encoderDelay = getField(frame, offset + LAME_DELAY_OFFSET) >>> 20;
  const delaySampleCount = hasDelay ? encoderDelay + DECODER_DELAY_SAMPLE_COUNT : 0;
  return { frameCount, byteCount, delaySampleCount };
}

/** Returns `null` for a frame of audio. The frame at `offset` must lie wholly in `view`. */
export function parseMp3InfoFrame(
  view: DataView,
  offset: number,
  header: MpegFrameHeader,
): Mp3InfoFrame | null {
  const frame = new DataView(view.buffer, view.byteOffset + offset, header.byteCount);
  const xingOffset = getXingOffset(header);
  if (/^(Xing|Info)$/.test(getTag(frame, xingOffset))) return parseXingFields(frame, xingOffset);
  if (getTag(frame, VBRI_OFFSET) !== 'VBRI') return null;
  return {
    byteCount: getField(frame, VBRI_OFFSET + 10),
    frameCount: getField(frame, VBRI_OFFSET + 14),
    delaySampleCount: 0,
  };
}

/** Without such a header, the length of an MP3 is known only by counting its frames. */
export async function readMp3LengthHeader(source: ByteSource): Promise<Mp3LengthHeader | null> {
  const viewOffset = await skipId3Tags(source);
  const view = await readView(source, viewOffset, MP3_SEARCH_SIZE);
  const offset = findFirstMp3Frame(view);
  if (offset === null) return null;
  const header = parseMp3Header(view, offset);
  const info = header && parseMp3InfoFrame(view, offset, header);
  if (!header || !info?.frameCount) return null;
  return {
    durationSec: (info.frameCount * header.sampleCount - info.delaySampleCount) / header.sampleRate,
    dataEnd: viewOffset + offset + info.byteCount,
  };
}
