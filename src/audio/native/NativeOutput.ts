import { BIN_COUNT } from '../../constants/engine';
import { Emitter } from '../../utils/Emitter';
import type { InterruptionReason } from '../AudioEngine';
import type { Spectrum } from '../EffectEngine';
import type { OutputDriver } from '../player/PlayerDriver';
import { STATUS_LENGTH, type Command } from '../player/protocol';
import type { AudioGraph } from './AudioGraph';
import { subscribeToInterruptions } from './audioSession';
import NativeNilasPlayer from './specs/NativeNilasPlayer';

/** Commands take effect, and are reported back, whether or not the graph is open. */
export class NativeOutput implements OutputDriver {
  private readonly statusRead = new Emitter<Float64Array>();
  readonly onStatus = this.statusRead.subscribe;
  private readonly interrupted = new Emitter<InterruptionReason>();
  readonly onInterrupted = this.interrupted.subscribe;
  /** Never emits: the library reopens a stream that fails, and `start` rejects if it cannot. */
  readonly onFailed = new Emitter<string>().subscribe;

  private readonly status = new Float64Array(STATUS_LENGTH);
  private readonly magnitudes = new Float32Array(2 * BIN_COUNT);

  constructor(private readonly graph: AudioGraph) {
    NativeNilasPlayer.onSnapshot(() => {
      NativeNilasPlayer.readStatus(this.status.buffer);
      this.statusRead.emit(this.status);
    });
    subscribeToInterruptions((reason) => this.interrupt(reason));
    graph.onInputFailed(() => this.interrupt('inputLost'));
  }

  start(): Promise<void> {
    return this.graph.open();
  }

  /** Silences everything until the next Play. Does nothing while nothing sounds. */
  interrupt(reason: InterruptionReason): void {
    if (!this.graph.isOpen()) return;
    void this.graph.close();
    this.interrupted.emit(reason);
  }

  sendCommand(command: Command): boolean {
    this.graph.scheduleSilentRender();
    return NativeNilasPlayer.pushCommand(...command);
  }

  getSpectrum(): Spectrum {
    NativeNilasPlayer.readSpectrum(this.magnitudes.buffer);
    return {
      live: this.magnitudes.subarray(0, BIN_COUNT),
      held: this.magnitudes.subarray(BIN_COUNT),
      sampleRate: this.graph.sampleRate,
    };
  }
}
