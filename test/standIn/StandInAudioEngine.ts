import {
  INITIAL_PLAYBACK_STATE,
  WRITE_FAILED,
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
} from '../../src/audio/AudioEngine';
import {
  MIDI_CONTROL_CHANGE,
  MIDI_SUSTAIN_CONTROLLER,
  MIDI_SWITCH_ON,
  MIDI_TYPE_MASK,
} from '../../src/constants/midi';
import { delay } from '../../src/utils/delay';
import { Emitter } from '../../src/utils/Emitter';
import { StandInEffectEngine } from './StandInEffectEngine';

const EXPORT_STEP_COUNT = 10;
/** A real recording holds at least one audio block. */
const MIN_RECORDING_SEC = 0.01;

export const NOT_AUDIO_URI = 'stand-in://songs/not-audio.wav';

export const SAMPLE_SONG: ImportedSong = {
  uri: 'stand-in://songs/harbour-lights.wav',
  name: 'Harbour Lights.wav',
  durationSec: 104,
  sampleRate: 44_100,
  channels: 2,
};

/** An in-memory `AudioEngine`. Tests set its public fields to make it fail. */
export class StandInAudioEngine extends StandInEffectEngine implements AudioEngine {
  diskFull = false;
  microphoneResult: 'ok' | 'denied' | 'noInput' = 'ok';
  pickResult: ImportResult = { status: 'ok', song: SAMPLE_SONG };
  exportStepMs = 5;

  readonly songs = new Map([[SAMPLE_SONG.uri, SAMPLE_SONG]]);
  /** The URIs of exported files, a partial one included. */
  readonly exportedFiles = new Set<string>();
  recordings: readonly Recording[] = [];
  input: InputSelection = { deviceId: null, channel: null };
  loop = true;
  monitor = false;

  private playback: PlaybackState = INITIAL_PLAYBACK_STATE;
  private songUri: string | undefined;
  private positionSec = 0;
  private markers: readonly Marker[] = [];
  private markerCount = 0;
  private recordingCount = 0;
  private recordingName = '';
  private recordedSec = 0;
  private exportCancelled = false;

  private readonly playbackChanged = new Emitter<PlaybackState>();
  private readonly markersChanged = new Emitter<readonly Marker[]>();
  private readonly progress = new Emitter<ExportJob>();
  private readonly interrupted = new Emitter<InterruptionReason>();
  readonly errors = new Emitter<EngineError>();

  readonly onPlaybackChanged = this.playbackChanged.subscribe;
  readonly onMarkersChanged = this.markersChanged.subscribe;
  readonly onProgress = this.progress.subscribe;
  readonly onInterrupted = this.interrupted.subscribe;
  readonly onError = this.errors.subscribe;

  /** Simulates a call, another app or a lost device. */
  interrupt(reason: InterruptionReason = 'system'): void {
    this.updatePlayback({ playing: false, interrupted: true });
    this.interrupted.emit(reason);
    void this.stopRecording();
  }

  /** Simulates `durationSec` of audio time, which moves the song and extends a recording. */
  advanceTime(durationSec: number): void {
    const { source, playing, recording } = this.playback;
    const song = this.songs.get(this.songUri ?? '');
    if (song && source === 'song' && playing) {
      const ended = !this.loop && this.positionSec + durationSec >= song.durationSec;
      this.positionSec = ended ? 0 : (this.positionSec + durationSec) % song.durationSec;
      if (ended) {
        this.stop();
      }
    }
    this.recordedSec += durationSec;
    if (recording && this.diskFull) {
      void this.stopRecording();
      this.errors.emit({ code: 'recordingWriteFailed', detail: WRITE_FAILED });
    }
  }

  async setSource(source: Source, uri?: string): Promise<SourceResult> {
    const songResult = this.songs.has(uri ?? '') ? 'ok' : 'missing';
    const result = ({ demo: 'ok', mic: this.microphoneResult, song: songResult } as const)[source];
    if (source === 'song' && result === 'ok' && uri !== this.songUri) {
      this.songUri = uri;
      this.positionSec = 0;
      this.setMarkers([]);
    }
    this.updatePlayback({ source: result === 'ok' ? source : 'demo' });
    return result;
  }

  play(): void {
    this.updatePlayback({ playing: true, interrupted: false });
  }

  stop(): void {
    this.updatePlayback({ playing: false });
  }

  getPlaybackState(): PlaybackState {
    return this.playback;
  }

  getMeters(): Meters {
    const input = this.hasInput() ? 0.25 : 0;
    const held = this.layers.length > 0 && !this.playback.interrupted ? 0.25 : 0;
    return { input, output: input + held };
  }

