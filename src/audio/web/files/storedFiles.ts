/** Files in the origin private file system, addressed as `opfs:AREA/UUID-NAME`. */

export type StorageArea = 'songs' | 'exports' | 'recordings';

export interface StoredUri {
  readonly area: string;
  readonly entryName: string;
  readonly id: string;
  /** The name that the user sees. */
  readonly fileName: string;
}

const URI_PATTERN = /^opfs:(\w+)\/(([\da-f-]{36})-([^/]*))$/;

export function createStoredUri(area: StorageArea, fileName: string): string {
  return `opfs:${area}/${crypto.randomUUID()}-${encodeURIComponent(fileName)}`;
}

function isStoredUri(uri: string): boolean {
  return URI_PATTERN.test(uri);
}

export function parseStoredUri(uri: string): StoredUri {
  const match = URI_PATTERN.exec(uri);
  if (match === null) throw new Error(`Not the URI of a stored file: ${uri}`);
  const [, area, entryName, id, encodedName] = match;
  return { area, entryName, id, fileName: decodeURIComponent(encodedName) };
}

async function openDirectory(area: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(area, { create: true });
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function createStoredFile(uri: string): Promise<FileSystemFileHandle> {
  const { area, entryName } = parseStoredUri(uri);
  return (await openDirectory(area)).getFileHandle(entryName, { create: true });
}

/** Resolves with `null` if the file is missing or empty. */
export async function readStoredFile(uri: string): Promise<File | null> {
  const { area, entryName, fileName } = parseStoredUri(uri);
  const directory = await openDirectory(area);
  const file = await directory
    .getFileHandle(entryName)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFound);
  return file === null || file.size === 0 ? null : new File([file], fileName);
}

export async function deleteStoredFile(uri: string): Promise<void> {
  const { area, entryName } = parseStoredUri(uri);
  await (await openDirectory(area)).removeEntry(entryName).catch(ignoreNotFound);
}

export async function listStoredUris(area: StorageArea): Promise<string[]> {
  const uris: string[] = [];
  for await (const entryName of (await openDirectory(area)).keys()) {
    uris.push(`opfs:${area}/${entryName}`);
  }
  return uris.filter(isStoredUri);
}
