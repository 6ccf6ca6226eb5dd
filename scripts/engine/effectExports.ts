import {
  instantiateWasm,
  type Pointer,
  type WasmRuntime,
} from '../../src/audio/web/wasm/instantiateWasm';
import { loadWasmModule } from './loadWasmModule';

/** The functions of cpp/bindings/wasm/effectExports.cpp. */
export interface EffectExports extends WasmRuntime {
  effectAllocate(byteCount: number): Pointer;
  effectCreate(sampleRate: number, seed: number): Pointer;
  effectPrepare(effect: Pointer, sampleRate: number): void;
  effectReset(effect: Pointer): void;
  effectSetParameter(effect: Pointer, index: number, value: number): void;
  effectGetParameter(effect: Pointer, index: number): number;
  effectPressFreeze(effect: Pointer, isPedal: boolean): void;
  effectReleaseFreeze(effect: Pointer): void;
  effectClear(effect: Pointer): void;
  effectUndo(effect: Pointer): void;
  effectHandleMidi(effect: Pointer, status: number, data1: number, data2: number): void;
  effectProcess(effect: Pointer, left: Pointer, right: Pointer, frameCount: number): void;
  effectReadStatus(effect: Pointer, fields: Pointer): void;
  effectReadSpectrum(effect: Pointer, spectrum: Pointer): void;
  effectGetHoldByteCount(): number;
  effectSaveHold(effect: Pointer, snapshot: Pointer): void;
  effectRestoreHold(effect: Pointer, snapshot: Pointer): void;
}

export function instantiateEffectExports(): EffectExports {
  return instantiateWasm<EffectExports>(loadWasmModule());
}