  sendMidi(status: number, data1: number, data2: number): void {
    const isSustainPedal =
      (status & MIDI_TYPE_MASK) === MIDI_CONTROL_CHANGE && data1 === MIDI_SUSTAIN_CONTROLLER;
    if (isSustainPedal && data2 >= MIDI_SWITCH_ON) {
      this.pressFreeze('pedal');
    } else if (isSustainPedal) {
      this.releaseFreeze();
    }
  }

  async pickSong(): Promise<ImportResult> {
    if (this.pickResult.status === 'ok') {
      this.songs.set(this.pickResult.song.uri, this.pickResult.song);
    }
    return this.pickResult;
  }

  async openSong(uri: string): Promise<ImportResult> {
    if (uri === NOT_AUDIO_URI) {
      return { status: 'unreadable' };
    }
    const song = this.songs.get(uri);
    return song ? { status: 'ok', song } : { status: 'missing' };
  }

  async checkSong(song: ImportedSong): Promise<ImportedSong> {
    return song;
  }

  async getWaveform(_song: ImportedSong, barCount: number): Promise<Float32Array> {
    return Float32Array.from(
      { length: barCount },
      (_, index) => 0.1 + 0.7 * Math.abs(Math.sin(index / 37) * Math.cos(index / 5)),
    );
  }

  setLoop(loop: boolean): void {
    this.loop = loop;
  }

  seek(timeSec: number): void {
    this.positionSec = timeSec;
  }

  getSongPositionSec(): number {
    return this.positionSec;
  }

  getMarkers(): readonly Marker[] {
    return this.markers;
  }

  setMarkers(markers: readonly Marker[]): void {
    this.markers = [...markers].sort((left, right) => left.timeSec - right.timeSec);
    this.markersChanged.emit(this.markers);
  }

  async listInputs(): Promise<readonly InputDevice[]> {
    return [
      { id: 'built-in', name: 'Built-in microphone', channelCount: 1 },
      { id: 'usb', name: 'USB audio interface', channelCount: 2 },
    ];
  }

  async setInput(input: InputSelection): Promise<SourceResult> {
    this.input = input;
    return this.playback.source === 'mic' ? this.setSource('mic') : 'ok';
  }

  setMonitor(monitor: boolean): void {
    this.monitor = monitor;
  }

  async exportOffline(job: ExportJob): Promise<ExportJob> {
    const outputUri = `stand-in://exports/${job.id}.${job.format === 'wav24' ? 'wav' : 'm4a'}`;
    this.exportCancelled = false;
    this.exportedFiles.add(outputUri);
    for (let step = 1; step <= EXPORT_STEP_COUNT; step++) {
      await delay(this.exportStepMs);
      if (this.exportCancelled || this.diskFull) {
        this.exportedFiles.delete(outputUri);
        return this.exportCancelled
          ? { ...job, state: 'cancelled' }
          : { ...job, state: 'failed', error: WRITE_FAILED };
      }
      this.progress.emit({ ...job, state: 'rendering', progress: step / EXPORT_STEP_COUNT });
    }
    return { ...job, state: 'done', progress: 1, outputUri };
  }

  cancelExport(): void {
    this.exportCancelled = true;
  }

  async startRecording(): Promise<string> {
    this.recordedSec = MIN_RECORDING_SEC;
    this.recordingName = `Recording ${++this.recordingCount}.wav`;
    this.updatePlayback({ recording: true });
    return this.recordingName;
  }

  async stopRecording(): Promise<Recording | null> {
    if (!this.playback.recording) {
      return null;
    }
    const name = this.recordingName;
    const recording = { uri: `stand-in://recordings/${name}`, name, durationSec: this.recordedSec };
    this.recordings = [recording, ...this.recordings];
    this.updatePlayback({ recording: false });
    return recording;
  }

  async listRecordings(): Promise<readonly Recording[]> {
    return this.recordings;
  }

  async deleteRecording(uri: string): Promise<void> {
    this.recordings = this.recordings.filter((recording) => recording.uri !== uri);
  }

  protected override hasInput(): boolean {
    return this.playback.playing;
  }

  protected override handleHoldAction(action: Marker['action']): void {
    if (this.playback.source === 'song') {
      const { layer } = this.params;
      const marker = { id: ++this.markerCount, timeSec: this.positionSec, action, layer };
      this.setMarkers([...this.markers, marker]);
    }
  }

  private updatePlayback(changes: Partial<PlaybackState>): void {
    this.playback = { ...this.playback, ...changes };
    this.playbackChanged.emit(this.playback);
  }
}
