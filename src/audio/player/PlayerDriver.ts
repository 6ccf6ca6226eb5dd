/**
 * What a shell implements for `PlayerEngine`. A driver moves numbers, samples and bytes between the
 * platform and cpp/player. It holds no policy.
 */

import type { Subscribe } from '../../utils/Emitter';
import type {
  ExportFormat,
  ImportedSong,
  ImportResult,
  InputDevice,
  InterruptionReason,
  Recording,
} from '../AudioEngine';
import type { Spectrum } from '../EffectEngine';
import type { DecodedExtent } from '../formats/DecodedExtent';
import type { Command } from './protocol';

/** The audio output and the C++ Player that runs in it. */
export interface OutputDriver {
  /** Starts or resumes the output if needed. Called synchronously from Play, Record and Undo. */
  start(): Promise<void>;
  /**
   * Forwards to `Player::pushCommand`. Returns false if its queue is full or it does not exist yet;
   * the engine then sends the command again after the next status.
   */
  sendCommand(command: Command): boolean;
  getSpectrum(): Spectrum;
  /** The STATUS_LENGTH numbers of a `PlayerStatus`, 30 to 60 times a second. May reuse its array. */
  readonly onStatus: Subscribe<Float64Array>;
  /** Includes `inputLost`, for an open microphone that disappears. */
  readonly onInterrupted: Subscribe<InterruptionReason>;
  /** The audio thread has failed. The event is the cause. */
  readonly onFailed: Subscribe<string>;
}

export type MicrophoneResult = 'ok' | 'denied' | 'noInput';

/** The engine never overlaps two `open` calls, and closes before it opens again. */
export interface MicrophoneDriver {
  /** Asks for permission if needed, and feeds all channels, unprocessed, to `Player::process`. */
  open(deviceId: string | null): Promise<MicrophoneResult>;
  close(): void;
  listDevices(): Promise<readonly InputDevice[]>;
}

export interface SongStreamRequest {
  readonly uri: string;
  readonly generation: number;
  readonly startSec: number;
}

export interface SongScan extends DecodedExtent {
  /** The result of `isTruncated`. */
  readonly isTruncated: boolean;
}

export interface SongDriver {
  /** Opens the system file picker. Resolves with a URI for `probe`, or `null` if dismissed. */
  pickFile(): Promise<string | null>;
  /** Describes a picked, dropped or stored file without decoding or copying all of it. */
  probe(uri: string): Promise<ImportResult>;
  /** Gives a probed song a URI that survives a restart. Returns a stored song unchanged. */
  store(song: ImportedSong): Promise<ImportResult>;
  /**
   * Replaces any running stream. Decodes from `startSec` through a new `SongFeed` into
   * `Player::pushSongChunk`, waiting while that is full. At the end of the file it always rewinds
   * and continues: the Player decides whether the song loops.
   */
  startStream(request: SongStreamRequest): void;
  readWaveform(song: ImportedSong, barCount: number): Promise<Float32Array>;
  /** Finds every gap that playback and export pass over, and fill with silence. */
  scan(uri: string): Promise<SongScan>;
  /** The latest stream could not be opened or decoded. The event is the cause. */
  readonly onStreamFailed: Subscribe<string>;
  /** Only for a driver that copies a song after `store` has resolved. The event is the cause. */
  readonly onStoreFailed?: Subscribe<string>;
}

export interface ExportRequest {
  /** Safe on every file system, with its extension. */
  readonly fileName: string;
  readonly format: ExportFormat;
  /** The song to decode from its start, if the render has one. */
  readonly songUri: string | null;
  /** The `HoldKind` to read from the Player and pass to the `ExportRenderer`. */
  readonly holdKind: number;
  /** For the `ExportRenderer`. */
  readonly plan: readonly number[];
}

export type ExportOutcome =
  | { readonly status: 'done'; readonly uri: string }
  | { readonly status: 'cancelled' | 'writeFailed' };

/** The engine runs one export at a time. */
export interface ExportDriver {
  /** Rejects with the cause of any failure but a write. Only `done` leaves a file. */
  render(request: ExportRequest, onProgress: (progress: number) => void): Promise<ExportOutcome>;
  /** May be called at any moment after `render`, before its first progress too. */
  cancel(): void;
}

export interface RecordingDriver {
  /** Creates a WAV at the output's rate and streams the `RecordingTap` to it. Rejects on failure. */
  start(fileName: string): Promise<void>;
  /** Drains the tap and closes the file. Also called after a write failure or an interruption. */
  stop(): Promise<Recording>;
  /** In any order, with `name` the file name. Repairs the header of a file that was cut short. */
  list(): Promise<readonly Recording[]>;
  delete(uri: string): Promise<void>;
  /** The event is the cause. */
  readonly onWriteFailed: Subscribe<string>;
}

export interface PlayerDriver {
  readonly output: OutputDriver;
  readonly microphone: MicrophoneDriver;
  readonly songs: SongDriver;
  readonly exports: ExportDriver;
  readonly recordings: RecordingDriver;
}
