import { createStandaloneServices } from '../../test/standIn/createStandInServices';
import {
  flushPromises,
  getNoticeMessage,
  launchStores,
  type LaunchedStores,
} from '../../test/store/launchStores';

/** Under the name that the stand-in gives its first recording. */
const RECORDING = { uri: 'stand-in://recordings/1', name: 'Recording 1.wav', durationSec: 3 };
const OLDER_RECORDING = { uri: 'stand-in://recordings/0', name: 'Older.wav', durationSec: 3 };

async function launchAndRecord() {
  const app = await launchStores();
  await app.recording.getState().toggleRecording();
  return app;
}

async function relaunchWithRecording(app: LaunchedStores, listedRecording = RECORDING) {
  await flushPromises();
  const services = createStandaloneServices(app.services.storage);
  services.engine.recordings = [listedRecording];
  return launchStores(services);
}

test('stopping opens the share sheet with the recording', async () => {
  const { recording, engine, services } = await launchAndRecord();
  await recording.getState().toggleRecording();
  expect(services.sharedUris).toEqual([engine.recordings[0].uri]);
});

test('two toggles in quick succession start and stop one recording', async () => {
  const { recording, engine } = await launchStores();
  const { toggleRecording } = recording.getState();
  await Promise.all([toggleRecording(), toggleRecording()]);
  expect(engine.recordings).toHaveLength(1);
  expect(recording.getState().startedAtMs).toBeNull();
});

test('a full disk ends the recording with a notice', async () => {
  const app = await launchAndRecord();
  app.engine.diskFull = true;
  app.engine.advanceTime(1);
  expect(app.recording.getState().startedAtMs).toBeNull();
  expect(getNoticeMessage(app)).toMatch('Recording stopped: not enough space');
});

test('a recording that a closed app cut short is offered at the next launch', async () => {
  const app = await relaunchWithRecording(await launchAndRecord());
  expect(getNoticeMessage(app)).toMatch('The recording was kept');
  app.notices.getState().notice!.action!.onPress();
  expect(app.services.sharedUris).toEqual([RECORDING.uri]);
});

test('a recording that was stopped is not announced at the next launch', async () => {
  const app = await launchAndRecord();
  await app.recording.getState().toggleRecording();
  expect(getNoticeMessage(await relaunchWithRecording(app))).toBeUndefined();
});

test('a second window announces nothing while the first is recording', async () => {
  const secondWindow = await relaunchWithRecording(await launchAndRecord(), OLDER_RECORDING);
  expect(getNoticeMessage(secondWindow)).toBeUndefined();
});

test('a recording that is cut short after a second window opened is still offered', async () => {
  const secondWindow = await relaunchWithRecording(await launchAndRecord(), OLDER_RECORDING);
  const nextLaunch = await relaunchWithRecording(secondWindow);
  expect(getNoticeMessage(nextLaunch)).toMatch('The recording was kept');
});

test('a recovered recording is announced only once', async () => {
  const app = await relaunchWithRecording(await launchAndRecord());
  expect(getNoticeMessage(await relaunchWithRecording(app))).toBeUndefined();
});

test('an interruption says that it ended the recording', async () => {
  const app = await launchAndRecord();
  app.engine.interrupt('system');
  await flushPromises();
  expect(getNoticeMessage(app)).toMatch('An interruption ended the recording');
});

test('a share sheet that fails to open is reported', async () => {
  const app = await launchStores();
  jest.spyOn(app.services, 'shareFile').mockRejectedValue(new Error('file not found'));
  await app.recording.getState().shareRecording(RECORDING.uri);
  expect(getNoticeMessage(app)).toBe("The file couldn't be shared: file not found");
});
