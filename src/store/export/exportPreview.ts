import type { ExportJob, Marker, Source } from '../../audio/AudioEngine';
import { isSourceExported } from '../../audio/exportRules';
import { isCaptureMarker } from '../../audio/isCaptureMarker';
import type { ParameterSet } from '../../constants/parameters';

export interface ExportPreviewInput {
  readonly source: Source;
  readonly playing: boolean;
  readonly frozen: boolean;
  readonly markers: readonly Marker[];
  readonly params: ParameterSet;
  readonly preferredContent: ExportJob['content'];
}

/** What an export would contain if it started now. */
export interface ExportPreview {
  readonly source: Source;
  readonly content: ExportJob['content'];
  readonly canReplayMarkers: boolean;
  /** The song or the demo loop is rendered, and not only the hold. */
  readonly includesSource: boolean;
  readonly wetOrigin: 'markers' | 'hold' | 'autoFreeze' | 'smear' | 'none';
  /** Why the file would be silent, or `null` if it would be audible. */
  readonly silenceCause: 'noHold' | 'mixIsDry' | 'mixIsWet' | null;
}

export function previewExport(context: ExportPreviewInput): ExportPreview {
  const { source, playing, frozen, markers, params, preferredContent } = context;
  const canReplayMarkers = source === 'song' && markers.some(isCaptureMarker);
  const content = canReplayMarkers ? preferredContent : 'currentHold';
  const includesSource = isSourceExported(source, { playing, frozen });

  function findWetOrigin(): ExportPreview['wetOrigin'] {
    if (content === 'asPlayed') return 'markers';
    if (includesSource && params.autoFreeze) return 'autoFreeze';
    if (frozen) return 'hold';
    return includesSource && params.mode === 'smear' ? 'smear' : 'none';
  }
  const wetOrigin = findWetOrigin();

  function findSilenceCause(): ExportPreview['silenceCause'] {
    if (!includesSource && !frozen) return 'noHold';
    if (!includesSource && params.mix === 0) return 'mixIsDry';
    return wetOrigin === 'none' && params.mix === 1 ? 'mixIsWet' : null;
  }

  return {
    source,
    content,
    canReplayMarkers,
    includesSource,
    wetOrigin,
    silenceCause: findSilenceCause(),
  };
}
