import { encodeValue } from '../../src/audio/parameterEncoding';
import { DEFAULT_PRESET, FACTORY_PRESETS, type Preset } from '../../src/constants/factoryPresets';
import { PARAMETERS } from '../../src/constants/parameters';
import { formatFloat, formatHeader } from './cppSyntax';

function formatPreset({ id, name, params }: Preset): string {
  const values = PARAMETERS.map((row) =>
    formatFloat(encodeValue(row, row.group === 'host' ? row.default : params[row.id])),
  );
  return `    {${JSON.stringify(id)}, ${JSON.stringify(name)}, {${values.join(', ')}}},`;
}

export function formatFactoryPresetHeader(): string {
  return formatHeader(
    ['<array>', '"common/FactoryPreset.h"'],
    [
      `inline constexpr const char* kDefaultPresetId = ${JSON.stringify(DEFAULT_PRESET.id)};`,
      '',
      `inline constexpr std::array<FactoryPreset, ${FACTORY_PRESETS.length}> kFactoryPresets{{`,
      ...FACTORY_PRESETS.map(formatPreset),
      '}};',
    ],
  );
}
