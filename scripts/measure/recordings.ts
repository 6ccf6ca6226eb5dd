import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { decodeWithFfmpeg } from '../../test/ffmpeg';
import {
  computeSpectrum,
  dbToGain,
  measureBandDb,
  measureRmsDb,
  midiNoteToHz,
  mixSignals,
  SAMPLE_RATE,
  sliceStereoSeconds,
} from '../../test/signal';
import type { StereoSignal } from '../engine/StereoSignal';

const AUDIO_FILE_PATTERN = /\.(aif[cf]?|caf|flac|m4a|mp3|ogg|opus|wav)$/i;

/** Half of the 341 ms around a tap. */
export const HALF_WINDOW_SEC = 8192 / SAMPLE_RATE;
const MAX_TAP_COUNT = 12;
/** C2 to C6. */
const NOTES = Array.from({ length: 49 }, (_, index) => 36 + index);

export interface Recording {
  readonly name: string;
  readonly signal: StereoSignal;
  readonly sustainedTimesSec: readonly number[];
}

function measureSemitones({ left, right }: StereoSignal): number[] {
  const spectrum = computeSpectrum(mixSignals(left, right));
  return NOTES.map((note) =>
    dbToGain(measureBandDb(spectrum, midiNoteToHz(note - 0.5), midiNoteToHz(note + 0.5))),
  );
}

/** 1 − cos² between the signals' magnitudes in each semitone. */
export function measureWrongNoteShare(first: StereoSignal, second: StereoSignal): number {
  const [firstNotes, secondNotes] = [first, second].map(measureSemitones);
  const product = firstNotes.reduce(
    (sum, magnitude, index) => sum + magnitude * secondNotes[index],
    0,
  );
  return 1 - (product / (Math.hypot(...firstNotes) * Math.hypot(...secondNotes))) ** 2;
}

/** The sound is at least `minLevelDb`, and much the same just before and just after `timeSec`. */
function isSustained(signal: StereoSignal, timeSec: number, minLevelDb: number): boolean {
  const before = sliceStereoSeconds(signal, timeSec - HALF_WINDOW_SEC, timeSec);
  const after = sliceStereoSeconds(signal, timeSec, timeSec + HALF_WINDOW_SEC);
  return (
    measureRmsDb(before) > minLevelDb &&
    Math.abs(measureRmsDb(before) - measureRmsDb(after)) < 2 &&
    measureWrongNoteShare(before, after) < 0.1
  );
}

/** Up to MAX_TAP_COUNT moments, spread evenly over all that qualify. */
function findSustainedTimes(signal: StereoSignal): number[] {
  const minLevelDb = measureRmsDb(signal) - 10;
  const endSec = signal.left.length / SAMPLE_RATE - HALF_WINDOW_SEC;
  const timesSec: number[] = [];
  for (let timeSec = 0.5; timeSec < endSec; timeSec += 0.1) {
    if (isSustained(signal, timeSec, minLevelDb)) timesSec.push(timeSec);
  }
  const count = Math.min(MAX_TAP_COUNT, timesSec.length);
  return Array.from(
    { length: count },
    (_, index) => timesSec[Math.floor((index * timesSec.length) / count)],
  );
}

export function loadRecordings(directory: string): Recording[] {
  const names = readdirSync(directory).filter(
    (name) => AUDIO_FILE_PATTERN.test(name) && !name.startsWith('.'),
  );
  if (names.length === 0) throw new Error(`${directory} holds no audio files.`);
  return names.map((name) => {
    const signal = decodeWithFfmpeg(join(directory, name));
    return { name, signal, sustainedTimesSec: findSustainedTimes(signal) };
  });
}
