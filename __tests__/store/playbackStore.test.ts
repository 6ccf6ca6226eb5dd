import { createStandaloneServices } from '../../test/standIn/createStandInServices';
import {
  flushPromises,
  getNoticeMessage,
  launchStores,
  relaunchStores,
} from '../../test/store/launchStores';

async function launchOnMicrophone(microphoneResult: 'ok' | 'denied' | 'noInput' = 'ok') {
  const app = await launchStores();
  app.engine.microphoneResult = microphoneResult;
  await app.playback.getState().selectSource('mic');
  await app.playback.getState().confirmMicPrompt();
  await flushPromises();
  return app;
}

describe('microphone', () => {
  test('the first selection shows the prompt before it opens the microphone', async () => {
    const { playback } = await launchStores();
    await playback.getState().selectSource('mic');
    expect(playback.getState()).toMatchObject({ micPromptVisible: true, source: 'demo' });
  });

  test('an accepted prompt is not shown again after a restart', async () => {
    const { playback } = await relaunchStores(await launchOnMicrophone());
    await playback.getState().selectSource('mic');
    expect(playback.getState()).toMatchObject({ micPromptVisible: false, source: 'mic' });
  });

  test('is never opened at launch', async () => {
    const services = createStandaloneServices((await launchOnMicrophone()).services.storage);
    const setSource = jest.spyOn(services.engine, 'setSource');
    await launchStores(services);
    expect(setSource).not.toHaveBeenCalled();
  });

  test('a refusal shows the banner and selects Demo', async () => {
    const { playback } = await launchOnMicrophone('denied');
    expect(playback.getState()).toMatchObject({ micDenied: true, source: 'demo' });
  });

  test('the banner goes once access is granted', async () => {
    const { playback, engine } = await launchOnMicrophone('denied');
    engine.microphoneResult = 'ok';
    await playback.getState().selectSource('mic');
    expect(playback.getState().micDenied).toBe(false);
  });

  test('a device without one says so', async () => {
    expect(getNoticeMessage(await launchOnMicrophone('noInput'))).toMatch('No microphone');
  });

  test('the chosen input survives a restart', async () => {
    const app = await launchOnMicrophone();
    await app.playback.getState().selectInput({ deviceId: 'usb', channel: 1 });
    expect((await relaunchStores(app)).engine.input).toEqual({ deviceId: 'usb', channel: 1 });
  });

  test('Monitor is off after a restart', async () => {
    const app = await launchOnMicrophone();
    app.playback.getState().setMonitor(true);
    expect(app.engine.monitor).toBe(true);
    expect((await relaunchStores(app)).engine.monitor).toBe(false);
  });
});

describe('failures', () => {
  test('an interruption is explained until Play resumes', async () => {
    const app = await launchStores();
    app.playback.getState().togglePlayback();
    app.engine.interrupt('outputLost');
    expect(getNoticeMessage(app)).toMatch('output was disconnected');
    app.playback.getState().togglePlayback();
    expect(app.playback.getState().playing).toBe(true);
    expect(getNoticeMessage(app)).toBeUndefined();
  });

  test('an engine error is shown with its cause', async () => {
    const app = await launchStores();
    app.engine.errors.emit({ code: 'engineFailed', detail: 'no output device' });
    expect(getNoticeMessage(app)).toBe('The audio engine failed: no output device');
  });

  test('a rejected source change is shown with its cause', async () => {
    const app = await launchStores();
    jest.spyOn(app.engine, 'setSource').mockRejectedValue(new Error('device busy'));
    await app.playback.getState().selectSource('demo');
    expect(getNoticeMessage(app)).toMatch('device busy');
  });
});
