import type { PlayerDriver } from '../player/PlayerDriver';
import type { SongFiles } from './files/SongFiles';
import wasmUrl from './wasm/generated/nilas.wasm?url';
import { WebExports } from './WebExports';
import { WebMicrophone } from './WebMicrophone';
import { WebOutput } from './WebOutput';
import { WebRecordings } from './WebRecordings';
import { WebSongs } from './WebSongs';

/** Compiles the wasm module once. The worklet and each worker instantiate it for themselves. */
export async function createWebDriver(songFiles: SongFiles): Promise<PlayerDriver> {
  // `compileStreaming` would depend on the host sending the wasm MIME type.
  const module = await WebAssembly.compile(await (await fetch(wasmUrl)).arrayBuffer());
  const output = await WebOutput.create(module);
  return {
    output,
    microphone: new WebMicrophone(output),
    songs: new WebSongs(module, output, songFiles),
    exports: new WebExports(module, output, songFiles),
    recordings: new WebRecordings(module, output),
  };
}
