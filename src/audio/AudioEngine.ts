import type { Subscribe } from '../utils/Emitter';
import type { EffectEngine } from './EffectEngine';

export const SOURCES = ['demo', 'mic', 'song'] as const;
export type Source = (typeof SOURCES)[number];

/** What is wrong with a song that still plays. */
export interface SongDamage {
  /** Where audio is missing, in ascending order. */
  readonly gapTimesSec: readonly number[];
  /** The song's end is missing. */
  readonly isTruncated: boolean;
}

export interface ImportedSong {
  /** Stays valid across restarts. */
  readonly uri: string;
  readonly name: string;
  readonly durationSec: number;
  readonly sampleRate: number;
  readonly channels: number;
  /** Set by `checkSong`. */
  readonly damage?: SongDamage;
}

export type ImportResult =
  | { readonly status: 'ok'; readonly song: ImportedSong }
  | { readonly status: 'unsupported'; readonly formatName: string }
  /** Without a `cause`, the file is not audio. */
  | { readonly status: 'unreadable'; readonly cause?: 'empty' | 'damaged' }
  | { readonly status: 'tooLong' | 'missing' | 'noSpace' | 'cancelled' };

/** After any result but `ok`, the source is Demo. */
export type SourceResult = 'ok' | 'denied' | 'noInput' | 'missing' | 'unreadable';

export interface PlaybackState {
  readonly source: Source;
  readonly playing: boolean;
  /** Everything is silent, the hold included, until `play`. */
  readonly interrupted: boolean;
  readonly recording: boolean;
  /** The microphone is ducked because its feedback was running away. */
  readonly feedbackDucked: boolean;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  source: 'demo',
  playing: false,
  interrupted: false,
  recording: false,
  feedbackDucked: false,
};

/** Linear peak levels, where 1 is full scale. */
export interface Meters {
  readonly input: number;
  readonly output: number;
}

export interface InputDevice {
  readonly id: string;
  readonly name: string;
  readonly channelCount: number;
}

export interface InputSelection {
  /** `null` selects the system's default input. */
  readonly deviceId: string | null;
  /** A zero-based channel, heard in the centre, or `null` for all of them. */
  readonly channel: number | null;
}

/** A gesture at a position in the song, which an "As played" export replays. */
export interface Marker {
  readonly id: number;
  readonly timeSec: number;
  /** `press` and `release` bracket a Smear or momentary hold. */
  readonly action: 'freeze' | 'press' | 'release' | 'clear' | 'undo';
  readonly layer: boolean;
}

export type ExportFormat = 'wav24' | 'm4a256';

export interface ExportJob {
  readonly id: string;
  readonly source: Source;
  readonly content: 'asPlayed' | 'currentHold';
  readonly format: ExportFormat;
  /** Without an extension. The engine replaces characters that a file name cannot hold. */
  readonly title: string;
  readonly lengthSec: number;
  readonly tailSec: number;
  readonly progress: number;
  readonly state: 'idle' | 'rendering' | 'done' | 'cancelled' | 'failed';
  readonly outputUri: string | null;
  /** WRITE_FAILED, or the cause of any other failure. */
  readonly error: string | null;
}

export const WRITE_FAILED = 'not enough space';

export interface Recording {
  readonly uri: string;
  readonly name: string;
  readonly durationSec: number;
}

export type InterruptionReason = 'system' | 'outputLost' | 'inputLost';

export interface EngineError {
  readonly code: 'engineFailed' | 'songUnreadable' | 'songNotStored' | 'recordingWriteFailed';
  readonly detail: string;
}

/** The whole engine of the standalone app: the effect, its sources, export and recording. */
export interface AudioEngine extends EffectEngine {
  /** Keeps the hold, and whether the source is playing. `mic` asks for permission if needed. */
  setSource(source: Source, uri?: string): Promise<SourceResult>;
  play(): void;
  /** Stops the source. The hold goes on. */
  stop(): void;
  getPlaybackState(): PlaybackState;
  /** The latest snapshot. Cheap enough to poll on every animation frame. */
  getMeters(): Meters;
  /** A MIDI channel message: the sustain pedal freezes, and notes play the hold. */
  sendMidi(status: number, data1: number, data2: number): void;

  /** Opens the system file picker. Does not change the source. */
  pickSong(): Promise<ImportResult>;
  /** Describes a song imported earlier, or a file dropped on the window. */
  openSong(uri: string): Promise<ImportResult>;
  /** `barCount` peak levels across the song. Playback does not wait for it. */
  getWaveform(song: ImportedSong, barCount: number): Promise<Float32Array>;
  /**
   * Reads the whole file, and resolves with the song's damage and true duration, or with `song`
   * itself if it is intact. Playback does not wait for it.
   */
  checkSong(song: ImportedSong): Promise<ImportedSong>;
  setLoop(loop: boolean): void;
  seek(timeSec: number): void;
  /** The latest snapshot. Cheap enough to poll on every animation frame. */
  getSongPositionSec(): number;
  getMarkers(): readonly Marker[];
  setMarkers(markers: readonly Marker[]): void;

  listInputs(): Promise<readonly InputDevice[]>;
  /** Takes effect now if the source is Mic, and otherwise when Mic is next selected. */
  setInput(selection: InputSelection): Promise<SourceResult>;
  setMonitor(monitor: boolean): void;

  /** Resolves with the job as `done`, `cancelled` or `failed`. Only `done` leaves a file. */
  exportOffline(job: ExportJob): Promise<ExportJob>;
  cancelExport(): void;

  /** Resolves with the name under which the recording is listed once it has ended. */
  startRecording(): Promise<string>;
  /** Resolves with `null` if nothing was being recorded. */
  stopRecording(): Promise<Recording | null>;
  /** Newest first, including recordings that a full disk or a closed app cut short. */
  listRecordings(): Promise<readonly Recording[]>;
  deleteRecording(uri: string): Promise<void>;

  readonly onPlaybackChanged: Subscribe<PlaybackState>;
  readonly onMarkersChanged: Subscribe<readonly Marker[]>;
  readonly onProgress: Subscribe<ExportJob>;
  readonly onInterrupted: Subscribe<InterruptionReason>;
  readonly onError: Subscribe<EngineError>;
}
