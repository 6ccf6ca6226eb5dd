import type { ExportDriver, ExportOutcome, ExportRequest } from '../player/PlayerDriver';
import { ExportPipeline } from './ExportPipeline';
import { deleteUnlockedFiles, lockFile, type FileLock } from './files/fileLocks';
import type { SongFiles } from './files/SongFiles';
import { createStoredUri } from './files/storedFiles';
import type { WebOutput } from './WebOutput';

async function deleteExport(lock: FileLock): Promise<void> {
  await lock.release();
  await deleteUnlockedFiles('exports');
}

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
    { fileName, format, plan, holdKind, songUri }: ExportRequest,
    onProgress: (progress: number) => void,
  ): Promise<ExportOutcome> {
    this.isCancelled = false;
    // Before the first await, so that its workers load while the screen renders.
    const pipeline = new ExportPipeline(this.module);
    const uri = createStoredUri('exports', fileName);
    const lock = await lockFile(uri);
    // Choosing another song would otherwise delete this one during the render.
    const songLock = songUri === null ? null : await lockFile(songUri);
    try {
      const hold = await this.output.readHold(holdKind);
      const songFile = songUri === null ? null : await this.songFiles.getFile(songUri);
      const job = { uri, format, plan, hold, songFile };
      const outcome = await pipeline.renderFile(job, async (progress) => {
        onProgress(progress);
        return !this.isCancelled;
      });
      if (this.isCancelled) return { status: 'cancelled' };
      if (outcome.status === 'done') {
        if (this.finishedLock !== null) await deleteExport(this.finishedLock);
        this.finishedLock = lock;
      }
      return outcome;
    } finally {
      pipeline.terminate();
      await songLock?.release();
      if (lock !== this.finishedLock) await deleteExport(lock);
    }
  }

  cancel(): void {
    this.isCancelled = true;
  }
}
