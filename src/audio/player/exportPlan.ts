import { PARAMETER_BY_ID, type ParameterSet } from '../../constants/parameters';
import { SOURCES, type Marker, type Source } from '../AudioEngine';
import { encodeParams, encodeValue, getParameterIndex } from '../parameterEncoding';
import { encodeCommand, EXPORT_HEADER_FIELDS, type Command } from './protocol';

export interface ExportSettings {
  /** `mic` renders no input. */
  readonly source: Source;
  readonly lengthSec: number;
  readonly tailSec: number;
  readonly params: ParameterSet;
  /** In time order. */
  readonly markers: readonly Marker[];
}

/** The parameters that decide what a press does. The effect reads them at the press. */
const PRESS_PARAMETER_IDS = ['mode', 'layer', 'momentary'] as const;

function encodePressParams(params: ParameterSet): Command[] {
  return PRESS_PARAMETER_IDS.map((id) =>
    encodeCommand(
      'setParameter',
      getParameterIndex(id),
      encodeValue(PARAMETER_BY_ID[id], params[id]),
    ),
  );
}

/** Presses with `overrides` in place, so that a marker keeps its meaning in any current mode. */
function encodePress(params: ParameterSet, overrides: Partial<ParameterSet>): Command[] {
  return [
    ...encodePressParams({ ...params, ...overrides }),
    encodeCommand('pressPedal'),
    ...encodePressParams(params),
  ];
}

function encodeMarker({ action, layer }: Marker, params: ParameterSet): Command[] {
  const isSmear = params.mode === 'smear';
  switch (action) {
    case 'freeze':
      return [
        ...encodePress(params, { layer, momentary: false, mode: isSmear ? 'freeze' : params.mode }),
        encodeCommand('releaseFreeze'),
      ];
    case 'press':
      return encodePress(params, { layer, momentary: !isSmear });
    case 'release':
      return [encodeCommand('releaseFreeze')];
    default:
      return [encodeCommand(action)];
  }
}

/** The input of the C++ ExportRenderer. protocol.ts gives the layout. */
export function createExportPlan(settings: ExportSettings): number[] {
  const { params, markers } = settings;
  const header = { ...settings, source: SOURCES.indexOf(settings.source) };
  // A negative time applies a command before the hold is restored.
  const parameterRows = encodeParams(params).map(({ index, value }) => [
    -1,
    ...encodeCommand('setParameter', index, value),
  ]);
  const markerRows = markers.flatMap((marker) =>
    encodeMarker(marker, params).map((command) => [Math.max(marker.timeSec, 0), ...command]),
  );
  return [
    EXPORT_HEADER_FIELDS.map((field) => header[field]),
    ...parameterRows,
    ...markerRows,
  ].flat();
}

/** The length of the file that `plan` renders, with its tail. */
export function getPlanDurationSec(plan: readonly number[]): number {
  return (
    plan[EXPORT_HEADER_FIELDS.indexOf('lengthSec')] + plan[EXPORT_HEADER_FIELDS.indexOf('tailSec')]
  );
}
