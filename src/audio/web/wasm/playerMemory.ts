/** Copies in and out of an instance. No view is kept, since memory that grows detaches them all. */

import type { Pointer } from './instantiateWasm';
import type { PlayerWasm } from './playerExports';

export function writeMemory(wasm: PlayerWasm, pointer: Pointer, data: ArrayBufferView): void {
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  new Uint8Array(wasm.memory.buffer, pointer, bytes.length).set(bytes);
}

/** Copies `data` to the transfer buffer, which stays valid until its next use. */
export function transferIn(wasm: PlayerWasm, data: ArrayBufferView, extraByteCount = 0): Pointer {
  const pointer = wasm.reserveTransferBuffer(data.byteLength + extraByteCount);
  writeMemory(wasm, pointer, data);
  return pointer;
}

export function readBytes(
  wasm: PlayerWasm,
  pointer: Pointer,
  length: number,
): Uint8Array<ArrayBuffer> {
  return new Uint8Array(wasm.memory.buffer, pointer, length).slice();
}

/** Without a copy, so the result is valid only until the next call into the instance. */
export function viewFloats(wasm: PlayerWasm, pointer: Pointer, length: number): Float32Array {
  return new Float32Array(wasm.memory.buffer, pointer, length);
}

export function readFloats(
  wasm: PlayerWasm,
  pointer: Pointer,
  length: number,
): Float32Array<ArrayBuffer> {
  return viewFloats(wasm, pointer, length).slice();
}
