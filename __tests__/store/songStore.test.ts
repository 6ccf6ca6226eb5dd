import type { ImportResult } from '../../src/audio/AudioEngine';
import { createStandaloneServices } from '../../test/standIn/createStandInServices';
import { SAMPLE_SONG } from '../../test/standIn/StandInAudioEngine';
import {
  flushPromises,
  getNoticeMessage,
  launchStores,
  relaunchStores,
} from '../../test/store/launchStores';

async function launchWithSong(song = SAMPLE_SONG) {
  const app = await launchStores();
  app.engine.pickResult = { status: 'ok', song };
  await app.songImport.getState().pickFile();
  await app.songImport.getState().confirmImport();
  await flushPromises();
  return app;
}

describe('import', () => {
  test('a picked file does not change the source until it is confirmed', async () => {
    const { songImport, playback } = await launchStores();
    await songImport.getState().pickFile();
    expect(playback.getState().source).toBe('demo');
    await songImport.getState().confirmImport();
    expect(playback.getState().source).toBe('song');
  });

  test('a position chosen before confirming is where the song starts', async () => {
    const { songImport, engine } = await launchStores();
    await songImport.getState().pickFile();
    songImport.getState().setStartSec(42);
    await songImport.getState().confirmImport();
    expect(engine.getSongPositionSec()).toBe(42);
  });

  test('the waveform is computed once for the preview and the panel', async () => {
    const { songImport, song, engine } = await launchStores();
    const getWaveform = jest.spyOn(engine, 'getWaveform');
    await songImport.getState().pickFile();
    await songImport.getState().confirmImport();
    await flushPromises();
    expect(song.getState().waveform).not.toBeNull();
    expect(getWaveform).toHaveBeenCalledTimes(1);
  });

  test('a slow file does not replace one that was dropped later', async () => {
    const { songImport, engine, services } = await launchStores();
    let resolvePick!: (result: ImportResult) => void;
    jest
      .spyOn(engine, 'pickSong')
      .mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
    void songImport.getState().pickFile();
    services.fileDrops.emit(SAMPLE_SONG.uri);
    await flushPromises();
    resolvePick({ status: 'ok', song: { ...SAMPLE_SONG, uri: 'slow' } });
    await flushPromises();
    expect(songImport.getState().candidate?.song).toBe(SAMPLE_SONG);
  });

  test('an unreadable file leaves the current song selected', async () => {
    const { songImport, song, playback, engine } = await launchWithSong();
    engine.pickResult = { status: 'unreadable' };
    await songImport.getState().pickFile();
    expect(song.getState().song).toBe(SAMPLE_SONG);
    expect(playback.getState().source).toBe('song');
  });
});

describe('a damaged song', () => {
  const damage = { gapTimesSec: [], isTruncated: true };
  const checkedSong = { ...SAMPLE_SONG, durationSec: 30, damage };

  async function pickDamagedSong() {
    const app = await launchStores();
    let resolveCheck;
    jest
      .spyOn(app.engine, 'checkSong')
      .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
    await app.songImport.getState().pickFile();
    function finishCheck() {
      resolveCheck(checkedSong);
      return flushPromises();
    }
    return { ...app, finishCheck };
  }

  test('is reported in a notice if its check ends after the confirmation', async () => {
    const app = await pickDamagedSong();
    await app.songImport.getState().confirmImport();
    await app.finishCheck();
    expect(getNoticeMessage(app)).toMatch('stops early, at 0:30');
  });

  test('is not reported again if the preview has shown its damage', async () => {
    const app = await pickDamagedSong();
    await app.finishCheck();
    await app.songImport.getState().confirmImport();
    await flushPromises();
    expect(app.song.getState().song).toBe(checkedSong);
    expect(app.notices.getState().notice).toBeNull();
  });

  test('gets a waveform of its true duration', async () => {
    const app = await pickDamagedSong();
    const waveform = new Float32Array(1);
    jest.spyOn(app.engine, 'getWaveform').mockResolvedValue(waveform);
    await app.finishCheck();
    expect(app.engine.getWaveform).toHaveBeenCalledWith(checkedSong, expect.any(Number));
    expect(app.songImport.getState().candidate?.waveform).toBe(waveform);
  });

  test('does not replace a song that was selected during its check', async () => {
    const app = await pickDamagedSong();
    await app.songImport.getState().confirmImport();
    const otherSong = { ...SAMPLE_SONG, uri: 'other' };
    await app.song.getState().selectSong(otherSong);
    await app.finishCheck();
    expect(app.song.getState().song).toBe(otherSong);
  });
});

describe('restart', () => {
  test('the last song is selected, and stopped', async () => {
    const { song, playback } = await relaunchStores(await launchWithSong());
    expect(song.getState().song).toEqual(SAMPLE_SONG);
    expect(playback.getState()).toMatchObject({ source: 'song', playing: false });
  });

  test('Loop is restored', async () => {
    const app = await launchWithSong();
    app.song.getState().setLoop(false);
    expect((await relaunchStores(app)).engine.loop).toBe(false);
  });

  test('a missing song is reported, and Demo is selected', async () => {
    const app = await relaunchStores(await launchWithSong({ ...SAMPLE_SONG, uri: 'deleted' }));
    expect(getNoticeMessage(app)).toBe("Your last song can't be found. Switched to Demo.");
    expect(app.playback.getState().source).toBe('demo');
  });

  test('a missing song is reported only once', async () => {
    const app = await relaunchStores(await launchWithSong({ ...SAMPLE_SONG, uri: 'deleted' }));
    expect(getNoticeMessage(await relaunchStores(app))).toBeUndefined();
  });

  test('a song that opens slowly does not override a source chosen meanwhile', async () => {
    const services = createStandaloneServices((await launchWithSong()).services.storage);
    let resolveOpen!: (result: ImportResult) => void;
    jest
      .spyOn(services.engine, 'openSong')
      .mockReturnValue(new Promise((resolve) => (resolveOpen = resolve)));
    const { playback } = await launchStores(services);
    await playback.getState().selectSource('demo');
    resolveOpen({ status: 'ok', song: SAMPLE_SONG });
    await flushPromises();
    expect(playback.getState().source).toBe('demo');
  });
});
