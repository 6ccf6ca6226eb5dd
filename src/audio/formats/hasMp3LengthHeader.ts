import { getTag, readView, type ByteSource } from './ByteSource';
import { skipId3Tags } from './skipId3Tags';

/** The frame header, the longest side information and the tag that follows it. */
const SEARCH_LENGTH = 40;

/** Without such a header, the length of a variable-bitrate MP3 is known only by counting frames. */
export async function hasMp3LengthHeader(source: ByteSource): Promise<boolean> {
  const firstFrame = await readView(source, await skipId3Tags(source), SEARCH_LENGTH);
  return /Xing|Info|VBRI/.test(getTag(firstFrame, 0, SEARCH_LENGTH));
}
