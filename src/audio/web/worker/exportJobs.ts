/** The entry of an export's workers. It imports no codec, whose parsing would delay every export. */

import { expose } from 'comlink';

import type { ExportOutcome } from '../../player/PlayerDriver';
import { instantiatePlayerWasm, type PlayerWasm } from '../wasm/playerExports';
import { RENDER_FORMAT } from '../wasm/WasmExportRenderer';
import { convertSong, renderExport } from './exportStages';
import { serveAudio, type RemoteAudio } from './remoteAudio';
import { writeExport, type ExportFile, type ReportProgress } from './writeExport';

export class ExportJobs {
  private readonly wasm: PlayerWasm;

  constructor(module: WebAssembly.Module) {
    this.wasm = instantiatePlayerWasm(module);
  }

  convertSong(song: RemoteAudio): RemoteAudio {
    return serveAudio(RENDER_FORMAT, convertSong(this.wasm, song));
  }

  renderExport(plan: readonly number[], hold: Uint8Array, song: RemoteAudio | null): RemoteAudio {
    return serveAudio(RENDER_FORMAT, renderExport(this.wasm, plan, hold, song));
  }

  writeExport(
    file: ExportFile,
    audio: RemoteAudio,
    reportProgress: ReportProgress,
  ): Promise<ExportOutcome> {
    return writeExport(this.wasm, file, audio, reportProgress);
  }
}

expose(ExportJobs);
