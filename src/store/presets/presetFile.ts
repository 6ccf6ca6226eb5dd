import type { Preset } from '../../constants/factoryPresets';
import { PRESET_FILE_MESSAGES as MESSAGES } from '../../constants/strings/messages';
import { isJsonObject, parseJson } from '../json';
import { areParamsEqual } from '../parameterSet';
import { addCopyNumber, getNameKey } from './presetNames';
import { presetContentSchema, type PresetContent } from './presetRecords';

const FILE_FORMAT = 'nilas-presets';
const FILE_VERSION = 1;

export type PresetFileContent =
  | { readonly status: 'ok'; readonly presets: readonly PresetContent[] }
  | { readonly status: 'invalid'; readonly message: string };

export function serializePresetFile(presets: readonly Preset[]): string {
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    presets: presets.map(({ name, params, createdAt, updatedAt }) => ({
      name,
      params,
      createdAt,
      updatedAt,
    })),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function rejectFile(message: string): PresetFileContent {
  return { status: 'invalid', message };
}

/** A file is accepted whole or not at all. */
export function parsePresetFile(text: string): PresetFileContent {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return rejectFile(MESSAGES.empty);
  const file = parseJson(json);
  if (file === undefined) return rejectFile(MESSAGES.notJson);
  if (!isJsonObject(file) || file.format !== FILE_FORMAT) return rejectFile(MESSAGES.wrongFormat);
  if (typeof file.version !== 'number') return rejectFile(MESSAGES.noVersion);
  if (file.version > FILE_VERSION) return rejectFile(MESSAGES.newerVersion);
  if (!Array.isArray(file.presets) || file.presets.length === 0) {
    return rejectFile(MESSAGES.noPresets);
  }

  const presets: PresetContent[] = [];
  for (const record of file.presets) {
    const result = presetContentSchema.safeParse(record);
    if (!result.success) {
      const field = result.error.issues[0].path.join('.');
      return rejectFile(MESSAGES.invalidPreset(presets.length + 1, field));
    }
    presets.push(result.data);
  }
  return { status: 'ok', presets };
}

/**
 * Drops each incoming preset that `existingPresets` holds with the same values, under its own name
 * or under the copy number that an earlier import gave it.
 */
export function excludeDuplicates(
  incomingPresets: readonly PresetContent[],
  existingPresets: readonly Preset[],
): PresetContent[] {
  const presetsByKey = new Map(existingPresets.map((preset) => [getNameKey(preset.name), preset]));
  return incomingPresets.filter(({ name, params }) => {
    let match = presetsByKey.get(getNameKey(name));
    for (let copyNumber = 2; match && !areParamsEqual(match.params, params); copyNumber++) {
      match = presetsByKey.get(getNameKey(addCopyNumber(name, copyNumber)));
    }
    return match === undefined;
  });
}
