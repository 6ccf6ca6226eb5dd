import { getInt64, getTag, readView, type ByteSource } from './ByteSource';
import { createPcmIdentity, UNKNOWN_FILE, type FileIdentity } from './FileIdentity';
import { findChunk, type ChunkHeader } from './findChunk';

const FILE_HEADER_SIZE = 8;
const DESCRIPTION_SIZE = 32;
const EDIT_COUNT_SIZE = 4;
const FLOAT_FLAG = 1;
const LITTLE_ENDIAN_FLAG = 2;

function parseChunkHeader(view: DataView): ChunkHeader {
  const size = getInt64(view, 4);
  return { tag: getTag(view, 0), headerSize: 12, bodySize: size === -1 ? Infinity : size };
}

export async function identifyCaf(source: ByteSource): Promise<FileIdentity> {
  const chunks = { start: FILE_HEADER_SIZE, end: source.byteCount };
  const descriptionChunk = await findChunk(source, chunks, 'desc', parseChunkHeader);
  const dataChunk = await findChunk(source, chunks, 'data', parseChunkHeader);
  if (descriptionChunk === null || dataChunk === null) return UNKNOWN_FILE;

  const description = await readView(source, descriptionChunk.start, DESCRIPTION_SIZE);
  if (getTag(description, 8) !== 'lpcm') {
    return { container: 'unsupported', formatName: 'Compressed CAF' };
  }
  const flags = description.getUint32(12);
  const channelCount = description.getUint32(24);
  const header = {
    sampleRate: description.getFloat64(0),
    channelCount,
    bytesPerSample: description.getUint32(16) / channelCount,
    encoding: flags & FLOAT_FLAG ? ('float' as const) : ('signed' as const),
    littleEndian: (flags & LITTLE_ENDIAN_FLAG) !== 0,
    dataOffset: dataChunk.start + EDIT_COUNT_SIZE,
  };
  return createPcmIdentity('caf', header, dataChunk.end);
}
