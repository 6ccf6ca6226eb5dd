import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The libraries reject with an object that has a `code`, which Comlink would drop from an Error. */
const DISMISSAL = { code: 'OPERATION_CANCELED' };

/** Stands in for the native module of @react-native-documents/picker. */
export class VirtualDocumentPicker {
  /** The file that the user picks, or `null` to dismiss the picker. */
  pickedPath: string | null = null;
  /** If set, copying fails with this message after a partial write. */
  copyError: string | null = null;
  dismissesSaveDialog = false;
  savedFiles: { name: string; text: string }[] = [];

  constructor(private readonly getDirectory: (destination: string) => string) {}

  pick() {
    const path = this.pickedPath;
    if (path === null) throw DISMISSAL;
    return [{ uri: pathToFileURL(path).href, name: basename(path), size: statSync(path).size }];
  }

  keepLocalCopy({ files: [{ uri, fileName }], destination }) {
    const path = join(this.getDirectory(destination), randomUUID(), fileName);
    mkdirSync(dirname(path));
    if (this.copyError !== null) {
      writeFileSync(path, 'partial');
      return [{ status: 'error', sourceUri: uri, copyError: this.copyError }];
    }
    copyFileSync(fileURLToPath(uri), path);
    return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href }];
  }

  saveDocument(options: object) {
    return options;
  }

  writeDocuments({ sourceUris: [uri] }) {
    if (this.dismissesSaveDialog) throw DISMISSAL;
    const path = fileURLToPath(uri);
    this.savedFiles.push({ name: basename(path), text: readFileSync(path, 'utf8') });
    return [{ uri, name: basename(path), error: null }];
  }
}
