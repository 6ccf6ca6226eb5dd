import { readView, type ByteSource } from './ByteSource';

/** A range of file offsets; `end` is exclusive. */
export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

/** The part of a chunk's body that its parent holds. */
export interface Chunk extends ByteRange {
  readonly declaredSize: number;
}

export interface ChunkHeader {
  readonly tag: string;
  readonly headerSize: number;
  /** Infinity if the chunk runs to the end of its parent. */
  readonly bodySize: number;
  readonly paddingSize?: number;
}

export type ChunkHeaderParser = (view: DataView) => ChunkHeader;

const MIN_HEADER_SIZE = 8;
const MAX_HEADER_SIZE = 16;
/** A run of zeros parses as empty chunks, so a corrupt file would otherwise be read to its end. */
const MAX_CHUNK_COUNT = 1000;

/** The first chunk tagged `tag` in `parent`. */
export async function findChunk(
  source: ByteSource,
  parent: ByteRange,
  tag: string,
  parseHeader: ChunkHeaderParser,
): Promise<Chunk | null> {
  let offset = parent.start;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset + MIN_HEADER_SIZE <= parent.end; index++) {
    const header = parseHeader(await readView(source, offset, MAX_HEADER_SIZE));
    const start = offset + header.headerSize;
    const end = Math.min(start + Math.max(header.bodySize, 0), parent.end);
    if (header.tag === tag) return { start, end, declaredSize: header.bodySize };
    offset = end + (header.paddingSize ?? 0);
  }
  return null;
}
