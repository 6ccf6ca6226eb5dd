import type { ExportFormat, ExportJob, ImportedSong } from '../../audio/AudioEngine';
import { EXPORT_SAMPLE_RATE, M4A_BITRATE } from '../../audio/exportRules';
import type { ExportPreview } from './exportPreview';

export interface SecondsRange {
  readonly min: number;
  readonly max: number;
}

/** For Demo and Mic. A song is always exported whole. */
export const LENGTH_RANGE: SecondsRange = { min: 10, max: 600 };
export const TAIL_RANGE: SecondsRange = { min: 0, max: 60 };

const BYTES_PER_SECOND: Record<ExportFormat, number> = {
  wav24: EXPORT_SAMPLE_RATE * 2 * 3,
  m4a256: M4A_BITRATE / 8,
};

export interface ExportOptions {
  readonly preferredContent: ExportJob['content'];
  readonly format: ExportFormat;
  readonly lengthText: string;
  readonly tailText: string;
}

export type ExportJobRequest = Omit<ExportJob, 'id' | 'progress' | 'state' | 'outputUri' | 'error'>;

/** Accepts a decimal point or comma. Returns `null` unless `text` is a number within `range`. */
export function parseSeconds(text: string, { min, max }: SecondsRange): number | null {
  const decimal = text.trim().replace(',', '.');
  const seconds = Number(decimal);
  return /^[\d.]+$/.test(decimal) && seconds >= min && seconds <= max ? seconds : null;
}

/** Returns `null` if an option is invalid or the file would be silent. */
export function buildExportJobRequest(
  { source, content, silenceCause }: ExportPreview,
  { format, lengthText, tailText }: ExportOptions,
  currentSong: ImportedSong | null,
): ExportJobRequest | null {
  const song = source === 'song' ? currentSong : null;
  const lengthSec = song ? song.durationSec : parseSeconds(lengthText, LENGTH_RANGE);
  const tailSec = parseSeconds(tailText, TAIL_RANGE);
  if (lengthSec === null || tailSec === null || silenceCause !== null) {
    return null;
  }
  const title = song ? `${song.name.replace(/\.\w{2,4}$/, '')} (Nilas)` : 'Nilas freeze';
  return { source, content, format, title, lengthSec, tailSec };
}

export function estimateByteCount({ format, lengthSec, tailSec }: ExportJobRequest): number {
  return BYTES_PER_SECOND[format] * (lengthSec + tailSec);
}
