import type { FlacMetadata } from './frames/flacMetadata';
import type { PcmLayout } from './PcmLayout';
import { isPlausibleStream } from './streamLimits';

/** The formats that are a sequence of self-synchronising frames. */
export type FramedIdentity =
  | { readonly container: 'mp3' | 'adts' | 'ogg' }
  | { readonly container: 'flac'; readonly flac: FlacMetadata };

type PcmContainer = 'aiff' | 'caf' | 'unfinishedWav';

export type FileIdentity =
  | FramedIdentity
  | { readonly container: 'wav' | 'mp4' | 'matroska' }
  | { readonly container: PcmContainer; readonly pcm: PcmLayout }
  /** Audio that no shell decodes. `formatName` is shown to the user. */
  | { readonly container: 'unsupported'; readonly formatName: string }
  /** `damaged` has the signature of an audio format, but a corrupt or truncated header. */
  | { readonly container: 'empty' | 'damaged' | 'unknown' };

export const DAMAGED_FILE: FileIdentity = { container: 'damaged' };

const BYTES_PER_SAMPLE = { signed: [1, 2, 3, 4], unsigned: [1], float: [4, 8] };

/** Validates a parsed header. `dataEnd` must not exceed the file's length. */
export function createPcmIdentity(
  container: PcmContainer,
  header: Omit<PcmLayout, 'frameCount'>,
  dataEnd: number,
): FileIdentity {
  const { encoding, bytesPerSample, sampleRate, channelCount, dataOffset } = header;
  const frameCount = Math.floor((dataEnd - dataOffset) / (bytesPerSample * channelCount));
  const isValid =
    BYTES_PER_SAMPLE[encoding].includes(bytesPerSample) &&
    isPlausibleStream(sampleRate, channelCount) &&
    frameCount > 0;
  return isValid ? { container, pcm: { ...header, frameCount } } : DAMAGED_FILE;
}
