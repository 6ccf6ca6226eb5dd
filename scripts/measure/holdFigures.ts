import {
  getMean,
  getMedian,
  measureRmsDb,
  SAMPLE_RATE,
  sliceStereoSeconds,
} from '../../test/signal';
import {
  HIGH_ROOT_NOTES,
  LOW_ROOT_NOTES,
  measureChords,
  measureNewNoteCents,
  measureTones,
  type Freezer,
} from '../../test/sound/tuningScenarios';
import { HALF_WINDOW_SEC, measureWrongNoteShare, type Recording } from './recordings';

export type Figures = Record<string, number>;

const LEAD_IN_SEC = 0.5;

export async function measureSyntheticFigures(freeze: Freezer): Promise<Figures> {
  const tones = await measureTones(freeze, SAMPLE_RATE);
  const highChords = await measureChords(freeze, HIGH_ROOT_NOTES, SAMPLE_RATE);
  const lowChords = await measureChords(freeze, LOW_ROOT_NOTES, SAMPLE_RATE);
  return {
    'Tone: worst pitch error, cents': tones.worstErrorCents,
    'Tone: worst ripple, dB': tones.worstRippleDb,
    'High chord: stray energy, dB': highChords.strayEnergyDb,
    'High chord: level error, dB': highChords.levelErrorDb,
    'Low chord: pitch error, cents': lowChords.errorCents,
    'Low chord: worst pitch error, cents': lowChords.worstErrorCents,
    'Low chord: stray energy, dB': lowChords.strayEnergyDb,
    '70 ms into a note: worst pitch error, cents': await measureNewNoteCents(freeze, SAMPLE_RATE),
  };
}

export async function measureRecordingFigures(
  freeze: Freezer,
  recordings: readonly Recording[],
): Promise<Figures> {
  const figures: Figures = {};
  const allWrongNotePercents = [];
  const levelChangesDb = [];
  for (const { name, signal, sustainedTimesSec } of recordings) {
    const wrongNotePercents = [];
    for (const timeSec of sustainedTimesSec) {
      const input = sliceStereoSeconds(signal, timeSec - LEAD_IN_SEC, timeSec + HALF_WINDOW_SEC);
      const output = await freeze({
        input,
        sampleRate: SAMPLE_RATE,
        tapSec: LEAD_IN_SEC,
        lengthSec: 3,
      });
      const hold = sliceStereoSeconds(output, 1, 3);
      const played = sliceStereoSeconds(
        signal,
        timeSec - HALF_WINDOW_SEC,
        timeSec + HALF_WINDOW_SEC,
      );
      // Windows of the input's length have its resolution. Several of them average out beating.
      const shares = [0, 0.5, 1, 1.5].map((startSec) =>
        measureWrongNoteShare(
          played,
          sliceStereoSeconds(hold, startSec, startSec + 2 * HALF_WINDOW_SEC),
        ),
      );
      wrongNotePercents.push(100 * getMean(shares));
      levelChangesDb.push(Math.abs(measureRmsDb(hold) - measureRmsDb(played)));
    }
    figures[`${name}, ${wrongNotePercents.length} taps: wrong notes, %`] =
      getMean(wrongNotePercents);
    allWrongNotePercents.push(...wrongNotePercents);
  }
  figures['Recordings: wrong notes, mean %'] = getMean(allWrongNotePercents);
  figures['Recordings: level change, median dB'] = getMedian(levelChangesDb);
  return figures;
}
