import type { ImportedSong } from '../audio/AudioEngine';
import { DAMAGE_MESSAGES } from '../constants/strings/messages';
import { formatTime } from '../utils/formatTime';

/** Returns `null` unless `song` is known to be damaged. */
export function describeSongDamage({ damage, durationSec }: ImportedSong): string | null {
  if (damage === undefined) return null;
  const gapTimes = damage.gapTimesSec.map(formatTime);
  const sentences = [
    ...(gapTimes.length > 0 ? [DAMAGE_MESSAGES.gaps(gapTimes)] : []),
    ...(damage.isTruncated ? [DAMAGE_MESSAGES.truncated(formatTime(durationSec))] : []),
  ];
  return sentences.join(' ');
}
