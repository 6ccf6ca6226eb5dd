import { getTag, readView, type ByteSource } from './ByteSource';
import { DAMAGED_FILE, type FileIdentity } from './FileIdentity';
import { findFirstMp3Frame, MP3_SEARCH_SIZE } from './frames/findFirstMp3Frame';
import { readFlacMetadata } from './frames/flacMetadata';
import { identifyAiff } from './identifyAiff';
import { identifyCaf } from './identifyCaf';
import { identifyWav } from './identifyWav';
import { skipId3Tags } from './skipId3Tags';

const UNKNOWN_FILE: FileIdentity = { container: 'unknown' };

function nameUnsupported(formatName: string): FileIdentity {
  return { container: 'unsupported', formatName };
}

/* eslint-disable no-control-regex -- file signatures are binary */
/** Each pattern matches the start of the file, read as one character for each byte. */
const SIGNATURES: readonly (readonly [RegExp, FileIdentity])[] = [
  [/^OggS[^]{24}Speex/, nameUnsupported('Speex')],
  [/^OggS[^]{25}FLAC/, nameUnsupported('Ogg FLAC')],
  [/^OggS/, { container: 'ogg' }],
  [/^[^]{4}ftyp(hei.|avif|mif1)/, UNKNOWN_FILE],
  [/^[^]{4}ftyp/, { container: 'mp4' }],
  [/^\x1a\x45\xdf\xa3/, { container: 'matroska' }],
  [/^\0*\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/, { container: 'mp3' }],
  [/^\xff[\xf0\xf1\xf8\xf9]/, { container: 'adts' }],
  [/^\xff[\xf4\xf5\xfc\xfd]/, nameUnsupported('MP2')],
  [/^0&\xb2u\x8ef\xcf/, nameUnsupported('WMA')],
  [/^MAC [^][\x0f\x10]/, nameUnsupported("Monkey's Audio")],
  [/^wvpk/, nameUnsupported('WavPack')],
  [/^TTA1/, nameUnsupported('True Audio')],
  [/^(MPCK|MP\+)/, nameUnsupported('Musepack')],
  [/^(DSD |FRM8)/, nameUnsupported('DSD')],
  [/^#!AMR/, nameUnsupported('AMR')],
  [/^\x0b\x77/, nameUnsupported('AC-3')],
  [/^\.snd/, nameUnsupported('Sun AU')],
  [/^riff\.\x91\xcf/, nameUnsupported('Wave64')],
  [/^MThd/, nameUnsupported('MIDI')],
];

async function identifyFlac(source: ByteSource): Promise<FileIdentity> {
  const flac = await readFlacMetadata(source);
  return flac === null ? DAMAGED_FILE : { container: 'flac', flac };
}

async function identifyContent(source: ByteSource): Promise<FileIdentity> {
  const contentOffset = await skipId3Tags(source);
  const view = await readView(source, contentOffset, MP3_SEARCH_SIZE);
  const signature = getTag(view, 0, MP3_SEARCH_SIZE);
  if (/^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/.test(signature)) return identifyWav(source);
  if (/^FORM[^]{4}AIF[FC]/.test(signature)) return identifyAiff(source, getTag(view, 8) === 'AIFC');
  if (signature.startsWith('caff\0')) return identifyCaf(source);
  if (signature.startsWith('fLaC')) return identifyFlac(source);
  const identity = SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
  if (identity !== undefined) return identity;
  if (findFirstMp3Frame(view) !== null) return { container: 'mp3' };
  // Only audio files have ID3 tags.
  return contentOffset > 0 ? DAMAGED_FILE : UNKNOWN_FILE;
}

/** Recognises a file by its content, never its name. Rejects only if `source.read` does. */
export async function identifyFile(source: ByteSource): Promise<FileIdentity> {
  if (source.byteCount === 0) return { container: 'empty' };
  try {
    return await identifyContent(source);
  } catch (error) {
    // A DataView throws this where the file ends inside a header.
    if (error instanceof RangeError) return DAMAGED_FILE;
    throw error;
  }
}
