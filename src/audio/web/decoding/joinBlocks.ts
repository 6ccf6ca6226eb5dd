import type { SongFormat } from '../wasm/WasmSongFeed';
import type { DecodedBlock } from './BlockDecoder';

const SILENCE_BLOCK_FRAME_COUNT = 8192;

function* generateSilence(frameCount: number, channelCount: number): Generator<Float32Array> {
  for (let remaining = frameCount; remaining > 0; remaining -= SILENCE_BLOCK_FRAME_COUNT) {
    yield new Float32Array(Math.min(remaining, SILENCE_BLOCK_FRAME_COUNT) * channelCount);
  }
}

/** For concatenated mono and stereo files. Every output channel gets the mean of the input's. */
function convertChannels(block: DecodedBlock, channelCount: number): Float32Array {
  if (block.channelCount === channelCount) return block.samples;
  const output = new Float32Array((block.samples.length / block.channelCount) * channelCount);
  block.samples.forEach((sample, index) => {
    const frameOffset = Math.floor(index / block.channelCount) * channelCount;
    for (let channel = 0; channel < channelCount; channel++) {
      output[frameOffset + channel] += sample / block.channelCount;
    }
  });
  return output;
}

/**
 * Yields continuous samples from exactly `startSec`, with silence in each gap. Only the timestamps
 * at the start and at a discontinuity count: in converted files the others jitter by milliseconds.
 */
export async function* joinBlocks(
  blocks: AsyncIterable<DecodedBlock>,
  { sampleRate, channelCount }: SongFormat,
  startSec: number,
): AsyncGenerator<Float32Array, void> {
  let frameIndex = Math.round(startSec * sampleRate);
  let isAligned = false;
  for await (const block of blocks) {
    if (block.sampleRate !== sampleRate) continue;
    if (block.isDiscontinuous) isAligned = false;
    const lateFrameCount = isAligned ? 0 : Math.round(block.startSec * sampleRate) - frameIndex;
    const earlySampleCount = Math.max(-lateFrameCount, 0) * channelCount;
    const samples = convertChannels(block, channelCount).subarray(earlySampleCount);
    if (samples.length === 0) continue;

    const silentFrameCount = block.isDiscontinuous ? Math.max(lateFrameCount, 0) : 0;
    if (silentFrameCount > 0) yield* generateSilence(silentFrameCount, channelCount);
    frameIndex += silentFrameCount + samples.length / channelCount;
    isAligned = true;
    yield samples;
  }
}
