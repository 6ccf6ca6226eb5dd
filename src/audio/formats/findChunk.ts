import { readView, type ByteSource } from './ByteSource';

/** A range of file offsets; `end` is exclusive. */
export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

export interface ChunkHeader {
  readonly tag: string;
  readonly headerSize: number;
  /** Infinity if the chunk runs to the end of its parent. */
  readonly bodySize: number;
  readonly paddingSize?: number;
}

const MIN_HEADER_SIZE = 8;
const MAX_HEADER_SIZE = 16;
/** A run of zeros parses as empty chunks, so a corrupt file would otherwise be read to its end. */
const MAX_CHUNK_COUNT = 1000;

/** The body of the first chunk tagged `tag` in `parent`, clamped to `parent`. */
export async function findChunk(
  source: ByteSource,
  parent: ByteRange,
  tag: string,
  parseHeader: (view: DataView) => ChunkHeader,
): Promise<ByteRange | null> {
  let offset = parent.start;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset + MIN_HEADER_SIZE <= parent.end; index++) {
    const header = parseHeader(await readView(source, offset, MAX_HEADER_SIZE));
    const start = offset + header.headerSize;
    const end = Math.min(start + Math.max(header.bodySize, 0), parent.end);
    if (header.tag === tag) return { start, end };
    offset = end + (header.paddingSize ?? 0);
  }
  return null;
}
