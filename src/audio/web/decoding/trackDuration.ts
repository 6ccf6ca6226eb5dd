import { EncodedPacketSink, IsobmffInputFormat, type InputAudioTrack } from 'mediabunny';

/** Walking every packet of a larger file would delay playback. */
export const MAX_SCANNED_BYTE_COUNT = 16 * 2 ** 20;
/** Enough to resolve a millisecond in four hours. */
const BISECTION_STEP_COUNT = 24;

/** The index of a truncated MP4 also lists the packets that the file no longer holds. */
async function limitToReadablePackets(
  track: InputAudioTrack,
  durationSec: number,
): Promise<number> {
  const sink = new EncodedPacketSink(track);
  const isMp4 = (await track.input.getFormat()) instanceof IsobmffInputFormat;
  if (!isMp4 || (await sink.getPacket(durationSec))) return durationSec;

  let readableSec = 0;
  let unreadableSec = durationSec;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middleSec = (readableSec + unreadableSec) / 2;
    if (await sink.getPacket(middleSec)) readableSec = middleSec;
    else unreadableSec = middleSec;
  }
  return readableSec;
}

/** The end of the last packet that the file holds. */
export async function measureTrackDurationSec(track: InputAudioTrack): Promise<number> {
  return limitToReadablePackets(track, await track.computeDuration());
}

/** Trusts the header of a large file. */
export async function estimateTrackDurationSec(
  track: InputAudioTrack,
  byteCount: number,
): Promise<number> {
  const declaredSec = await track.getDurationFromMetadata();
  return declaredSec && byteCount > MAX_SCANNED_BYTE_COUNT
    ? limitToReadablePackets(track, declaredSec)
    : measureTrackDurationSec(track);
}
