import type { ImportedSong } from '../../../src/audio/AudioEngine';
import { OfflinePlayer } from '../../../test/player/OfflinePlayer';

const SONG: ImportedSong = {
  uri: 'picked',
  name: 'Set.flac',
  durationSec: 4 * 3600,
  sampleRate: 44100,
  channels: 2,
};

function createPlayerWithFile(song: ImportedSong) {
  const player = new OfflinePlayer();
  jest.spyOn(player.songs, 'pickFile').mockResolvedValue(song.uri);
  jest.spyOn(player.songs, 'probe').mockResolvedValue({ status: 'ok', song });
  return player;
}

test('a song of exactly 4 hours is accepted', async () => {
  expect(await createPlayerWithFile(SONG).engine.pickSong()).toEqual({ status: 'ok', song: SONG });
});

test.each([
  [{ durationSec: 4 * 3600 + 1 }, 'tooLong'],
  [{ durationSec: NaN }, 'unreadable'],
  [{ sampleRate: 1 }, 'unreadable'],
  [{ channels: 0 }, 'unreadable'],
])('a file with %p is %s and is never copied', async (changes, status) => {
  const player = createPlayerWithFile({ ...SONG, ...changes });
  const store = jest.spyOn(player.songs, 'store');
  expect(await player.engine.pickSong()).toMatchObject({ status });
  expect(store).not.toHaveBeenCalled();
});

test('a dismissed picker is a cancellation', async () => {
  expect(await new OfflinePlayer().engine.pickSong()).toEqual({ status: 'cancelled' });
});
