import {
  computeSpectrum,
  findStrongestPeak,
  getIntervalCents,
  measureEnvelopeDb,
  measureRmsDb,
} from '../signal';
import type { RecordedOutput } from './outputTap';

const AUDIBLE_DB = -45;
/** Excludes the DC offset of a real recording. */
const MIN_PITCH_HZ = 20;

function expectAudible(samples: Float32Array): void {
  expect(measureRmsDb(samples)).toBeGreaterThan(AUDIBLE_DB);
}

/** The default tolerance allows for the Motion and the modulated reverb of the Default preset. */
export function expectPitch(samples: Float32Array, expectedHz: number, toleranceCents = 5): void {
  expectAudible(samples);
  const { frequencyHz } = findStrongestPeak(computeSpectrum(samples), MIN_PITCH_HZ);
  const errorCents = getIntervalCents(frequencyHz, expectedHz);
  expect(Math.abs(errorCents)).toBeLessThan(toleranceCents);
}

/** For a tone at a multiple of 200 Hz. One missing render quantum lowers a window by over 1 dB. */
export function expectSteadyLevel(output: RecordedOutput): void {
  const levelsDb = measureEnvelopeDb(output, 0.005);
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.5);
}
