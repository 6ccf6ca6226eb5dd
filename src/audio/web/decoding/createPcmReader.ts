import { readView, type ByteSource } from '../../formats/ByteSource';
import { decodePcm } from '../../formats/decodePcm';
import type { PcmLayout } from '../../formats/PcmLayout';
import type { SongReader } from './SongReader';

const BLOCK_BYTE_COUNT = 256 * 1024;

export function createPcmReader(source: ByteSource, layout: PcmLayout): SongReader {
  const { sampleRate, channelCount, frameCount, dataOffset } = layout;
  const frameSize = layout.bytesPerSample * channelCount;
  const blockFrameCount = Math.floor(BLOCK_BYTE_COUNT / frameSize);
  return {
    sampleRate,
    channelCount,
    readDurationSec: async () => frameCount / sampleRate,
    readExtent: async () => ({ durationSec: frameCount / sampleRate, gaps: [] }),
    async *readBlocks(startSec) {
      const startFrame = Math.round(startSec * sampleRate);
      for (let frame = startFrame; frame < frameCount; frame += blockFrameCount) {
        const byteCount = Math.min(blockFrameCount, frameCount - frame) * frameSize;
        yield decodePcm(await readView(source, dataOffset + frame * frameSize, byteCount), layout);
      }
    },
    dispose() {},
  };
}
