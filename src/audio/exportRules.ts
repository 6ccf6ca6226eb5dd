/** What the engine renders, and the Export screen predicts. */
import type { Source } from './AudioEngine';

export const EXPORT_SAMPLE_RATE = 48000;
export const M4A_BITRATE = 256_000;

/** The microphone is left out. So is a stopped demo, unless the file would be silent without it. */
export function isSourceExported(
  source: Source,
  { playing, frozen }: { readonly playing: boolean; readonly frozen: boolean },
): boolean {
  return source === 'song' || (source === 'demo' && (playing || !frozen));
}
