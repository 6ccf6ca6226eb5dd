import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Recording } from '../audio/AudioEngine';
import { RECORDING_MESSAGES, SHARE_MESSAGES } from '../constants/strings/messages';
import type { StandaloneServices } from '../services/Services';
import { describeError } from '../utils/describeError';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settings/settingsStore';
import { shareFile } from './shareFile';

export interface RecordingState {
  /** `Date.now()` at the start of the running recording, or `null` if there is none. */
  readonly startedAtMs: number | null;
  /** Newest first, or `null` until they have been listed. */
  readonly recordings: readonly Recording[] | null;
  /** Stopping opens the share sheet. */
  toggleRecording(): Promise<void>;
  refreshRecordings(): Promise<void>;
  shareRecording(uri: string): Promise<void>;
  deleteRecording(uri: string): Promise<void>;
  /** Announces the recording that was running when the app last closed, if there was one. */
  announceRecoveredRecording(): Promise<void>;
}

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(
  services: StandaloneServices,
  { settings, notices }: { settings: SettingsStore; notices: NoticeStore },
): RecordingStore {
  const { engine } = services;
  const { showError, showInfo } = notices.getState();
  const { updateSettings } = settings.getState();
  const enqueue = pLimit(1);

  /** Resolves with the recording that was stopped, if any. */
  async function startOrStopRecording(): Promise<Recording | null> {
    try {
      if (engine.getPlaybackState().recording) {
        return await engine.stopRecording();
      }
      updateSettings({ unfinishedRecordingName: await engine.startRecording() });
    } catch (error) {
      showError(RECORDING_MESSAGES.failed(describeError(error)));
    }
    return null;
  }

  const store = createStore<RecordingState>((set, get) => ({
    startedAtMs: null,
    recordings: null,

    async toggleRecording() {
      const recording = await enqueue(startOrStopRecording);
      if (recording) {
        showInfo(RECORDING_MESSAGES.saved);
        await Promise.all([get().shareRecording(recording.uri), get().refreshRecordings()]);
      }
    },

    async refreshRecordings() {
      try {
        set({ recordings: await engine.listRecordings() });
      } catch (error) {
        set({ recordings: get().recordings ?? [] });
        showError(RECORDING_MESSAGES.listFailed(describeError(error)));
      }
    },

    shareRecording: (uri) => shareFile(services, notices, uri),

    async deleteRecording(uri) {
      try {
        await engine.deleteRecording(uri);
      } catch (error) {
        showError(RECORDING_MESSAGES.deleteFailed(describeError(error)));
      }
      await get().refreshRecordings();
    },

    async announceRecoveredRecording() {
      if (await offerUnfinishedRecording(RECORDING_MESSAGES.recovered)) {
        updateSettings({ unfinishedRecordingName: null });
      }
    },
  }));

  /** Resolves with false if there is none, or if it is unlisted because a window still writes it. */
  async function offerUnfinishedRecording(message: string): Promise<boolean> {
    const { unfinishedRecordingName } = settings.getState();
    if (unfinishedRecordingName === null) {
      return false;
    }
    await store.getState().refreshRecordings();
    const { recordings, shareRecording } = store.getState();
    const recording = recordings?.find(({ name }) => name === unfinishedRecordingName);
    if (!recording) {
      return false;
    }
    showInfo(message, {
      label: SHARE_MESSAGES.share,
      onPress: () => void shareRecording(recording.uri),
    });
    return true;
  }

  engine.onPlaybackChanged(({ recording, interrupted }) => {
    const wasRecording = store.getState().startedAtMs !== null;
    if (recording && !wasRecording) {
      store.setState({ startedAtMs: Date.now() });
    } else if (!recording && wasRecording) {
      store.setState({ startedAtMs: null });
      if (interrupted) {
        void offerUnfinishedRecording(RECORDING_MESSAGES.interrupted);
      }
      updateSettings({ unfinishedRecordingName: null });
    }
  });
  return store;
}
