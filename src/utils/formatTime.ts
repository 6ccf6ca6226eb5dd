export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `m:ss`, or `h:mm:ss` from one hour. Rounds down. */
export function formatTime(timeSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(timeSec));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `m:ss.cc`, rounded to the nearest hundredth of a second. */
export function formatPreciseTime(timeSec: number): string {
  const centiseconds = Math.round(timeSec * 100);
  return `${formatTime(centiseconds / 100)}.${String(centiseconds % 100).padStart(2, '0')}`;
}
