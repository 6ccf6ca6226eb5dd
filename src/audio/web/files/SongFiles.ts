import pLimit from 'p-limit';

import { describeError } from '../../../utils/describeError';
import { Emitter } from '../../../utils/Emitter';
import { deleteUnlockedFiles, lockFile, type FileLock } from './fileLocks';
import { createStoredFile, createStoredUri, deleteStoredFile, readStoredFile } from './storedFiles';

/** The file stays empty until the stream closes, so an interrupted copy reads as missing. */
async function copyToStorage(file: File, uri: string): Promise<void> {
  const stream = await (await createStoredFile(uri)).createWritable();
  await stream.write(file);
  await stream.close();
}

/** A song plays from the user's own file at once, and from a stored copy after a restart. */
export class SongFiles {
  private readonly copyFailed = new Emitter<string>();
  /** The song plays on from its original, but will not survive a restart. The event is the cause. */
  readonly onCopyFailed = this.copyFailed.subscribe;

  /** By URI, in the order of `addFile`. */
  private readonly originals = new Map<string, File>();
  private readonly enqueue = pLimit(1);
  private keptUri: string | null = null;
  private keptLock: FileLock | null = null;

  /** Returns the URI of a picked or dropped file. Nothing is copied until `keepFile`. */
  addFile(file: File): string {
    const uri = createStoredUri('songs', file.name);
    this.originals.set(uri, file);
    return uri;
  }

  /** Prefers the copy, which still opens if the original has been moved or edited. */
  async findFile(uri: string): Promise<File | null> {
    const copy = await readStoredFile(uri).catch(() => null);
    return copy ?? this.originals.get(uri) ?? null;
  }

  async getFile(uri: string): Promise<File> {
    const file = await this.findFile(uri);
    if (file === null) throw new Error('The song file is missing');
    return file;
  }

  /** Copies the song in the background, in place of every song that no other window is using. */
  keepFile(uri: string): void {
    if (uri === this.keptUri) return;
    this.keptUri = uri;
    this.removeOriginalsBefore(uri);
    void this.enqueue(() => this.replaceKeptFile(uri));
  }

  /** A later file may be on the Import screen, waiting to be confirmed. */
  private removeOriginalsBefore(uri: string): void {
    if (!this.originals.has(uri)) return;
    for (const earlierUri of this.originals.keys()) {
      if (earlierUri === uri) return;
      this.originals.delete(earlierUri);
    }
  }

  private async replaceKeptFile(uri: string): Promise<void> {
    await this.keptLock?.release();
    this.keptLock = await lockFile(uri);
    const original = this.originals.get(uri);
    if (original === undefined || (await this.findFile(uri)) !== original) return;
    await deleteUnlockedFiles('songs');
    try {
      await copyToStorage(original, uri);
    } catch (error) {
      await Promise.allSettled([deleteStoredFile(uri)]);
      if (uri === this.keptUri) this.copyFailed.emit(describeError(error));
    }
  }
}
