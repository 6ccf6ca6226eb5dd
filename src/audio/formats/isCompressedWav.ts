import type { ByteSource } from './ByteSource';
import { isPlausibleStream } from './streamLimits';
import { readWavFormat } from './wavChunks';

/** Integer, float, A-law and µ-law. */
const UNCOMPRESSED_FORMAT_TAGS = [1, 3, 6, 7];

/** True for ADPCM, GSM or MP3 in a WAV. Rejects with a RangeError if the header is cut short. */
export async function isCompressedWav(source: ByteSource): Promise<boolean> {
  const format = await readWavFormat(source);
  const isIntact = format !== null && isPlausibleStream(format.sampleRate, format.channelCount);
  return isIntact && !UNCOMPRESSED_FORMAT_TAGS.includes(format.formatTag);
}
