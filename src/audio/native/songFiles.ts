import type { ImportResult } from '../AudioEngine';
import type { ByteSource } from '../formats/ByteSource';
import { identifyFile } from '../formats/identifyFile';
import { isCompressedWav } from '../formats/isCompressedWav';
import { isTruncated } from '../formats/isTruncated';
import type { SongScan } from '../player/PlayerDriver';
import { DAMAGED, getRefusal, UNREADABLE } from '../player/songDamage';
import { COPY_FILE_NAME, parseSongUri } from './songUris';
import NativeNilasFiles from './specs/NativeNilasFiles';
import NativeNilasPlatform from './specs/NativeNilasPlatform';
import NativeNilasPlayer, { type SongFile } from './specs/NativeNilasPlayer';

interface StoredSong {
  readonly status: 'ok';
  readonly name: string;
  readonly file: SongFile;
  readonly source: ByteSource;
}

type SongLookup = StoredSong | Exclude<ImportResult, { status: 'ok' }>;

async function lookUpSong(uri: string): Promise<SongLookup> {
  const song = parseSongUri(uri);
  if (song === null) return { status: 'missing' };
  const path = `${NativeNilasPlatform.getDocumentDirectory()}/${song.directoryName}/${COPY_FILE_NAME}`;
  const byteCount = await NativeNilasFiles.getByteCount(path);
  if (byteCount === null) return { status: 'missing' };

  const source: ByteSource = {
    byteCount,
    read: async (offset, length) =>
      Uint8Array.from(await NativeNilasFiles.readBytes(path, offset, length)),
  };
  const identity = await identifyFile(source);
  switch (identity.container) {
    case 'empty':
    case 'damaged':
    case 'unknown':
      return getRefusal(identity);
    case 'unsupported':
      return { status: 'unsupported', formatName: identity.formatName };
    // The phones' FFmpeg is built without these two demuxers.
    case 'adts':
      return { status: 'unsupported', formatName: 'ADTS AAC' };
    case 'matroska':
      return { status: 'unsupported', formatName: 'WebM' };
    default:
      return { status: 'ok', name: song.name, file: { path, ...identity }, source };
  }
}

/** Rejects if the song is gone or is not recognised. */
async function getStoredSong(uri: string): Promise<StoredSong> {
  const lookup = await lookUpSong(uri);
  if (lookup.status !== 'ok') throw new Error(`the song is ${lookup.status}`);
  return lookup;
}

export async function resolveSongFile(uri: string): Promise<SongFile> {
  return (await getStoredSong(uri)).file;
}

/** miniaudio decodes some compressed WAV files, and refuses the others as it does corrupt ones. */
async function explainProbeFailure({ file, source }: StoredSong): Promise<ImportResult> {
  const isUnsupported = file.container === 'wav' && (await isCompressedWav(source));
  return isUnsupported ? { status: 'unsupported', formatName: 'Compressed WAV' } : DAMAGED;
}

export async function describeSong(uri: string): Promise<ImportResult> {
  const lookup = await lookUpSong(uri);
  if (lookup.status !== 'ok') return lookup;
  const probe = await NativeNilasPlayer.probeSong(lookup.file).catch(() => null);
  if (probe === null) return explainProbeFailure(lookup);
  const { unsupportedFormat, ...format } = probe;
  if (unsupportedFormat !== undefined) {
    const isCodecName = lookup.file.container === 'mp4';
    const formatName = isCodecName
      ? `MP4 with ${unsupportedFormat.toUpperCase()}`
      : unsupportedFormat;
    return { status: 'unsupported', formatName };
  }
  if (format.channels === 0) return UNREADABLE;
  return { status: 'ok', song: { uri, name: lookup.name, ...format } };
}

export async function scanSong(uri: string): Promise<SongScan> {
  const { file, source } = await getStoredSong(uri);
  const extent = await NativeNilasPlayer.scanSong(file);
  return { ...extent, isTruncated: await isTruncated(source, extent) };
}
