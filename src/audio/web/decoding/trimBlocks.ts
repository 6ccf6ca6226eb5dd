import type { TrackDecoder } from './TrackDecoder';

/**
 * Drops what precedes `startSec`. Later timestamps are ignored: in converted files they jitter by
 * milliseconds although the audio is continuous.
 */
export async function* trimBlocks(
  decoder: TrackDecoder,
  startSec: number,
): AsyncGenerator<Float32Array, void> {
  let hasStarted = false;
  for await (const block of decoder.decodeBlocks(startSec)) {
    const earlySec = hasStarted ? 0 : Math.max(startSec - block.startSec, 0);
    const earlyFrameCount = Math.round(earlySec * decoder.sampleRate);
    const samples = block.samples.subarray(earlyFrameCount * decoder.channelCount);
    if (samples.length > 0) {
      hasStarted = true;
      yield samples;
    }
  }
}
