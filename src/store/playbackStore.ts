import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AudioEngine,
  InputDevice,
  InputSelection,
  PlaybackState,
  Source,
  SourceResult,
} from '../audio/AudioEngine';
import {
  ENGINE_ERROR_MESSAGES,
  INTERRUPTION_MESSAGES,
  SOURCE_MESSAGES,
} from '../constants/strings/messages';
import { describeError } from '../utils/describeError';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settings/settingsStore';

export interface PlaybackStoreState extends PlaybackState {
  /** The explanation that precedes the system's permission request, the first time only. */
  readonly micPromptVisible: boolean;
  /** Shows the microphone banner. */
  readonly micDenied: boolean;
  /** Off at every launch, so that a speaker cannot feed back unexpectedly. */
  readonly monitor: boolean;
  readonly inputs: readonly InputDevice[];
  togglePlayback(): void;
  /** `song` plays the song in the settings. */
  selectSource(source: Source): Promise<void>;
  confirmMicPrompt(): Promise<void>;
  dismissMicPrompt(): void;
  dismissMicBanner(): void;
  setMonitor(monitor: boolean): void;
  refreshInputs(): Promise<void>;
  selectInput(input: InputSelection): Promise<void>;
}

export type PlaybackStore = StoreApi<PlaybackStoreState>;

export function createPlaybackStore(
  engine: AudioEngine,
  { settings, notices }: { settings: SettingsStore; notices: NoticeStore },
): PlaybackStore {
  const { showError, showInfo, withdrawNotice } = notices.getState();
  const { updateSettings } = settings.getState();

  function reportEngineFailure(error: unknown): void {
    showError(ENGINE_ERROR_MESSAGES.engineFailed(describeError(error)));
  }

  const store = createStore<PlaybackStoreState>((set, get) => {
    function handleSourceResult(result: SourceResult): void {
      set({ micDenied: result === 'denied' });
      updateSettings({ lastSource: engine.getPlaybackState().source });
      if (result !== 'ok' && result !== 'denied') {
        showError(SOURCE_MESSAGES[result]);
      }
    }

    return {
      ...engine.getPlaybackState(),
      micPromptVisible: false,
      micDenied: false,
      monitor: false,
      inputs: [],

      togglePlayback() {
        const { playing, interrupted } = get();
        if (playing && !interrupted) {
          engine.stop();
        } else {
          engine.play();
          Object.values(INTERRUPTION_MESSAGES).forEach(withdrawNotice);
        }
      },

      async selectSource(source) {
        const { micPromptAccepted, lastSongUri } = settings.getState();
        if (source === 'mic' && !micPromptAccepted) {
          set({ micPromptVisible: true });
          return;
        }
        const uri = source === 'song' && lastSongUri !== null ? lastSongUri : undefined;
        await engine.setSource(source, uri).then(handleSourceResult, reportEngineFailure);
      },

      confirmMicPrompt() {
        set({ micPromptVisible: false });
        updateSettings({ micPromptAccepted: true });
        return get().selectSource('mic');
      },

      dismissMicPrompt: () => set({ micPromptVisible: false }),
      dismissMicBanner: () => set({ micDenied: false }),

      setMonitor(monitor) {
        set({ monitor });
        engine.setMonitor(monitor);
      },

      refreshInputs: () =>
        engine.listInputs().then((inputs) => set({ inputs }), reportEngineFailure),

      selectInput(input) {
        updateSettings({ input });
        return engine.setInput(input).then(handleSourceResult, reportEngineFailure);
      },
    };
  });

  engine.onPlaybackChanged((playbackState) => store.setState(playbackState));
  engine.onInterrupted((reason) => showInfo(INTERRUPTION_MESSAGES[reason]));
  engine.onError(({ code, detail }) => showError(ENGINE_ERROR_MESSAGES[code](detail)));
  // The source is Demo at this point, so this does not open the microphone.
  engine.setInput(settings.getState().input).catch(reportEngineFailure);
  return store;
}
