import { proxy } from 'comlink';

import { getPlanDurationSec } from '../player/exportPlan';
import type { ExportDriver, ExportOutcome, ExportRequest } from '../player/PlayerDriver';
import { deleteUnlockedFiles, lockFile, type FileLock } from './files/fileLocks';
import type { SongFiles } from './files/SongFiles';
import { createStoredUri } from './files/storedFiles';
import { JobWorkerGroup, startAudioWorker, startExportWorker } from './JobWorker';
import type { WebOutput } from './WebOutput';
import { transferAudio, type RemoteAudio } from './worker/remoteAudio';

/** A window keeps its last finished export, so that a dismissed sheet can be reopened. */
export class WebExports implements ExportDriver {
  private isCancelled = false;
  private finishedLock: FileLock | null = null;

  constructor(
    private readonly module: WebAssembly.Module,
    private readonly output: WebOutput,
    private readonly songFiles: SongFiles,
  ) {
    // Deletes what closed windows left, a render that was cut short included.
    void deleteUnlockedFiles('exports');
  }

  async render(
    request: ExportRequest,
    onProgress: (progress: number) => void,
  ): Promise<ExportOutcome> {
    this.isCancelled = false;
    const uri = createStoredUri('exports', request.fileName);
    const lock = await lockFile(uri);
    // Choosing another song would otherwise delete this one during the render.
    const songLock = request.songUri === null ? null : await lockFile(request.songUri);
    const workers = new JobWorkerGroup(this.module);
    try {
      const outcome = await this.renderFile(uri, request, workers, onProgress);
      if (this.isCancelled) return { status: 'cancelled' };
      if (outcome.status === 'done') {
        await this.finishedLock?.release();
        this.finishedLock = lock;
      }
      return outcome;
    } finally {
      workers.terminate();
      await songLock?.release();
      if (lock !== this.finishedLock) await lock.release();
      await deleteUnlockedFiles('exports');
    }
  }

  cancel(): void {
    this.isCancelled = true;
  }

  /** Decoding, resampling, rendering and writing run at the same time, in a worker each. */
  private async renderFile(
    uri: string,
    { format, plan, holdKind, songUri }: ExportRequest,
    workers: JobWorkerGroup,
    onProgress: (progress: number) => void,
  ): Promise<ExportOutcome> {
    const renderer = workers.addWorker(startExportWorker);
    const writer = workers.addWorker(startExportWorker);
    const [hold, song] = await Promise.all([
      this.output.readHold(holdKind),
      songUri === null ? null : this.streamSong(songUri, workers),
    ]);
    const audio = await renderer.runJob((jobs) =>
      jobs.renderExport(plan, hold, song && transferAudio(song)),
    );
    const file = { uri, format, durationSec: getPlanDurationSec(plan) };
    const reportProgress = proxy(async (progress: number) => {
      onProgress(progress);
      return !this.isCancelled;
    });
    return writer.runJob<ExportOutcome>((jobs) =>
      jobs.writeExport(file, transferAudio(audio), reportProgress),
    );
  }

  private async streamSong(songUri: string, workers: JobWorkerGroup): Promise<RemoteAudio> {
    const decoder = workers.addWorker(startAudioWorker);
    const converter = workers.addWorker(startExportWorker);
    const file = await this.songFiles.getFile(songUri);
    const song = await decoder.runJob((jobs) => jobs.decodeSong(file));
    return converter.runJob((jobs) => jobs.convertSong(transferAudio(song)));
  }
}
