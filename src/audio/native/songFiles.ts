import type { ImportResult } from '../AudioEngine';
import { identifyFile } from '../formats/identifyFile';
import { COPY_FILE_NAME, parseSongUri } from './songUris';
import NativeNilasFiles from './specs/NativeNilasFiles';
import NativeNilasPlatform from './specs/NativeNilasPlatform';
import NativeNilasPlayer, { type SongFile } from './specs/NativeNilasPlayer';

type SongLookup =
  | { readonly status: 'ok'; readonly file: SongFile; readonly name: string }
  | Exclude<ImportResult, { status: 'ok' }>;

async function lookUpSong(uri: string): Promise<SongLookup> {
  const song = parseSongUri(uri);
  if (song === null) return { status: 'missing' };
  const path = `${NativeNilasPlatform.getDocumentDirectory()}/${song.directoryName}/${COPY_FILE_NAME}`;
  const byteCount = await NativeNilasFiles.getByteCount(path);
  if (byteCount === null) return { status: 'missing' };

  const identity = await identifyFile({
    byteCount,
    read: async (offset, length) =>
      Uint8Array.from(await NativeNilasFiles.readBytes(path, offset, length)),
  });
  switch (identity.container) {
    case 'unknown':
      return { status: 'unreadable' };
    case 'unsupported':
      return { status: 'unsupported', formatName: identity.formatName };
    // The phones' FFmpeg is built without these two demuxers.
    case 'adts':
      return { status: 'unsupported', formatName: 'ADTS AAC' };
    case 'matroska':
      return { status: 'unsupported', formatName: 'WebM' };
    default:
      return { status: 'ok', file: { path, ...identity }, name: song.name };
  }
}

/** Rejects if the song is gone or is not recognised. */
export async function resolveSongFile(uri: string): Promise<SongFile> {
  const lookup = await lookUpSong(uri);
  if (lookup.status !== 'ok') throw new Error(`the song is ${lookup.status}`);
  return lookup.file;
}

/** Rejects if a recognised file cannot be decoded. */
export async function describeSong(uri: string): Promise<ImportResult> {
  const lookup = await lookUpSong(uri);
  if (lookup.status !== 'ok') return lookup;
  const { unsupportedCodec, ...format } = await NativeNilasPlayer.probeSong(lookup.file);
  return unsupportedCodec === undefined
    ? { status: 'ok', song: { uri, name: lookup.name, ...format } }
    : { status: 'unsupported', formatName: `MP4 with ${unsupportedCodec.toUpperCase()}` };
}
