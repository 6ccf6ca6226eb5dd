import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
  type KeepLocalCopyOptions,
} from '@react-native-documents/picker';

import { convertUriToPath } from './fileUris';
import { COPY_FILE_NAME, isCopyDirectoryName } from './songUris';
import NativeNilasFiles from './specs/NativeNilasFiles';
import NativeNilasPlatform from './specs/NativeNilasPlatform';

/** Turns the rejection of a dismissed picker or save dialog into `null`. */
export function ignoreDismissal(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** Offers every file: the systems guess a type from the extension, and miss CAF, Opus and others. */
export function pickDocument(): Promise<DocumentPickerResponse | null> {
  return pick().then(([document]) => document, ignoreDismissal);
}

/**
 * Copies a picked file into a new directory under `destination`, and resolves with the copy's path.
 * Rejects with the system's message, and leaves no partial copy.
 */
export async function copyDocument(
  uri: string,
  destination: KeepLocalCopyOptions['destination'],
): Promise<string> {
  const parentPath =
    destination === 'documentDirectory'
      ? NativeNilasPlatform.getDocumentDirectory()
      : NativeNilasPlatform.getCacheDirectory();
  const earlierNames = await NativeNilasFiles.listDirectory(parentPath);
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: COPY_FILE_NAME }], destination });
  if (copy.status === 'success') return convertUriToPath(copy.localUri);

  // The picker neither removes nor names the directory of a failed copy.
  await removeCopies(parentPath, earlierNames);
  throw new Error(copy.copyError);
}

/** Removes the picker's directories under `parentPath`, except those in `keptNames`. */
export async function removeCopies(
  parentPath: string,
  keptNames: readonly string[],
): Promise<void> {
  const names = await NativeNilasFiles.listDirectory(parentPath);
  const staleNames = names.filter((name) => isCopyDirectoryName(name) && !keptNames.includes(name));
  await Promise.all(staleNames.map((name) => NativeNilasFiles.removePath(`${parentPath}/${name}`)));
}
