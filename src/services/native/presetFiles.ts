import { saveDocuments } from '@react-native-documents/picker';

import { copyDocument, ignoreDismissal, pickDocument } from '../../audio/native/documentPicker';
import { convertPathToUri, getParentPath } from '../../audio/native/fileUris';
import NativeNilasFiles from '../../audio/native/specs/NativeNilasFiles';
import NativeNilasPlatform from '../../audio/native/specs/NativeNilasPlatform';
import type { PresetFileResult, PresetFiles } from '../Services';

const BYTE_ORDER_MARK = /^\ufeff/;

async function openPresetFile(maxByteCount: number): Promise<PresetFileResult> {
  const document = await pickDocument();
  if (document === null) return { status: 'cancelled' };
  if ((document.size ?? 0) > maxByteCount) return { status: 'tooLarge' };

  const path = await copyDocument(document.uri, 'cachesDirectory');
  try {
    // Some document providers report no size.
    const byteCount = await NativeNilasFiles.getByteCount(path);
    if ((byteCount ?? 0) > maxByteCount) return { status: 'tooLarge' };
    const text = await NativeNilasFiles.readText(path);
    return { status: 'ok', text: text.replace(BYTE_ORDER_MARK, '') };
  } finally {
    await NativeNilasFiles.removePath(getParentPath(path));
  }
}

async function savePresetFile(fileName: string, text: string): Promise<void> {
  const path = `${NativeNilasPlatform.getCacheDirectory()}/${fileName}`;
  try {
    await NativeNilasFiles.writeText(path, text);
    const documents = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName,
      mimeType: 'application/json',
      copy: true,
    }).catch(ignoreDismissal);
    const cause = documents?.[0].error;
    if (cause) throw new Error(cause);
  } finally {
    await NativeNilasFiles.removePath(path);
  }
}

export const nativePresetFiles: PresetFiles = { open: openPresetFile, save: savePresetFile };
