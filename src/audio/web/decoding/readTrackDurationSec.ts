import type { InputAudioTrack } from 'mediabunny';

import type { ByteSource } from '../../formats/ByteSource';
import { hasMp3LengthHeader } from '../../formats/hasMp3LengthHeader';

/** Walking every packet of a larger file would delay playback. */
const MAX_SCANNED_BYTE_COUNT = 16 * 2 ** 20;

/** Counts packets where it can, since a header overstates the length of a truncated file. */
export async function readTrackDurationSec(
  track: InputAudioTrack,
  source: ByteSource,
): Promise<number> {
  const lacksHeader = (await track.getCodec()) === 'mp3' && !(await hasMp3LengthHeader(source));
  if (lacksHeader || source.byteCount <= MAX_SCANNED_BYTE_COUNT) return track.computeDuration();
  return (await track.getDurationFromMetadata()) ?? track.computeDuration();
}
