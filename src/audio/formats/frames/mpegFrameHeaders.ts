export interface MpegFrameHeader {
  readonly byteCount: number;
  readonly sampleCount: number;
  readonly sampleRate: number;
  readonly isMono: boolean;
}

/** Returns `null` if no header starts at `offset`. */
export type MpegHeaderParser = (view: DataView, offset: number) => MpegFrameHeader | null;

const MP3_HEADER_SIZE = 4;
const MPEG_1_VERSION = 3;
/** By the version field: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const MP3_SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const MPEG_1_BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

const ADTS_HEADER_SIZE = 7;
const ADTS_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

/** A single header also occurs by chance, about once in 20 kB of a picture. */
export const SYNC_FRAME_COUNT = 3;

export function parseMp3Header(view: DataView, offset: number): MpegFrameHeader | null {
  if (offset + MP3_HEADER_SIZE > view.byteLength) return null;
  const isLayer3 = (view.getUint16(offset) & 0xffe6) === 0xffe2;
  if (!isLayer3) return null;

  const fields = view.getUint32(offset);
  const version = (fields >> 19) & 3;
  const isMpeg1 = version === MPEG_1_VERSION;
  const bitrateKbps = (isMpeg1 ? MPEG_1_BITRATES_KBPS : MPEG_2_BITRATES_KBPS)[(fields >> 12) & 15];
  const sampleRate = MP3_SAMPLE_RATES[version][(fields >> 10) & 3];
  if (!bitrateKbps || !sampleRate) return null;

  const sampleCount = isMpeg1 ? 1152 : 576;
  const paddingSize = (fields >> 9) & 1;
  const byteCount = Math.floor((sampleCount * bitrateKbps * 125) / sampleRate) + paddingSize;
  return { byteCount, sampleCount, sampleRate, isMono: ((fields >> 6) & 3) === 3 };
}

export function parseAdtsHeader(view: DataView, offset: number): MpegFrameHeader | null {
  if (offset + ADTS_HEADER_SIZE > view.byteLength) return null;
  if ((view.getUint16(offset) & 0xfff6) !== 0xfff0) return null;

  const fields = view.getUint32(offset + 2);
  const sampleRate = ADTS_SAMPLE_RATES[(fields >> 26) & 15];
  const byteCount = (fields >> 5) & 0x1fff;
  if (!sampleRate || byteCount <= ADTS_HEADER_SIZE) return null;
  const sampleCount = 1024 * ((view.getUint8(offset + 6) & 3) + 1);
  return { byteCount, sampleCount, sampleRate, isMono: ((fields >> 22) & 7) === 1 };
}

type MpegFormat = Pick<MpegFrameHeader, 'sampleRate' | 'isMono'>;

export function hasSameFormat(first: MpegFormat, second: MpegFormat): boolean {
  return first.sampleRate === second.sampleRate && first.isMono === second.isMono;
}

/** Whether SYNC_FRAME_COUNT consecutive frames of one format start at `start`. */
export function isFrameSequence(
  view: DataView,
  start: number,
  parseHeader: MpegHeaderParser,
): boolean {
  const first = parseHeader(view, start);
  if (first === null) return false;
  let offset = start + first.byteCount;
  for (let index = 1; index < SYNC_FRAME_COUNT; index++) {
    const header = parseHeader(view, offset);
    if (header === null || !hasSameFormat(header, first)) return false;
    offset += header.byteCount;
  }
  return true;
}
