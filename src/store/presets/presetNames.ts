import { FACTORY_PRESETS, type Preset } from '../../constants/factoryPresets';
import { PRESET_NAME_MESSAGES } from '../../constants/strings/messages';

/** In code points. */
export const MAX_NAME_LENGTH = 32;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Composes accents, trims, and replaces each run of whitespace or controls with one space. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Two names clash when their keys are equal. Upper case first, so that "ß" equals "SS". */
export function getNameKey(name: string): string {
  return normalizeName(name.normalize('NFKC').toUpperCase().toLowerCase());
}

export function getNameLength(name: string): number {
  return Array.from(normalizeName(name)).length;
}

export function findPresetByName(presets: readonly Preset[], name: string): Preset | undefined {
  const key = getNameKey(name);
  return presets.find((preset) => getNameKey(preset.name) === key);
}

/** Why a user preset cannot have `name`, or `null`. A clash with a user preset is not an error. */
export function getNameError(name: string): string | null {
  const length = getNameLength(name);
  if (length === 0) {
    return PRESET_NAME_MESSAGES.empty;
  }
  if (length > MAX_NAME_LENGTH) {
    return PRESET_NAME_MESSAGES.tooLong(MAX_NAME_LENGTH);
  }
  return findPresetByName(FACTORY_PRESETS, name) ? PRESET_NAME_MESSAGES.factory : null;
}

/** Appends `copyNumber`, and truncates `name` so that the result fits MAX_NAME_LENGTH. */
export function addCopyNumber(name: string, copyNumber: number): string {
  const suffix = ` (${copyNumber})`;
  const stem = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return stem.join('').trimEnd() + suffix;
}

export function sortByName(presets: readonly Preset[]): Preset[] {
  return [...presets].sort((left, right) => nameCollator.compare(left.name, right.name));
}

export function filterByName(presets: readonly Preset[], query: string): readonly Preset[] {
  const key = getNameKey(query);
  return key === '' ? presets : presets.filter((preset) => getNameKey(preset.name).includes(key));
}
