import pLimit from 'p-limit';
import {
  AudioContext,
  AudioManager,
  AudioNode,
  AudioRecorder,
  type RecorderAdapterNode,
} from 'react-native-audio-api';

import { Emitter } from '../../utils/Emitter';
import { activateSession, deactivateSession, selectInputDevice } from './audioSession';
import NativeNilasPlayer from './specs/NativeNilasPlayer';

type AudioNodeHostObject = ConstructorParameters<typeof AudioNode>[1];

/** A microphone at the context's rate needs no resampler, which would add up to 150 ms. */
const NATIVE_SAMPLE_RATES = [44100, 48000, 88200, 96000];
/** For a launch during a call, when the hardware runs at a telephone rate. */
const DEFAULT_SAMPLE_RATE = 48000;

function chooseSampleRate(): number {
  const preferredRate = AudioManager.getDevicePreferredSampleRate();
  return NATIVE_SAMPLE_RATES.includes(preferredRate) ? preferredRate : DEFAULT_SAMPLE_RATE;
}

/**
 * The microphone, the player's node and the speaker in react-native-audio-api. Operations run one
 * at a time in the order of the calls. Each opening takes a new context, since an Android stream
 * that was suspended during a change of route cannot be resumed.
 */
export class AudioGraph {
  readonly sampleRate = chooseSampleRate();
  private readonly openChanged = new Emitter();
  readonly onOpenChanged = this.openChanged.subscribe;
  private readonly inputFailed = new Emitter();
  readonly onInputFailed = this.inputFailed.subscribe;

  private readonly enqueue = pLimit(1);
  private readonly recorder = new AudioRecorder();
  private playerNode: AudioNode | null = null;
  private inputNode: RecorderAdapterNode | null = null;
  private isSilentRenderScheduled = false;

  constructor() {
    NativeNilasPlayer.createPlayer(this.sampleRate);
    this.recorder.onError(() => this.inputFailed.emit());
  }

  isOpen(): boolean {
    return this.playerNode !== null;
  }

  async open(): Promise<void> {
    await this.enqueue(async () => {
      if (this.isOpen()) return;
      await activateSession('playback');
      await this.startContext();
    });
  }

  /** Also closes the microphone and releases the audio session. The player keeps its hold. */
  close(): Promise<void> {
    return this.enqueue(() => this.stopContext());
  }

  /** Also opens the output. Rejects if the device cannot be started. */
  openInput(deviceId: string | null): Promise<void> {
    return this.enqueue(async () => {
      await activateSession('microphone');
      const playerNode = this.playerNode ?? (await this.startContext());
      // An adapter cannot be connected a second time.
      this.inputNode = playerNode.context.createRecorderAdapter();
      this.inputNode.connect(playerNode);
      this.recorder.connect(this.inputNode);

      await selectInputDevice(deviceId);
      const result = await this.recorder.start();
      if (result.status === 'error') throw new Error(result.message);
    });
  }

  /** Also undoes an `openInput` that was rejected. */
  closeInput(): Promise<void> {
    return this.enqueue(async () => {
      if (this.inputNode === null) return;
      await this.stopRecorder();
      // If iOS refuses, the microphone session stays, and it plays too.
      await activateSession('playback').catch(() => undefined);
    });
  }

  /** Has the player apply its queued commands soon, unless the output is open or about to open. */
  scheduleSilentRender(): void {
    if (this.isSilentRenderScheduled) return;
    this.isSilentRenderScheduled = true;
    void this.enqueue(() => {
      this.isSilentRenderScheduled = false;
      // Play sends its commands before it opens the output, and must not lose the song's start.
      if (this.enqueue.pendingCount > 0) this.scheduleSilentRender();
      else if (!this.isOpen()) NativeNilasPlayer.renderSilently();
    });
  }

  private async startContext(): Promise<AudioNode> {
    const context = new AudioContext({ sampleRate: this.sampleRate });
    const hostObject = NativeNilasPlayer.openOutput(context.context) as AudioNodeHostObject;
    const playerNode = new AudioNode(context, hostObject);
    this.playerNode = playerNode;
    try {
      await context.resume();
    } catch (error) {
      await this.stopContext();
      throw error;
    }
    this.openChanged.emit();
    return playerNode;
  }

  private async stopContext(): Promise<void> {
    if (!this.isOpen()) return;
    NativeNilasPlayer.closeOutput();
    this.playerNode = null;
    await this.stopRecorder();
    await deactivateSession();
    this.openChanged.emit();
  }

  private async stopRecorder(): Promise<void> {
    if (this.inputNode === null) return;
    this.inputNode.disconnect();
    this.inputNode = null;
    await this.recorder.stop();
    this.recorder.disconnect();
  }
}
