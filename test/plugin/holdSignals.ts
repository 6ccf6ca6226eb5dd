import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import {
  computeSpectrum,
  concatSignals,
  generateSilence,
  generateTone,
  getIntervalCents,
  measureNote,
  measurePitchHz,
  measureRmsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from '../signal';
import { PLAIN_WET_PARAMS } from '../sound/plainWetParams';
import { setValues } from './pluginEvents';

/** Leaves only the plain hold in the output. */
export const WET_ONLY = setValues(0, PLAIN_WET_PARAMS);

/** The RMS level of the generators' default tone. */
export const TONE_DB = -23;
export const SILENCE_DB = -90;

/** One second of each tone, then silence. */
export function generateToneSequence(frequenciesHz: readonly number[], silenceSec: number) {
  const tones = frequenciesHz.map((frequencyHz) => generateTone(frequencyHz, 1));
  return concatSignals(...tones, generateSilence(silenceSec));
}

export function measureLevelDb(output: StereoSignal, startSec: number, endSec: number): number {
  return measureRmsDb(sliceSeconds(output.left, startSec, endSec));
}

export function measureFinalLevelDb(output: StereoSignal): number {
  return measureRmsDb(output.left.subarray(-SAMPLE_RATE / 2));
}

/** The unsigned pitch error of the last half second. */
export function measureFinalErrorCents(
  output: StereoSignal,
  expectedHz: number,
  sampleRate: number = SAMPLE_RATE,
): number {
  const pitchHz = measurePitchHz(output.left.subarray(-Math.round(sampleRate / 2)), sampleRate);
  return Math.abs(getIntervalCents(pitchHz, expectedHz));
}

/** Those of `candidatesHz` that sound in the last half second, within 2 cents. */
export function findFinalTones(output: StereoSignal, candidatesHz: readonly number[]): number[] {
  const spectrum = computeSpectrum(output.left.subarray(-SAMPLE_RATE / 2));
  return candidatesHz.filter((frequencyHz) => {
    const { levelDb, errorCents } = measureNote(spectrum, frequencyHz);
    return levelDb > -50 && Math.abs(errorCents) <= 2;
  });
}

/** The count of frames at which two signals differ in either channel. */
export function countDifferences(first: StereoSignal, second: StereoSignal): number {
  let count = 0;
  for (let frame = 0; frame < Math.max(first.left.length, second.left.length); frame++) {
    if (first.left[frame] !== second.left[frame] || first.right[frame] !== second.right[frame]) {
      count++;
    }
  }
  return count;
}
