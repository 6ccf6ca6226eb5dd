import { FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import { serializePresetFile } from '../../src/store/presets/presetFile';
import { createFile, createWavFile, type FilePayload } from '../../test/e2e/audioFiles';
import { readEncodedFile } from '../../test/formats/encodedFiles';
import { generateMusic } from '../../test/signal';
import type { Random } from './Random';

const ENCODED_NAMES = [
  'alac-24bit.m4a',
  'alac-5.1.m4a',
  'tone.flac',
  'tone.m4a',
  'tone.mp3',
  'tone.ogg',
  'tone.opus',
];

function createMusicFile(durationSec: number, sampleRate: number): FilePayload {
  const samples = generateMusic(durationSec, { sampleRate }).left;
  return createWavFile(`Music at ${sampleRate} Hz.wav`, samples, sampleRate);
}

const MUSIC_FILES = [createMusicFile(60, 44100), createMusicFile(5, 96000)];
const ENCODED_FILES = ENCODED_NAMES.map((name) => createFile(name, readEncodedFile(name)));

export function pickSongFile(random: Random): FilePayload {
  return random.pickItem(random.getBoolean() ? MUSIC_FILES : ENCODED_FILES);
}

export function createPresetFile(random: Random): FilePayload {
  const preset = random.pickItem(FACTORY_PRESETS);
  const copy = { ...preset, name: `My ${preset.name}`, isFactory: false };
  return createFile('presets.json', serializePresetFile([copy]));
}

export function truncateFile({ name, buffer }: FilePayload, random: Random): FilePayload {
  return createFile(name, buffer.subarray(0, random.getInteger(0, buffer.length - 1)));
}

/** Returns a copy with up to 50 random bytes. */
export function corruptFile({ name, buffer }: FilePayload, random: Random): FilePayload {
  const copy = createFile(name, buffer);
  // A single byte often leaves the file's syntax intact, and so reaches the checks of its values.
  const byteCount = random.getBoolean() ? 1 : random.getInteger(2, 50);
  for (let index = 0; index < byteCount; index++) {
    copy.buffer[random.getInteger(0, buffer.length - 1)] = random.getInteger(0, 255);
  }
  return copy;
}
