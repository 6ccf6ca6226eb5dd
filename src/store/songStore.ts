import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioEngine, ImportedSong, Marker } from '../audio/AudioEngine';
import { SOURCE_MESSAGES } from '../constants/strings/messages';
import type { NoticeStore } from './noticeStore';
import type { PlaybackStore } from './playbackStore';
import type { SettingsStore } from './settings/settingsStore';

const WAVEFORM_BAR_COUNT = 400;

export interface SongState {
  readonly song: ImportedSong | null;
  /** Peak levels across `song`, or `null` until they have been computed. */
  readonly waveform: Float32Array | null;
  readonly markers: readonly Marker[];
  /** Reopens the song in the settings, and selects it if it was the last source. */
  restoreSong(): Promise<void>;
  /** Makes `song` the source. */
  selectSong(song: ImportedSong): Promise<void>;
  /** Resolves with `null` if the song cannot be decoded, which playback reports by itself. */
  loadWaveform(song: ImportedSong): Promise<Float32Array | null>;
  setLoop(loop: boolean): void;
  seek(timeSec: number): void;
  setMarkers(markers: readonly Marker[]): void;
}

export type SongStore = StoreApi<SongState>;

interface Dependencies {
  readonly settings: SettingsStore;
  readonly notices: NoticeStore;
  readonly playback: PlaybackStore;
}

export function createSongStore(
  engine: AudioEngine,
  { settings, notices, playback }: Dependencies,
): SongStore {
  const { updateSettings } = settings.getState();
  const waveformCache = new WeakMap<ImportedSong, Promise<Float32Array | null>>();

  const store = createStore<SongState>((set, get) => {
    async function showSong(song: ImportedSong): Promise<void> {
      set({ song, waveform: null });
      const waveform = await get().loadWaveform(song);
      if (get().song === song) {
        set({ waveform });
      }
    }

    return {
      song: null,
      waveform: null,
      markers: engine.getMarkers(),

      async restoreSong() {
        const uri = settings.getState().lastSongUri;
        if (uri === null) {
          return;
        }
        const result = await engine.openSong(uri).catch(() => ({ status: 'unreadable' as const }));
        // The user may have chosen another song or source while the file was opening.
        const { lastSongUri, lastSource } = settings.getState();
        if (lastSongUri !== uri) {
          return;
        }
        if (result.status === 'ok') {
          void showSong(result.song);
          if (lastSource === 'song') {
            await playback.getState().selectSource('song');
          }
        } else {
          const cause = result.status === 'missing' ? 'missing' : 'unreadable';
          notices.getState().showError(SOURCE_MESSAGES[cause]);
          updateSettings({ lastSource: 'demo', lastSongUri: null });
        }
      },

      selectSong(song) {
        void showSong(song);
        updateSettings({ lastSongUri: song.uri });
        return playback.getState().selectSource('song');
      },

      loadWaveform(song) {
        const waveform =
          waveformCache.get(song) ??
          engine.getWaveform(song.uri, WAVEFORM_BAR_COUNT).catch(() => null);
        waveformCache.set(song, waveform);
        return waveform;
      },

      setLoop(loop) {
        updateSettings({ loop });
        engine.setLoop(loop);
      },

      seek: (timeSec) => engine.seek(timeSec),

      setMarkers(markers) {
        set({ markers });
        engine.setMarkers(markers);
      },
    };
  });

  engine.onMarkersChanged((markers) => store.setState({ markers }));
  engine.setLoop(settings.getState().loop);
  return store;
}
