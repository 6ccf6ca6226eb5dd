import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import { OfflinePlayer } from '../../test/player/OfflinePlayer';
import {
  concatSignals,
  generateNoise,
  generatePluck,
  generateSilence,
  generateTone,
  measureClickDb,
  measureEnvelopeDb,
  measurePeak,
  measurePitchHz,
  measureRmsDb,
  computeSpectrum,
  measureNote,
  sliceSeconds,
} from '../../test/signal';
import { PLAIN_WET_PARAMS } from '../../test/sound/plainWetParams';

const NOTES_HZ = [220, 330, 495];
const MELODY = concatSignals(...NOTES_HZ.map((frequencyHz) => generateTone(frequencyHz, 1)));
const AS_PLAYED = { source: 'song', content: 'asPlayed', lengthSec: 3, tailSec: 1 } as const;

/** The notes of MELODY that sound in the 0.25 s from `startSec`. */
function findNotes({ left }: StereoSignal, startSec: number) {
  const spectrum = computeSpectrum(sliceSeconds(left, startSec, startSec + 0.25));
  return NOTES_HZ.filter((frequencyHz) => measureNote(spectrum, frequencyHz).levelDb > -30);
}

async function playMelody(sampleRate?: number) {
  const player = new OfflinePlayer(PLAIN_WET_PARAMS, sampleRate);
  await player.playSong([MELODY]);
  return player;
}

async function freezeFirstNote(sampleRate?: number) {
  const player = await playMelody(sampleRate);
  player.render(0.5);
  player.engine.freeze();
  player.render(1);
  return player;
}

describe('a song', () => {
  test('lines up sample for sample and lasts its length plus the tail', async () => {
    const song = generateNoise(0.5);
    const player = new OfflinePlayer({ mix: 0 });
    await player.playSong([song]);
    const { left } = await player.renderExport({ source: 'song', lengthSec: 0.5, tailSec: 0.25 });
    expect(left.length).toBe(36_000);
    expect(measurePeak(left.map((sample, frame) => sample - (song[frame] ?? 0)))).toBe(0);
  });

  test.each([22050, 44100, 96000])('at %i Hz lines up to its last frames', async (sampleRate) => {
    const player = new OfflinePlayer({ mix: 0 });
    await player.playSong([generateTone(1000, 1, { sampleRate })], sampleRate);
    const { left } = await player.renderExport({ source: 'song', lengthSec: 1 });
    const difference = generateTone(1000, 1).map((sample, frame) => sample - left[frame]);
    expect(measurePeak(sliceSeconds(difference, 0.02, 0.98))).toBeLessThan(1e-6);
  });

  test('is captured by Auto Freeze', async () => {
    const player = new OfflinePlayer({ ...PLAIN_WET_PARAMS, autoFreeze: true });
    await player.playSong([
      concatSignals(generateSilence(0.3), generatePluck(220, 1), generatePluck(495, 1.7)),
    ]);
    const file = await player.renderExport({ ...AS_PLAYED, content: 'currentHold' });
    expect([findNotes(file, 0.9), findNotes(file, 2.7)]).toEqual([[220], [495]]);
  });
});

