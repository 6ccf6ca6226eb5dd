import { padTwoDigits } from '../../utils/formatTime';

/** Path syntax, what Windows forbids, controls, lone surrogates and bidirectional overrides. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)\s*(\.|$)/i;
/** Leaves room within a file system's 255 bytes for an extension and a shell's own suffix. */
const MAX_STEM_BYTE_COUNT = 200;
const DEFAULT_STEM = 'Nilas';

function truncateUtf8(text: string, maxByteCount: number): string {
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encodeURIComponent(character).replace(/%../g, '_').length;
    if (byteCount > maxByteCount) break;
    truncated += character;
  }
  return truncated;
}

/** A single path component that every platform accepts, as close to `title` as possible. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, '_');
  const stem = truncateUtf8(safeTitle, MAX_STEM_BYTE_COUNT).replace(OUTER_DOTS_AND_SPACES, '');
  const prefix = WINDOWS_DEVICE_NAME.test(stem) ? '_' : '';
  return `${prefix}${stem || DEFAULT_STEM}.${extension}`;
}

function formatRecordingName(date: Date): string {
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
  const time = [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join('.');
  return `${DEFAULT_STEM} ${day} ${time}.wav`;
}

/** Names sort by local start time. If the name for `date` exists, the next free second is used. */
export function createRecordingName(date: Date, existingNames: readonly string[]): string {
  const name = formatRecordingName(date);
  return existingNames.includes(name)
    ? createRecordingName(new Date(date.getTime() + 1000), existingNames)
    : name;
}
