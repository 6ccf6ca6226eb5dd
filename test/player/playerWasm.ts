import { readFileSync } from 'node:fs';
import { WASM_PATH } from '../../scripts/buildWasm/configuration';
import { instantiatePlayerWasm } from '../../src/audio/web/wasm/playerExports';

const wasmModule = new WebAssembly.Module(readFileSync(WASM_PATH));

export function createPlayerWasm() {
  return instantiatePlayerWasm(wasmModule);
}
