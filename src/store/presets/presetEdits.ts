import { FACTORY_PRESETS, type Preset } from '../../constants/factoryPresets';
import { isJsonObject, type JsonObject } from '../json';
import { addCopyNumber, getNameKey } from './presetNames';
import { readPreset, readPresets, type PresetRecords } from './presetRecords';

/**
 * An edit is applied to the records as they are at the time of the write, which another window may
 * have changed. Applying an edit twice has the same result as applying it once.
 */
export type PresetEdit = (records: PresetRecords) => PresetRecords;

export function applyEdits(records: PresetRecords, edits: readonly PresetEdit[]): PresetRecords {
  return edits.reduce((result, edit) => edit(result), records);
}

/** Never matches an unreadable record, so no edit changes one. */
function hasId(record: unknown, ids: readonly unknown[]): record is JsonObject {
  return isJsonObject(record) && ids.includes(record.id) && readPreset(record) !== null;
}

/** A preset whose name is taken gets a copy number. */
export function addPresets(records: PresetRecords, presets: readonly Preset[]): PresetRecords {
  const existingPresets = [...FACTORY_PRESETS, ...readPresets(records)];
  const existingIds = new Set(existingPresets.map(({ id }) => id));
  const nameKeys = new Set(existingPresets.map(({ name }) => getNameKey(name)));
  const lastCopyNumbers = new Map<string, number>();
  const result = [...records];
  for (const preset of presets.filter(({ id }) => !existingIds.has(id))) {
    let { name } = preset;
    let copyNumber = lastCopyNumbers.get(name) ?? 1;
    while (nameKeys.has(getNameKey(name))) {
      name = addCopyNumber(preset.name, ++copyNumber);
    }
    lastCopyNumbers.set(preset.name, copyNumber);
    nameKeys.add(getNameKey(name));
    result.push({ ...preset, name });
  }
  return result;
}

/** Stores the `params` of `preset`, and adds it again if another window has deleted it. */
export function overwritePreset(records: PresetRecords, preset: Preset): PresetRecords {
  const { id, params, updatedAt } = preset;
  if (!records.some((record) => hasId(record, [id]))) {
    return addPresets(records, [preset]);
  }
  return records.map((record) =>
    hasId(record, [id])
      ? { ...record, params: { ...(record.params as JsonObject), ...params }, updatedAt }
      : record,
  );
}

export function renamePreset(
  records: PresetRecords,
  { id, name, updatedAt }: Pick<Preset, 'id' | 'name' | 'updatedAt'>,
): PresetRecords {
  return records.map((record) => (hasId(record, [id]) ? { ...record, name, updatedAt } : record));
}

export function removePresets(records: PresetRecords, ids: readonly string[]): PresetRecords {
  return records.filter((record) => !hasId(record, ids));
}
