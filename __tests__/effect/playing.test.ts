import {
  computeSpectrum,
  generateChord,
  generateTone,
  getRange,
  measureEnvelopeDb,
  measureNote,
  midiNoteToHz,
  sliceStereoSeconds,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  ABSENT_DB,
  computeSpectrumBetween,
  createMidiEvent,
  createTaps,
  generateProgression,
  measureNoteDbAt,
  renderHold,
  renderWet,
  TONE_LEVEL_DB,
} from '../../test/sound/renderWet';

describe('fades', () => {
  test('Fade In takes the set time', () => {
    const output = renderWet({
      input: generateTone(440, 1),
      params: { fadeInSec: 20 },
      events: createTaps(0.5),
      lengthSec: 21,
    });
    expect(measureNoteDbAt(output, 440, 1)).toBeLessThan(TONE_LEVEL_DB - 20);
    expectNear(measureNoteDbAt(output, 440, 10.5), TONE_LEVEL_DB - 3, 0.2);
    expectNear(measureNoteDbAt(output, 440, 20.7), TONE_LEVEL_DB, 0.01);
  });

  test('Fade Out takes the set time after Clear', () => {
    const events = [...createTaps(0.5), { atSec: 1, action: 'clear' }];
    const output = renderWet({
      input: generateTone(440, 1),
      params: { fadeOutSec: 4 },
      events,
      lengthSec: 6,
    });
    expectNear(measureNoteDbAt(output, 440, 3), TONE_LEVEL_DB - 3, 0.3);
    expect(measureNoteDbAt(output, 440, 5.2)).toBeLessThan(ABSENT_DB);
  });

  test('one freeze melts into the next at a steady level', () => {
    const events = [...createTaps(0.5, 1.5), { atSec: 1, action: { fadeInSec: 4, fadeOutSec: 4 } }];
    const output = renderWet({ input: generateProgression([220], [330]), events, lengthSec: 6 });
    expectNear(measureNoteDbAt(output, 220, 3.5), measureNoteDbAt(output, 330, 3.5), 0.5);
    expect(getRange(measureEnvelopeDb(sliceStereoSeconds(output, 1, 6), 0.1))).toBeLessThan(0.2);
  });

  test('a long Fade Out lets a replaced hold ring under the new one', () => {
    const output = renderWet({
      input: generateProgression([220], [330]),
      params: { fadeOutSec: 4 },
      events: createTaps(0.5, 1.5),
      lengthSec: 4,
    });
    expectNear(measureNoteDbAt(output, 330, 1.8), TONE_LEVEL_DB, 0.1);
    expectNear(measureNoteDbAt(output, 220, 3.5), TONE_LEVEL_DB - 3, 0.3);
  });
});

test.each([-24, -7.5, 0.1, 12, 24])('Pitch %f transposes a low chord exactly', (pitchSemitones) => {
  const notes = [48, 52, 55];
  const hold = renderHold(generateChord(notes.map(midiNoteToHz), 1), { pitchSemitones });
  const spectrum = computeSpectrum(hold.left);
  for (const note of notes) {
    const measured = measureNote(spectrum, midiNoteToHz(note + pitchSemitones));
    expectNear(measured.errorCents, 0, 0.2);
    expectNear(measured.levelDb, TONE_LEVEL_DB, 1);
  }
});

describe('MIDI', () => {
  const C4_HZ = midiNoteToHz(60);
  const playMidi = (events) =>
    renderWet({
      input: generateTone(C4_HZ, 1),
      events: [...createTaps(0.5), ...events],
      lengthSec: 5,
    });

  test('eight notes play the hold at once, with C4 at the captured pitch', () => {
    const notes = [36, 48, 55, 60, 64, 67, 71, 86];
    const output = playMidi(notes.map((note) => createMidiEvent(1, 0x90, note, 127)));
    const spectrum = computeSpectrumBetween(output, 2, 4);
    for (const note of notes) {
      expectNear(measureNote(spectrum, midiNoteToHz(note)).errorCents, 0, 0.1);
      expectNear(measureNote(spectrum, midiNoteToHz(note)).levelDb, TONE_LEVEL_DB, 0.2);
    }
  });

  test('velocity sets the level of a note', () => {
    expectNear(
      measureNoteDbAt(playMidi([createMidiEvent(1, 0x90, 60, 32)]), C4_HZ, 2),
      TONE_LEVEL_DB - 12,
      0.1,
    );
  });

  test.each([
    ['Note Off', [0x80, 72, 64]],
    ['Note On with velocity 0', [0x90, 72, 0]],
    ['All Notes Off', [0xb0, 123, 0]],
  ])('%s ends a note', (_name, bytes) => {
    const output = playMidi([createMidiEvent(1, 0x90, 72, 127), createMidiEvent(2, ...bytes)]);
    expect(measureNoteDbAt(output, 2 * C4_HZ, 2.4)).toBeLessThan(ABSENT_DB);
  });

  test('the drone gives way to notes and returns after the last one', () => {
    const output = playMidi([createMidiEvent(1, 0x90, 72, 127), createMidiEvent(2, 0x80, 72, 0)]);
    expect(measureNoteDbAt(output, C4_HZ, 1.5)).toBeLessThan(ABSENT_DB);
    expectNear(measureNoteDbAt(output, C4_HZ, 4.5), TONE_LEVEL_DB, 0.1);
  });

  test('Reset All Controllers lifts the pedal', () => {
    const { effect } = renderWet({
      input: generateTone(C4_HZ, 1),
      params: { momentary: true },
      events: [createMidiEvent(0.3, 0xb0, 64, 127), createMidiEvent(0.6, 0xb0, 121, 0)],
    });
    expect(effect.getStatus()).toMatchObject({ frozen: false, captureCount: 1 });
  });

  test('a half-damper pedal on any channel freezes once for each press', () => {
    const events = [30, 70, 100, 127, 80, 0, 127].map((value, index) =>
      createMidiEvent(0.3 + index / 20, 0xb5, 64, value),
    );
    const { effect } = renderWet({ input: generateTone(C4_HZ, 1), events });
    expect(effect.getStatus()).toMatchObject({ frozen: true, captureCount: 2 });
  });
});
