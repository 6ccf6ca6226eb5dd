import { identifyFile } from '../../formats/identifyFile';
import { isCompressedWav } from '../../formats/isCompressedWav';
import { createByteSource } from './createByteSource';
import { createPcmReader } from './createPcmReader';
import { openContainerReader } from './openContainerReader';
import { openFrameReader } from './openFrameReader';
import { UnsupportedFormatError, type SongReader } from './SongReader';

/** Rejects with an `UnsupportedFormatError`, or with another error if nothing can be decoded. */
export async function openSongReader(file: Blob): Promise<SongReader> {
  const source = createByteSource(file);
  const identity = await identifyFile(source);
  switch (identity.container) {
    case 'unsupported':
      throw new UnsupportedFormatError(identity.formatName);
    case 'aiff':
    case 'caf':
    case 'unfinishedWav':
      return createPcmReader(source, identity.pcm);
    case 'mp3':
    case 'adts':
    case 'flac':
    case 'ogg':
      return openFrameReader(file, source, identity);
    case 'wav':
      if (await isCompressedWav(source)) throw new UnsupportedFormatError('Compressed WAV');
      return openContainerReader(file, source);
    default:
      return openContainerReader(file, source);
  }
}
