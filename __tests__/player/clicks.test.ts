import { OfflinePlayer } from '../../test/player/OfflinePlayer';
import {
  concatSignals,
  generateSilence,
  generateTone,
  measureClickDb,
  measurePeak,
  sliceSeconds,
} from '../../test/signal';

type Action = (player: OfflinePlayer) => unknown;

const TONE = generateTone(220, 10, { phaseTurns: 0.25 });
const STEP_SEC = 0.5;

async function measureClicks(start: Action, actions: Action[], stepSec = STEP_SEC) {
  const player = new OfflinePlayer();
  const outputs = [];
  for (const [index, action] of [start, ...actions].entries()) {
    await action(player);
    const input = sliceSeconds(TONE, index * stepSec, (index + 1) * stepSec);
    outputs.push(player.render(stepSec, [input, input.map((sample) => -sample)]).left);
  }
  const output = concatSignals(...outputs);
  expect(measurePeak(output)).toBeGreaterThan(0.09);
  return measureClickDb(output, 0, outputs.length * stepSec);
}

const playSong: Action = (player) => player.playSong([TONE]);
const monitorMicrophone: Action = (player) => {
  player.engine.setMonitor(true);
  return player.playMicrophone();
};

test.each<[string, ...Action[]]>([
  ['Stop and Play', ({ engine }) => engine.stop(), ({ engine }) => engine.play()],
  ['a seek', ({ engine }) => engine.seek(3.002)],
  ['its end', ({ engine }) => engine.setLoop(false), ({ engine }) => engine.seek(9.8)],
  ['a change of song', (player) => player.playSong([generateTone(330, 1, { phaseTurns: 0.7 })])],
  ['a switch to Mic and back', monitorMicrophone, ({ engine }) => engine.setSource('song')],
  [
    'an interruption',
    ({ interrupted }) => interrupted.emit('system'),
    ({ engine }) => engine.play(),
  ],
])('a song does not click at %s', async (_name, ...actions) => {
  expect(await measureClicks(playSong, actions)).toBeLessThan(-70);
});

test('a song does not click when its decoder falls behind and recovers', async () => {
  const setStalled =
    (isStalled: boolean): Action =>
    ({ songs }) =>
      (songs.isStalled = isStalled);
  expect(await measureClicks(playSong, [setStalled(true), setStalled(false)], 3.2)).toBeLessThan(
    -70,
  );
});

test.each<[string, ...Action[]]>([
  [
    'Monitor off and on',
    ({ engine }) => engine.setMonitor(false),
    ({ engine }) => engine.setMonitor(true),
  ],
  ['a change of channel', ({ engine }) => engine.setInput({ deviceId: null, channel: 1 })],
  ['a jump of Mix', (player) => player.setParams({ mix: 1 })],
  ['Stop', ({ engine }) => engine.stop()],
])('the microphone does not click at %s', async (_name, ...actions) => {
  expect(await measureClicks(monitorMicrophone, actions)).toBeLessThan(-70);
});

test('a recording of a sustained sound starts and ends without a click', async () => {
  const player = new OfflinePlayer();
  await playSong(player);
  player.render(STEP_SEC);
  await player.engine.startRecording();
  player.render(STEP_SEC);
  const { uri } = (await player.engine.stopRecording())!;
  const silence = generateSilence(STEP_SEC);
  const playback = concatSignals(silence, player.recordings.files.get(uri)!.left, silence);
  expect(measurePeak(playback)).toBeGreaterThan(0.09);
  expect(measureClickDb(playback, 0, 3 * STEP_SEC)).toBeLessThan(-70);
});
