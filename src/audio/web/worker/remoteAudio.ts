/** Streams samples from one worker to another, no faster than the second one reads them. */

import { expose, transfer, wrap } from 'comlink';
import pLimit from 'p-limit';

import type { SongFormat } from '../wasm/WasmSongFeed';

export interface RemoteAudio extends SongFormat {
  readonly port: MessagePort;
}

/** Fills `buffer` with interleaved samples. Resolves with none at the end of the stream. */
type ReadBatch = (buffer: ArrayBuffer) => Promise<Float32Array<ArrayBuffer>>;

/** About 1.4 s of stereo, so that messages and file writes cost little beside the processing. */
const BATCH_SAMPLE_COUNT = 2 ** 17;
const READ_AHEAD_BATCH_COUNT = 4;

function createBatchReader(blocks: AsyncIterator<Float32Array>): ReadBatch {
  let unreadSamples: Float32Array = new Float32Array();
  return async (buffer) => {
    const batch = new Float32Array(buffer);
    let sampleCount = 0;
    while (sampleCount < batch.length) {
      if (unreadSamples.length === 0) {
        const block = await blocks.next();
        if (block.done) break;
        unreadSamples = block.value;
      }
      const samples = unreadSamples.subarray(0, batch.length - sampleCount);
      batch.set(samples, sampleCount);
      sampleCount += samples.length;
      unreadSamples = unreadSamples.subarray(samples.length);
    }
    return transfer(batch.subarray(0, sampleCount), [buffer]);
  };
}

/** Needed each time that `audio` is an argument or a result of a job. */
export function transferAudio(audio: RemoteAudio): RemoteAudio {
  return transfer(audio, [audio.port]);
}

/** The producing worker's end. Each of `blocks` must stay valid until the next is requested. */
export function serveAudio(
  { sampleRate, channelCount }: SongFormat,
  blocks: AsyncIterator<Float32Array>,
): RemoteAudio {
  const enqueue = pLimit(1);
  const readBatch = createBatchReader(blocks);
  const { port1, port2 } = new MessageChannel();
  expose((buffer: ArrayBuffer) => enqueue(readBatch, buffer), port1);
  return transferAudio({ sampleRate, channelCount, port: port2 });
}

/**
 * The consuming worker's end. The producer starts at once, and its errors are thrown here. A batch
 * is valid until the next is requested: its buffer then returns to the producer, to be filled again.
 */
export function connectToAudio(audio: RemoteAudio): AsyncGenerator<Float32Array, void> {
  const readBatch = wrap<ReadBatch>(audio.port);
  const requestBatch: ReadBatch = (buffer) => readBatch(transfer(buffer, [buffer]));
  const sampleCount = BATCH_SAMPLE_COUNT - (BATCH_SAMPLE_COUNT % audio.channelCount);
  const requests = Array.from({ length: READ_AHEAD_BATCH_COUNT }, () =>
    requestBatch(new Float32Array(sampleCount).buffer),
  );
  async function* readBatches(): AsyncGenerator<Float32Array, void> {
    for (let batch = await requests.shift(); batch?.length; batch = await requests.shift()) {
      yield batch;
      requests.push(requestBatch(batch.buffer));
    }
  }
  return readBatches();
}
