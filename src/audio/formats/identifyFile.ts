import { getTag, readView, type ByteSource } from './ByteSource';
import { UNKNOWN_FILE, type FileIdentity } from './FileIdentity';
import { identifyAiff } from './identifyAiff';
import { identifyCaf } from './identifyCaf';
import { skipId3Tags } from './skipId3Tags';

/** Covers the zero padding that some taggers leave before the first MP3 frame. */
const SIGNATURE_WINDOW_SIZE = 4096;

function nameUnsupported(formatName: string): FileIdentity {
  return { container: 'unsupported', formatName };
}

/* eslint-disable no-control-regex -- file signatures are binary */
/** Each pattern matches the start of the file, read as one character for each byte. */
const SIGNATURES: readonly (readonly [RegExp, FileIdentity])[] = [
  [/^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/, { container: 'wav' }],
  [/^fLaC/, { container: 'flac' }],
  [/^OggS[^]{24}Speex/, nameUnsupported('Speex')],
  [/^OggS[^]{25}FLAC/, nameUnsupported('Ogg FLAC')],
  [/^OggS/, { container: 'ogg' }],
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

async function identifyContent(source: ByteSource): Promise<FileIdentity> {
  const view = await readView(source, await skipId3Tags(source), SIGNATURE_WINDOW_SIZE);
  const signature = getTag(view, 0, SIGNATURE_WINDOW_SIZE);
  if (/^FORM[^]{4}AIF[FC]/.test(signature)) return identifyAiff(source, getTag(view, 8) === 'AIFC');
  if (signature.startsWith('caff')) return identifyCaf(source);
  return SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1] ?? UNKNOWN_FILE;
}

/** Recognises a file by its content, never its name. Rejects only if `source.read` does. */
export async function identifyFile(source: ByteSource): Promise<FileIdentity> {
  try {
    return await identifyContent(source);
  } catch (error) {
    // A DataView throws this where the file ends inside a header.
    if (error instanceof RangeError) return UNKNOWN_FILE;
    throw error;
  }
}
