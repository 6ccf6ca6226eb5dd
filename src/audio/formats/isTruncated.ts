import { getBytes, readView, type ByteSource } from './ByteSource';
import { findAiffChunk, findCafChunk, findMp4Box } from './chunkHeaders';
import type { DecodedExtent } from './DecodedExtent';
import type { Chunk } from './findChunk';
import type { FlacMetadata } from './frames/flacMetadata';
import { readMp3LengthHeader } from './frames/mp3LengthHeader';
import { isOggPageIntact, MAX_OGG_PAGE_SIZE, parseOggPage, type OggPage } from './frames/oggPage';
import { identifyFile } from './identifyFile';
import { startsWithTag } from './startsWithTag';
import { findWavData } from './wavChunks';

/** Decoders differ in how much of the encoder's delay and padding they drop. */
const MP3_TOLERANCE_SEC = 0.3;
const FLAC_TOLERANCE_SEC = 0.001;

/** A writer that cannot seek declares a size near the limit of a signed or an unsigned integer. */
function isPlaceholderSize(size: number): boolean {
  const isNear = (limit: number): boolean => Math.abs(size - limit) <= 2 ** 25;
  return size === Infinity || isNear(2 ** 31) || isNear(2 ** 32);
}

function isChunkTruncated(chunk: Chunk | null): boolean {
  if (chunk === null || isPlaceholderSize(chunk.declaredSize)) return false;
  // Some writers count a padding byte that they do not write.
  return chunk.declaredSize > chunk.end - chunk.start + 1;
}

function isFlacTruncated(metadata: FlacMetadata, extent: DecodedExtent): boolean {
  return metadata.sampleCount / metadata.sampleRate > extent.durationSec + FLAC_TOLERANCE_SEC;
}

async function isMp3Truncated(source: ByteSource, extent: DecodedExtent): Promise<boolean> {
  const header = await readMp3LengthHeader(source);
  if (header === null || header.durationSec <= extent.durationSec + MP3_TOLERANCE_SEC) return false;
  // Gaps shorten an MP3 too.
  return extent.gaps.length === 0 || header.dataEnd > source.byteCount;
}

/** Ogg declares no length, and some recorders never mark their last page. */
async function isOggTruncated(source: ByteSource): Promise<boolean> {
  const tailOffset = Math.max(source.byteCount - MAX_OGG_PAGE_SIZE, 0);
  const tail = await readView(source, tailOffset, MAX_OGG_PAGE_SIZE);
  let page: OggPage | null = null;
  let offset = tail.byteLength;
  while (page === null && offset > 0) page = parseOggPage(tail, --offset);

  // An interrupted download may leave zeros up to the full size.
  if (page === null) return getBytes(tail).every((byte) => byte === 0);
  const pageEnd = offset + page.byteCount;
  const isLast = page.endsStream || pageEnd === tail.byteLength || startsWithTag(tail, pageEnd);
  return !isLast || !isOggPageIntact(tail, offset, page);
}

/** Whether a playable file declares more audio than `extent`, which is what its decoder found. */
export async function isTruncated(source: ByteSource, extent: DecodedExtent): Promise<boolean> {
  const identity = await identifyFile(source);
  switch (identity.container) {
    case 'wav':
      return isChunkTruncated(await findWavData(source));
    case 'aiff':
      return isChunkTruncated(await findAiffChunk(source, 'SSND'));
    case 'caf':
      return isChunkTruncated(await findCafChunk(source, 'data'));
    case 'mp4':
      return isChunkTruncated(await findMp4Box(source, 'mdat'));
    case 'flac':
      return isFlacTruncated(identity.flac, extent);
    case 'mp3':
      return isMp3Truncated(source, extent);
    case 'ogg':
      return isOggTruncated(source);
    default:
      return false;
  }
}
