import { loadWasmModule } from '../../scripts/engine/loadWasmModule';
import { instantiatePlayerWasm } from '../../src/audio/web/wasm/playerExports';

export function createPlayerWasm() {
  return instantiatePlayerWasm(loadWasmModule());
}
