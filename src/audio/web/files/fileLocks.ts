/**
 * Windows share the stored files. Each holds a Web Lock on those it uses, which the browser
 * releases however the window ends, so a file without a lock is safe to delete.
 */

import { deleteStoredFile, listStoredUris, parseStoredUri, type StorageArea } from './storedFiles';

export interface FileLock {
  release(): Promise<void>;
}

/** By id, so that the lock also covers the swap file that `createWritable` puts beside a file. */
function getLockName(uri: string): string {
  return `files/${parseStoredUri(uri).id}`;
}

export function lockFile(uri: string): Promise<FileLock> {
  return new Promise((resolve, reject) => {
    const released = navigator.locks.request(
      getLockName(uri),
      { mode: 'shared' },
      () =>
        new Promise<void>((unlock) => {
          resolve({
            async release() {
              unlock();
              await released;
            },
          });
        }),
    );
    released.catch(reject);
  });
}

export async function listUnlockedUris(area: StorageArea): Promise<string[]> {
  // A file is locked before it is created, so the locks are read after the directory.
  const uris = await listStoredUris(area);
  const { held = [] } = await navigator.locks.query();
  return uris.filter((uri) => held.every(({ name }) => name !== getLockName(uri)));
}

/** Never rejects: what cannot be deleted now, such as a file that is still closing, goes next time. */
export async function deleteUnlockedFiles(area: StorageArea): Promise<void> {
  const uris = await listUnlockedUris(area).catch(() => []);
  await Promise.allSettled(uris.map(deleteStoredFile));
}
