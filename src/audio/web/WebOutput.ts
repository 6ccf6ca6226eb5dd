import { Emitter } from '../../utils/Emitter';
import type { InterruptionReason } from '../AudioEngine';
import { createSilentSpectrum, type Spectrum } from '../EffectEngine';
import type { OutputDriver } from '../player/PlayerDriver';
import type { Command } from '../player/protocol';
import { OUTPUT_SAMPLE_RATE } from './outputSampleRate';
import { watchOutputDevice } from './watchOutputDevice';
import {
  PROCESSOR_NAME,
  type ProcessorEvent,
  type ProcessorOptions,
  type ProcessorRequest,
} from './worklet/messages';
import processorUrl from './worklet/playerProcessor.ts?worker&url';

/** The AudioContext, and the main thread's end of the worklet that runs the player. */
export class WebOutput implements OutputDriver {
  private readonly status = new Emitter<Float64Array>();
  private readonly interrupted = new Emitter<InterruptionReason>();
  private readonly failed = new Emitter<string>();
  readonly onStatus = this.status.subscribe;
  readonly onInterrupted = this.interrupted.subscribe;
  readonly onFailed = this.failed.subscribe;

  private readonly deviceWatcher = watchOutputDevice(() => this.interrupted.emit('outputLost'));
  private failureDetail: string | null = null;
  private spectrum = createSilentSpectrum(OUTPUT_SAMPLE_RATE);

  private constructor(
    private readonly context: AudioContext,
    private readonly node: AudioWorkletNode,
  ) {
    node.port.onmessage = ({ data }: MessageEvent<ProcessorEvent>) => this.handleEvent(data);
    node.onprocessorerror = ({ message }) => this.handleFailure(message);
    node.connect(context.destination);
    // Nothing here suspends the context, so any state but `running` was imposed by the system.
    context.onstatechange = () => {
      if (context.state !== 'running') this.interrupted.emit('system');
    };
  }

  static async create(module: WebAssembly.Module): Promise<WebOutput> {
    const context = new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE });
    await context.audioWorklet.addModule(processorUrl);
    const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
      outputChannelCount: [2],
      channelInterpretation: 'discrete',
      processorOptions: { module } satisfies ProcessorOptions,
    });
    return new WebOutput(context, node);
  }

  async start(): Promise<void> {
    if (this.failureDetail !== null) throw new Error(this.failureDetail);
    await this.context.resume();
  }

  sendCommand(command: Command): boolean {
    // A browser keeps a new context suspended until a gesture. Any gesture starts it, so that a tap
    // on the pad is answered now instead of capturing at the first Play.
    if (this.context.state === 'suspended') void this.context.resume();
    this.postRequest({ type: 'command', command });
    return true;
  }

  getSpectrum(): Spectrum {
    return this.spectrum;
  }

  postRequest(request: ProcessorRequest): void {
    this.node.port.postMessage(request, 'port' in request ? [request.port] : []);
  }

  /** Feeds `stream` to the player until the returned function is called. */
  connectInput(stream: MediaStream): () => void {
    const [track] = stream.getAudioTracks();
    const source = this.context.createMediaStreamSource(stream);
    source.connect(this.node);
    track.onended = () => this.interrupted.emit('inputLost');
    // The microphone's permission also reveals the outputs.
    void this.deviceWatcher.refreshDevices();
    return () => {
      source.disconnect();
      track.stop();
      // Chromium keeps the node and its track for as long as the context runs.
      track.onended = null;
    };
  }

  readHold(holdKind: number): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      if (this.failureDetail !== null) throw new Error(this.failureDetail);
      const unsubscribe = this.onFailed((detail) => reject(new Error(detail)));
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<Uint8Array>) => {
        unsubscribe();
        port1.close();
        resolve(data);
      };
      this.postRequest({ type: 'sendHold', port: port2, holdKind });
    });
  }

  private handleEvent(event: ProcessorEvent): void {
    if (event.type === 'failed') {
      this.handleFailure(event.detail);
    } else {
      this.spectrum = { ...this.spectrum, live: event.live, held: event.held };
      this.status.emit(event.status);
    }
  }

  private handleFailure(detail: string): void {
    this.failureDetail = detail;
    this.failed.emit(detail);
  }
}
