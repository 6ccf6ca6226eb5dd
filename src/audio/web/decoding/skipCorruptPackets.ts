import { MAX_SONG_DURATION_SEC } from '../../player/songImport';
import type { SongFormat } from '../wasm/WasmSongFeed';
import {
  CorruptPacketError,
  getBlockEndSec,
  type BlockDecoder,
  type DecodedBlock,
} from './BlockDecoder';

/** Each restart that fails skips this much further, or this fraction further if that is more. */
const MIN_SKIP_STEP_SEC = 0.02;
const SKIP_GROWTH = 1 / 8;

/** Restarts the decoder after each corrupt span. If the song ends in one, `onCorruptEnd` is called. */
export async function* skipCorruptPackets(
  decodeBlocks: BlockDecoder,
  startSec: number,
  onCorruptEnd?: () => void,
): AsyncGenerator<DecodedBlock, void> {
  let decodedSec = startSec;
  let skipSec = 0;
  let isRestarting = false;
  while (skipSec < MAX_SONG_DURATION_SEC) {
    try {
      for await (const block of decodeBlocks(decodedSec + skipSec)) {
        const endSec = getBlockEndSec(block);
        // A restart past the end of the track yields its last packet again.
        if (isRestarting && endSec <= decodedSec) continue;
        yield isRestarting ? { ...block, isDiscontinuous: true } : block;
        decodedSec = endSec;
        skipSec = 0;
        isRestarting = false;
      }
      break;
    } catch (error) {
      if (!(error instanceof CorruptPacketError)) throw error;
      // The first restart skips nothing, since the error also discards intact blocks in the queue.
      if (isRestarting) skipSec += Math.max(MIN_SKIP_STEP_SEC, skipSec * SKIP_GROWTH);
      isRestarting = true;
    }
  }
  if (isRestarting) onCorruptEnd?.();
}

/** The format comes from decoded audio: an HE-AAC header may give half the rate, or one channel. */
export async function readDecodedFormat(decodeBlocks: BlockDecoder): Promise<SongFormat> {
  for await (const { sampleRate, channelCount } of skipCorruptPackets(decodeBlocks, 0)) {
    return { sampleRate, channelCount };
  }
  throw new Error('The audio track has no decodable packet');
}
