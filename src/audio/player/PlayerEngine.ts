import type { ParameterSet } from '../../constants/parameters';
import { describeError } from '../../utils/describeError';
import { Emitter, type Subscribe } from '../../utils/Emitter';
import { ObservableState } from '../../utils/ObservableState';
import {
  INITIAL_PLAYBACK_STATE,
  type AudioEngine,
  type EngineError,
  type ExportJob,
  type ImportedSong,
  type ImportResult,
  type InputDevice,
  type InputSelection,
  type InterruptionReason,
  type Marker,
  type Meters,
  type PlaybackState,
  type Recording,
  type Source,
  type SourceResult,
} from '../AudioEngine';
import type { FreezeControl, HoldState, Spectrum } from '../EffectEngine';
import { CommandSender } from './CommandSender';
import { EffectControls } from './EffectControls';
import { Exporter } from './Exporter';
import { MarkerTrack } from './MarkerTrack';
import type { PlayerDriver } from './PlayerDriver';
import { STATUS_LENGTH } from './protocol';
import { Recorder } from './Recorder';
import { applySongScan } from './songDamage';
import { importSong } from './songImport';
import { SongStream } from './SongStream';
import { decodeNewGestures, decodeStatus } from './status';
import { Transport } from './Transport';

/** The `AudioEngine` of every standalone shell. It routes each call to the class that owns it. */
export class PlayerEngine implements AudioEngine {
  private readonly errors = new Emitter<EngineError>();
  private readonly playback = new ObservableState<PlaybackState>(INITIAL_PLAYBACK_STATE);
  private readonly commands: CommandSender;
  private readonly effect: EffectControls;
  private readonly songStream: SongStream;
  private readonly transport: Transport;
  private readonly markerTrack: MarkerTrack;
  private readonly exporter: Exporter;
  private readonly recorder: Recorder;
  private status = decodeStatus(new Float64Array(STATUS_LENGTH));

  readonly onError = this.errors.subscribe;
  readonly onPlaybackChanged = this.playback.onChanged;
  readonly onHoldChanged: Subscribe<HoldState>;
  readonly onSilentCapture: Subscribe;
  readonly onInterrupted: Subscribe<InterruptionReason>;
  readonly onMarkersChanged: Subscribe<readonly Marker[]>;
  readonly onProgress: Subscribe<ExportJob>;

  constructor(private readonly driver: PlayerDriver) {
    this.commands = new CommandSender(driver.output);
    this.effect = new EffectControls(this.commands, this.playback);
    this.songStream = new SongStream(driver.songs, this.commands);
    this.transport = new Transport(driver, this.commands, this.playback, this.songStream);
    this.markerTrack = new MarkerTrack(this.commands);
    this.exporter = new Exporter(driver.exports);
    this.recorder = new Recorder(driver, this.playback, (error) => this.errors.emit(error));

    this.onHoldChanged = this.effect.hold.onChanged;
    this.onSilentCapture = this.effect.onSilentCapture;
    this.onInterrupted = this.transport.onInterrupted;
    this.onMarkersChanged = this.markerTrack.onChanged;
    this.onProgress = this.exporter.onProgress;

    this.songStream.onSongChanged((generation) => this.markerTrack.startSong(generation));
    driver.output.onStatus((values) => this.handleStatus(values));
    driver.output.onFailed((detail) => this.reportEngineFailure(detail));
    driver.songs.onStreamFailed((detail) => this.errors.emit({ code: 'songUnreadable', detail }));
    driver.songs.onStoreFailed?.((detail) => this.errors.emit({ code: 'songNotStored', detail }));
  }

  setParams(params: ParameterSet): void {
    this.effect.setParams(params);
  }

  freeze(): void {
    this.pressFreeze('pedal');
    this.releaseFreeze();
  }

  pressFreeze(control: FreezeControl): void {
    this.effect.pressFreeze(control);
  }

