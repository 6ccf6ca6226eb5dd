import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import { measureEnvelopeDb } from './level';
import { fitSlope } from './statistics';
import { dbToGain, powerToDb, SAMPLE_RATE } from './units';

const WINDOW_SEC = 0.005;
const FIT_START_DB = -5;
const FIT_END_DB = -35;

/**
 * The time to fall by 60 dB, extrapolated from the backward-integrated energy between -5 and -35 dB
 * (T30). `tail` starts where its source stops, and must last for a fall of about 45 dB.
 */
export function measureDecaySec(
  tail: Float32Array | StereoSignal,
  sampleRate = SAMPLE_RATE,
): number {
  const energies = measureEnvelopeDb(tail, WINDOW_SEC, sampleRate).map(
    (levelDb) => dbToGain(levelDb) ** 2,
  );
  for (let index = energies.length - 2; index >= 0; index--) energies[index] += energies[index + 1];
  const levelsDb = energies
    .map((energy) => powerToDb(energy / energies[0]))
    .filter((levelDb) => levelDb <= FIT_START_DB && levelDb >= FIT_END_DB);
  return (-60 * WINDOW_SEC) / fitSlope(levelsDb);
}
