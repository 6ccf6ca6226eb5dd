import { readView, type ByteSource } from './ByteSource';
import { createPcmIdentity, type FileIdentity } from './FileIdentity';
import type { PcmSampleFormat } from './PcmLayout';
import { findWavData, readWavFormat } from './wavChunks';

const ENCODINGS: Record<number, PcmSampleFormat['encoding'] | undefined> = {
  1: 'signed',
  3: 'float',
};

/**
 * The shells' libraries read a finished WAV. A writer that was interrupted, or could not seek,
 * declares no data, so for its file this returns the layout.
 */
export async function identifyWav(source: ByteSource): Promise<FileIdentity> {
  const declaredByteCount = 8 + (await readView(source, 4, 4)).getUint32(0, true);
  if (declaredByteCount === source.byteCount) return { container: 'wav' };
  const data = await findWavData(source);
  const format = await readWavFormat(source);
  const encoding = format && ENCODINGS[format.formatTag];
  if (!data || !format || !encoding || data.declaredSize > 0) return { container: 'wav' };

  const { sampleRate, channelCount } = format;
  const bytesPerSample = format.bytesPerFrame / channelCount;
  const header = {
    sampleRate,
    channelCount,
    bytesPerSample,
    encoding: bytesPerSample === 1 ? 'unsigned' : encoding,
    littleEndian: true,
    dataOffset: data.start,
  };
  return createPcmIdentity('unfinishedWav', header, source.byteCount);
}
