import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PRESET, FACTORY_PRESETS, type Preset } from '../../constants/factoryPresets';
import { STORAGE_MESSAGES } from '../../constants/strings/messages';
import type { ParameterSet } from '../../constants/parameters';
import type { KeyValueStorage } from '../../services/Services';
import type { NoticeStore } from '../noticeStore';
import { WriteQueue } from '../WriteQueue';
import * as edits from './presetEdits';
import { findPresetByName, normalizeName, sortByName } from './presetNames';
import {
  createUserPreset,
  parseRecords,
  PRESETS_KEY,
  readPresets,
  serializeRecords,
  type PresetRecords,
} from './presetRecords';

/** Every change shows in `userPresets` at once, and stays there if it cannot be written. */
export interface PresetState {
  /** Sorted by name. */
  readonly userPresets: readonly Preset[];
  /** Stored records that this version cannot read. They are kept as they are. */
  readonly unreadableCount: number;
  readonly readFailed: boolean;
  /** Some changes exist only in memory. */
  readonly writeFailed: boolean;
  /** Reads the storage again, which another window or plugin instance may have changed. */
  refreshPresets(): Promise<void>;
  /** Writes the changes that exist only in memory. */
  flushPresets(): Promise<void>;
  /** The user preset called `name`, other than `ownId`, as the storage has it now. */
  findNameClash(name: string, ownId?: string): Promise<Preset | undefined>;
  createPreset(name: string, params: ParameterSet): Preset;
  addPresets(presets: readonly Preset[]): void;
  overwritePreset(preset: Preset, params: ParameterSet): void;
  /** `replacedId` is the preset that had `name`, which the user agreed to overwrite. */
  renamePreset(id: string, name: string, replacedId?: string): void;
  deletePresets(ids: readonly string[]): void;
}

export type PresetStore = StoreApi<PresetState>;

/** Falls back to Default when the preset has been deleted or could not be read. */
export function getPresetById(userPresets: readonly Preset[], id: string): Preset {
  const hasId = (preset: Preset): boolean => preset.id === id;
  return FACTORY_PRESETS.find(hasId) ?? userPresets.find(hasId) ?? DEFAULT_PRESET;
}

interface StoredValue {
  readonly text: string | null;
  readonly records: PresetRecords;
}

function getTimestamp(): string {
  return new Date().toISOString();
}

export function createPresetStore(storage: KeyValueStorage, notices: NoticeStore): PresetStore {
  let stored: StoredValue = { text: null, records: [] };
  /** The serialized records that `userPresets` was read from. */
  let publishedText: string | null = null;

  /** Reuses the records of an unchanged `text`, as they have already been validated. */
  function parseValue(text: string | null): StoredValue {
    return text === stored.text ? stored : { text, records: parseRecords(text) };
  }

  const writeQueue = new WriteQueue<edits.PresetEdit>(async (pendingEdits) => {
    let edited = stored;
    await storage.update(PRESETS_KEY, (text) => {
      const records = edits.applyEdits(parseValue(text).records, pendingEdits);
      const editedText = serializeRecords(records);
      edited = { text: editedText, records };
      return editedText;
    });
    stored = edited;
  });

  return createStore<PresetState>((set, get) => {
    function publishPresets(): void {
      const records = edits.applyEdits(stored.records, writeQueue.getPendingChanges());
      const text = serializeRecords(records);
      // Most refreshes change nothing, and must not validate and render every preset again.
      if (text === publishedText) return;
      publishedText = text;
      const userPresets = sortByName(readPresets(records));
      set({ userPresets, unreadableCount: records.length - userPresets.length });
    }

    function commitEdit(edit: edits.PresetEdit): void {
      writeQueue.add(edit);
      publishPresets();
      void get().flushPresets();
    }

    return {
      userPresets: [],
      unreadableCount: 0,
      readFailed: false,
      writeFailed: false,

      async refreshPresets() {
        const textBeforeRead = stored.text;
        try {
          const text = await storage.read(PRESETS_KEY);
          // A write that completed during the read is newer than `text`.
          if (stored.text === textBeforeRead) {
            stored = parseValue(text);
          }
          set({ readFailed: false });
          publishPresets();
        } catch {
          set({ readFailed: true });
        }
      },

      async flushPresets() {
        if (await writeQueue.flush()) {
          set({ readFailed: false, writeFailed: false });
          publishPresets();
          notices.getState().withdrawNotice(STORAGE_MESSAGES.presetsWriteFailed);
        } else {
          set({ writeFailed: true });
          notices.getState().showError(STORAGE_MESSAGES.presetsWriteFailed, {
            label: STORAGE_MESSAGES.retry,
            onPress: get().flushPresets,
          });
        }
      },

      async findNameClash(name, ownId) {
        await get().refreshPresets();
        const otherPresets = get().userPresets.filter(({ id }) => id !== ownId);
        return findPresetByName(otherPresets, name);
      },

      createPreset(name, params) {
        const timestamp = getTimestamp();
        const preset = createUserPreset({
          name: normalizeName(name),
          params,
          createdAt: timestamp,
          updatedAt: timestamp,
        });
        get().addPresets([preset]);
        return preset;
      },

      addPresets: (presets) => commitEdit((records) => edits.addPresets(records, presets)),

      overwritePreset(preset, params) {
        const updatedPreset = { ...preset, params, updatedAt: getTimestamp() };
        commitEdit((records) => edits.overwritePreset(records, updatedPreset));
      },

      renamePreset(id, name, replacedId) {
        if (replacedId !== undefined) {
          get().deletePresets([replacedId]);
        }
        const changes = { id, name: normalizeName(name), updatedAt: getTimestamp() };
        commitEdit((records) => edits.renamePreset(records, changes));
      },

      deletePresets: (ids) => commitEdit((records) => edits.removePresets(records, ids)),
    };
  });
}
