import type { Preset } from '../../src/constants/factoryPresets';
import { DEFAULT_PARAMS, type ParameterSet } from '../../src/constants/parameters';

const DATE = '2027-01-01T00:00:00.000Z';

export function buildPreset(name: string, params: Partial<ParameterSet> = {}): Preset {
  return {
    id: `user/${name}`,
    name,
    isFactory: false,
    params: { ...DEFAULT_PARAMS, ...params },
    createdAt: DATE,
    updatedAt: DATE,
  };
}

/** Named "Take 1", "Take 2" and so on. */
export function buildPresets(count: number): Preset[] {
  return Array.from({ length: count }, (_, index) =>
    buildPreset(`Take ${index + 1}`, { blur: index / count }),
  );
}
