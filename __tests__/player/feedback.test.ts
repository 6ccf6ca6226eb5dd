import type { ParameterSet } from '../../src/constants/parameters';
import {
  generateDelayedGuitar,
  generateOverdrivenGuitar,
  generateVibratoSynth,
} from '../../test/player/instruments';
import { OfflinePlayer } from '../../test/player/OfflinePlayer';
import { renderSpeakerLoop } from '../../test/player/speakerLoop';
import {
  concatSignals,
  dbToGain,
  generateMusic,
  generatePluck,
  generateSignal,
  generateSilence,
  generateTone,
  measureEnvelopeDb,
  measureRmsDb,
  mixSignals,
  scaleSignal,
  sliceSeconds,
} from '../../test/signal';

const ONE_NOTE = concatSignals(generatePluck(330, 1), generateSilence(7));
const LOUD_MUSIC = scaleSignal(generateMusic(10).left, 2.5);

async function playSmear(params: Partial<ParameterSet> = {}) {
  const player = new OfflinePlayer({ mode: 'smear', ...params });
  await player.playMicrophone();
  return player;
}

function generateShapedTone(getLevelDb: (timeSec: number) => number) {
  return generateSignal(
    10,
    (timeSec) => dbToGain(getLevelDb(timeSec)) * Math.sin(2 * Math.PI * 330 * timeSec),
  );
}

test.each([
  [3, 0.03, {}],
  [12, 0.03, {}],
  [24, 0.03, {}],
  [9, 0.2, {}],
  [9, 0.05, { blur: 0.3, reverb: 0.5 }],
  [12, 0.05, { blur: 0.8, reverb: 0 }],
  [12, 0.05, { sparkle: 0.5, highCutHz: 1000 }],
])(
  'a loop of +%i dB and %f s with %j is ducked and dies away',
  async (gainDb, delaySec, params) => {
    const player = await playSmear(params);
    const output = renderSpeakerLoop(player, ONE_NOTE, { gainDb, delaySec });
    expect(player.engine.getPlaybackState().feedbackDucked).toBe(true);
    expect(measureRmsDb(sliceSeconds(output, 7, 8))).toBeLessThan(-40);
  },
);

test('loud playing near a speaker that does not run away is not ducked', async () => {
  const player = await playSmear();
  renderSpeakerLoop(player, LOUD_MUSIC, {
    gainDb: -15,
    delaySec: 0.05,
  });
  expect(player.engine.getPlaybackState().feedbackDucked).toBe(false);
});

test.each([
  ['a full-scale sustained tone', () => generateTone(330, 10, { amplitude: 1 })],
  ['loud music', () => LOUD_MUSIC],
  ['a synthesiser with a steady vibrato', () => generateVibratoSynth(10)],
  ['a guitar through a delay pedal', () => generateDelayedGuitar(10)],
  ['an overdriven guitar', () => generateOverdrivenGuitar(10)],
  ['a slow crescendo', () => generateShapedTone((timeSec) => -40 + 4 * timeSec)],
  [
    'volume swells',
    () => generateShapedTone((timeSec) => Math.min(-3, -50 + 40 * (timeSec % 2.5))),
  ],
])('%s is not ducked', async (_name, generateInput) => {
  const player = await playSmear();
  player.render(10, [generateInput()]);
  expect(player.engine.getPlaybackState().feedbackDucked).toBe(false);
});

test('loud music with Monitor on is not ducked', async () => {
  const player = await playSmear();
  player.engine.setMonitor(true);
  player.render(5, [LOUD_MUSIC]);
  expect(player.engine.getPlaybackState().feedbackDucked).toBe(false);
});

test('a loud sustained note keeps a steady level', async () => {
  const player = await playSmear({ reverb: 0, motion: 0 });
  const { left } = player.render(10, [generateTone(330, 10, { amplitude: 0.7 })]);
  const levelsDb = measureEnvelopeDb(sliceSeconds(left, 0.3, 10), 0.1);
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.3);
});

test('the probe is faint, and is not recorded', async () => {
  const player = await playSmear({ mix: 1 });
  await player.engine.startRecording();
  const heard = player.render(2.5, [generateDelayedGuitar(3)]).left;
  const { uri } = (await player.engine.stopRecording())!;
  const probe = mixSignals(heard, scaleSignal(player.recordings.files.get(uri)!.left, -1));
  const probeDb = measureRmsDb(sliceSeconds(probe, 1.5, 2.4)) - measureRmsDb(heard);
  expect(probeDb).toBeGreaterThan(-120);
  expect(probeDb).toBeLessThan(-30);
});

test('Stop ends the ducking', async () => {
  const player = await playSmear();
  renderSpeakerLoop(player, sliceSeconds(ONE_NOTE, 0, 4), { gainDb: 12, delaySec: 0.03 });
  expect(player.engine.getPlaybackState().feedbackDucked).toBe(true);
  player.engine.stop();
  player.render(0.1);
  expect(player.engine.getPlaybackState().feedbackDucked).toBe(false);
});
