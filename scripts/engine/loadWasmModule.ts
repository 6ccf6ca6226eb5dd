import { readFileSync } from 'node:fs';
import { WASM_PATH } from '../buildWasm/configuration';

let compiledModule: WebAssembly.Module | undefined;

/** Compiles the module on the first call. */
export function loadWasmModule(): WebAssembly.Module {
  compiledModule ??= new WebAssembly.Module(readFileSync(WASM_PATH));
  return compiledModule;
}
