import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import type {
  ExportDriver,
  ExportOutcome,
  ExportRequest,
} from '../../src/audio/player/PlayerDriver';
import { WasmExportRenderer } from '../../src/audio/web/wasm/WasmExportRenderer';
import type { WasmPlayer } from '../../src/audio/web/wasm/WasmPlayer';
import { concatSignals, deinterleaveStereo } from '../signal';
import { generatePackets, type MemorySong } from './MemorySongDriver';
import { createPlayerWasm } from './playerWasm';

export class MemoryExportDriver implements ExportDriver {
  readonly files = new Map<string, StereoSignal>();
  private isCancelled = false;

  constructor(
    private readonly player: WasmPlayer,
    private readonly songs: ReadonlyMap<string, MemorySong>,
  ) {}

  async render(
    request: ExportRequest,
    onProgress: (progress: number) => void,
  ): Promise<ExportOutcome> {
    const song = this.songs.get(request.songUri ?? '') ?? null;
    const packets = song && generatePackets(song);
    const hold = this.player.readHold(request.holdKind);
    const renderer = new WasmExportRenderer(createPlayerWasm(), request.plan, hold, song);
    const blocks = [];
    this.isCancelled = false;
    while (!renderer.isFinished()) {
      await Promise.resolve();
      if (this.isCancelled) return { status: 'cancelled' };
      while (renderer.needsSong()) {
        const packet = packets!.next().value;
        if (packet) renderer.writeSong(packet);
        else renderer.endSong();
      }
      blocks.push(renderer.renderBlock().slice());
      onProgress(renderer.getProgress());
    }
    this.files.set(request.fileName, deinterleaveStereo(concatSignals(...blocks)));
    return { status: 'done', uri: request.fileName };
  }

  cancel() {
    this.isCancelled = true;
  }
}
