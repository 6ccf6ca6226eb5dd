import { createStore, type StoreApi } from 'zustand/vanilla';

import { STORAGE_MESSAGES } from '../../constants/strings/messages';
import type { KeyValueStorage } from '../../services/Services';
import type { NoticeStore } from '../noticeStore';
import { WriteQueue } from '../WriteQueue';
import {
  DEFAULT_SETTINGS,
  mergeSettings,
  parseSettings,
  SETTINGS_KEY,
  type Settings,
} from './settingsSchema';

export interface SettingsState extends Settings {
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage, notices: NoticeStore): SettingsStore {
  const writeQueue = new WriteQueue<Partial<Settings>>((changes) =>
    storage.update(SETTINGS_KEY, (text) =>
      mergeSettings(
        text,
        changes.reduce((merged, change) => ({ ...merged, ...change })),
      ),
    ),
  );
  let lastWriteSucceeded = true;

  async function saveSettings(): Promise<void> {
    const succeeded = await writeQueue.flush();
    // Every knob move is a write, so only the first of consecutive failures is reported. It must
    // not hide the error of a preset or a recording that failed for the same reason.
    const errorVisible = notices.getState().notice?.kind === 'error';
    if (!succeeded && lastWriteSucceeded && !errorVisible) {
      notices.getState().showError(STORAGE_MESSAGES.settingsWriteFailed);
    }
    lastWriteSucceeded = succeeded;
  }

  return createStore<SettingsState>((set) => ({
    ...DEFAULT_SETTINGS,

    async loadSettings() {
      try {
        set(parseSettings(await storage.read(SETTINGS_KEY)));
      } catch {
        notices.getState().showError(STORAGE_MESSAGES.settingsReadFailed);
      }
    },

    updateSettings(changes) {
      set(changes);
      writeQueue.add(changes);
      void saveSettings();
    },
  }));
}
