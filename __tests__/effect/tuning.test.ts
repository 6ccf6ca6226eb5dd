import fc from 'fast-check';
import {
  computeSpectrum,
  generateChord,
  generateNoise,
  generatePluck,
  measureNote,
  midiNoteToHz,
  mixSignals,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  computeSpectrumBetween,
  createTaps,
  generateProgression,
  renderHold,
  renderWet,
} from '../../test/sound/renderWet';
import {
  freezeWithNilas,
  HIGH_ROOT_NOTES,
  LOW_ROOT_NOTES,
  measureChords,
  measureNewNoteCents,
  measureTones,
} from '../../test/sound/tuningScenarios';

const C3_MAJOR_HZ = [48, 52, 55].map(midiNoteToHz);

function expectInTune(spectrum, notesHz, toleranceCents = 1) {
  for (const noteHz of notesHz)
    expectNear(measureNote(spectrum, noteHz).errorCents, 0, toleranceCents);
}

describe.each([44100, 48000, 96000, 192000])('at %i Hz', (sampleRate) => {
  test('a tone from E2 to E7 is held in tune and without ripple', async () => {
    const figures = await measureTones(freezeWithNilas, sampleRate);
    expect(figures.worstErrorCents).toBeLessThan(0.1);
    expect(figures.worstRippleDb).toBeLessThan(0.1);
  });

  test('chords on C4 to C5 keep their levels and add no stray energy', async () => {
    const figures = await measureChords(freezeWithNilas, HIGH_ROOT_NOTES, sampleRate);
    expect(figures.strayEnergyDb).toBeLessThan(-50);
    expect(figures.levelErrorDb).toBeLessThan(1);
  });

  test('chords on A2 to G3 are in tune and add no stray energy', async () => {
    const figures = await measureChords(freezeWithNilas, LOW_ROOT_NOTES, sampleRate);
    expect(figures.worstErrorCents).toBeLessThan(1);
    expect(figures.strayEnergyDb).toBeLessThan(-45);
  });

  test('a tap 70 ms into a note holds that note', async () => {
    expect(await measureNewNoteCents(freezeWithNilas, sampleRate)).toBeLessThan(1);
  });
});

test('any low chord with steps of a whole tone or more is held within 1 cent', () => {
  const rootNote = fc.double({ min: 40, max: 60, noNaN: true });
  const steps = fc.array(fc.integer({ min: 2, max: 7 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(rootNote, steps, fc.nat(), (root, intervals, seed) => {
      const notes = [root];
      for (const interval of intervals) notes.push(notes.at(-1) + interval);
      const chordHz = notes.map(midiNoteToHz);
      const hold = renderHold(generateChord(chordHz, 0.6, { seed }), {}, 1);
      expectInTune(computeSpectrum(hold.left), chordHz);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a plucked C3 major chord over hiss is held within 1 cent', () => {
  const strings = C3_MAJOR_HZ.map((noteHz, seed) => generatePluck(noteHz, 1, { seed }));
  const input = mixSignals(...strings, generateNoise(1, { amplitude: 0.003 }));
  expectInTune(computeSpectrum(renderHold(input).left), C3_MAJOR_HZ);
});

test('a tap 200 ms into a low chord holds nothing of the chord before', () => {
  const previousHz = [50, 53, 57].map(midiNoteToHz);
  const input = generateProgression(previousHz, C3_MAJOR_HZ);
  const spectrum = computeSpectrumBetween(
    renderWet({ input, events: createTaps(1.2), lengthSec: 4 }),
    2,
    4,
  );
  expectInTune(spectrum, C3_MAJOR_HZ);
  for (const noteHz of previousHz) expect(measureNote(spectrum, noteHz).levelDb).toBeLessThan(-70);
});
