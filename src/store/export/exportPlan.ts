import type { ExportJob, Marker, Source } from '../../audio/AudioEngine';
import type { ParameterSet } from '../../constants/parameters';

export interface SecondsRange {
  readonly min: number;
  readonly max: number;
}

/** For Demo and Mic. A song is always exported whole. */
export const LENGTH_RANGE: SecondsRange = { min: 10, max: 600 };
export const TAIL_RANGE: SecondsRange = { min: 0, max: 60 };

export interface ExportContext {
  readonly source: Source;
  readonly playing: boolean;
  readonly frozen: boolean;
  readonly markers: readonly Marker[];
  readonly params: ParameterSet;
  readonly preferredContent: ExportJob['content'];
}

/** What an export would contain if it started now. */
export interface ExportPlan {
  readonly content: ExportJob['content'];
  readonly canReplayMarkers: boolean;
  /** The song or the demo loop is rendered, and not only the hold. */
  readonly includesSource: boolean;
  /** Where the wet signal comes from, or `null` if there is none. */
  readonly wetOrigin: 'markers' | 'hold' | 'autoFreeze' | 'smear' | null;
  /** Why the file would be silent, or `null` if it would be audible. */
  readonly silenceCause: 'noHold' | 'mixIsDry' | 'mixIsWet' | null;
}

/** Accepts a decimal point or comma. Returns `null` unless `text` is a number within `range`. */
export function parseSeconds(text: string, range: SecondsRange): number | null {
  const seconds = /^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
  return seconds >= range.min && seconds <= range.max ? seconds : null;
}

export function planExport(context: ExportContext): ExportPlan {
  const { source, playing, frozen, markers, params, preferredContent } = context;
  const canReplayMarkers = source === 'song' && markers.length > 0;
  const content = canReplayMarkers ? preferredContent : 'currentHold';
  const includesSource = source === 'song' || (source === 'demo' && (playing || !frozen));

  function findWetOrigin(): ExportPlan['wetOrigin'] {
    if (content === 'asPlayed') return 'markers';
    if (includesSource && params.autoFreeze) return 'autoFreeze';
    if (frozen) return 'hold';
    return includesSource && params.mode === 'smear' ? 'smear' : null;
  }
  const wetOrigin = findWetOrigin();

  function findSilenceCause(): ExportPlan['silenceCause'] {
    if (!includesSource && !frozen) return 'noHold';
    if (!includesSource && params.mix === 0) return 'mixIsDry';
    return wetOrigin === null && params.mix === 1 ? 'mixIsWet' : null;
  }

  return { content, canReplayMarkers, includesSource, wetOrigin, silenceCause: findSilenceCause() };
}
