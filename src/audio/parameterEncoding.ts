import {
  PARAMETERS,
  PRESET_PARAMETERS,
  type HostParameterId,
  type Parameter,
  type ParameterSet,
} from '../constants/parameters';

export type ParameterValue = number | boolean | string;

/** A parameter as C++ and plugin hosts see it: its table index and a plain number. */
export interface EncodedParameter {
  readonly index: number;
  readonly value: number;
}

export function getParameterIndex(id: HostParameterId): number {
  return PARAMETERS.findIndex((parameter) => parameter.id === id);
}

/** A choice becomes its index and a switch becomes 0 or 1. */
export function encodeValue(parameter: Parameter, value: ParameterValue): number {
  return parameter.kind === 'choice'
    ? parameter.choices.findIndex((choice) => choice.value === value)
    : Number(value);
}

export function decodeValue(parameter: Parameter, value: number): ParameterValue {
  switch (parameter.kind) {
    case 'number':
      return value;
    case 'choice':
      return parameter.choices[Math.round(value)].value;
    default:
      return value >= 0.5;
  }
}

export function encodeParams(params: ParameterSet): EncodedParameter[] {
  return PRESET_PARAMETERS.map((parameter) => ({
    index: getParameterIndex(parameter.id),
    value: encodeValue(parameter, params[parameter.id]),
  }));
}
