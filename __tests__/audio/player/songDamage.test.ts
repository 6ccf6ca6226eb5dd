import { applySongScan } from '../../../src/audio/player/songDamage';

const SONG = { uri: 'song', name: 'Song.mp3', durationSec: 100, sampleRate: 44100, channels: 2 };

function applyScan(changes) {
  return applySongScan(SONG, { durationSec: 100, gaps: [], isTruncated: false, ...changes });
}

function createGaps(...ranges) {
  return ranges.map(([startSec, endSec]) => ({ startSec, endSec }));
}

test("a duration that differs by an encoder's padding leaves the song unchanged", () => {
  expect(applyScan({ durationSec: 99.95 })).toBe(SONG);
});

test('a first packet that is not audio leaves the song unchanged', () => {
  expect(applyScan({ gaps: createGaps([0, 0.02]) })).toBe(SONG);
});

test('gaps less than a second apart are reported as one', () => {
  const gaps = createGaps([10, 12], [12.5, 13], [40, 40]);
  expect(applyScan({ gaps }).damage?.gapTimesSec).toEqual([10, 40]);
});

test('a song whose audio ends before its declared duration is truncated', () => {
  expect(applyScan({ durationSec: 50 })).toMatchObject({
    durationSec: 50,
    damage: { isTruncated: true },
  });
});

test('a song that a gap has shortened is not truncated', () => {
  expect(applyScan({ durationSec: 90, gaps: createGaps([10, 10]) })).toMatchObject({
    durationSec: 90,
    damage: { isTruncated: false },
  });
});

test('a song that is longer than declared gets its true duration and no damage', () => {
  expect(applyScan({ durationSec: 104 })).toEqual({ ...SONG, durationSec: 104 });
});
