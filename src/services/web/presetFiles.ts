import { pickFile } from '../../audio/web/files/pickFile';
import type { PresetFiles } from '../Services';
import { downloadFile } from './downloadFile';

/** Unlike `Blob.text`, a FileReader follows a UTF-16 byte order mark, as Notepad writes one. */
function readText(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

export const presetFiles: PresetFiles = {
  async open(maxByteCount) {
    const file = await pickFile('.json,.txt');
    if (file === null) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'ok', text: await readText(file) };
  },

  async save(fileName, text) {
    downloadFile(new File([text], fileName, { type: 'application/json' }));
  },
};
