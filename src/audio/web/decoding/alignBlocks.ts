import type { TrackDecoder } from './TrackDecoder';

/** Containers round their timestamps, Matroska to a millisecond. Less than this is not a gap. */
const MIN_GAP_SEC = 0.005;
/** A longer jump is a corrupt timestamp rather than lost audio. */
const MAX_GAP_SEC = 30;

/** Trims what precedes `startSec`, and fills gaps with silence so that later audio keeps its time. */
export async function* alignBlocks(
  decoder: TrackDecoder,
  startSec: number,
): AsyncGenerator<Float32Array, void> {
  const { sampleRate, channelCount } = decoder;
  const startFrame = Math.round(startSec * sampleRate);
  let nextFrame = startFrame;
  for await (const block of decoder.decodeBlocks(startSec)) {
    const blockFrame = Math.round(block.startSec * sampleRate);
    const gapSec = (blockFrame - nextFrame) / sampleRate;
    if (gapSec >= MIN_GAP_SEC && gapSec <= MAX_GAP_SEC) {
      yield new Float32Array((blockFrame - nextFrame) * channelCount);
    }
    const samples = block.samples.subarray(Math.max(startFrame - blockFrame, 0) * channelCount);
    if (samples.length > 0) {
      nextFrame = blockFrame + block.samples.length / channelCount;
      yield samples;
    }
  }
}
