import { describeError } from '../../../utils/describeError';
import { createStoredFile } from './storedFiles';

/** Exists only in workers, so TypeScript's DOM library leaves it out. */
interface SyncAccessHandle {
  write(bytes: Uint8Array, options: { at: number }): number;
  close(): void;
}

declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<SyncAccessHandle>;
  }
}

/** Storage refused a write, usually because it is full. */
export class WriteError extends Error {}

/** Writes straight into a stored file, so its content survives a closed app. Workers only. */
export class FileWriter {
  private constructor(private readonly handle: SyncAccessHandle) {}

  static async create(uri: string): Promise<FileWriter> {
    try {
      const file = await createStoredFile(uri);
      return new FileWriter(await file.createSyncAccessHandle());
    } catch (error) {
      throw new WriteError(describeError(error));
    }
  }

  /** Throws a `WriteError`. */
  write(bytes: Uint8Array, offset: number): void {
    let writtenCount: number;
    try {
      writtenCount = this.handle.write(bytes, { at: offset });
    } catch (error) {
      throw new WriteError(describeError(error));
    }
    if (writtenCount !== bytes.length) {
      throw new WriteError(`Wrote ${writtenCount} of ${bytes.length} bytes at offset ${offset}`);
    }
  }

  close(): void {
    this.handle.close();
  }
}
