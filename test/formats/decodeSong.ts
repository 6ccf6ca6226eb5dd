import { Logging, LogLevel } from 'mediabunny';

import type { ByteSource } from '../../src/audio/formats/ByteSource';
import { openSongReader } from '../../src/audio/web/decoding/openSongReader';
import { concatSignals } from '../signal';

// Mediabunny warns about every ALAC track, which it only demuxes for us.
Logging.level = LogLevel.Errors;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Interleaved samples. Node has no WebCodecs, so this serves for PCM and ALAC only. */
export async function decodeSong(bytes: Uint8Array, startSec = 0): Promise<Float32Array> {
  const reader = await openSongReader(new Blob([bytes]));
  const blocks: Float32Array[] = [];
  for await (const block of reader.readBlocks(startSec)) blocks.push(block);
  reader.dispose();
  return concatSignals(...blocks);
}
