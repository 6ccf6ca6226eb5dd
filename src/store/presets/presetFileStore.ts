import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFileName } from '../../audio/player/fileNames';
import { FACTORY_PRESETS, type Preset } from '../../constants/factoryPresets';
import { PRESET_FILE_MESSAGES as MESSAGES } from '../../constants/strings/messages';
import type { PresetFiles } from '../../services/Services';
import { describeError } from '../../utils/describeError';
import type { NoticeStore } from '../noticeStore';
import { excludeDuplicates, parsePresetFile, serializePresetFile } from './presetFile';
import { createUserPreset } from './presetRecords';
import type { PresetStore } from './presetStore';

const MAX_FILE_MEGABYTES = 10;
/** Keeps the stored value under 2 MB. Android can write a larger one but not read it back. */
const MAX_PRESET_COUNT = 2000;

export interface PresetFileState {
  /** Call it directly from a press: a browser opens its file picker only then. */
  importPresets(): Promise<void>;
  exportPresets(presets: readonly Preset[]): Promise<void>;
}

export type PresetFileStore = StoreApi<PresetFileState>;

function getFileName(presets: readonly Preset[]): string {
  return createFileName(presets.length === 1 ? presets[0].name : 'Nilas presets', 'json');
}

export function createPresetFileStore(
  presetFiles: PresetFiles,
  { presets, notices }: { presets: PresetStore; notices: NoticeStore },
): PresetFileStore {
  const { showError, showInfo } = notices.getState();

  async function importText(text: string): Promise<void> {
    const content = parsePresetFile(text);
    if (content.status === 'invalid') {
      showError(content.message);
      return;
    }
    await presets.getState().refreshPresets();
    const { userPresets, addPresets } = presets.getState();
    const existingPresets = [...FACTORY_PRESETS, ...userPresets];
    const newPresets = excludeDuplicates(content.presets, existingPresets).map(createUserPreset);
    if (userPresets.length + newPresets.length > MAX_PRESET_COUNT) {
      showError(MESSAGES.tooMany(MAX_PRESET_COUNT));
      return;
    }
    addPresets(newPresets);

    const namesById = new Map(presets.getState().userPresets.map(({ id, name }) => [id, name]));
    showInfo(
      MESSAGES.imported({
        importedCount: newPresets.length,
        renamedCount: newPresets.filter(({ id, name }) => namesById.get(id) !== name).length,
        skippedCount: content.presets.length - newPresets.length,
      }),
    );
  }

  return createStore<PresetFileState>(() => ({
    async importPresets() {
      try {
        const result = await presetFiles.open(MAX_FILE_MEGABYTES * 1e6);
        if (result.status === 'ok') {
          await importText(result.text);
        } else if (result.status === 'tooLarge') {
          showError(MESSAGES.tooLarge(MAX_FILE_MEGABYTES));
        }
      } catch (error) {
        showError(MESSAGES.openFailed(describeError(error)));
      }
    },

    async exportPresets(selectedPresets) {
      try {
        await presetFiles.save(getFileName(selectedPresets), serializePresetFile(selectedPresets));
      } catch (error) {
        showError(MESSAGES.saveFailed(describeError(error)));
      }
    },
  }));
}
