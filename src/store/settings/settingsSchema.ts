import * as z from 'zod/mini';

import { SOURCES } from '../../audio/AudioEngine';
import { DEFAULT_PRESET } from '../../constants/factoryPresets';
import { isJsonObject, parseJson, type JsonObject } from '../json';
import { parameterSetSchema } from '../parameterSet';

export const SETTINGS_KEY = 'settings/v1';

/** A missing or invalid field takes its default without affecting the others. */
const settingsSchema = z.object({
  lastPresetId: z.catch(z.string(), DEFAULT_PRESET.id),
  /** The panel's values, unsaved tweaks included. */
  lastParams: z.catch(z.nullable(parameterSetSchema), null),
  lastSource: z.catch(z.enum(SOURCES), 'demo'),
  lastSongUri: z.catch(z.nullable(z.string()), null),
  loop: z.catch(z.boolean(), true),
  knobSensitivity: z.catch(z.number().check(z.gte(0.25), z.lte(4)), 1),
  mixLock: z.catch(z.boolean(), false),
  micPromptAccepted: z.catch(z.boolean(), false),
  input: z.catch(
    z.object({ deviceId: z.nullable(z.string()), channel: z.nullable(z.int().check(z.gte(0))) }),
    { deviceId: null, channel: null },
  ),
  midiEnabled: z.catch(z.boolean(), false),
  /** Maps a parameter id to a MIDI controller number. */
  midiBindings: z.catch(z.record(z.string(), z.optional(z.int())), {}),
  /** Still set at launch if the app closed during that recording, or another window is making it. */
  unfinishedRecordingName: z.catch(z.nullable(z.string()), null),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Text that is not a JSON object is preserved in the `unreadableText` field. */
function parseFields(text: string | null): JsonObject {
  const value = parseJson(text ?? '{}');
  return isJsonObject(value) ? value : { unreadableText: text };
}

export function parseSettings(text: string | null): Settings {
  return settingsSchema.parse(parseFields(text));
}

/** Leaves every field outside `changes` as it is stored, unknown fields included. */
export function mergeSettings(text: string | null, changes: Partial<Settings>): string {
  return JSON.stringify({ ...parseFields(text), ...changes });
}
