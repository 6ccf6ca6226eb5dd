import { getTag, readView, type ByteSource } from './ByteSource';
import { findChunk, type ChunkHeader } from './findChunk';

const RIFF_HEADER_SIZE = 12;
/** Integer, float, A-law, µ-law and extensible. */
const UNCOMPRESSED_FORMAT_TAGS = [1, 3, 6, 7, 0xfffe];

function parseChunkHeader(view: DataView): ChunkHeader {
  const bodySize = view.getUint32(4, true);
  return { tag: getTag(view, 0), headerSize: 8, bodySize, paddingSize: bodySize % 2 };
}

/** True for ADPCM, GSM or MP3 in a WAV. Rejects with a RangeError if the header is cut short. */
export async function isCompressedWav(source: ByteSource): Promise<boolean> {
  const chunks = { start: RIFF_HEADER_SIZE, end: source.byteCount };
  const formatChunk = await findChunk(source, chunks, 'fmt ', parseChunkHeader);
  if (formatChunk === null) return false;
  const formatTag = (await readView(source, formatChunk.start, 2)).getUint16(0, true);
  return !UNCOMPRESSED_FORMAT_TAGS.includes(formatTag);
}
