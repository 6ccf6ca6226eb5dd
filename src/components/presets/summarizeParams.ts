import { PARAMETER_BY_ID, type ParameterId, type ParameterSet } from '../../constants/parameters';

const MAX_LABEL_COUNT = 3;

/** The magnitude from which a control characterises a preset, most important first. */
const TRAIT_THRESHOLDS: readonly (readonly [ParameterId, number])[] = [
  ['layer', 1],
  ['autoFreeze', 1],
  ['momentary', 1],
  ['pitchSemitones', 1],
  ['blur', 0.1],
  ['sparkle', 0.1],
  ['reverb', 0.6],
  ['warp', 0.2],
  ['motion', 0.6],
];

function getChoiceLabel(params: ParameterSet, id: 'mode' | 'interval'): string | undefined {
  return PARAMETER_BY_ID[id].choices.find(({ value }) => value === params[id])?.label;
}

/** The mode, then the controls that set `params` apart from a plain freeze. */
export function summarizeParams(params: ParameterSet): string {
  const traits = TRAIT_THRESHOLDS.filter(
    ([id, threshold]) => Math.abs(Number(params[id])) >= threshold,
  );
  const labels = [
    getChoiceLabel(params, 'mode'),
    ...(params.mode === 'shimmer' ? [getChoiceLabel(params, 'interval')] : []),
    ...traits.map(([id]) => PARAMETER_BY_ID[id].label),
  ];
  return labels.slice(0, MAX_LABEL_COUNT).join(' · ');
}
