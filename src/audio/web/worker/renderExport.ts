import type { ExportFormat } from '../../AudioEngine';
import { EXPORT_SAMPLE_RATE } from '../../exportRules';
import type { ExportOutcome } from '../../player/PlayerDriver';
import type { AudioWriter } from '../encoding/AudioWriter';
import { createWavWriter } from '../encoding/createWavWriter';
import { openM4aWriter } from '../encoding/openM4aWriter';
import { FileWriter, WriteError } from '../files/FileWriter';
import type { PlayerWasm } from '../wasm/playerExports';
import { WasmExportRenderer } from '../wasm/WasmExportRenderer';
import { connectToSong, type RemoteSong } from './remoteSong';

export interface ExportTask {
  readonly uri: string;
  readonly format: ExportFormat;
  readonly plan: readonly number[];
  readonly hold: Uint8Array;
  readonly song: RemoteSong | null;
}

/** Resolves with false to cancel the export. */
export type ReportProgress = (progress: number) => Promise<boolean>;

const PROGRESS_INTERVAL_MS = 50;

async function renderToWriter(
  wasm: PlayerWasm,
  task: ExportTask,
  writer: AudioWriter,
  reportProgress: ReportProgress,
): Promise<ExportOutcome> {
  const readSongBatch = task.song && connectToSong(task.song);
  const renderer = new WasmExportRenderer(wasm, task.plan, task.hold, task.song);
  let shouldContinue = reportProgress(0);
  let reportedAtMs = performance.now();

  while (!renderer.isFinished()) {
    while (renderer.needsSong()) {
      const blocks = (await readSongBatch?.()) ?? [];
      blocks.forEach((samples) => renderer.writeSong(samples));
      if (blocks.length === 0) renderer.endSong();
    }
    await writer.writeSamples(renderer.renderBlock());

    if (performance.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
      // This awaits the previous report's reply, so rendering overlaps the main thread's work.
      if (!(await shouldContinue)) return { status: 'cancelled' };
      shouldContinue = reportProgress(renderer.getProgress());
      reportedAtMs = performance.now();
    }
  }
  await writer.finish();
  return { status: 'done', uri: task.uri };
}

/**
 * Closes the file whatever the outcome, so that the caller can delete it. Frees nothing else: it
 * runs in a worker of its own, which is then terminated.
 */
export async function renderExport(
  wasm: PlayerWasm,
  task: ExportTask,
  reportProgress: ReportProgress,
): Promise<ExportOutcome> {
  let file: FileWriter | undefined;
  try {
    file = await FileWriter.create(task.uri);
    const writer =
      task.format === 'wav24'
        ? createWavWriter(wasm, file, EXPORT_SAMPLE_RATE)
        : await openM4aWriter(file, EXPORT_SAMPLE_RATE);
    return await renderToWriter(wasm, task, writer, reportProgress);
  } catch (error) {
    if (error instanceof WriteError) return { status: 'writeFailed' };
    throw error;
  } finally {
    file?.close();
  }
}
