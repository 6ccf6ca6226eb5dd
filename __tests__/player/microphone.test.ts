import { OfflinePlayer } from '../../test/player/OfflinePlayer';
import {
  generateNoise,
  generateSilence,
  generateTone,
  measurePeak,
  measurePitchHz,
  measureRmsDb,
  sliceSeconds,
  sliceStereoSeconds,
} from '../../test/signal';

const TONE = generateTone(440, 1);
const SILENCE = generateSilence(1);
const HISS = generateNoise(1, { amplitude: 0.001 });

let player: OfflinePlayer;

beforeEach(async () => {
  player = new OfflinePlayer();
  await player.playMicrophone();
});

function renderMonitored(inputs: Float32Array[]) {
  player.engine.setMonitor(true);
  return sliceStereoSeconds(player.render(1, inputs), 0.5, 1);
}

async function recordInput(durationSec: number, inputs: Float32Array[]) {
  await player.engine.startRecording();
  const output = player.render(durationSec, inputs);
  const recording = await player.engine.stopRecording();
  return { output, recorded: player.recordings.files.get(recording!.uri)! };
}

test('the dry signal is muted until Monitor is on', () => {
  expect(measurePeak(player.render(1, [TONE]))).toBe(0);
});

test('the monitor has no delay', () => {
  const noise = generateNoise(1);
  const expected = sliceSeconds(noise, 0.5, 1);
  const difference = renderMonitored([noise]).right.map(
    (sample, frame) => sample - expected[frame],
  );
  expect(measurePeak(difference)).toBeLessThan(1e-6);
});

test('a frozen note sounds while Monitor is off', () => {
  player.render(1, [TONE]);
  player.engine.freeze();
  expect(measurePitchHz(sliceSeconds(player.render(1, [SILENCE]).left, 0.3, 1))).toBeCloseTo(
    440,
    0,
  );
});

test('a loud input over its own hold never exceeds full scale', () => {
  player.render(1, [generateTone(440, 1, { amplitude: 1 })]);
  player.engine.freeze();
  player.engine.setMonitor(true);
  const peak = measurePeak(player.render(1, [generateTone(443, 1, { amplitude: 1 })]));
  expect(peak).toBeGreaterThan(0.99);
  expect(peak).toBeLessThanOrEqual(1);
});

test.each([
  ['the first of two', [TONE, HISS]],
  ['the second of two', [HISS, TONE]],
  ['the third of four', [HISS, SILENCE, TONE, HISS]],
])('an instrument on %s inputs is centred at its own level', (_name, inputs) => {
  const { left, right } = renderMonitored(inputs);
  expect(measureRmsDb(left)).toBeCloseTo(measureRmsDb(TONE), 1);
  expect(measureRmsDb(right)).toBeCloseTo(measureRmsDb(TONE), 1);
});

test('a stereo input stays stereo', () => {
  const { left, right } = renderMonitored([TONE, generateTone(660, 1, { amplitude: 0.05 })]);
  expect([measurePeak(left), measurePeak(right)]).toEqual([
    expect.closeTo(0.1),
    expect.closeTo(0.05),
  ]);
});

test('a chosen channel is heard alone, in the centre', async () => {
  await player.engine.setInput({ deviceId: null, channel: 1 });
  const { left, right } = renderMonitored([TONE, generateTone(660, 1, { amplitude: 0.05 })]);
  expect([measurePeak(left), measurePeak(right)]).toEqual([
    expect.closeTo(0.05),
    expect.closeTo(0.05),
  ]);
});

test('invalid input samples do not reach the monitor', () => {
  const input = TONE.slice();
  input.set([NaN, Infinity, 1e30], 30_000);
  expect(measurePeak(renderMonitored([input]))).toBeCloseTo(0.1);
});

test('a recording has the dry signal while Monitor is off', async () => {
  const { recorded } = await recordInput(1, [TONE]);
  expect(measurePeak(recorded)).toBeCloseTo(0.1);
});

test('a recording equals the output while Monitor is on', async () => {
  renderMonitored([TONE]);
  player.engine.freeze();
  const { output, recorded } = await recordInput(0.3, [HISS]);
  expect(sliceStereoSeconds(recorded, 0.01, 0.29)).toEqual(sliceStereoSeconds(output, 0.01, 0.29));
});

test('the recording tap reports a writer that falls behind', async () => {
  await recordInput(3, []);
  expect(player.wasmPlayer.hasRecordingOverflowed()).toBe(true);
});
