/** The stages free nothing: each runs in a worker of its own, which is then terminated. */

import type { PlayerWasm } from '../wasm/playerExports';
import { RENDER_FORMAT, WasmExportRenderer } from '../wasm/WasmExportRenderer';
import { WasmSongConverter } from '../wasm/WasmSongConverter';
import { connectToAudio, type RemoteAudio } from './remoteAudio';

/** Yields `song` in RENDER_FORMAT. */
export async function* convertSong(
  wasm: PlayerWasm,
  song: RemoteAudio,
): AsyncGenerator<Float32Array, void> {
  const blocks = connectToAudio(song);
  const converter = new WasmSongConverter(wasm, song, RENDER_FORMAT.sampleRate);
  for await (const samples of blocks) yield converter.process(samples);
  yield converter.flush();
}

/** Yields the samples of the exported file in RENDER_FORMAT. */
export async function* renderExport(
  wasm: PlayerWasm,
  plan: readonly number[],
  hold: Uint8Array,
  song: RemoteAudio | null,
): AsyncGenerator<Float32Array, void> {
  const songBlocks = song && connectToAudio(song);
  const renderer = new WasmExportRenderer(wasm, plan, hold, song);
  while (!renderer.isFinished()) {
    while (renderer.needsSong()) {
      const block = await songBlocks?.next();
      if (block?.value) renderer.writeSong(block.value);
      else renderer.endSong();
    }
    yield renderer.renderBlock();
  }
}
