import { BIN_COUNT } from '../constants/engine';
import type { ParameterSet } from '../constants/parameters';
import type { Subscribe } from '../utils/Emitter';

/** Owned and reported by the engine; the interface never derives it from the gestures it sent. */
export interface HoldState {
  readonly frozen: boolean;
  readonly layerCount: number;
  /** A cleared hold is still fading out. */
  readonly clearing: boolean;
  readonly canUndo: boolean;
}

export const EMPTY_HOLD_STATE: HoldState = {
  frozen: false,
  layerCount: 0,
  clearing: false,
  canUndo: false,
};

/** BIN_COUNT linear magnitudes each, where a full-scale sine peaks at 1. */
export interface Spectrum {
  readonly live: Float32Array;
  readonly held: Float32Array;
  readonly sampleRate: number;
}

export function createSilentSpectrum(sampleRate: number): Spectrum {
  return { live: new Float32Array(BIN_COUNT), held: new Float32Array(BIN_COUNT), sampleRate };
}

/**
 * Both controls capture when pressed. While frozen, the pad's capture takes effect on release, so
 * that a long press can clear first. A pedal has no long press and always takes effect at once.
 */
export type FreezeControl = 'pad' | 'pedal';

/** The half of the engine that every shell has, the plugin included. */
export interface EffectEngine {
  setParams(params: ParameterSet): void;
  /** One whole tap: a pedal press and its release. */
  freeze(): void;
  pressFreeze(control: FreezeControl): void;
  releaseFreeze(): void;
  /** Also discards the capture of a pad that is still pressed. */
  clear(): void;
  /** Reverts the last capture or Clear. A second call reverts the undo. */
  undo(): void;
  getHoldState(): HoldState;
  /** The latest snapshot. Cheap enough to poll on every animation frame. */
  getSpectrum(): Spectrum;
  readonly onHoldChanged: Subscribe<HoldState>;
  /** A tap found only silence and changed nothing. */
  readonly onSilentCapture: Subscribe;
}
