import { OfflinePlayer } from '../../../test/player/OfflinePlayer';

let player: OfflinePlayer;

beforeEach(() => {
  player = new OfflinePlayer();
});

test('recordings made within one second get their own files, listed newest first', async () => {
  const { engine } = player;
  const [, first, , second] = await Promise.all([
    engine.startRecording(),
    engine.stopRecording(),
    engine.startRecording(),
    engine.stopRecording(),
  ]);
  expect(await engine.listRecordings()).toEqual([second, first]);
});

test('a second start does not begin a second file', async () => {
  await Promise.all([player.engine.startRecording(), player.engine.startRecording()]);
  expect(player.recordings.files.size).toBe(1);
});

test('the recording in progress is not listed', async () => {
  await player.engine.startRecording();
  expect(await player.engine.listRecordings()).toEqual([]);
});

test('a write failure ends the recording and keeps it', async () => {
  await player.engine.startRecording();
  player.render(1);
  const error = new Promise(player.engine.onError);
  player.recordings.writeFailed.emit('ENOSPC');
  expect(await error).toEqual({ code: 'recordingWriteFailed', detail: 'ENOSPC' });
  expect(await player.engine.listRecordings()).toMatchObject([{ durationSec: 1 }]);
});

test('a failed start rejects, and the next start works', async () => {
  jest.spyOn(player.recordings, 'start').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(player.engine.startRecording()).rejects.toThrow('ENOSPC');
  expect(player.engine.getPlaybackState().recording).toBe(false);
  await player.engine.startRecording();
  expect(player.engine.getPlaybackState().recording).toBe(true);
});
