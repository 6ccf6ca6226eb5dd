/** Lets one worker decode a song while another renders it. Each takes about half of the work. */

import { expose, transfer, wrap } from 'comlink';

import { openSongReader } from '../decoding/openSongReader';
import type { SongFormat } from '../wasm/WasmSongFeed';

export interface RemoteSong extends SongFormat {
  readonly port: MessagePort;
}

/** Resolves with the next blocks of interleaved samples, or with none at the end of the song. */
type ReadBatch = () => Promise<Float32Array[]>;

/** About 3 s of stereo, so that messages cost little beside the decoding. */
const BATCH_SAMPLE_COUNT = 2 ** 18;

async function collectBatch(blocks: AsyncIterator<Float32Array>): Promise<Float32Array[]> {
  const batch: Float32Array[] = [];
  let sampleCount = 0;
  while (sampleCount < BATCH_SAMPLE_COUNT) {
    const block = await blocks.next();
    if (block.done) break;
    batch.push(block.value);
    sampleCount += block.value.length;
  }
  const buffers = batch.map(({ buffer }) => buffer);
  return transfer(batch, buffers);
}

/** The decoding worker's end. */
export async function serveSong(file: File): Promise<RemoteSong> {
  const reader = await openSongReader(file);
  const blocks = reader.readBlocks(0);
  const { port1, port2 } = new MessageChannel();
  expose(() => collectBatch(blocks), port1);
  const { sampleRate, channelCount } = reader;
  return transfer({ sampleRate, channelCount, port: port2 }, [port2]);
}

/** The rendering worker's end. It always has the next batch on request. */
export function connectToSong({ port }: RemoteSong): ReadBatch {
  const requestBatch = wrap<ReadBatch>(port);
  let nextBatch = requestBatch();
  return async () => {
    const batch = await nextBatch;
    nextBatch = requestBatch();
    return batch;
  };
}
