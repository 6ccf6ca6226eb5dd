import { getTag, readView, type ByteSource } from './ByteSource';
import { findAiffChunk } from './chunkHeaders';
import { createPcmIdentity, DAMAGED_FILE, type FileIdentity } from './FileIdentity';
import type { PcmSampleFormat } from './PcmLayout';

const COMMON_CHUNK_SIZE = 22;
const SOUND_HEADER_SIZE = 8;

/** How each uncompressed AIFC type differs from plain AIFF. Writers vary the tag's case. */
const PCM_TYPES = new Map<string, Partial<PcmSampleFormat>>([
  ['none', {}],
  ['twos', {}],
  ['sowt', { littleEndian: true }],
  ['raw ', { encoding: 'unsigned' }],
  ['in24', { bytesPerSample: 3 }],
  ['42ni', { bytesPerSample: 3, littleEndian: true }],
  ['in32', { bytesPerSample: 4 }],
  ['23ni', { bytesPerSample: 4, littleEndian: true }],
  ['fl32', { encoding: 'float', bytesPerSample: 4 }],
  ['fl64', { encoding: 'float', bytesPerSample: 8 }],
]);

/** A positive IEEE 754 80-bit float, from the upper 32 bits of its significand. */
function getFloat80(view: DataView, offset: number): number {
  const exponent = view.getUint16(offset) - 16383;
  return view.getUint32(offset + 2) * 2 ** (exponent - 31);
}

export async function identifyAiff(source: ByteSource, isAifc: boolean): Promise<FileIdentity> {
  const commonChunk = await findAiffChunk(source, 'COMM');
  const soundChunk = await findAiffChunk(source, 'SSND');
  if (commonChunk === null || soundChunk === null) return DAMAGED_FILE;

  const common = await readView(source, commonChunk.start, COMMON_CHUNK_SIZE);
  const pcmType = PCM_TYPES.get(isAifc ? getTag(common, 18).toLowerCase() : 'none');
  if (pcmType === undefined) return { container: 'unsupported', formatName: 'Compressed AIFC' };

  const soundHeader = await readView(source, soundChunk.start, SOUND_HEADER_SIZE);
  const header = {
    channelCount: common.getUint16(0),
    bytesPerSample: Math.ceil(common.getUint16(6) / 8),
    sampleRate: getFloat80(common, 8),
    encoding: 'signed' as const,
    littleEndian: false,
    dataOffset: soundChunk.start + SOUND_HEADER_SIZE + soundHeader.getUint32(0),
    ...pcmType,
  };
  const declaredFrameCount = common.getUint32(2) || Infinity;
  const declaredSize = declaredFrameCount * header.channelCount * header.bytesPerSample;
  const dataEnd = Math.min(header.dataOffset + declaredSize, soundChunk.end);
  return createPcmIdentity('aiff', header, dataEnd);
}
