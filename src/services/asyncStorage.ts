import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './Services';

const DATABASE_NAME = 'nilas';

/** Runs `task` while no other task holds the lock called `name`. */
export type RunWithLock = (name: string, task: () => Promise<void>) => Promise<unknown>;

/** `runWithLock` must exclude every window and process that shares the database. */
export function createKeyValueStorage(runWithLock: RunWithLock): KeyValueStorage {
  // In a browser this is IndexedDB. The library's default export is localStorage, which each
  // window caches, so a read under the lock could miss another window's write.
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    read: (key) => storage.getItem(key),
    async update(key, transform) {
      await runWithLock(key, async () => {
        await storage.setItem(key, transform(await storage.getItem(key)));
      });
    },
  };
}
