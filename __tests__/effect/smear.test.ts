import {
  computeSpectrum,
  concatSignals,
  fitSlope,
  generateChord,
  generateMusic,
  generateTone,
  measureEnvelopeDb,
  measureNote,
  measurePeak,
  measureRmsDb,
  measureStrayEnergyDb,
  midiNoteToHz,
  sliceSeconds,
  sliceStereoSeconds,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import {
  ABSENT_DB,
  computeSpectrumBetween,
  createTaps,
  generateProgression,
  measureNoteDbAt,
  renderWet,
  TONE_LEVEL_DB,
} from '../../test/sound/renderWet';

const HOP_SEC = 512 / 48000;

function renderSmear({ params = {}, ...options }) {
  return renderWet({ ...options, params: { mode: 'smear', ...params } });
}

test.each([0, 0.5, 1])('at Blur %f the held spectrum decays by the specified weight', (blur) => {
  const weight = 0.02 + 0.2 * (1 - blur);
  const expectedDbPerHop = 20 * Math.log10(1 - weight);
  const output = renderSmear({ input: generateTone(3000, 3), params: { blur }, lengthSec: 7 });
  const tail = sliceStereoSeconds(output, 3.15, 3.15 + (-60 / expectedDbPerHop) * HOP_SEC);
  expectNear(fitSlope(measureEnvelopeDb(tail, HOP_SEC)) / expectedDbPerHop, 1, 0.05);
});

test.each([82.41, 220, 1234])('a steady %f Hz tone passes unchanged, with no tap', (toneHz) => {
  const spectrum = computeSpectrumBetween(renderSmear({ input: generateTone(toneHz, 4) }), 1, 4);
  expectNear(measureNote(spectrum, toneHz).errorCents, 0, 0.1);
  expectNear(measureNote(spectrum, toneHz).levelDb, TONE_LEVEL_DB, 0.1);
  expect(measureStrayEnergyDb(spectrum, [toneHz])).toBeLessThan(-45);
});

test.each([220, 445, 1234])('the tail of a %i Hz tone stays within 5 cents', (toneHz) => {
  const output = renderSmear({ input: generateTone(toneHz, 1), lengthSec: 2 });
  const tail = sliceSeconds(output.left, 1.1, 1.3);
  expectNear(measureNote(computeSpectrum(tail), toneHz).errorCents, 0, 5);
});

test('a full mix keeps its level within 2 dB', () => {
  const input = generateMusic(4);
  expectNear(measureRmsDb(renderSmear({ input })), measureRmsDb(input), 2);
});

test('the pad holds a low chord in tune while the input moves on', () => {
  const chordHz = [48, 52, 55].map(midiNoteToHz);
  const input = concatSignals(generateChord(chordHz, 1), generateTone(880, 3));
  const spectrum = computeSpectrumBetween(renderSmear({ input, events: createTaps(0.8) }), 2, 4);
  for (const noteHz of chordHz) {
    expectNear(measureNote(spectrum, noteHz).errorCents, 0, 1);
    expectNear(measureNote(spectrum, noteHz).levelDb, TONE_LEVEL_DB, 1.5);
  }
  expect(measureNote(spectrum, 880).levelDb).toBeLessThan(ABSENT_DB);
});

test('the pad holds a tail whose input has already stopped', () => {
  const output = renderSmear({
    input: generateTone(440, 1),
    events: createTaps(1.06),
    lengthSec: 3,
  });
  expect(measureNoteDbAt(output, 440, 2.5)).toBeGreaterThan(-40);
});

test('releasing the pad follows the input again', () => {
  const events = [...createTaps(0.5), { atSec: 1.2, action: 'release' }];
  const output = renderSmear({ input: generateProgression([440], [880]), events });
  expect(measureNoteDbAt(output, 440, 1.85)).toBeLessThan(ABSENT_DB);
  expectNear(measureNoteDbAt(output, 880, 1.85), TONE_LEVEL_DB, 0.1);
});

test('a press in Smear adds no layer', () => {
  const { effect } = renderSmear({ input: generateTone(440, 1), events: createTaps(0.5) });
  expect(effect.getStatus()).toMatchObject({ frozen: true, layerCount: 0 });
});

test('captured layers keep sounding under Smear', () => {
  const events = [...createTaps(0.5), { atSec: 1.1, action: { mode: 'smear' } }];
  const output = renderWet({ input: generateProgression([440], [880]), events });
  expectNear(measureNoteDbAt(output, 440, 1.8), TONE_LEVEL_DB, 0.1);
  expectNear(measureNoteDbAt(output, 880, 1.8), TONE_LEVEL_DB, 0.1);
});

test('leaving Smear lets its spectrum die away to silence', () => {
  const events = [{ atSec: 1, action: { mode: 'freeze' } }];
  const output = renderSmear({ input: generateTone(440, 3), params: { blur: 1 }, events });
  expect(measurePeak(sliceStereoSeconds(output, 2, 3))).toBe(0);
});

test.each([-12, 7, 24])('Pitch %i transposes the running spectrum', (pitchSemitones) => {
  const output = renderSmear({ input: generateTone(440, 3), params: { pitchSemitones } });
  const note = measureNote(computeSpectrumBetween(output, 1, 3), 440 * 2 ** (pitchSemitones / 12));
  expectNear(note.errorCents, 0, 2);
  expectNear(note.levelDb, TONE_LEVEL_DB, 1.5);
});
