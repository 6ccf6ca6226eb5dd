import type { DecodedExtent, Gap } from '../../formats/DecodedExtent';
import { getBlockEndSec, type BlockDecoder } from './BlockDecoder';
import { skipCorruptPackets } from './skipCorruptPackets';

/** Decodes a whole track, which is the only way to find damage in packets without checksums. */
export async function scanBlocks(
  decodeBlocks: BlockDecoder,
  trackDurationSec: number,
): Promise<DecodedExtent> {
  const gaps: Gap[] = [];
  let decodedSec = 0;
  let durationSec = trackDurationSec;
  const decodeTimes: BlockDecoder = (startSec) => decodeBlocks(startSec, { omitsSamples: true });
  const blocks = skipCorruptPackets(decodeTimes, 0, () => {
    durationSec = decodedSec;
  });
  for await (const block of blocks) {
    const lostFrameCount = Math.round((block.startSec - decodedSec) * block.sampleRate);
    if (block.isDiscontinuous && lostFrameCount > 0) {
      gaps.push({ startSec: decodedSec, endSec: block.startSec });
    }
    decodedSec = getBlockEndSec(block);
  }
  return { durationSec, gaps };
}
