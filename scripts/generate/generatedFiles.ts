import { formatFactoryPresetHeader } from './factoryPresetHeader';
import { formatParameterHeader } from './parameterHeader';
import { formatPlayerHeader } from './playerHeader';

/** Each committed generated file, by its path from the project root. */
export const GENERATED_FILES: Readonly<Record<string, () => string>> = {
  'cpp/effect/generated/ParameterTable.h': formatParameterHeader,
  'plugin/common/generated/FactoryPresets.h': formatFactoryPresetHeader,
  'cpp/player/generated/PlayerProtocol.h': formatPlayerHeader,
};
