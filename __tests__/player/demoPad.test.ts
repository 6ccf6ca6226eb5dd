import { OfflinePlayer } from '../../test/player/OfflinePlayer';
import {
  computeSpectrum,
  measureEnvelopeDb,
  measureNote,
  measurePeak,
  measureRmsDb,
  midiNoteToHz,
  mixSignals,
  scaleSignal,
  sliceSeconds,
} from '../../test/signal';
import { PLAIN_WET_PARAMS } from '../../test/sound/plainWetParams';

const FIRST_CHORD = [50, 57, 64, 66, 73];
const SECOND_CHORD = [47, 54, 62, 69, 73];

function renderDemo(durationSec: number, sampleRate?: number) {
  const player = new OfflinePlayer({ mix: 0 }, sampleRate);
  player.engine.play();
  return player.render(durationSec);
}

test('acceptance check 2: the frozen demo sustains for 60 s after Stop', () => {
  const player = new OfflinePlayer();
  player.engine.play();
  player.render(2);
  player.engine.freeze();
  player.engine.stop();
  player.render(2);

  const [firstDb, lastDb] = measureEnvelopeDb(player.render(60), 30);
  expect(firstDb).toBeGreaterThan(-22);
  expect(Math.abs(lastDb - firstDb)).toBeLessThan(0.5);
});

test('every chord is within 1 dB of -18 dBFS RMS, with 3 dB of headroom', () => {
  const output = renderDemo(32);
  for (const levelDb of measureEnvelopeDb(output, 4))
    expect(Math.abs(levelDb + 18)).toBeLessThan(1);
  expect(measurePeak(output)).toBeLessThan(0.7);
});

test.each([8000, 44100, 192000])('is in tune at %i Hz', (sampleRate) => {
  const spectrum = computeSpectrum(
    sliceSeconds(renderDemo(3, sampleRate).left, 1, 3, sampleRate),
    sampleRate,
  );
  for (const note of FIRST_CHORD) {
    expect(Math.abs(measureNote(spectrum, midiNoteToHz(note)).errorCents)).toBeLessThan(0.1);
  }
});

test('is stereo, and loses under 1 dB in mono', () => {
  const output = renderDemo(4);
  const lossDb =
    measureRmsDb(output) - measureRmsDb(scaleSignal(mixSignals(output.left, output.right), 0.5));
  expect(lossDb).toBeGreaterThan(0.1);
  expect(lossDb).toBeLessThan(1);
});

test.each([
  [2, FIRST_CHORD],
  [6, SECOND_CHORD],
  [34, FIRST_CHORD],
])('a tap at %i s holds the notes %j within 3 cents', (tapSec, notes) => {
  const player = new OfflinePlayer(PLAIN_WET_PARAMS);
  player.engine.play();
  player.render(tapSec);
  player.engine.freeze();

  const spectrum = computeSpectrum(sliceSeconds(player.render(3).left, 1, 3));
  for (const note of notes) {
    const { errorCents, levelDb } = measureNote(spectrum, midiNoteToHz(note));
    expect(Math.abs(errorCents)).toBeLessThan(3);
    expect(levelDb).toBeGreaterThan(-32);
  }
});
