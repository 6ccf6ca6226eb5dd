import { encodeValue } from '../../src/audio/parameterEncoding';
import * as engineConstants from '../../src/constants/engine';
import { HIGH_CUT_PUSH_HZ, PARAMETERS, type Parameter } from '../../src/constants/parameters';
import { formatEnum, formatFloat, formatHeader, toPascalCase } from './cppSyntax';

const ROWS: readonly Parameter[] = PARAMETERS;

function formatChoices(parameter: Parameter): string[] {
  if (parameter.kind !== 'choice') return [];
  const name = toPascalCase(parameter.id);
  const values = parameter.choices.map((choice) => choice.value);
  const labels = parameter.choices.map((choice) => JSON.stringify(choice.label));
  return [
    formatEnum(name, values),
    `inline constexpr std::array k${name}Labels{${labels.join(', ')}};`,
  ];
}

function getRange(parameter: Parameter): readonly number[] {
  if (parameter.kind === 'number') return [parameter.min, parameter.max];
  return [0, parameter.kind === 'choice' ? parameter.choices.length - 1 : 1];
}

function formatRow(parameter: Parameter): string {
  const isNumber = parameter.kind === 'number';
  const mappedRange = (isNumber && parameter.mapsTo) || [0, 0];
  const defaultValue = encodeValue(parameter, parameter.default);
  const fields = [
    JSON.stringify(parameter.id),
    JSON.stringify(parameter.label),
    JSON.stringify(isNumber ? parameter.unit : ''),
    `ParameterKind::${parameter.kind}`,
    `ParameterCurve::${isNumber ? parameter.curve : 'linear'}`,
    String(parameter.group === 'host'),
    ...[...getRange(parameter), defaultValue, ...mappedRange].map(formatFloat),
    parameter.kind === 'choice' ? `k${toPascalCase(parameter.id)}Labels` : '{}',
  ];
  return `    {${fields.join(', ')}},`;
}

export function formatParameterHeader(): string {
  const ids = ROWS.map((parameter) => parameter.id);
  return formatHeader(
    ['<array>', '<cstdint>', '"effect/ParameterInfo.h"'],
    [
      ...Object.entries(engineConstants).map(
        ([name, value]) => `inline constexpr int k${toPascalCase(name.toLowerCase())} = ${value};`,
      ),
      `inline constexpr float kHighCutPushHz = ${formatFloat(HIGH_CUT_PUSH_HZ)};`,
      '',
      ...ROWS.flatMap(formatChoices),
      '',
      formatEnum('ParameterId', ids),
      `inline constexpr int kParameterCount = ${ROWS.length};`,
      '',
      'inline constexpr std::array<ParameterInfo, kParameterCount> kParameterTable{{',
      ...ROWS.map(formatRow),
      '}};',
    ],
  );
}
