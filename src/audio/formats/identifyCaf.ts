import { getTag, readView, type ByteSource } from './ByteSource';
import { findCafChunk } from './chunkHeaders';
import { createPcmIdentity, DAMAGED_FILE, type FileIdentity } from './FileIdentity';

const DESCRIPTION_SIZE = 32;
const EDIT_COUNT_SIZE = 4;
const FLOAT_FLAG = 1;
const LITTLE_ENDIAN_FLAG = 2;

export async function identifyCaf(source: ByteSource): Promise<FileIdentity> {
  const descriptionChunk = await findCafChunk(source, 'desc');
  const dataChunk = await findCafChunk(source, 'data');
  if (descriptionChunk === null || dataChunk === null) return DAMAGED_FILE;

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