  releaseFreeze(): void {
    this.commands.send('releaseFreeze');
  }

  clear(): void {
    this.commands.send('clear');
  }

  undo(): void {
    this.commands.send('undo');
    if (this.playback.get().interrupted) return;
    // A shell may have closed its output while nothing sounded.
    this.driver.output.start().catch((error: unknown) => this.reportEngineFailure(error));
  }

  sendMidi(status: number, data1: number, data2: number): void {
    this.effect.sendMidi(status, data1, data2);
  }

  getHoldState(): HoldState {
    return this.effect.hold.get();
  }

  getSpectrum(): Spectrum {
    return this.driver.output.getSpectrum();
  }

  getMeters(): Meters {
    if (this.playback.get().interrupted) return { input: 0, output: 0 };
    return { input: this.status.inputPeak, output: this.status.outputPeak };
  }

  setSource(source: Source, uri?: string): Promise<SourceResult> {
    return this.transport.setSource(source, uri);
  }

  play(): void {
    this.transport.play().catch((error: unknown) => this.reportEngineFailure(error));
  }

  stop(): void {
    this.transport.stop();
  }

  getPlaybackState(): PlaybackState {
    return this.playback.get();
  }

  async pickSong(): Promise<ImportResult> {
    const uri = await this.driver.songs.pickFile();
    return uri === null ? { status: 'cancelled' } : this.openSong(uri);
  }

  openSong(uri: string): Promise<ImportResult> {
    return importSong(this.driver.songs, uri);
  }

  getWaveform(song: ImportedSong, barCount: number): Promise<Float32Array> {
    return this.driver.songs.readWaveform(song, barCount);
  }

  async checkSong(song: ImportedSong): Promise<ImportedSong> {
    return applySongScan(song, await this.driver.songs.scan(song.uri));
  }

  setLoop(loop: boolean): void {
    this.commands.send('setLoop', Number(loop));
  }

  seek(timeSec: number): void {
    this.songStream.seek(timeSec);
  }

  getSongPositionSec(): number {
    return this.songStream.getPositionSec();
  }

  getMarkers(): readonly Marker[] {
    return this.markerTrack.getMarkers();
  }

  setMarkers(markers: readonly Marker[]): void {
    this.markerTrack.setMarkers(markers);
  }

  listInputs(): Promise<readonly InputDevice[]> {
    return this.driver.microphone.listDevices();
  }

  setInput(selection: InputSelection): Promise<SourceResult> {
    return this.transport.setInput(selection);
  }

  setMonitor(monitor: boolean): void {
    this.commands.send('setMonitor', Number(monitor));
  }

  exportOffline(job: ExportJob): Promise<ExportJob> {
    return this.exporter.runJob(job, {
      params: this.effect.getParams(),
      playback: this.playback.get(),
      frozen: this.getHoldState().frozen,
      markers: this.getMarkers(),
      songUri: this.songStream.getUri(),
    });
  }

  cancelExport(): void {
    this.exporter.cancelJob();
  }

  startRecording(): Promise<string> {
    return this.recorder.start();
  }

  stopRecording(): Promise<Recording | null> {
    return this.recorder.stop();
  }

  listRecordings(): Promise<readonly Recording[]> {
    return this.recorder.list();
  }

  deleteRecording(uri: string): Promise<void> {
    return this.driver.recordings.delete(uri);
  }

  private handleStatus(values: Float64Array): void {
    const gestures = decodeNewGestures(values, this.status.gestureCount);
    this.status = decodeStatus(values);
    gestures.forEach((gesture) => this.markerTrack.recordGesture(gesture));
    this.effect.handleStatus(this.status);
    this.songStream.handleStatus(this.status);
    this.transport.handleStatus(this.status);
  }

  private reportEngineFailure(cause: unknown): void {
    this.errors.emit({ code: 'engineFailed', detail: describeError(cause) });
  }
}
