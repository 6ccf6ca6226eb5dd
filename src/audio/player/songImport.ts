import type { ImportResult } from '../AudioEngine';
import { isPlausibleStream } from '../formats/streamLimits';
import type { SongDriver } from './PlayerDriver';
import { DAMAGED, UNREADABLE } from './songDamage';

export const MAX_SONG_HOURS = 4;
export const MAX_SONG_DURATION_SEC = MAX_SONG_HOURS * 3600;

/** Describes a file, and refuses one that cannot be played. */
export async function probeSong(driver: SongDriver, uri: string): Promise<ImportResult> {
  const result = await driver.probe(uri).catch(() => UNREADABLE);
  if (result.status !== 'ok') return result;
  const { durationSec, sampleRate, channels } = result.song;
  if (!(durationSec > 0 && isPlausibleStream(sampleRate, channels))) return DAMAGED;
  return durationSec > MAX_SONG_DURATION_SEC ? { status: 'tooLong' } : result;
}

/** Probes first, so that a refused file is never copied. */
export async function importSong(driver: SongDriver, uri: string): Promise<ImportResult> {
  const result = await probeSong(driver, uri);
  return result.status === 'ok' ? driver.store(result.song) : result;
}
