import { renderEffect } from '../../scripts/engine/renderEffect';
import { WasmEffect } from '../../scripts/engine/WasmEffect';
import {
  computeSpectrum,
  dbToGain,
  generateChord,
  generateMusic,
  generateNoise,
  generateSilence,
  generateTone,
  getRange,
  measureNote,
  measurePeak,
  measureRmsDb,
  measureStrayEnergyDb,
  mixSignals,
  scaleSignal,
  sliceStereoSeconds,
} from '../../test/signal';
import { expectNear } from '../../test/sound/expectNear';
import { PLAIN_WET_PARAMS } from '../../test/sound/plainWetParams';
import {
  ABSENT_DB,
  createTaps,
  generateProgression,
  measureNoteDbAt,
  renderHold,
  renderWet,
  TONE_LEVEL_DB,
  TONE_RMS_DB,
} from '../../test/sound/renderWet';

function processSilence(effect, durationSec, sampleRate = 48000) {
  const signal = {
    left: generateSilence(durationSec, sampleRate),
    right: generateSilence(durationSec, sampleRate),
  };
  effect.process(signal, 4096);
  return signal;
}

function measureTenMinutesDb(params) {
  const input = generateChord([220, 277.18, 329.63], 1);
  const { effect } = renderWet({ input, params, events: createTaps(0.5) });
  return Array.from({ length: 10 }, () => measureRmsDb(processSilence(effect, 60)));
}

test('a hold keeps its level within 0.1 dB for ten minutes', () => {
  expect(getRange(measureTenMinutesDb({}))).toBeLessThan(0.1);
});

test('at Motion 1 the minutes of a hold stay within 1 dB of each other', () => {
  expect(getRange(measureTenMinutesDb({ motion: 1 }))).toBeLessThan(1);
});

test('frozen noise keeps its level', () => {
  const noise = generateNoise(1);
  // High Cut at its maximum takes 1 dB from white noise.
  expectNear(measureRmsDb(renderHold(noise)), measureRmsDb(noise) - 1, 0.7);
});

test('a source in one channel stays in that channel', () => {
  const hold = renderHold({ left: generateSilence(1), right: generateTone(440, 1) });
  expect(measurePeak(hold.left)).toBeLessThan(1e-6);
  expectNear(measureRmsDb(hold.right), TONE_RMS_DB, 0.1);
});

test('channels in opposite phase are held in opposite phase', () => {
  const tone = generateTone(440, 1);
  const hold = renderHold({ left: tone, right: scaleSignal(tone, -1) });
  expectNear(measureRmsDb(hold), TONE_RMS_DB, 0.1);
  expect(measurePeak(mixSignals(hold.left, hold.right))).toBeLessThan(1e-5);
});

test('a DC offset in the input is not held', () => {
  const input = mixSignals(generateTone(440, 1), generateNoise(1, { amplitude: 1e-4 }));
  const hold = renderHold(
    input.map((sample) => sample + 0.1),
    {},
    3,
  );
  expect(measureStrayEnergyDb(computeSpectrum(hold.left), [440])).toBeLessThan(-50);
});

test.each([98, 220, 1234])(
  'a held %i Hz tone adds to its dry self instead of cancelling it',
  (toneHz) => {
    const both = renderHold(generateTone(toneHz, 3), { mix: 0.5 });
    expectNear(measureRmsDb(both), TONE_RMS_DB + 6, 0.1);
  },
);

test('with Layer off a new tap replaces the hold', () => {
  const output = renderWet({
    input: generateProgression([220], [330]),
    events: createTaps(0.5, 1.5),
  });
  expect(measureNoteDbAt(output, 220, 1.8)).toBeLessThan(ABSENT_DB);
  expectNear(measureNoteDbAt(output, 330, 1.8), TONE_LEVEL_DB, 0.1);
});

test('Clear fades the hold out in 200 ms', () => {
  const events = [...createTaps(0.5), { atSec: 1, action: 'clear' }];
  const output = renderWet({ input: generateTone(440, 2), events });
  expectNear(measureRmsDb(sliceStereoSeconds(output, 1.12, 1.14)), TONE_RMS_DB - 3, 1.5);
  expect(measurePeak(sliceStereoSeconds(output, 1.26, 2))).toBe(0);
});

test('the status says clearing only during the fade', () => {
  const events = [...createTaps(0.5), { atSec: 0.9, action: 'clear' }];
  const { effect } = renderWet({ input: generateTone(440, 1), events });
  expect(effect.getStatus()).toMatchObject({ frozen: false, clearing: true, layerCount: 0 });
  processSilence(effect, 0.2);
  expect(effect.getStatus().clearing).toBe(false);
});

test('a tap on silence keeps the hold and is reported', () => {
  const output = renderWet({
    input: generateTone(440, 1),
    events: createTaps(0.5, 1.1),
    lengthSec: 2,
  });
  expect(output.effect.getStatus()).toMatchObject({ captureCount: 1, silentCaptureCount: 1 });
  expectNear(measureNoteDbAt(output, 440, 1.8), TONE_LEVEL_DB, 0.1);
});

test.each([
  [-87, true],
  [-93, false],
])('a tap on a tone at %i dBFS freezes: %s', (levelDb, frozen) => {
  const input = generateTone(440, 1, { amplitude: dbToGain(levelDb) });
  expect(renderWet({ input, events: createTaps(0.5) }).effect.getStatus().frozen).toBe(frozen);
});

test('a hold keeps its pitch and level across a change of sample rate', () => {
  const { effect } = renderWet({ input: generateTone(440, 1), events: createTaps(0.5) });
  effect.prepare(96000);
  processSilence(effect, 0.1, 96000);
  const note = measureNote(computeSpectrum(processSilence(effect, 1, 96000).left, 96000), 440);
  expectNear(note.errorCents, 0, 0.1);
  expectNear(note.levelDb, TONE_LEVEL_DB, 0.1);
});

test('a snapshot plays on an engine at a lower rate, without the partials above its Nyquist', () => {
  const { effect } = renderWet({ input: generateChord([440, 15000], 1), events: createTaps(0.5) });
  const other = new WasmEffect(22050);
  other.setParams(PLAIN_WET_PARAMS);
  other.restoreHold(effect.saveHold());
  processSilence(other, 0.2, 22050);
  const spectrum = computeSpectrum(processSilence(other, 3, 22050).left, 22050);
  expect(measureStrayEnergyDb(spectrum, [440])).toBeLessThan(-60);
});

test('after reset a render repeats exactly', () => {
  const params = { mode: 'shimmer', blur: 0.3, motion: 1, autoFreeze: true };
  const first = renderEffect({ input: generateMusic(1.5), params });
  expect(first.effect.getStatus().frozen).toBe(true);
  first.effect.reset();
  const second = generateMusic(1.5);
  first.effect.process(second);
  expect(measurePeak(mixSignals(first.left, scaleSignal(second.left, -1)))).toBe(0);
});

test('the display spectrum shows the live input and the hold in their own bins', () => {
  const binWidthHz = 48000 / 2048;
  const input = generateProgression([20 * binWidthHz], [50 * binWidthHz]);
  const { live, held } = renderWet({ input, events: createTaps(0.5) }).effect.readSpectrum();
  expectNear(live[50], 0.1, 0.001);
  expectNear(held[20], 0.1, 0.01);
  expect(Math.max(live[20], held[50])).toBeLessThan(1e-5);
});
