/** The chunk header of each container, and the search among its top-level chunks. */

import { getInt64, getTag, type ByteSource } from './ByteSource';
import { findChunk, type Chunk, type ChunkHeader, type ChunkHeaderParser } from './findChunk';

/** The offsets of the first chunk. */
export const RIFF_HEADER_SIZE = 12;
const AIFF_HEADER_SIZE = 12;
const CAF_HEADER_SIZE = 8;

function parseRiffChunkHeader(view: DataView): ChunkHeader {
  const bodySize = view.getUint32(4, true);
  return { tag: getTag(view, 0), headerSize: 8, bodySize, paddingSize: bodySize % 2 };
}

function parseAiffChunkHeader(view: DataView): ChunkHeader {
  const tag = getTag(view, 0);
  const size = view.getUint32(4);
  // A writer that was interrupted, or could not seek, leaves the sound chunk's size at 0.
  const bodySize = tag === 'SSND' && size === 0 ? Infinity : size;
  return { tag, headerSize: 8, bodySize, paddingSize: size % 2 };
}

function parseCafChunkHeader(view: DataView): ChunkHeader {
  const size = getInt64(view, 4);
  return { tag: getTag(view, 0), headerSize: 12, bodySize: size === -1 ? Infinity : size };
}

export function parseMp4BoxHeader(view: DataView): ChunkHeader {
  const tag = getTag(view, 4);
  const size = view.getUint32(0);
  if (size === 1) return { tag, headerSize: 16, bodySize: getInt64(view, 8) - 16 };
  return { tag, headerSize: 8, bodySize: size === 0 ? Infinity : size - 8 };
}

function createChunkFinder(start: number, parseHeader: ChunkHeaderParser) {
  return (source: ByteSource, tag: string): Promise<Chunk | null> =>
    findChunk(source, { start, end: source.byteCount }, tag, parseHeader);
}

export const findWavChunk = createChunkFinder(RIFF_HEADER_SIZE, parseRiffChunkHeader);
export const findAiffChunk = createChunkFinder(AIFF_HEADER_SIZE, parseAiffChunkHeader);
export const findCafChunk = createChunkFinder(CAF_HEADER_SIZE, parseCafChunkHeader);
export const findMp4Box = createChunkFinder(0, parseMp4BoxHeader);
