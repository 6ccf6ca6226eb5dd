import { toStereo, type StereoSignal } from './StereoSignal';
import { DEFAULT_SAMPLE_RATE, WasmEffect, type EffectParams } from './WasmEffect';

export const GESTURES = {
  /** A tap. In Smear, or with Momentary on, the pedal stays down until the next gesture lifts it. */
  freeze(effect: WasmEffect): void {
    effect.releaseFreeze();
    effect.pressFreeze('pedal');
    const isGate = effect.getParameter('mode') === 'smear' || effect.getParameter('momentary');
    if (!isGate) effect.releaseFreeze();
  },
  release(effect: WasmEffect): void {
    effect.releaseFreeze();
  },
  clear(effect: WasmEffect): void {
    effect.releaseFreeze();
    effect.clear();
  },
  undo(effect: WasmEffect): void {
    effect.undo();
  },
};

export type Gesture = keyof typeof GESTURES;

export interface RenderEvent {
  /** A position in the input. The output is LATENCY_SAMPLES later. */
  readonly atSec: number;
  readonly action: Gesture | EffectParams | ((effect: WasmEffect) => void);
}

export interface RenderOptions {
  readonly input: Float32Array | StereoSignal;
  readonly sampleRate?: number;
  /** Overrides of the parameter table's defaults. */
  readonly params?: EffectParams;
  /** Events with equal times run in the order given. Those past the end do not run. */
  readonly events?: readonly RenderEvent[];
  /** Pads the input with silence or cuts it. */
  readonly lengthSec?: number;
  readonly blockSize?: number;
  readonly seed?: number;
}

export interface RenderResult extends StereoSignal {
  /** The effect as the render left it. */
  readonly effect: WasmEffect;
}

function applyAction(effect: WasmEffect, action: RenderEvent['action']): void {
  if (typeof action === 'string') GESTURES[action](effect);
  else if (typeof action === 'function') action(effect);
  else effect.setParams(action);
}

function copyWithLength(samples: Float32Array, frameCount: number): Float32Array {
  const copy = new Float32Array(frameCount);
  copy.set(samples.subarray(0, frameCount));
  return copy;
}

/** Runs the wasm build of the effect over `input` as a plugin host would. */
export function renderEffect(options: RenderOptions): RenderResult {
  const { sampleRate = DEFAULT_SAMPLE_RATE, params = {}, events = [], lengthSec } = options;
  const input = toStereo(options.input);
  const frameCount =
    lengthSec === undefined ? input.left.length : Math.round(lengthSec * sampleRate);
  const left = copyWithLength(input.left, frameCount);
  const right = copyWithLength(input.right, frameCount);
  const effect = new WasmEffect(sampleRate, options.seed);
  effect.setParams(params);

  let startFrame = 0;
  const processUntil = (endFrame: number): void => {
    effect.process(
      { left: left.subarray(startFrame, endFrame), right: right.subarray(startFrame, endFrame) },
      options.blockSize,
    );
    startFrame = endFrame;
  };
  for (const { atSec, action } of events.toSorted((first, second) => first.atSec - second.atSec)) {
    const eventFrame = Math.round(atSec * sampleRate);
    if (eventFrame > frameCount) break;
    processUntil(eventFrame);
    applyAction(effect, action);
  }
  processUntil(frameCount);
  return { left, right, effect };
}
