import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type PcmLayout = {
  sampleRate: number;
  channelCount: CodegenTypes.Int32;
  frameCount: number;
  dataOffset: number;
  bytesPerSample: CodegenTypes.Int32;
  encoding: 'signed' | 'unsigned' | 'float';
  littleEndian: boolean;
};

export type FlacLayout = {
  sampleRate: number;
  channelCount: CodegenTypes.Int32;
  header: ReadonlyArray<CodegenTypes.Int32>;
  dataOffset: number;
  maxBlockSize: CodegenTypes.Int32;
  maxFrameSize: CodegenTypes.Int32;
};

/** A file as `identifyFile` describes it. Every path in this module is absolute. */
export type SongFile = {
  path: string;
  container: string;
  pcm?: PcmLayout;
  flac?: FlacLayout;
};

export type SongProbe = {
  durationSec: number;
  sampleRate: number;
  /** 0 if the file has no audio stream. */
  channels: CodegenTypes.Int32;
  /** If present, it names a codec or a format without a decoder, and the other fields are 0. */
  unsupportedFormat?: string;
};

export type SongGap = {
  startSec: number;
  endSec: number;
};

export type DecodedExtent = {
  durationSec: number;
  gaps: ReadonlyArray<SongGap>;
};

export type StreamFailure = {
  generation: number;
  cause: string;
};

export type FileExport = {
  path: string;
  format: 'wav24' | 'm4a256';
  holdKind: CodegenTypes.Int32;
  plan: ReadonlyArray<number>;
  song?: SongFile;
};

/** cpp/player on a phone. Implemented by cpp/bindings/native/modules/PlayerModule. */
export interface Spec extends TurboModule {
  /** Call it once, before any other method. */
  createPlayer(sampleRate: number): void;
  /** Takes the host object of an AudioContext, and returns that of the player's AudioNode. */
  openOutput(context: CodegenTypes.UnsafeObject): CodegenTypes.UnsafeObject;
  /** Closes the AudioContext. The player keeps its state. */
  closeOutput(): void;
  /** Returns false if the command queue is full. */
  pushCommand(type: CodegenTypes.Int32, first: number, second: number, third: number): boolean;
  /** Applies queued commands while no output is open, and emits `onSnapshot`. */
  renderSilently(): void;
  /** Fills an ArrayBuffer with the STATUS_LENGTH doubles of the latest status. */
  readStatus(buffer: CodegenTypes.UnsafeObject): void;
  /** Fills an ArrayBuffer with BIN_COUNT live floats, then BIN_COUNT held floats. */
  readSpectrum(buffer: CodegenTypes.UnsafeObject): void;

  /** Rejects if the file cannot be decoded. */
  probeSong(file: SongFile): Promise<SongProbe>;
  scanSong(file: SongFile): Promise<DecodedExtent>;
  streamSong(file: SongFile, generation: number, startSec: number): void;
  readWaveform(
    file: SongFile,
    durationSec: number,
    barCount: CodegenTypes.Int32,
  ): Promise<Array<number>>;

  /** Runs one export at a time. Rejects with the cause of any failure but a write. */
  renderExport(request: FileExport): Promise<'done' | 'cancelled' | 'writeFailed'>;
  cancelExport(): void;

  /** Throws if the file cannot be created. An earlier `stopRecording` must have settled. */
  startRecording(path: string): void;
  stopRecording(): Promise<void>;
  /** Completes the header of a recording that was cut short, and resolves with its seconds. */
  repairRecording(path: string): Promise<number>;

  /** A new status and spectrum can be read. Unlike a timer, it also fires in the background. */
  readonly onSnapshot: CodegenTypes.EventEmitter<void>;
  readonly onStreamFailed: CodegenTypes.EventEmitter<StreamFailure>;
  readonly onExportProgress: CodegenTypes.EventEmitter<number>;
  readonly onRecordingFailed: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NilasPlayer');
