import { createStandaloneServices } from '../../test/standIn/createStandInServices';
import {
  flushPromises,
  getNoticeMessage,
  launchStores,
  relaunchStores,
  type LaunchedStores,
} from '../../test/store/launchStores';

function launchWithText(text: string) {
  const services = createStandaloneServices();
  services.storage.values.set('settings/v1', text);
  return launchStores(services);
}

async function enableMixLock(app: LaunchedStores) {
  app.settings.getState().updateSettings({ mixLock: true });
  await flushPromises();
}

function readStoredSettings(app: LaunchedStores) {
  return JSON.parse(app.services.storage.values.get('settings/v1')!);
}

test('an invalid field takes its default without affecting the others', async () => {
  const app = await launchWithText('{"knobSensitivity":-3,"loop":false}');
  expect(app.settings.getState()).toMatchObject({ knobSensitivity: 1, loop: false });
});

test('a write keeps unknown fields', async () => {
  const app = await launchWithText('{"theme":"light"}');
  await enableMixLock(app);
  expect(readStoredSettings(app)).toEqual({ theme: 'light', mixLock: true });
});

test('a write keeps corrupt text', async () => {
  const app = await launchWithText('{"loop":fa');
  await enableMixLock(app);
  expect(readStoredSettings(app)).toEqual({ unreadableText: '{"loop":fa', mixLock: true });
});

test("two windows keep each other's changes", async () => {
  const first = await launchStores();
  await enableMixLock(await relaunchStores(first));
  first.settings.getState().updateSettings({ knobSensitivity: 2 });
  const { settings } = await relaunchStores(first);
  expect(settings.getState()).toMatchObject({ mixLock: true, knobSensitivity: 2 });
});

test('consecutive write failures are reported once', async () => {
  const app = await launchStores();
  app.services.storage.failWrites = true;
  await enableMixLock(app);
  expect(getNoticeMessage(app)).toMatch("Couldn't save your settings");
  app.notices.getState().dismissNotice();
  await enableMixLock(app);
  expect(getNoticeMessage(app)).toBeUndefined();
});

test('a change whose write failed is stored with the next one', async () => {
  const app = await launchStores();
  app.services.storage.failWrites = true;
  await enableMixLock(app);
  app.services.storage.failWrites = false;
  app.settings.getState().updateSettings({ loop: false });
  await flushPromises();
  expect(readStoredSettings(app)).toEqual({ mixLock: true, loop: false });
});

test('a write failure does not hide another error', async () => {
  const app = await launchStores();
  app.services.storage.failWrites = true;
  app.notices.getState().showError('Recording stopped');
  await enableMixLock(app);
  expect(getNoticeMessage(app)).toBe('Recording stopped');
});
