import type { ParameterSet } from '../../constants/parameters';
import type { ExportFormat, ExportJob, Marker, PlaybackState } from '../AudioEngine';
import { isSourceExported } from '../exportRules';
import { createExportPlan } from './exportPlan';
import { createFileName } from './fileNames';
import type { ExportRequest } from './PlayerDriver';
import { HOLD_KINDS } from './protocol';

/** The state of the engine at the moment an export starts. */
export interface ExportContext {
  readonly params: ParameterSet;
  readonly playback: PlaybackState;
  readonly frozen: boolean;
  readonly markers: readonly Marker[];
  readonly songUri: string | null;
}

const EXTENSIONS: Readonly<Record<ExportFormat, string>> = { wav24: 'wav', m4a256: 'm4a' };

/** Throws if `job` cannot be rendered. */
export function createExportRequest(job: ExportJob, context: ExportContext): ExportRequest {
  const { source, lengthSec, tailSec } = job;
  if (!(lengthSec > 0 && tailSec >= 0 && Number.isFinite(lengthSec + tailSec))) {
    throw new RangeError(`Invalid export duration: lengthSec ${lengthSec}, tailSec ${tailSec}`);
  }
  if (source === 'song' && context.songUri === null) throw new Error('no song is loaded');

  const isAsPlayed = source === 'song' && job.content === 'asPlayed';
  const includesSource = isSourceExported(source, {
    playing: context.playback.playing,
    frozen: context.frozen,
  });
  return {
    fileName: createFileName(job.title, EXTENSIONS[job.format]),
    format: job.format,
    songUri: source === 'song' ? context.songUri : null,
    holdKind: HOLD_KINDS.indexOf(isAsPlayed ? 'marked' : 'current'),
    plan: createExportPlan({
      source: includesSource ? source : 'mic',
      lengthSec,
      tailSec,
      params: context.params,
      markers: isAsPlayed ? context.markers : [],
    }),
  };
}
