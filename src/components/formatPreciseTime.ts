import { formatTime } from './formatTime';

/** `m:ss.cc`, rounded to the nearest hundredth of a second. */
export function formatPreciseTime(timeSec: number): string {
  const centiseconds = Math.round(timeSec * 100);
  return `${formatTime(centiseconds / 100)}.${String(centiseconds % 100).padStart(2, '0')}`;
}
