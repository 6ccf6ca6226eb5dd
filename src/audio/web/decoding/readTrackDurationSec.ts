import type { InputAudioTrack } from 'mediabunny';

/** Walking every packet of a larger file would delay playback. */
const MAX_SCANNED_BYTE_COUNT = 16 * 2 ** 20;

/** Counts packets where it can, since a header overstates the length of a truncated file. */
export async function readTrackDurationSec(
  track: InputAudioTrack,
  fileByteCount: number,
): Promise<number> {
  if (fileByteCount <= MAX_SCANNED_BYTE_COUNT || (await track.getCodec()) === 'mp3') {
    return track.computeDuration();
  }
  return (await track.getDurationFromMetadata()) ?? track.computeDuration();
}
