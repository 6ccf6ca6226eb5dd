import { proxy, transfer } from 'comlink';

import type { ExportDriver, ExportOutcome, ExportRequest } from '../player/PlayerDriver';
import { deleteUnlockedFiles, lockFile, type FileLock } from './files/fileLocks';
import type { SongFiles } from './files/SongFiles';
import { createStoredUri } from './files/storedFiles';
import { runInNewWorker } from './JobWorker';
import type { WebOutput } from './WebOutput';
import type { RemoteSong } from './worker/remoteSong';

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
    try {
      const outcome = await this.renderFile(uri, request, onProgress);
      if (this.isCancelled) return { status: 'cancelled' };
      if (outcome.status === 'done') {
        await this.finishedLock?.release();
        this.finishedLock = lock;
      }
      return outcome;
    } finally {
      if (lock !== this.finishedLock) await lock.release();
      await deleteUnlockedFiles('exports');
    }
  }

  cancel(): void {
    this.isCancelled = true;
  }

  private async renderFile(
    uri: string,
    { format, plan, holdKind, songUri }: ExportRequest,
    onProgress: (progress: number) => void,
  ): Promise<ExportOutcome> {
    const hold = await this.output.readHold(holdKind);
    const reportProgress = proxy(async (progress: number) => {
      onProgress(progress);
      return !this.isCancelled;
    });
    const renderWithSong = (song: RemoteSong | null): Promise<ExportOutcome> => {
      const task = transfer({ uri, format, plan, hold, song }, song ? [song.port] : []);
      return runInNewWorker<ExportOutcome>(this.module, (jobs) =>
        jobs.renderExport(task, reportProgress),
      );
    };

    if (songUri === null) return renderWithSong(null);
    const songFile = await this.songFiles.getFile(songUri);
    return runInNewWorker(this.module, async (decoder) =>
      renderWithSong(await decoder.serveSong(songFile)),
    );
  }
}
