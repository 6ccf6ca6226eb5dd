/** Streams samples from one worker to another, no faster than the second one reads them. */

import { expose, transfer, wrap } from 'comlink';
import pLimit from 'p-limit';

import type { SongFormat } from '../wasm/WasmSongFeed';

export interface RemoteAudio extends SongFormat {
  readonly port: MessagePort;
}

/** Resolves with interleaved samples, or with none at the end of the stream. */
type ReadBatch = () => Promise<Float32Array>;

/** About 1.4 s of stereo, so that messages and file writes cost little beside the processing. */
const BATCH_SAMPLE_COUNT = 2 ** 17;
const READ_AHEAD_BATCH_COUNT = 4;

async function collectBatch(blocks: AsyncIterator<Float32Array>): Promise<Float32Array> {
  const parts: { samples: Float32Array; offset: number }[] = [];
  let sampleCount = 0;
  while (sampleCount < BATCH_SAMPLE_COUNT) {
    const block = await blocks.next();
    if (block.done) break;
    parts.push({ samples: block.value, offset: sampleCount });
    sampleCount += block.value.length;
  }
  const batch = new Float32Array(sampleCount);
  for (const { samples, offset } of parts) batch.set(samples, offset);
  return transfer(batch, [batch.buffer]);
}

/** Needed each time that `audio` is an argument or a result of a job. */
export function transferAudio(audio: RemoteAudio): RemoteAudio {
  return transfer(audio, [audio.port]);
}

/** The producing worker's end. */
export function serveAudio(
  { sampleRate, channelCount }: SongFormat,
  blocks: AsyncIterator<Float32Array>,
): RemoteAudio {
  const enqueue = pLimit(1);
  const readBatch: ReadBatch = () => enqueue(collectBatch, blocks);
  const { port1, port2 } = new MessageChannel();
  expose(readBatch, port1);
  return transferAudio({ sampleRate, channelCount, port: port2 });
}

/** The consuming worker's end. The producer starts at once, and its errors are thrown here. */
export function connectToAudio({ port }: RemoteAudio): AsyncGenerator<Float32Array, void> {
  const requestBatch = wrap<ReadBatch>(port);
  const requests = Array.from({ length: READ_AHEAD_BATCH_COUNT }, () => requestBatch());
  async function* readBatches(): AsyncGenerator<Float32Array, void> {
    for (let batch = await requests.shift(); batch?.length; batch = await requests.shift()) {
      requests.push(requestBatch());
      yield batch;
    }
  }
  return readBatches();
}
