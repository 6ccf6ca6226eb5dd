/** What counts as damage in a song, on every shell. */

import type { ImportedSong, ImportResult } from '../AudioEngine';
import type { Gap } from '../formats/DecodedExtent';
import type { FileIdentity } from '../formats/FileIdentity';
import type { SongScan } from './PlayerDriver';

type Refusal = Extract<ImportResult, { status: 'unreadable' }>;

export const UNREADABLE: Refusal = { status: 'unreadable' };
export const DAMAGED: Refusal = { status: 'unreadable', cause: 'damaged' };

/** Gaps that are closer than this are reported as one. */
const MIN_GAP_DISTANCE_SEC = 1;
/** Some recorders write a first packet that is not audio. */
const MAX_LEADING_GAP_SEC = 0.1;
/** An intact file's header may count the encoder's delay and padding. */
const DURATION_TOLERANCE_SEC = 0.5;

/** Why a file of which nothing can be decoded is refused. */
export function getRefusal({ container }: Pick<FileIdentity, 'container'>): Refusal {
  if (container === 'empty') return { status: 'unreadable', cause: 'empty' };
  return container === 'unknown' ? UNREADABLE : DAMAGED;
}

function getGapTimesSec(gaps: readonly Gap[]): number[] {
  return gaps
    .filter(({ endSec }) => endSec > MAX_LEADING_GAP_SEC)
    .filter(
      ({ startSec }, index, audibleGaps) =>
        index === 0 || startSec - audibleGaps[index - 1].endSec >= MIN_GAP_DISTANCE_SEC,
    )
    .map(({ startSec }) => startSec);
}

/** Returns `song` itself if `scan` shows it to be intact and of the expected duration. */
export function applySongScan(song: ImportedSong, scan: SongScan): ImportedSong {
  const { durationSec } = scan;
  const gapTimesSec = getGapTimesSec(scan.gaps);
  const missingSec = song.durationSec - durationSec;
  // Gaps shorten an MP3, so with any of them a short duration does not show that the end is lost.
  const endsEarly = gapTimesSec.length === 0 && missingSec > DURATION_TOLERANCE_SEC;
  const isTruncated = scan.isTruncated || endsEarly;
  if (isTruncated || gapTimesSec.length > 0) {
    return { ...song, durationSec, damage: { gapTimesSec, isTruncated } };
  }
  return Math.abs(missingSec) > DURATION_TOLERANCE_SEC ? { ...song, durationSec } : song;
}