describe('As played', () => {
  test('freezes at the marker and not before', async () => {
    const file = await (await freezeFirstNote()).renderExport(AS_PLAYED);
    expect([findNotes(file, 0.1), findNotes(file, 0.6), findNotes(file, 2.7)]).toEqual([
      [],
      [220],
      [220],
    ]);
  });

  test('replays each tap with the Layer setting it had', async () => {
    const player = await freezeFirstNote();
    player.setParams({ ...PLAIN_WET_PARAMS, layer: true });
    player.engine.freeze();
    player.render(1);
    player.setParams(PLAIN_WET_PARAMS);
    player.engine.freeze();
    player.render(0.1);
    const file = await player.renderExport(AS_PLAYED);
    expect([findNotes(file, 2), findNotes(file, 2.75)]).toEqual([[220, 330], [495]]);
  });

  test('replays Clear and Undo', async () => {
    const player = await freezeFirstNote();
    player.engine.clear();
    player.render(1);
    player.engine.undo();
    player.render(0.1);
    const file = await player.renderExport(AS_PLAYED);
    expect([findNotes(file, 2), findNotes(file, 2.75)]).toEqual([[], [220]]);
  });

  test('follows a moved marker', async () => {
    const player = await freezeFirstNote();
    player.engine.setMarkers([{ ...player.engine.getMarkers()[0], timeSec: 1.5 }]);
    expect(findNotes(await player.renderExport(AS_PLAYED), 2.5)).toEqual([330]);
  });

  test('starts from the hold that its pass began with', async () => {
    const player = await freezeFirstNote();
    player.render(3);
    player.engine.freeze();
    player.render(0.2);
    const file = await player.renderExport(AS_PLAYED);
    expect([findNotes(file, 0.05), findNotes(file, 2.5)]).toEqual([[220], [330]]);
  });

  test('holds Smear from the press to the release', async () => {
    const player = await playMelody();
    player.setParams({ ...PLAIN_WET_PARAMS, mode: 'smear' });
    player.render(0.5);
    player.engine.pressFreeze('pad');
    player.render(1.7);
    player.engine.releaseFreeze();
    player.render(0.1);
    const file = await player.renderExport(AS_PLAYED);
    expect([findNotes(file, 1.5), findNotes(file, 2.7)]).toEqual([[220], [495]]);
  });

  test.each([{ momentary: true }, { mode: 'smear' as const }])(
    'keeps a latched tap with %j',
    async (params) => {
      const player = await freezeFirstNote();
      player.setParams({ ...PLAIN_WET_PARAMS, ...params });
      expect(findNotes(await player.renderExport(AS_PLAYED), 2.5)).toContain(220);
    },
  );
});

describe('Current hold', () => {
  const HOLD_ALONE = { source: 'mic', lengthSec: 2, tailSec: 2 } as const;

  test('sounds at its full level from the start, without a click', async () => {
    const { left } = await (await freezeFirstNote()).renderExport(HOLD_ALONE);
    expect(measureRmsDb(sliceSeconds(left, 0.01, 0.06))).toBeCloseTo(-23, 0);
    expect(measureClickDb(left, 0, 4)).toBeLessThan(-70);
  });

  test('keeps its pitch when the player runs at 44.1 kHz', async () => {
    const { left } = await (await freezeFirstNote(44100)).renderExport(HOLD_ALONE);
    expect(measurePitchHz(sliceSeconds(left, 0.5, 2))).toBeCloseTo(220, 1);
  });

  test('fades across the whole tail', async () => {
    const { left } = await (await freezeFirstNote()).renderExport(HOLD_ALONE);
    const levelsDb = measureEnvelopeDb(sliceSeconds(left, 2, 4), 0.1);
    expect(levelsDb).toEqual([...levelsDb].sort((first, second) => second - first));
    expect(levelsDb[0] - measureRmsDb(sliceSeconds(left, 2.95, 3.05))).toBeCloseTo(6, 0);
  });

  test.each([0, 2])('ends in silence under a long reverb with a tail of %i s', async (tailSec) => {
    const player = await freezeFirstNote();
    player.setParams({ reverb: 1, size: 1 });
    const { left } = await player.renderExport({ ...HOLD_ALONE, tailSec });
    expect(measurePeak(left.subarray(-1))).toBe(0);
    expect(measurePeak(left.subarray(-10))).toBeLessThan(0.001);
  });

  test('includes the demo only while it plays', async () => {
    const player = await freezeFirstNote();
    player.setParams({ mix: 0 });
    await player.engine.setSource('demo');
    expect(measureRmsDb(await player.renderExport({ lengthSec: 2 }))).toBeGreaterThan(-25);
    player.engine.stop();
    expect(measurePeak(await player.renderExport({ lengthSec: 2 }))).toBe(0);
  });
});

test('the stopped demo still exports when nothing is frozen', async () => {
  expect(measureRmsDb(await new OfflinePlayer().renderExport({ lengthSec: 2 }))).toBeGreaterThan(
    -25,
  );
});
