import {
  createToneFile,
  expectAudibleTone,
  holdTone,
  phone,
  playMicrophone,
  setUpPhone,
  waitUntil,
  waitUntilOutputCloses,
} from '../../../test/bridge/setUpPhone';

function dispatchEvent(name: string, detail = '') {
  return phone.app.host.dispatchAudioEvent(name, detail);
}

async function beginCall() {
  phone.system.audio.isCallInProgress = true;
  await dispatchEvent('interruption', 'began');
  await waitUntilOutputCloses();
}

async function endCall() {
  phone.system.audio.isCallInProgress = false;
  await dispatchEvent('interruption', 'ended');
}

async function expectInterruption(reason: string) {
  await waitUntilOutputCloses();
  expect(await phone.app.events.onInterrupted).toEqual([reason]);
  expect(await phone.app.host.isOutputRunning()).toBe(false);
  expect(await phone.app.host.isInputRunning()).toBe(false);
  expect((await phone.engine.getHoldState()).frozen).toBe(true);
}

describe('iOS with a hold', () => {
  setUpPhone('ios');
  beforeEach(() => holdTone(440));

  test('a call silences everything and keeps the hold', async () => {
    await beginCall();

    await expectInterruption('system');
  });

  test('Play after a call brings the same hold back', async () => {
    await beginCall();
    await phone.app.host.setInputFrequencies([1000]);
    await endCall();

    await phone.engine.play();

    await expectAudibleTone(440);
  });

  test('Play during a call reports an error, and works after it', async () => {
    await phone.engine.setSource('demo');
    await beginCall();

    await phone.engine.play();
    await waitUntil(async () => (await phone.app.events.onError).length > 0);
    expect((await phone.engine.getPlaybackState()).playing).toBe(false);
    await endCall();
    await playMicrophone(1000);

    await expectAudibleTone(440);
  });

  test('Clear takes effect during a call', async () => {
    await beginCall();

    await phone.engine.clear();
    await waitUntil(async () => !(await phone.engine.getHoldState()).frozen);

    expect(await phone.app.host.isOutputRunning()).toBe(false);
  });

  test('disconnected headphones silence everything', async () => {
    await dispatchEvent('routeChange', 'OldDeviceUnavailable');

    await expectInterruption('outputLost');
  });

  test('connected headphones do not interrupt', async () => {
    await dispatchEvent('routeChange', 'NewDeviceAvailable');

    await expectAudibleTone(440);
    expect(await phone.app.events.onInterrupted).toEqual([]);
  });

  test('the lock screen pauses and resumes the hold', async () => {
    await dispatchEvent('playbackNotificationPause');
    await expectInterruption('system');

    await dispatchEvent('playbackNotificationPlay');

    await expectAudibleTone(440);
  });
});

describe('Android', () => {
  setUpPhone('android');

  test('disconnected headphones silence everything', async () => {
    await holdTone(440);

    await phone.app.platformEvents.audioBecomingNoisy.emit();

    await expectInterruption('outputLost');
  });

  test('closing the app silences everything and leaves no notification', async () => {
    await holdTone(440);

    await phone.app.platformEvents.appClosed.emit();

    await expectInterruption('system');
    await waitUntil(() => !Object.values(phone.system.audio.notifications).some(Boolean));
  });

  test('a failed input stream silences everything', async () => {
    await holdTone(440);

    await dispatchEvent('recorderError');

    await expectInterruption('inputLost');
  });

  test('disconnected headphones change nothing while nothing sounds', async () => {
    await phone.app.platformEvents.audioBecomingNoisy.emit();

    expect(await phone.app.events.onInterrupted).toEqual([]);
  });

  test('Mic runs both foreground service notifications', async () => {
    await playMicrophone(440);

    expect(phone.system.audio.notifications).toMatchObject({
      playback: { state: 'playing' },
      recording: { paused: false },
    });
  });

  test('a song plays to its end in the background, where timers do not run', async () => {
    await phone.loadSong(createToneFile('song.wav', 440, 8));
    await phone.engine.setLoop(false);
    await phone.app.host.setClockSpeed(4);
    phone.system.areTimersPaused = true;

    await phone.engine.play();
    await phone.captureOutput(6);
    await expectAudibleTone(440);
    await waitUntilOutputCloses();

    expect((await phone.engine.getPlaybackState()).playing).toBe(false);
  });
});
