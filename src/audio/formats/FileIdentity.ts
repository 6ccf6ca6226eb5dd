import type { PcmLayout } from './PcmLayout';
import { isPlausibleStream } from './streamLimits';

export type FileIdentity =
  | { readonly container: 'wav' | 'flac' | 'mp3' | 'adts' | 'mp4' | 'ogg' | 'matroska' }
  | { readonly container: 'aiff' | 'caf'; readonly pcm: PcmLayout }
  /** Audio that no shell decodes. `formatName` is shown to the user. */
  | { readonly container: 'unsupported'; readonly formatName: string }
  | { readonly container: 'unknown' };

export const UNKNOWN_FILE: FileIdentity = { container: 'unknown' };

const BYTES_PER_SAMPLE = { signed: [1, 2, 3, 4], unsigned: [1], float: [4, 8] };

/** Validates a parsed header. `dataEnd` must not exceed the file's length. */
export function createPcmIdentity(
  container: 'aiff' | 'caf',
  header: Omit<PcmLayout, 'frameCount'>,
  dataEnd: number,
): FileIdentity {
  const { encoding, bytesPerSample, sampleRate, channelCount, dataOffset } = header;
  const frameCount = Math.floor((dataEnd - dataOffset) / (bytesPerSample * channelCount));
  const isValid =
    BYTES_PER_SAMPLE[encoding].includes(bytesPerSample) &&
    isPlausibleStream(sampleRate, channelCount) &&
    frameCount > 0;
  return isValid ? { container, pcm: { ...header, frameCount } } : UNKNOWN_FILE;
}
