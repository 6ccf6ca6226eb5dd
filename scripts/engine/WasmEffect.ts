import type { FreezeControl, HoldState, Spectrum } from '../../src/audio/EffectEngine';
import {
  decodeValue,
  encodeValue,
  getParameterIndex,
  type ParameterValue,
} from '../../src/audio/parameterEncoding';
import type { Pointer } from '../../src/audio/web/wasm/instantiateWasm';
import { BIN_COUNT } from '../../src/constants/engine';
import {
  PARAMETER_BY_ID,
  type HostParameterId,
  type ParameterSet,
} from '../../src/constants/parameters';
import { instantiateEffectExports } from './effectExports';
import type { StereoSignal } from './StereoSignal';

export const DEFAULT_SAMPLE_RATE = 48000;
const DEFAULT_BLOCK_SIZE = 128;
export const MAX_BLOCK_SIZE = 65536;

const STATUS_FIELD_COUNT = 6;
const BYTES_PER_VALUE = 4;

export type EffectParams = Partial<ParameterSet & { readonly bypass: boolean }>;

export interface EffectStatus extends HoldState {
  readonly captureCount: number;
  readonly silentCaptureCount: number;
}

/**
 * The class of cpp/effect/Effect.h, which documents the methods. Each effect has its own wasm
 * instance, so the garbage collector frees it.
 */
export class WasmEffect {
  private readonly wasm = instantiateEffectExports();
  private readonly holdByteCount = this.wasm.effectGetHoldByteCount();
  private readonly holdPointer = this.wasm.effectAllocate(this.holdByteCount);
  private readonly leftPointer = this.allocateValues(MAX_BLOCK_SIZE);
  private readonly rightPointer = this.allocateValues(MAX_BLOCK_SIZE);
  private readonly spectrumPointer = this.allocateValues(2 * BIN_COUNT);
  private readonly statusPointer = this.allocateValues(STATUS_FIELD_COUNT);
  private readonly effect: Pointer;

  constructor(
    private sampleRate = DEFAULT_SAMPLE_RATE,
    seed = 1,
  ) {
    this.effect = this.wasm.effectCreate(sampleRate, seed);
  }

  prepare(sampleRate: number): void {
    this.sampleRate = sampleRate;
    this.wasm.effectPrepare(this.effect, sampleRate);
  }

  reset(): void {
    this.wasm.effectReset(this.effect);
  }

  setParameter(id: HostParameterId, value: ParameterValue): void {
    const encodedValue = encodeValue(PARAMETER_BY_ID[id], value);
    this.wasm.effectSetParameter(this.effect, getParameterIndex(id), encodedValue);
  }

  setParams(params: EffectParams): void {
    for (const [id, value] of Object.entries(params)) {
      this.setParameter(id as HostParameterId, value);
    }
  }

  getParameter(id: HostParameterId): ParameterValue {
    const encodedValue = this.wasm.effectGetParameter(this.effect, getParameterIndex(id));
    return decodeValue(PARAMETER_BY_ID[id], encodedValue);
  }

  pressFreeze(control: FreezeControl): void {
    this.wasm.effectPressFreeze(this.effect, control === 'pedal');
  }

  releaseFreeze(): void {
    this.wasm.effectReleaseFreeze(this.effect);
  }

  clear(): void {
    this.wasm.effectClear(this.effect);
  }

  undo(): void {
    this.wasm.effectUndo(this.effect);
  }

  handleMidi(status: number, data1: number, data2: number): void {
    this.wasm.effectHandleMidi(this.effect, status, data1, data2);
  }

  /** Processes `signal` in place, in blocks of `blockSize` frames (1 to MAX_BLOCK_SIZE). */
  process({ left, right }: StereoSignal, blockSize = DEFAULT_BLOCK_SIZE): void {
    const leftBlock = this.viewFloats(this.leftPointer, blockSize);
    const rightBlock = this.viewFloats(this.rightPointer, blockSize);
    for (let start = 0; start < left.length; start += blockSize) {
      const frameCount = Math.min(blockSize, left.length - start);
      leftBlock.set(left.subarray(start, start + frameCount));
      rightBlock.set(right.subarray(start, start + frameCount));
      this.wasm.effectProcess(this.effect, this.leftPointer, this.rightPointer, frameCount);
      left.set(leftBlock.subarray(0, frameCount), start);
      right.set(rightBlock.subarray(0, frameCount), start);
    }
  }

  getStatus(): EffectStatus {
    this.wasm.effectReadStatus(this.effect, this.statusPointer);
    const [frozen, clearing, canUndo, layerCount, captureCount, silentCaptureCount] =
      new Uint32Array(this.wasm.memory.buffer, this.statusPointer, STATUS_FIELD_COUNT);
    return {
      frozen: frozen !== 0,
      clearing: clearing !== 0,
      canUndo: canUndo !== 0,
      layerCount,
      captureCount,
      silentCaptureCount,
    };
  }

  readSpectrum(): Spectrum {
    this.wasm.effectReadSpectrum(this.effect, this.spectrumPointer);
    const magnitudes = this.viewFloats(this.spectrumPointer, 2 * BIN_COUNT);
    return {
      live: magnitudes.slice(0, BIN_COUNT),
      held: magnitudes.slice(BIN_COUNT),
      sampleRate: this.sampleRate,
    };
  }

  saveHold(): Uint8Array {
    this.wasm.effectSaveHold(this.effect, this.holdPointer);
    return this.viewHold().slice();
  }

  restoreHold(snapshot: Uint8Array): void {
    this.viewHold().set(snapshot);
    this.wasm.effectRestoreHold(this.effect, this.holdPointer);
  }

  private allocateValues(valueCount: number): Pointer {
    return this.wasm.effectAllocate(valueCount * BYTES_PER_VALUE);
  }

  private viewFloats(pointer: Pointer, length: number): Float32Array {
    return new Float32Array(this.wasm.memory.buffer, pointer, length);
  }

  private viewHold(): Uint8Array {
    return new Uint8Array(this.wasm.memory.buffer, this.holdPointer, this.holdByteCount);
  }
}
