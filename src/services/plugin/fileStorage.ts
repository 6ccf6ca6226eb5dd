import { decodeBytes } from '../../audio/plugin/message';
import type { SessionClient } from '../../audio/plugin/SessionClient';
import { delay } from '../../utils/delay';
import type { KeyValueStorage } from '../Services';

const MAX_ATTEMPT_COUNT = 200;
const MAX_RETRY_DELAY_MS = 50;

/** `presets/v1` is kept in the file `presets-v1.json`. */
function getStorageName(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, '-');
}

/** Throws on invalid UTF-8, since writing replacement characters back would lose the original. */
function decodeContents(bytes: Uint8Array): string | null {
  return bytes.length === 0 ? null : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

/** One file for each key, in a directory that all plugin instances share. */
export function createFileStorage(session: SessionClient): KeyValueStorage {
  async function readBytes(key: string): Promise<Uint8Array> {
    const [contents] = await session.request('readStorage', getStorageName(key));
    return decodeBytes(contents);
  }

  return {
    read: async (key) => decodeContents(await readBytes(key)),

    async update(key, transform) {
      const name = getStorageName(key);
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        const expected = await readBytes(key);
        const contents = transform(decodeContents(expected));
        const [swapped] = await session.request('swapStorage', name, expected, contents);
        if (swapped === '1') return;
        await delay(Math.random() * MAX_RETRY_DELAY_MS);
      }
      throw new Error(`Storage key "${key}" was still locked after ${MAX_ATTEMPT_COUNT} attempts`);
    },
  };
}
