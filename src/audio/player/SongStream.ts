import { clamp } from '../../utils/clamp';
import { Emitter } from '../../utils/Emitter';
import type { ImportedSong, SourceResult } from '../AudioEngine';
import type { CommandSender } from './CommandSender';
import type { SongDriver } from './PlayerDriver';
import { probeSong } from './songImport';
import type { PlayerStatus } from './status';

/** The loaded song and its position. Every load and seek starts a stream of a new generation. */
export class SongStream {
  private readonly songChanged = new Emitter<number>();
  /** A different song was loaded. The event is its first generation. */
  readonly onSongChanged = this.songChanged.subscribe;

  private readonly ended = new Emitter();
  /** The song reached its end with Loop off, and is back at its start. */
  readonly onEnded = this.ended.subscribe;

  private song: ImportedSong | null = null;
  private isStreaming = false;
  private generation = 0;
  private positionSec = 0;
  private endCount = 0;

  constructor(
    private readonly driver: SongDriver,
    private readonly commands: CommandSender,
  ) {
    driver.onStreamFailed(() => {
      this.isStreaming = false;
    });
  }

  getUri(): string | null {
    return this.song?.uri ?? null;
  }

  getPositionSec(): number {
    return this.positionSec;
  }

  /** Without `uri`, finds the loaded song. */
  async findSong(uri = this.song?.uri): Promise<ImportedSong | Exclude<SourceResult, 'ok'>> {
    if (uri === undefined) return 'missing';
    if (uri === this.song?.uri && this.isStreaming) return this.song;
    const result = await probeSong(this.driver, uri);
    if (result.status === 'ok') return result.song;
    return result.status === 'missing' ? 'missing' : 'unreadable';
  }

  /** Loading the song that is already streaming keeps its position. */
  load(song: ImportedSong): void {
    if (song.uri === this.song?.uri) {
      if (!this.isStreaming) this.seek(0);
      return;
    }
    this.song = song;
    this.generation += 1;
    this.commands.send('loadSong', this.generation);
    this.startStream(song.uri, 0);
    this.songChanged.emit(this.generation);
  }

  seek(timeSec: number): void {
    if (this.song === null || Number.isNaN(timeSec)) return;
    const startSec = clamp(timeSec, 0, this.song.durationSec);
    this.generation += 1;
    this.commands.send('seekSong', this.generation, startSec);
    this.startStream(this.song.uri, startSec);
  }

  handleStatus(status: PlayerStatus): void {
    if (status.songGeneration === this.generation) this.positionSec = status.songPositionSec;
    if (status.songEndCount !== this.endCount) {
      this.endCount = status.songEndCount;
      this.ended.emit();
    }
  }

  private startStream(uri: string, startSec: number): void {
    this.positionSec = startSec;
    this.isStreaming = true;
    this.driver.startStream({ uri, generation: this.generation, startSec });
  }
}
