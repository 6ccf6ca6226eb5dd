import { getTag, readView, type ByteSource } from './ByteSource';
import { findWavChunk, RIFF_HEADER_SIZE } from './chunkHeaders';
import type { Chunk } from './findChunk';

export interface WavFormat {
  /** For an extensible file, that of its subformat. */
  readonly formatTag: number;
  readonly channelCount: number;
  readonly sampleRate: number;
  readonly bytesPerFrame: number;
}

const FORMAT_CHUNK_SIZE = 26;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const DS64_CHUNK_SIZE = 24;

/** Rejects with a RangeError if the chunk is cut short. */
export async function readWavFormat(source: ByteSource): Promise<WavFormat | null> {
  const chunk = await findWavChunk(source, 'fmt ');
  if (chunk === null) return null;
  const view = await readView(source, chunk.start, FORMAT_CHUNK_SIZE);
  const formatTag = view.getUint16(0, true);
  return {
    formatTag: formatTag === EXTENSIBLE_FORMAT_TAG ? view.getUint16(24, true) : formatTag,
    channelCount: view.getUint16(2, true),
    sampleRate: view.getUint32(4, true),
    bytesPerFrame: view.getUint16(12, true),
  };
}

export async function findWavData(source: ByteSource): Promise<Chunk | null> {
  const data = await findWavChunk(source, 'data');
  // RF64 declares the size in its first chunk.
  const ds64 = await readView(source, RIFF_HEADER_SIZE, DS64_CHUNK_SIZE);
  if (data === null || getTag(ds64, 0) !== 'ds64' || ds64.byteLength < DS64_CHUNK_SIZE) return data;
  return { ...data, declaredSize: ds64.getInt32(20, true) * 2 ** 32 + ds64.getUint32(16, true) };
}
