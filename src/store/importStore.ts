import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ImportedSong, ImportResult } from '../audio/AudioEngine';
import { MAX_SONG_HOURS } from '../audio/player/songImport';
import { IMPORT_MESSAGES } from '../constants/strings/messages';
import type { StandaloneServices } from '../services/Services';
import { describeError } from '../utils/describeError';
import type { PlaybackStore } from './playbackStore';
import type { SongAnalysis } from './SongAnalyzer';
import type { SongStore } from './songStore';

/** A file that has been opened, and becomes the source once the user confirms it. */
export interface ImportCandidate extends SongAnalysis {
  readonly startSec: number;
}

export interface ImportState {
  readonly opening: boolean;
  readonly candidate: ImportCandidate | null;
  readonly errorMessage: string | null;
  pickFile(): Promise<void>;
  setStartSec(startSec: number): void;
  /** Selects the candidate, or the current song if there is no candidate. */
  confirmImport(): Promise<void>;
  resetImport(): void;
}

export type ImportStore = StoreApi<ImportState>;

const INITIAL_STATE = { opening: false, candidate: null, errorMessage: null };

export function createImportStore(
  { engine, onFileDropped }: StandaloneServices,
  { song: songStore, playback }: { song: SongStore; playback: PlaybackStore },
): ImportStore {
  /** The result of any other request is stale. */
  let latestRequest: Promise<ImportResult> | null = null;

  return createStore<ImportState>((set, get) => {
    function showCandidate(song: ImportedSong): Promise<void> {
      set({ candidate: { song, waveform: null, startSec: 0 } });
      return songStore.getState().analyzeSong(song, (update) => {
        const { candidate } = get();
        if (candidate?.song.uri === song.uri) {
          set({ candidate: { ...candidate, ...update } });
        }
      });
    }

    function handleResult(result: ImportResult): void {
      if (result.status === 'ok') {
        void showCandidate(result.song);
      } else if (result.status === 'unsupported') {
        set({ errorMessage: IMPORT_MESSAGES.unsupported(result.formatName) });
      } else if (result.status === 'unreadable') {
        set({ errorMessage: IMPORT_MESSAGES[result.cause ?? 'unreadable'] });
      } else if (result.status === 'tooLong') {
        set({ errorMessage: IMPORT_MESSAGES.tooLong(MAX_SONG_HOURS) });
      } else if (result.status !== 'cancelled') {
        set({ errorMessage: IMPORT_MESSAGES[result.status] });
      }
    }

    async function trackRequest(request: Promise<ImportResult>): Promise<void> {
      latestRequest = request;
      set({ opening: true, errorMessage: null });
      const [outcome] = await Promise.allSettled([request]);
      if (request !== latestRequest) {
        return;
      }
      set({ opening: false });
      if (outcome.status === 'fulfilled') {
        handleResult(outcome.value);
      } else {
        set({ errorMessage: IMPORT_MESSAGES.failed(describeError(outcome.reason)) });
      }
    }

    onFileDropped?.((uri) => void trackRequest(engine.openSong(uri)));

    return {
      ...INITIAL_STATE,

      pickFile: () => trackRequest(engine.pickSong()),

      setStartSec(startSec) {
        const { candidate } = get();
        set({ candidate: candidate && { ...candidate, startSec } });
      },

      async confirmImport() {
        const { candidate } = get();
        if (candidate) {
          await songStore.getState().selectSong(candidate.song);
          if (candidate.startSec > 0) {
            engine.seek(candidate.startSec);
          }
        } else if (playback.getState().source !== 'song') {
          await playback.getState().selectSource('song');
        }
      },

      resetImport() {
        latestRequest = null;
        set(INITIAL_STATE);
      },
    };
  });
}
