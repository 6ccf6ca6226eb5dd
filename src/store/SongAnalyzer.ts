import type { AudioEngine, ImportedSong } from '../audio/AudioEngine';

const WAVEFORM_BAR_COUNT = 400;

export interface SongAnalysis {
  /** Once the song has been checked, this has its damage and its true duration. */
  readonly song: ImportedSong;
  /** `null` until it has been computed. It stays so if the song cannot be decoded. */
  readonly waveform: Float32Array | null;
}

/** Checks and measures each song once. It ignores failures, which playback reports by itself. */
export class SongAnalyzer {
  private readonly checks = new WeakMap<ImportedSong, Promise<ImportedSong>>();
  private readonly waveforms = new WeakMap<ImportedSong, Promise<Float32Array | null>>();

  constructor(private readonly engine: AudioEngine) {}

  /** Calls `onUpdate` with each part of the analysis as it arrives. */
  async analyzeSong(
    song: ImportedSong,
    onUpdate: (update: Partial<SongAnalysis>) => void,
  ): Promise<void> {
    // One at a time, since each holds a decoder and the song's packet index in memory.
    onUpdate({ waveform: await this.loadWaveform(song) });
    const checkedSong = await this.checkSong(song);
    if (checkedSong === song) return;
    onUpdate({ song: checkedSong });
    onUpdate({ waveform: await this.loadWaveform(checkedSong) });
  }

  private async checkSong(song: ImportedSong): Promise<ImportedSong> {
    const check = this.checks.get(song) ?? this.engine.checkSong(song).catch(() => song);
    this.checks.set(song, check);
    const checkedSong = await check;
    this.checks.set(checkedSong, check);
    if (checkedSong.durationSec === song.durationSec) {
      this.waveforms.set(checkedSong, this.loadWaveform(song));
    }
    return checkedSong;
  }

  private loadWaveform(song: ImportedSong): Promise<Float32Array | null> {
    const waveform =
      this.waveforms.get(song) ??
      this.engine.getWaveform(song, WAVEFORM_BAR_COUNT).catch(() => null);
    this.waveforms.set(song, waveform);
    return waveform;
  }
}
