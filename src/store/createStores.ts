import { STORAGE_MESSAGES } from '../constants/strings/messages';
import { PLUGIN_MESSAGES } from '../constants/strings/plugin';
import type { Services, StandaloneServices } from '../services/Services';
import { createExportStore, type ExportStore } from './export/exportStore';
import { createHoldStore, type HoldStore } from './holdStore';
import { createImportStore, type ImportStore } from './importStore';
import { createKeyStore, type KeyStore } from './keyStore';
import { createMidiStore, type MidiStore } from './midiStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createPresetFileStore, type PresetFileStore } from './presets/presetFileStore';
import { createPresetStore, type PresetStore } from './presets/presetStore';
import { createRecordingStore, type RecordingStore } from './recordingStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createSongStore, type SongStore } from './songStore';
import { createSoundStore, type SoundStore } from './soundStore';

interface CommonStores {
  readonly notices: NoticeStore;
  readonly settings: SettingsStore;
  readonly presets: PresetStore;
  readonly presetFiles: PresetFileStore;
  readonly sound: SoundStore;
  readonly hold: HoldStore;
  readonly midi: MidiStore;
}

export interface StandaloneStores {
  readonly services: StandaloneServices;
  readonly playback: PlaybackStore;
  readonly song: SongStore;
  readonly songImport: ImportStore;
  readonly audioExport: ExportStore;
  readonly recording: RecordingStore;
  readonly keys: KeyStore;
}

export interface Stores extends CommonStores {
  readonly services: Services;
  /** `null` in a plugin. */
  readonly standalone: StandaloneStores | null;
}

function createStandaloneStores(
  services: StandaloneServices,
  common: CommonStores,
): StandaloneStores {
  const playback = createPlaybackStore(services.engine, common);
  const song = createSongStore(services.engine, { ...common, playback });
  const songImport = createImportStore(services, { song, playback });
  const audioExport = createExportStore(services, common.notices);
  const recording = createRecordingStore(services, common);
  const keys = createKeyStore(services, { ...common, playback, recording });

  // The first screen does not wait for these. A last source of Mic is not restored.
  void recording.getState().announceRecoveredRecording().then(song.getState().restoreSong);
  if (common.settings.getState().midiEnabled) {
    void common.midi.getState().setEnabled(true);
  }
  return { services, playback, song, songImport, audioExport, recording, keys };
}

/** Reads the storage and builds every store. They stay subscribed for the lifetime of `services`. */
export async function createStores(services: Services): Promise<Stores> {
  const notices = createNoticeStore();
  const settings = createSettingsStore(services.storage, notices);
  const presets = createPresetStore(services.storage, notices);
  await Promise.all([settings.getState().loadSettings(), presets.getState().refreshPresets()]);
  if (presets.getState().readFailed) {
    notices.getState().showError(STORAGE_MESSAGES.presetsReadFailed);
  }
  if (services.kind === 'plugin') {
    services.host.onStateError(() => notices.getState().showError(PLUGIN_MESSAGES.stateError));
  }

  const presetFiles = createPresetFileStore(services.presetFiles, { presets, notices });
  const sound = createSoundStore(services, { settings, presets });
  const hold = createHoldStore(services.engine);
  const midi = createMidiStore(services, { settings, notices, sound });
  const common = { notices, settings, presets, presetFiles, sound, hold, midi };
  const standalone =
    services.kind === 'standalone' ? createStandaloneStores(services, common) : null;
  return { ...common, services, standalone };
}
