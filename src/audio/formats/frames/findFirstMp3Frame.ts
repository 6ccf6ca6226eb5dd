import { isFrameSequence, parseMp3Header } from './mpegFrameHeaders';

/** Covers the padding or junk that some taggers leave before the first frame, and a few frames. */
export const MP3_SEARCH_SIZE = 8192;

export function findFirstMp3Frame(view: DataView): number | null {
  for (let offset = 0; offset < view.byteLength; offset++) {
    if (isFrameSequence(view, offset, parseMp3Header)) return offset;
  }
  return null;
}
