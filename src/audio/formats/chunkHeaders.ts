/** The chunk header of each container, for `findChunk`. */

import { getInt64, getTag } from './ByteSource';
import type { ChunkHeader } from './findChunk';

/** The offsets of the first chunk. */
export const RIFF_HEADER_SIZE = 12;
export const AIFF_HEADER_SIZE = 12;
export const CAF_HEADER_SIZE = 8;

export function parseRiffChunkHeader(view: DataView): ChunkHeader {
  const bodySize = view.getUint32(4, true);
  return { tag: getTag(view, 0), headerSize: 8, bodySize, paddingSize: bodySize % 2 };
}

export function parseAiffChunkHeader(view: DataView): ChunkHeader {
  const tag = getTag(view, 0);
  const size = view.getUint32(4);
  // A writer that was interrupted, or could not seek, leaves the sound chunk's size at 0.
  const bodySize = tag === 'SSND' && size === 0 ? Infinity : size;
  return { tag, headerSize: 8, bodySize, paddingSize: size % 2 };
}

export function parseCafChunkHeader(view: DataView): ChunkHeader {
  const size = getInt64(view, 4);
  return { tag: getTag(view, 0), headerSize: 12, bodySize: size === -1 ? Infinity : size };
}

export function parseMp4BoxHeader(view: DataView): ChunkHeader {
  const tag = getTag(view, 4);
  const size = view.getUint32(0);
  if (size === 1) return { tag, headerSize: 16, bodySize: getInt64(view, 8) - 16 };
  return { tag, headerSize: 8, bodySize: size === 0 ? Infinity : size - 8 };
}
