import type { ByteSource } from '../../formats/ByteSource';
import { identifyFile } from '../../formats/identifyFile';
import { isCompressedWav } from '../../formats/isCompressedWav';
import { createPcmReader } from './createPcmReader';
import { openContainerReader } from './openContainerReader';
import { UnsupportedFormatError, type SongReader } from './SongReader';

function createByteSource(file: Blob): ByteSource {
  return {
    byteCount: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Rejects with an `UnsupportedFormatError`, or with another error if `file` is not audio. */
export async function openSongReader(file: Blob): Promise<SongReader> {
  const source = createByteSource(file);
  const identity = await identifyFile(source);
  if (identity.container === 'unsupported') throw new UnsupportedFormatError(identity.formatName);
  if ('pcm' in identity) return createPcmReader(source, identity.pcm);
  if (identity.container === 'wav' && (await isCompressedWav(source))) {
    throw new UnsupportedFormatError('Compressed WAV');
  }
  // An unknown file goes this way too: the demuxer finds MP3 frames that follow junk.
  return openContainerReader(file, source);
}
