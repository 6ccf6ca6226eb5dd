import { BIN_COUNT, FRAME_SIZE } from '../../../src/constants/engine';
import {
  createExportJob,
  createToneFile,
  expectAudibleTone,
  freezeSource,
  holdTone,
  measureOutput,
  phone,
  playMicrophone,
  setUpPhone,
  STEADY_PARAMS,
  waitUntil,
  waitUntilOutputCloses,
} from '../../../test/bridge/setUpPhone';
import { listFileNames } from '../../../test/bridge/VirtualPhone';
import { measureEnvelopeDb } from '../../../test/signal';

setUpPhone();

describe('freezing', () => {
  test('acceptance check 2: the frozen demo sustains for 60 s after Stop on the phone', async () => {
    await phone.engine.play();
    await phone.captureOutput(1.5);
    await freezeSource();
    await phone.engine.stop();
    await phone.app.host.setClockSpeed(30);
    await phone.captureOutput(5);

    const [firstDb, , lastDb] = measureEnvelopeDb(await phone.captureOutput(60), 20);

    expect(firstDb).toBeGreaterThan(-35);
    expect(Math.abs(lastDb - firstDb)).toBeLessThan(1.5);
  });

  test('a tone frozen from the microphone sounds after the microphone has closed', async () => {
    await holdTone(440);

    await phone.engine.stop();
    await waitUntil(async () => !(await phone.app.host.isInputRunning()));

    await expectAudibleTone(440);
  });

  test('the spectrum peaks at the held tone', async () => {
    await holdTone(3000);
    await phone.captureOutput(0.3);

    const { held, sampleRate } = await phone.engine.getSpectrum();

    expect(held).toHaveLength(BIN_COUNT);
    expect((held.indexOf(Math.max(...held)) * sampleRate) / FRAME_SIZE).toBe(3000);
  });

  test('the input meter shows the peak of the microphone', async () => {
    await playMicrophone(440);

    expect((await phone.engine.getMeters()).input).toBeCloseTo(0.25, 2);
  });
});

describe('while nothing sounds', () => {
  async function clearAndWaitUntilIdle() {
    await phone.engine.stop();
    await phone.engine.clear();
    await phone.app.host.setClockSpeed(2);
    await waitUntilOutputCloses();
  }

  test('launching and turning knobs leave the audio session to other apps', async () => {
    await phone.engine.setParams(STEADY_PARAMS);
    await phone.loadSong(createToneFile('song.wav'));

    expect(phone.system.audio).toMatchObject({ isActive: false, hasFocus: false });
    expect(await phone.app.host.isOutputRunning()).toBe(false);
  });

  test('the output, the audio focus and the notification are released', async () => {
    await holdTone(440);

    await clearAndWaitUntilIdle();
    await waitUntil(() => phone.system.audio.notifications.playback === undefined);

    expect(await phone.app.host.isOutputRunning()).toBe(false);
    expect(phone.system.audio.hasFocus).toBe(false);
  });

  test('Undo reopens the output', async () => {
    await holdTone(440);
    await clearAndWaitUntilIdle();

    await phone.engine.undo();

    await expectAudibleTone(440);
  });

  test('a tap is reported as silent, and is not applied at the next Play', async () => {
    await phone.engine.freeze();
    await waitUntil(async () => (await phone.app.events.onSilentCapture).length === 1);

    await phone.engine.play();
    await phone.captureOutput(0.3);

    expect((await phone.engine.getHoldState()).frozen).toBe(false);
  });

  test('more knob moves than the command queue holds all arrive', async () => {
    const mixValues = Array.from({ length: 3000 }, (_, index) => (index + 1) / 3000);
    await Promise.all(mixValues.map((mix) => phone.engine.setParams({ ...STEADY_PARAMS, mix })));

    await phone.engine.play();

    // At Mix 1 with nothing frozen, only a lost command could let the demo through.
    expect((await measureOutput()).levelDb).toBeLessThan(-120);
  });
});

describe('a JavaScript reload', () => {
  async function startEveryThread() {
    const song = await phone.loadSong(createToneFile('song.mp3', 440, 20));
    await phone.engine.play();
    await phone.engine.startRecording();
    await phone.captureOutput(0.5);
    void phone.engine.exportOffline(createExportJob({ format: 'm4a256', lengthSec: 600 }));
    await waitUntil(async () => (await phone.app.events.onProgress).length > 1);
    void phone.engine.getWaveform(song, 100);
  }

  test('stops the sound and the export, and keeps the recording', async () => {
    await startEveryThread();

    await phone.reloadJavaScript();

    expect(await phone.app.host.isOutputRunning()).toBe(false);
    expect((await phone.engine.listRecordings())[0].durationSec).toBeGreaterThan(0.3);
    expect(listFileNames(phone.system.cacheDirectory)).toEqual([]);
  });

  test('does not abort if tasks end while the runtime is being destroyed', async () => {
    const { song } = await phone.pickSong(createToneFile('song.flac', 440, 2));

    // About one reload in twelve meets the race.
    for (let reloadIndex = 0; reloadIndex < 30; reloadIndex++) {
      await Promise.race(Array.from({ length: 60 }, () => phone.engine.getWaveform(song, 4)));
      await phone.reloadJavaScript();
    }

    expect(await phone.engine.openSong(song.uri)).toEqual({ status: 'ok', song });
  }, 240_000);

  test('closes the microphone, and the new engine can open it again', async () => {
    await holdTone(440);

    await phone.reloadJavaScript();
    expect(await phone.app.host.isInputRunning()).toBe(false);
    await holdTone(660);

    await expectAudibleTone(660);
  });
});
