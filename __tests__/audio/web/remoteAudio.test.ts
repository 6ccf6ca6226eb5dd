import fc from 'fast-check';

import { connectToAudio, serveAudio } from '../../../src/audio/web/worker/remoteAudio';

const MAX_BLOCK_FRAME_COUNT = 100_000;
const anyChannelCount = fc.integer({ min: 1, max: 8 });
const anyFrameCounts = fc.array(fc.nat(MAX_BLOCK_FRAME_COUNT), { maxLength: 6 });
const PROPERTY_OPTIONS = { seed: 48, numRuns: 15 };

/** Samples that count from 0. Like a wasm instance, it overwrites each block with the next. */
async function* generateRamp(channelCount: number, frameCounts: number[]) {
  const memory = new Float32Array(MAX_BLOCK_FRAME_COUNT * channelCount);
  let nextSample = 0;
  for (const frameCount of frameCounts) {
    const block = memory.subarray(0, frameCount * channelCount);
    for (let index = 0; index < block.length; index++) block[index] = nextSample++;
    yield block;
  }
}

async function streamRamp(channelCount: number, frameCounts: number[]) {
  const format = { sampleRate: 48_000, channelCount };
  const audio = serveAudio(format, generateRamp(channelCount, frameCounts));
  const batches: Float32Array[] = [];
  for await (const batch of connectToAudio(audio)) batches.push(batch.slice());
  audio.port.close();
  return batches;
}

test('every sample arrives once and in order', async () => {
  await fc.assert(
    fc.asyncProperty(anyChannelCount, anyFrameCounts, async (channelCount, frameCounts) => {
      let sampleCount = 0;
      for (const batch of await streamRamp(channelCount, frameCounts)) {
        expect(batch.findIndex((sample, index) => sample !== sampleCount + index)).toBe(-1);
        sampleCount += batch.length;
      }
      expect(sampleCount).toBe(channelCount * frameCounts.reduce((sum, count) => sum + count, 0));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a batch holds whole frames', async () => {
  await fc.assert(
    fc.asyncProperty(anyChannelCount, anyFrameCounts, async (channelCount, frameCounts) => {
      for (const batch of await streamRamp(channelCount, frameCounts)) {
        expect(batch.length % channelCount).toBe(0);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
