import { readStoredFile } from '../../audio/web/files/storedFiles';
import { downloadFile } from './downloadFile';

/** Resolves with false if the browser has no sheet for `file`, or refuses to open it. */
async function openShareSheet(file: File): Promise<boolean> {
  const data = { files: [file] };
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    // It refuses a large file, and any file once a long render has outlasted the user's gesture.
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    return wasDismissed;
  }
}

export async function shareFile(uri: string): Promise<void> {
  const stored = await readStoredFile(uri);
  if (stored === null) throw new Error(`The file is missing: ${uri}`);
  const type = stored.name.endsWith('.m4a') ? 'audio/x-m4a' : 'audio/wav';
  const file = new File([stored], stored.name, { type });
  if (!(await openShareSheet(file))) downloadFile(file);
}
