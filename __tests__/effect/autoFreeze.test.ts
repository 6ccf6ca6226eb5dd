import {
  addSignal,
  computeSpectrum,
  concatSignals,
  generateChord,
  generateNoise,
  generatePluck,
  generateSignal,
  generateSilence,
  generateTone,
  measureNote,
  midiNoteToHz,
  mixSignals,
  sliceSeconds,
} from '../../test/signal';
import { renderWet } from '../../test/sound/renderWet';

const ROOT_NOTES = [48, 55, 45, 53, 50, 57, 43, 52, 60, 47, 54, 46, 51, 58, 44, 49, 56, 42, 59, 50];

function getTriadHz(rootNote) {
  return [0, 4, 7].map((interval) => midiNoteToHz(rootNote + interval));
}

/** Chords 300 ms apart, each of which rings on under the next ones. */
function generatePluckedChords({ strumSec = 0, sampleRate = 48000, rootNotes = ROOT_NOTES }) {
  const samples = generateNoise(0.3 * rootNotes.length + 0.1, { amplitude: 0.001, sampleRate });
  rootNotes.forEach((rootNote, chordIndex) => {
    getTriadHz(rootNote).forEach((frequencyHz, noteIndex) => {
      const pluck = generatePluck(frequencyHz, 1.5, {
        sampleRate,
        seed: 3 * chordIndex + noteIndex,
      });
      addSignal(samples, pluck, Math.round((0.3 * chordIndex + strumSec * noteIndex) * sampleRate));
    });
  });
  return samples;
}

function countCaptures(input, params = {}) {
  return renderWet({ input, params: { autoFreeze: true, ...params } }).effect.getStatus()
    .captureCount;
}

test.each([
  { name: 'plucked chords' },
  { name: 'strummed chords', strumSec: 0.025 },
  { name: 'repeats of one chord', rootNotes: ROOT_NOTES.map(() => 48) },
  { name: 'chords at 44.1 kHz', sampleRate: 44100 },
  { name: 'chords at 96 kHz', sampleRate: 96000 },
])('captures each of 20 $name once', (options) => {
  const captureCounts = [];
  const events = ROOT_NOTES.map((_, index) => ({
    atSec: 0.3 * (index + 1),
    action: (effect) => captureCounts.push(effect.getStatus().captureCount),
  }));
  renderWet({
    input: generatePluckedChords(options),
    sampleRate: options.sampleRate,
    params: { autoFreeze: true },
    events,
  });
  expect(captureCounts).toEqual(ROOT_NOTES.map((_, index) => index + 1));
});

test("holds the new chord's pitches", () => {
  const pluckTriad = (rootNote) =>
    mixSignals(...getTriadHz(rootNote).map((frequencyHz) => generatePluck(frequencyHz, 0.3)));
  const { left } = renderWet({
    input: concatSignals(pluckTriad(48), pluckTriad(53)),
    params: { autoFreeze: true },
    lengthSec: 2,
  });
  const spectrum = computeSpectrum(sliceSeconds(left, 1, 2));
  for (const frequencyHz of getTriadHz(53)) {
    const { errorCents, levelDb } = measureNote(spectrum, frequencyHz);
    expect(Math.abs(errorCents)).toBeLessThan(5);
    expect(levelDb).toBeGreaterThan(-26);
  }
});

test('captures a new chord that is quieter than the last', () => {
  const input = concatSignals(
    generateChord(getTriadHz(60), 1),
    generateChord(getTriadHz(62), 1, { amplitude: 0.05 }),
  );
  expect(countCaptures(input)).toBe(2);
});

test('waits for the end of a slow crossfade between chords', () => {
  const getFadeRadians = (frame) =>
    (Math.PI / 2) * Math.min(1, Math.max(0, (frame / 48000 - 1) / 0.4));
  const input = mixSignals(
    generateChord(getTriadHz(60), 3).map(
      (sample, frame) => sample * Math.cos(getFadeRadians(frame)),
    ),
    generateChord(getTriadHz(70), 3).map(
      (sample, frame) => sample * Math.sin(getFadeRadians(frame)),
    ),
  );
  const { left } = renderWet({ input, params: { autoFreeze: true } });
  const spectrum = computeSpectrum(sliceSeconds(left, 2, 3));
  expect(measureNote(spectrum, midiNoteToHz(70)).levelDb).toBeGreaterThan(-21);
  expect(measureNote(spectrum, midiNoteToHz(60)).levelDb).toBeLessThan(-40);
});

test.each([
  { name: 'a steady tone', input: generateTone(220, 10) },
  { name: 'a beating chord', input: generateChord([130.8, 131.2, 164.8, 196, 196.7], 10) },
  {
    name: 'a tone with vibrato',
    input: generateSignal(
      10,
      (timeSec) =>
        0.1 * Math.sin(2 * Math.PI * 660 * timeSec + 4 * Math.sin(2 * Math.PI * 5 * timeSec)),
    ),
  },
  {
    name: 'a tone that stops and leaves hiss',
    input: mixSignals(generateTone(220.1, 2), generateNoise(5, { amplitude: 0.01 })),
  },
])('captures $name only once', ({ input }) => {
  expect(countCaptures(input)).toBe(1);
});

test.each([0.001, 0.1])('ignores hiss of amplitude %f at full sensitivity', (amplitude) => {
  expect(countCaptures(generateNoise(10, { amplitude }), { autoFreezeSensitivity: 1 })).toBe(0);
});

test('a higher sensitivity takes quieter notes', () => {
  const input = concatSignals(generateSilence(0.2), generatePluck(220, 0.5, { amplitude: 0.0005 }));
  expect(
    [0, 1].map((autoFreezeSensitivity) => countCaptures(input, { autoFreezeSensitivity })),
  ).toEqual([0, 1]);
});

test('captures nothing while it is off', () => {
  expect(countCaptures(generatePluck(220, 0.5), { autoFreeze: false })).toBe(0);
});
