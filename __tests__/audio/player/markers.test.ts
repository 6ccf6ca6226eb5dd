import type { AudioEngine } from '../../../src/audio/AudioEngine';
import { OfflinePlayer } from '../../../test/player/OfflinePlayer';
import { generateTone } from '../../../test/signal';

const SONG = generateTone(220, 3);

let player: OfflinePlayer;
let engine: AudioEngine;

function describeMarkers() {
  player.render(0.05);
  return engine.getMarkers().map(({ action, timeSec }) => `${action} ${timeSec.toFixed(1)}`);
}

// Every test starts 2 s into the first pass, after a tap at 1 s.
beforeEach(async () => {
  player = new OfflinePlayer();
  engine = player.engine;
  await player.playSong([SONG]);
  player.render(1);
  engine.freeze();
  player.render(1);
});

test('a marker has the exact position of its tap', () => {
  expect(engine.getMarkers()[0].timeSec).toBeCloseTo(1, 6);
});

test('a seek keeps the markers, and later taps join them in time order', () => {
  engine.seek(0.2);
  player.render(0.3);
  engine.freeze();
  expect(describeMarkers()).toEqual(['freeze 0.5', 'freeze 1.0']);
});

test('a seek after the song has ended continues the same pass', () => {
  engine.setLoop(false);
  player.render(1.5);
  engine.seek(2);
  engine.play();
  player.render(0.5);
  engine.freeze();
  expect(describeMarkers()).toEqual(['freeze 1.0', 'freeze 2.5']);
});

test('the first tap of a later pass replaces the markers', () => {
  player.render(1.5);
  engine.freeze();
  expect(describeMarkers()).toEqual(['freeze 0.5']);
});

test('a Clear in a later pass counts only once that pass has a tap', () => {
  player.render(1.3);
  engine.clear();
  expect(describeMarkers()).toEqual(['freeze 1.0']);
  player.render(0.25);
  engine.freeze();
  expect(describeMarkers()).toEqual(['clear 0.3', 'freeze 0.6']);
});

test('a pad press over a hold is marked at its touch-down', () => {
  engine.pressFreeze('pad');
  player.render(0.3);
  engine.releaseFreeze();
  expect(describeMarkers()).toEqual(['freeze 1.0', 'freeze 2.0']);
});

test('a long press leaves only its Clear', () => {
  engine.pressFreeze('pad');
  player.render(0.7);
  engine.clear();
  engine.releaseFreeze();
  expect(describeMarkers()).toEqual(['freeze 1.0', 'clear 2.7']);
});

test.each([{ mode: 'smear' as const }, { momentary: true }])(
  '%j marks the press and the release',
  (params) => {
    player.setParams(params);
    engine.pressFreeze('pad');
    player.render(0.5);
    engine.releaseFreeze();
    expect(describeMarkers()).toEqual(['freeze 1.0', 'press 2.0', 'release 2.5']);
  },
);

test('a continuous sustain pedal leaves one marker for one press', () => {
  for (const value of [40, 80, 127, 90, 0]) engine.sendMidi(0xb3, 64, value);
  expect(describeMarkers()).toEqual(['freeze 1.0', 'freeze 2.0']);
});

test('a tap while the song is stopped leaves no marker', () => {
  engine.stop();
  player.render(0.5);
  engine.freeze();
  expect(describeMarkers()).toEqual(['freeze 1.0']);
});

test('a tap on another source leaves the markers as they are', async () => {
  await engine.setSource('demo');
  player.render(0.5);
  engine.freeze();
  await engine.setSource('song');
  expect(describeMarkers()).toEqual(['freeze 1.0']);
});

test('another song starts without markers, even if a tap is still in flight', async () => {
  engine.freeze();
  await player.playSong([SONG]);
  expect(describeMarkers()).toEqual([]);
});
