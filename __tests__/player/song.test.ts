import { WasmSongFeed } from '../../src/audio/web/wasm/WasmSongFeed';
import { WasmWaveformPeaks } from '../../src/audio/web/wasm/WasmWaveformPeaks';
import { LATENCY_SAMPLES } from '../../src/constants/engine';
import { OfflinePlayer } from '../../test/player/OfflinePlayer';
import { createPlayerWasm } from '../../test/player/playerWasm';
import {
  computeSpectrum,
  concatSignals,
  generateNoise,
  generateSilence,
  generateTone,
  measureClickDb,
  measureEnvelopeDb,
  measurePeak,
  measurePitchHz,
  measureRmsDb,
  measureStrayEnergyDb,
  sliceSeconds,
} from '../../test/signal';

let player: OfflinePlayer;

beforeEach(() => {
  player = new OfflinePlayer({ mix: 0 });
});

test.each([1, 37, 128, 1024])('plays a song bit for bit in blocks of %i', async (blockSize) => {
  const song = generateNoise(1);
  player.blockSize = blockSize;
  await player.playSong([song]);
  const { left } = player.render(0.5);
  expect(left.subarray(LATENCY_SAMPLES + 1000, LATENCY_SAMPLES + 9000)).toEqual(
    song.subarray(1000, 9000),
  );
});

test.each([8000, 44100, 96000])('resamples a %i Hz song cleanly', async (sampleRate) => {
  await player.playSong([generateTone(1000, 5, { sampleRate })], sampleRate);
  const spectrum = computeSpectrum(sliceSeconds(player.render(4).left, 1, 4));
  expect(measureStrayEnergyDb(spectrum, [1000])).toBeLessThan(-80);
});

test('a 44.1 kHz song is flat to 20 kHz', async () => {
  await player.playSong([generateTone(20000, 2, { sampleRate: 44100 })], 44100);
  expect(measureRmsDb(sliceSeconds(player.render(1).left, 0.5, 1))).toBeCloseTo(-23.01, 1);
});

test('ultrasound in a 96 kHz song does not alias', async () => {
  await player.playSong([generateTone(30000, 2, { sampleRate: 96000, amplitude: 1 })], 96000);
  expect(measureRmsDb(sliceSeconds(player.render(1).left, 0.5, 1))).toBeLessThan(-125);
});

test.each([3, 4, 5, 6, 7, 8, 12])('every channel of %i is audible', async (channelCount) => {
  for (let active = 0; active < channelCount; active++) {
    await player.playSong(
      Array.from({ length: channelCount }, (_, channel) =>
        channel === active ? generateTone(440, 0.3) : generateSilence(0.3),
      ),
    );
    player.render(0.1);
    expect(measurePeak(player.render(0.1))).toBeGreaterThan(0.02);
  }
});

test('the centre channel of a 5.1 song is centred', async () => {
  const silence = generateSilence(1);
  await player.playSong([silence, silence, generateTone(440, 1), silence, silence, silence]);
  const { left, right } = player.render(0.5);
  expect(measureRmsDb(left)).toBeGreaterThan(-31);
  expect(measureRmsDb(right)).toBe(measureRmsDb(left));
});

test('invalid samples in a song become silence', async () => {
  const song = generateTone(440, 1, { sampleRate: 44100 });
  song.set([NaN, Infinity, 1e30], 10_000);
  await player.playSong([song], 44100);
  expect(measurePeak(player.render(0.5))).toBeLessThan(0.2);
});

describe.each([44100, 48000])('the loop point of a %i Hz song', (sampleRate) => {
  test('is gapless if the song was cut to loop', async () => {
    await player.playSong([generateTone(200, 0.51, { sampleRate, phaseTurns: 0.25 })], sampleRate);
    const levelsDb = measureEnvelopeDb(sliceSeconds(player.render(3).left, 0.2, 3), 0.005);
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.05);
  });

  test('does not click if the song was cut mid-cycle', async () => {
    await player.playSong([generateTone(220, 0.5012, { sampleRate })], sampleRate);
    expect(measureClickDb(player.render(2), 0, 2)).toBeLessThan(-70);
  });
});

test('a seek plays from the new position', async () => {
  await player.playSong([concatSignals(generateTone(220, 5), generateTone(330, 5))]);
  player.render(0.5);
  player.engine.seek(6);
  player.render(0.2);
  expect(measurePitchHz(player.render(0.3).left)).toBeCloseTo(330, 1);
  expect(player.engine.getSongPositionSec()).toBeCloseTo(6.5, 1);
});

test('a seek to the very end loops to the start', async () => {
  await player.playSong([generateTone(220, 2)]);
  player.engine.seek(99);
  player.render(0.5);
  expect(player.engine.getSongPositionSec()).toBeCloseTo(0.5, 1);
});

test('a song that ended with Loop off plays again from its start', async () => {
  player.engine.setLoop(false);
  await player.playSong([generateTone(220, 0.5)]);
  expect(measurePeak(sliceSeconds(player.render(1).left, 0.6, 1))).toBe(0);
  player.engine.play();
  expect(measurePeak(player.render(0.2))).toBeCloseTo(0.1);
});

test.each([1, 50])('a song of %i frames ends with Loop off', async (frameCount) => {
  player.engine.setLoop(false);
  await player.playSong([new Float32Array(frameCount).fill(0.1)], 192000);
  player.render(0.1);
  expect(player.engine.getPlaybackState().playing).toBe(false);
});

test('the feed reports a song without samples', () => {
  const feed = new WasmSongFeed(
    createPlayerWasm(),
    { sampleRate: 44100, channelCount: 2 },
    48000,
    1,
    0,
  );
  expect(feed.markEnd()).toBe(false);
});

test('the waveform has the peak of each bar, from ranges in any order', () => {
  const waveform = new WasmWaveformPeaks(createPlayerWasm(), 3, 6, 2);
  waveform.write(3, Float32Array.of(0, -0.5, 0, 0, 2, 0, 0.75, 0.75));
  waveform.write(0, Float32Array.of(0.25, 0, 0, 0.125, 0.25, 0));
  expect([...waveform.getPeaks()]).toEqual([0.25, 0.5, 1]);
});
