import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioEngine, ImportedSong, Marker } from '../audio/AudioEngine';
import { SOURCE_MESSAGES } from '../constants/strings/messages';
import { describeSongDamage } from './describeSongDamage';
import type { NoticeStore } from './noticeStore';
import type { PlaybackStore } from './playbackStore';
import type { SettingsStore } from './settings/settingsStore';
import { SongAnalyzer } from './SongAnalyzer';

export interface SongState {
  readonly song: ImportedSong | null;
  /** Peak levels across `song`, or `null` until they have been computed. */
  readonly waveform: Float32Array | null;
  readonly markers: readonly Marker[];
  /** Reopens the song in the settings, and selects it if it was the last source. */
  restoreSong(): Promise<void>;
  /** Makes `song` the source. */
  selectSong(song: ImportedSong): Promise<void>;
  readonly analyzeSong: SongAnalyzer['analyzeSong'];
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
  const analyzer = new SongAnalyzer(engine);

  const store = createStore<SongState>((set, get) => {
    /** `onDamage` is called if the song turns out to be damaged while it is still shown. */
    function showSong(song: ImportedSong, onDamage?: (message: string) => void): Promise<void> {
      set({ song, waveform: null });
      return analyzer.analyzeSong(song, (update) => {
        if (get().song?.uri !== song.uri) {
          return;
        }
        set(update);
        const damageMessage = update.song && describeSongDamage(update.song);
        if (damageMessage) {
          onDamage?.(damageMessage);
        }
      });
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
        void showSong(song, notices.getState().showError);
        updateSettings({ lastSongUri: song.uri });
        return playback.getState().selectSource('song');
      },

      analyzeSong: (song, onUpdate) => analyzer.analyzeSong(song, onUpdate),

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
