/**
 * The one parameter table. Knobs, validation, the C++ header and every host's parameter list derive
 * from it. A row's index is its host identifier: append new rows and never reorder them.
 */

export type ParameterGroup = 'hold' | 'shimmer' | 'sculpt' | 'tone' | 'space' | 'mix' | 'play';

/** How knob travel maps to the value. `square` and `cubic` give low values most of the travel. */
export type ParameterCurve = 'linear' | 'log' | 'square' | 'cubic';

export type ParameterUnit = '%' | 'Hz' | 'dB' | 's' | 'st' | '';

interface BaseParameter {
  readonly id: string;
  readonly label: string;
  /** Rows in the `host` group exist only in a plugin host and are not part of a ParameterSet. */
  readonly group: ParameterGroup | 'host';
}

export interface NumberParameter extends BaseParameter {
  readonly kind: 'number';
  readonly min: number;
  readonly max: number;
  readonly default: number;
  readonly curve: ParameterCurve;
  readonly unit: ParameterUnit;
  /** For a 0–1 value that stands for a quantity in `unit`: that quantity at 0 and 1, log-spaced. */
  readonly mapsTo?: readonly [number, number];
}

export interface ChoiceParameter extends BaseParameter {
  readonly kind: 'choice';
  readonly choices: readonly { readonly value: string; readonly label: string }[];
  readonly default: string;
}

export interface SwitchParameter extends BaseParameter {
  /** A `trigger` acts on its rising edge and is never restored from saved state. */
  readonly kind: 'toggle' | 'trigger';
  readonly default: boolean;
}

export type Parameter = NumberParameter | ChoiceParameter | SwitchParameter;

const MODES = [
  { value: 'freeze', label: 'Freeze' },
  { value: 'smear', label: 'Smear' },
  { value: 'shimmer', label: 'Shimmer' },
] as const;

const INTERVALS = [
  { value: 'oct', label: 'Octave' },
  { value: 'fifth', label: 'Fifth' },
  { value: 'octFifth', label: 'Oct+5th' },
  { value: 'twoOct', label: '2 Oct' },
] as const;

const AMOUNT = { kind: 'number', min: 0, max: 1, curve: 'linear', unit: '%' } as const;
const CUTOFF = { kind: 'number', curve: 'log', unit: 'Hz' } as const;
const FADE = { kind: 'number', min: 0, max: 20, curve: 'cubic', unit: 's' } as const;
const TOGGLE = { kind: 'toggle', default: false } as const;
const TRIGGER = { kind: 'trigger', default: false } as const;

// prettier-ignore
export const PARAMETERS = [
  { id: 'mode', label: 'Mode', group: 'hold', kind: 'choice', choices: MODES, default: 'freeze' },
  { id: 'layer', label: 'Layer', group: 'hold', ...TOGGLE },
  { id: 'interval', label: 'Interval', group: 'shimmer', kind: 'choice', choices: INTERVALS, default: 'oct' },
  { id: 'regen', label: 'Regen', group: 'shimmer', ...AMOUNT, max: 0.95, default: 0.5 },
  { id: 'blur', label: 'Blur', group: 'sculpt', ...AMOUNT, curve: 'square', default: 0 },
  { id: 'sparkle', label: 'Sparkle', group: 'sculpt', ...AMOUNT, default: 0 },
  { id: 'warp', label: 'Warp', group: 'sculpt', ...AMOUNT, min: -1, unit: '', default: 0 },
  { id: 'motion', label: 'Motion', group: 'sculpt', ...AMOUNT, default: 0.2 },
  { id: 'lowCutHz', label: 'Low Cut', group: 'tone', ...CUTOFF, min: 20, max: 2000, default: 20 },
  { id: 'highCutHz', label: 'High Cut', group: 'tone', ...CUTOFF, min: 1000, max: 20000, default: 20000 },
  { id: 'tiltDb', label: 'Tilt', group: 'tone', ...AMOUNT, min: -6, max: 6, unit: 'dB', default: 0 },
  { id: 'reverb', label: 'Reverb', group: 'space', ...AMOUNT, default: 0.25 },
  { id: 'size', label: 'Size', group: 'space', ...AMOUNT, unit: 's', mapsTo: [0.3, 60], default: 0.45 },
  { id: 'damp', label: 'Damp', group: 'space', ...AMOUNT, unit: 'Hz', mapsTo: [20000, 1000], default: 0.35 },
  { id: 'spread', label: 'Spread', group: 'space', ...AMOUNT, default: 0.3 },
  { id: 'width', label: 'Width', group: 'space', ...AMOUNT, max: 2, default: 1 },
  { id: 'mix', label: 'Mix', group: 'mix', ...AMOUNT, default: 0.5 },
  { id: 'freeze', label: 'Freeze', group: 'host', ...TRIGGER },
  { id: 'clear', label: 'Clear', group: 'host', ...TRIGGER },
  { id: 'bypass', label: 'Bypass', group: 'host', ...TOGGLE },
  { id: 'fadeInSec', label: 'Fade In', group: 'play', ...FADE, default: 0 },
  { id: 'fadeOutSec', label: 'Fade Out', group: 'play', ...FADE, default: 0.2 },
  { id: 'pitchSemitones', label: 'Pitch', group: 'play', ...AMOUNT, min: -24, max: 24, unit: 'st', default: 0 },
  { id: 'autoFreeze', label: 'Auto Freeze', group: 'play', ...TOGGLE },
  { id: 'autoFreezeSensitivity', label: 'Sensitivity', group: 'play', ...AMOUNT, default: 0.5 },
  { id: 'momentary', label: 'Momentary', group: 'play', ...TOGGLE },
  { id: 'undo', label: 'Undo', group: 'host', ...TRIGGER },
  { id: 'clearOnStart', label: 'Clear on Start', group: 'host', ...TOGGLE },
] as const satisfies readonly Parameter[];

type Row = (typeof PARAMETERS)[number];
type PresetRow = Exclude<Row, { group: 'host' }>;
type ValueOf<R> = R extends ChoiceParameter
  ? R['choices'][number]['value']
  : R extends NumberParameter
    ? number
    : boolean;

/** Any row of the table, host-only rows included. */
export type HostParameterId = Row['id'];
export type ParameterId = PresetRow['id'];
export type NumberParameterId = Extract<Row, { kind: 'number' }>['id'];
export type ParameterSet = { readonly [R in PresetRow as R['id']]: ValueOf<R> };
export type Mode = ParameterSet['mode'];
export type Interval = ParameterSet['interval'];

/** The rows that make up a ParameterSet. */
export const PRESET_PARAMETERS = PARAMETERS.filter((row): row is PresetRow => row.group !== 'host');

export const KNOB_PARAMETERS = PRESET_PARAMETERS.filter((row) => row.kind === 'number');

export const PARAMETER_BY_ID = Object.fromEntries(PARAMETERS.map((row) => [row.id, row])) as {
  readonly [R in Row as R['id']]: R;
};

export const DEFAULT_PARAMS = Object.fromEntries(
  PRESET_PARAMETERS.map((row) => [row.id, row.default]),
) as ParameterSet;

/** High Cut is pushed this far above a Low Cut that has reached it. */
export const HIGH_CUT_PUSH_HZ = 100;
