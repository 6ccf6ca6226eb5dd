import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import {
  computeSpectrum,
  concatSignals,
  generateChord,
  generateTone,
  getMedian,
  getRange,
  measureNote,
  measureStrayEnergyDb,
  midiNoteToHz,
  sliceSeconds,
} from '../signal';
import { createTaps, renderWet, TONE_LEVEL_DB } from './renderWet';

export interface FreezeRequest {
  readonly input: Float32Array | StereoSignal;
  readonly sampleRate: number;
  readonly tapSec: number;
  readonly lengthSec: number;
}

/** A plain freeze, wet only: Nilas or a peer. */
export type Freezer = (request: FreezeRequest) => Promise<StereoSignal>;

export const freezeWithNilas: Freezer = async ({ tapSec, ...options }) =>
  renderWet({ ...options, events: createTaps(tapSec) });

/** E2 to E7. */
const TONE_NOTES = [40, 45, 51, 57, 64, 70, 77, 83, 89, 95, 100];
/** Major, minor, both sevenths, both suspensions, the sixth and the diminished triad. */
// prettier-ignore
const CHORD_SHAPES = [[0, 4, 7], [0, 3, 7], [0, 4, 7, 11], [0, 3, 7, 10], [0, 5, 7], [0, 2, 7], [0, 4, 7, 9], [0, 3, 6]];
/** A2 to G3, and C4 to C5. */
export const LOW_ROOT_NOTES = [48, 45, 46, 47, 50, 52, 53, 55];
export const HIGH_ROOT_NOTES = [60, 62, 64, 65, 67, 69, 71, 72];

const TAP_SEC = 1;
const HOLD_START_SEC = 1.5;
const LENGTH_SEC = 4.2;
/** Half of the smallest interval in a chord, so that a detuned note is still found. */
const SEARCH_CENTS = 100;

export async function freezeSamples(
  freeze: Freezer,
  input: Float32Array,
  sampleRate: number,
): Promise<Float32Array> {
  const output = await freeze({ input, sampleRate, tapSec: TAP_SEC, lengthSec: LENGTH_SEC });
  return sliceSeconds(output.left, HOLD_START_SEC, LENGTH_SEC, sampleRate);
}

function measureErrorCents(hold: Float32Array, expectedHz: number, sampleRate: number): number {
  const { errorCents } = measureNote(computeSpectrum(hold, sampleRate), expectedHz, SEARCH_CENTS);
  return Math.abs(errorCents);
}

/** The spread of a tone's envelope, from samples a quarter of a period apart. */
function measureRippleDb(hold: Float32Array, frequencyHz: number, sampleRate: number): number {
  const lag = Math.round(sampleRate / frequencyHz / 4);
  const levelsDb = [];
  for (let frame = lag; frame < hold.length - lag; frame += 37) {
    levelsDb.push(10 * Math.log10(hold[frame] ** 2 - hold[frame - lag] * hold[frame + lag]));
  }
  return getRange(levelsDb);
}

export async function measureTones(
  freeze: Freezer,
  sampleRate: number,
): Promise<{ worstErrorCents: number; worstRippleDb: number }> {
  const errorsCents = [];
  const ripplesDb = [];
  for (const frequencyHz of TONE_NOTES.map(midiNoteToHz)) {
    const input = generateTone(frequencyHz, HOLD_START_SEC, { sampleRate });
    const hold = await freezeSamples(freeze, input, sampleRate);
    errorsCents.push(measureErrorCents(hold, frequencyHz, sampleRate));
    ripplesDb.push(measureRippleDb(hold, frequencyHz, sampleRate));
  }
  return { worstErrorCents: Math.max(...errorsCents), worstRippleDb: Math.max(...ripplesDb) };
}

export interface ChordFigures {
  readonly errorCents: number;
  readonly worstErrorCents: number;
  readonly levelErrorDb: number;
  readonly strayEnergyDb: number;
}

/** Medians over eight chords of equal sines, taking each chord's worst note. */
export async function measureChords(
  freeze: Freezer,
  rootNotes: readonly number[],
  sampleRate: number,
): Promise<ChordFigures> {
  const errorsCents = [];
  const levelErrorsDb = [];
  const strayEnergiesDb = [];
  for (const [seed, rootNote] of rootNotes.entries()) {
    const chordHz = CHORD_SHAPES[seed].map((interval) => midiNoteToHz(rootNote + interval));
    const input = generateChord(chordHz, HOLD_START_SEC, { sampleRate, seed });
    const spectrum = computeSpectrum(await freezeSamples(freeze, input, sampleRate), sampleRate);
    const notes = chordHz.map((frequencyHz) => measureNote(spectrum, frequencyHz, SEARCH_CENTS));
    errorsCents.push(Math.max(...notes.map((note) => Math.abs(note.errorCents))));
    levelErrorsDb.push(Math.max(...notes.map((note) => Math.abs(note.levelDb - TONE_LEVEL_DB))));
    strayEnergiesDb.push(measureStrayEnergyDb(spectrum, chordHz));
  }
  return {
    errorCents: getMedian(errorsCents),
    worstErrorCents: Math.max(...errorsCents),
    levelErrorDb: getMedian(levelErrorsDb),
    strayEnergyDb: getMedian(strayEnergiesDb),
  };
}

/** The worst pitch error of a tap 70 ms after a step of a whole tone. */
export async function measureNewNoteCents(freeze: Freezer, sampleRate: number): Promise<number> {
  const errorsCents = [];
  for (const note of TONE_NOTES) {
    const input = concatSignals(
      generateTone(midiNoteToHz(note - 2), TAP_SEC - 0.07, { sampleRate }),
      generateTone(midiNoteToHz(note), 0.5, { sampleRate }),
    );
    const hold = await freezeSamples(freeze, input, sampleRate);
    errorsCents.push(measureErrorCents(hold, midiNoteToHz(note), sampleRate));
  }
  return Math.max(...errorsCents);
}
