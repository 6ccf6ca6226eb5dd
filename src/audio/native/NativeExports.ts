import type { ExportDriver, ExportOutcome, ExportRequest } from '../player/PlayerDriver';
import { convertPathToUri } from './fileUris';
import { resolveSongFile } from './songFiles';
import NativeNilasFiles from './specs/NativeNilasFiles';
import NativeNilasPlatform from './specs/NativeNilasPlatform';
import NativeNilasPlayer from './specs/NativeNilasPlayer';

/**
 * Exports stay in the cache until the next launch, since the app that receives a shared file may
 * read it late. That launch also removes the partial file of an app that was killed.
 */
export class NativeExports implements ExportDriver {
  private readonly directoryPath = `${NativeNilasPlatform.getCacheDirectory()}/exports`;
  private readonly launchCleanup = NativeNilasFiles.removePath(this.directoryPath).catch(
    () => undefined,
  );
  private isCancelled = false;

  async render(
    { fileName, songUri, format, holdKind, plan }: ExportRequest,
    onProgress: (progress: number) => void,
  ): Promise<ExportOutcome> {
    this.isCancelled = false;
    const song = songUri === null ? undefined : await resolveSongFile(songUri);
    await this.launchCleanup;
    try {
      await NativeNilasFiles.createDirectory(this.directoryPath);
    } catch {
      return { status: 'writeFailed' };
    }
    if (this.isCancelled) return { status: 'cancelled' };

    const path = `${this.directoryPath}/${fileName}`;
    const subscription = NativeNilasPlayer.onExportProgress(onProgress);
    try {
      const status = await NativeNilasPlayer.renderExport({ path, format, holdKind, plan, song });
      return status === 'done' ? { status, uri: convertPathToUri(path) } : { status };
    } finally {
      subscription.remove();
    }
  }

  cancel(): void {
    this.isCancelled = true;
    NativeNilasPlayer.cancelExport();
  }
}
