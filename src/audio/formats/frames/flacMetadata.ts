import { readView, type ByteSource } from '../ByteSource';
import { skipId3Tags } from '../skipId3Tags';
import { isPlausibleStream } from '../streamLimits';

export interface FlacMetadata {
  /** The signature and the STREAMINFO block, as if no other metadata followed. */
  readonly header: readonly number[];
  /** The file offset of the first frame. */
  readonly dataOffset: number;
  readonly sampleRate: number;
  readonly channelCount: number;
  /** For each channel. It is 0 if the writer could not seek. */
  readonly sampleCount: number;
  readonly maxBlockSize: number;
  readonly maxFrameSize: number;
}

const SIGNATURE_SIZE = 4;
const BLOCK_HEADER_SIZE = 4;
const STREAM_INFO_OFFSET = SIGNATURE_SIZE + BLOCK_HEADER_SIZE;
const STREAM_INFO_SIZE = 34;
const LAST_BLOCK_FLAG = 0x80;
const MAX_BLOCK_COUNT = 1000;
/** For an uncompressed frame of 32-bit samples. */
const MAX_BYTES_PER_SAMPLE = 4;
const MAX_FRAME_OVERHEAD = 18;

async function findDataOffset(source: ByteSource, start: number): Promise<number | null> {
  let offset = start + SIGNATURE_SIZE;
  for (let index = 0; index < MAX_BLOCK_COUNT; index++) {
    const blockHeader = await readView(source, offset, BLOCK_HEADER_SIZE);
    if (blockHeader.byteLength < BLOCK_HEADER_SIZE) break;
    offset += BLOCK_HEADER_SIZE + (blockHeader.getUint32(0) & 0xffffff);
    if (blockHeader.getUint8(0) & LAST_BLOCK_FLAG) return offset;
  }
  return null;
}

/** Returns `null` if the metadata is corrupt or truncated. */
export async function readFlacMetadata(source: ByteSource): Promise<FlacMetadata | null> {
  const start = await skipId3Tags(source);
  const dataOffset = await findDataOffset(source, start);
  const info = await readView(source, start + STREAM_INFO_OFFSET, STREAM_INFO_SIZE);
  if (dataOffset === null || info.byteLength < STREAM_INFO_SIZE) return null;

  const maxBlockSize = info.getUint16(2);
  const sampleRate = info.getUint32(10) >>> 12;
  const channelCount = ((info.getUint8(12) >> 1) & 7) + 1;
  const sampleCount = (info.getUint8(13) & 15) * 2 ** 32 + info.getUint32(14);
  if (!isPlausibleStream(sampleRate, channelCount)) return null;

  const frameSizeLimit = maxBlockSize * channelCount * MAX_BYTES_PER_SAMPLE + MAX_FRAME_OVERHEAD;
  const maxFrameSize = Math.min(info.getUint32(6) & 0xffffff || Infinity, frameSizeLimit);
  const header = Array.from(await source.read(start, STREAM_INFO_OFFSET + STREAM_INFO_SIZE));
  header[SIGNATURE_SIZE] = LAST_BLOCK_FLAG;
  // 0 stands for an unknown minimum frame size. A corrupt one would hide frames from a demuxer.
  header.fill(0, STREAM_INFO_OFFSET + 4, STREAM_INFO_OFFSET + 7);
  return { header, dataOffset, sampleRate, channelCount, sampleCount, maxBlockSize, maxFrameSize };
}
