import type {
  EffectEngine,
  FreezeControl,
  HoldState,
  Spectrum,
} from '../../src/audio/EffectEngine';
import { BIN_COUNT, MAX_LAYER_COUNT } from '../../src/constants/engine';
import { DEFAULT_PARAMS, type ParameterSet } from '../../src/constants/parameters';
import { Emitter } from '../../src/utils/Emitter';

const SAMPLE_RATE = 48_000;
const FUNDAMENTAL_BIN = 9;

const SILENT_SPECTRUM = new Float32Array(BIN_COUNT);
const HARMONIC_SPECTRUM = Float32Array.from({ length: BIN_COUNT }, (_, bin) => {
  const harmonic = Math.max(1, Math.round(bin / FUNDAMENTAL_BIN));
  return 0.3 / harmonic ** 1.5 / (1 + (bin - harmonic * FUNDAMENTAL_BIN) ** 4);
});

/** Keeps the parameters and the layers in memory, and returns a fixed spectrum. */
export class StandInEffectEngine implements EffectEngine {
  params = DEFAULT_PARAMS;
  /** The sequence numbers of the held captures, oldest first. */
  layers: readonly number[] = [];

  private undoLayers: readonly number[] | null = null;
  private captureCount = 0;
  private releaseAction: 'capture' | 'clear' | null = null;
  private readonly holdChanged = new Emitter<HoldState>();
  private readonly silentCapture = new Emitter();

  readonly onHoldChanged = this.holdChanged.subscribe;
  readonly onSilentCapture = this.silentCapture.subscribe;

  setParams(params: ParameterSet): void {
    this.params = params;
  }

  freeze(): void {
    this.pressFreeze('pedal');
    this.releaseFreeze();
  }

  pressFreeze(control: FreezeControl): void {
    const { mode, momentary } = this.params;
    if (mode === 'smear') {
      return;
    }
    if (control === 'pad' && this.layers.length > 0 && !momentary) {
      this.releaseAction = 'capture';
    } else {
      this.releaseAction = momentary ? 'clear' : null;
      this.captureInput();
    }
  }

  releaseFreeze(): void {
    if (this.releaseAction === 'capture') {
      this.captureInput();
    } else if (this.releaseAction === 'clear') {
      this.clear();
    }
    this.releaseAction = null;
  }

  clear(): void {
    this.releaseAction = null;
    if (this.layers.length > 0) {
      this.replaceLayers([], 'clear');
    }
  }

  undo(): void {
    if (this.undoLayers) {
      this.replaceLayers(this.undoLayers, 'undo');
    }
  }

  getHoldState(): HoldState {
    return {
      frozen: this.layers.length > 0,
      layerCount: this.layers.length,
      clearing: false,
      canUndo: this.undoLayers !== null,
    };
  }

  getSpectrum(): Spectrum {
    return {
      live: this.hasInput() ? HARMONIC_SPECTRUM : SILENT_SPECTRUM,
      held: this.layers.length > 0 ? HARMONIC_SPECTRUM : SILENT_SPECTRUM,
      sampleRate: SAMPLE_RATE,
    };
  }

  protected hasInput(): boolean {
    return true;
  }

  protected handleHoldAction?(action: 'freeze' | 'clear' | 'undo'): void;

  private captureInput(): void {
    if (!this.hasInput()) {
      this.silentCapture.emit();
      return;
    }
    const keptLayers = this.params.layer ? this.layers.slice(1 - MAX_LAYER_COUNT) : [];
    this.replaceLayers([...keptLayers, ++this.captureCount], 'freeze');
  }

  private replaceLayers(layers: readonly number[], action: 'freeze' | 'clear' | 'undo'): void {
    this.undoLayers = this.layers;
    this.layers = layers;
    this.holdChanged.emit(this.getHoldState());
    this.handleHoldAction?.(action);
  }
}
