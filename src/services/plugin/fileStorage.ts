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

/** Invalid bytes become replacement characters, so that they do not hide the intact records. */
function decodeContents(bytes: Uint8Array): string | null {
  return bytes.length === 0 ? null : new TextDecoder().decode(bytes);
}

function isValidUtf8(bytes: Uint8Array): boolean {
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return false;
  }
}

/** One file for each key, in a directory that all plugin instances share. */
export function createFileStorage(session: SessionClient): KeyValueStorage {
  async function readBytes(key: string): Promise<Uint8Array> {
    const [contents] = await session.request('readStorage', getStorageName(key));
    return decodeBytes(contents);
  }

  async function swapFile(
    name: string,
    expected: Uint8Array,
    contents: string | Uint8Array,
  ): Promise<boolean> {
    const [swapped] = await session.request('swapStorage', name, expected, contents);
    return swapped === '1';
  }

  /** Decoding loses invalid bytes, so they are copied first. Resolves to false if the copy failed. */
  async function backUpIfInvalid(name: string, bytes: Uint8Array): Promise<boolean> {
    return isValidUtf8(bytes) || swapFile(`${name}-damaged-${Date.now()}`, new Uint8Array(), bytes);
  }

  return {
    read: async (key) => decodeContents(await readBytes(key)),

    async update(key, transform) {
      const name = getStorageName(key);
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        const expected = await readBytes(key);
        const contents = transform(decodeContents(expected));
        const canOverwrite = await backUpIfInvalid(name, expected);
        if (canOverwrite && (await swapFile(name, expected, contents))) return;
        await delay(Math.random() * MAX_RETRY_DELAY_MS);
      }
      throw new Error(`Storage key "${key}" was still locked after ${MAX_ATTEMPT_COUNT} attempts`);
    },
  };
}
