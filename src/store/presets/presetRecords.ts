import * as z from 'zod/mini';

import type { Preset } from '../../constants/factoryPresets';
import { isJsonObject, parseJson, type JsonObject } from '../json';
import { parameterSetSchema } from '../parameterSet';
import { getNameLength, MAX_NAME_LENGTH, normalizeName } from './presetNames';

export const PRESETS_KEY = 'presets/v1';

/** The stored array, unvalidated, so that unreadable records and unknown fields are rewritten. */
export type PresetRecords = readonly unknown[];

const UNKNOWN_DATE = new Date(0).toISOString();

/** The fields that a stored preset and a preset in a file have in common. */
export const presetContentSchema = z.object({
  name: z.string().check(
    z.overwrite(normalizeName),
    z.refine((name) => name !== '' && getNameLength(name) <= MAX_NAME_LENGTH),
  ),
  params: parameterSetSchema,
  createdAt: z.catch(z.string(), UNKNOWN_DATE),
  updatedAt: z.catch(z.string(), UNKNOWN_DATE),
});

export type PresetContent = z.infer<typeof presetContentSchema>;

const presetSchema = z.extend(presetContentSchema, { id: z.string() });

export function createUserPreset(content: PresetContent): Preset {
  const id = `user/${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  return { id, isFactory: false, ...content };
}

/** Records are never mutated, so an edit validates only those that it adds or replaces. */
const presetsByRecord = new WeakMap<JsonObject, Preset | null>();

/** Returns `null` for an unreadable record. */
export function readPreset(record: unknown): Preset | null {
  if (!isJsonObject(record)) return null;
  let preset = presetsByRecord.get(record);
  if (preset === undefined) {
    const result = presetSchema.safeParse(record);
    preset = result.success ? { ...result.data, isFactory: false } : null;
    presetsByRecord.set(record, preset);
  }
  return preset;
}

export function readPresets(records: PresetRecords): Preset[] {
  return records.map(readPreset).filter((preset) => preset !== null);
}

/** One record a line, so that the intact records of a damaged array can be recovered. */
export function serializeRecords(records: PresetRecords): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

/** Text that is not a JSON array yields its intact lines, and is preserved as one more record. */
export function parseRecords(text: string | null): PresetRecords {
  if (text === null || text === '') {
    return [];
  }
  const value = parseJson(text);
  if (Array.isArray(value)) {
    return value;
  }
  const intactRecords = text
    .split('\n')
    .map((line) => parseJson(line.replace(/,\s*$/, '')))
    .filter((record) => readPreset(record) !== null);
  return [...intactRecords, { unreadableText: text }];
}
