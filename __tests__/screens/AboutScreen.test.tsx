import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { serializeRecords } from '../../src/store/presets/presetRecords';
import {
  createPluginServices,
  createStandaloneServices,
} from '../../test/standIn/createStandInServices';
import { pressDialogButton } from '../../test/ui/dialogs';
import { buildPresets } from '../../test/store/presetFixtures';
import { pressControl } from '../../test/ui/events';
import { renderApp } from '../../test/ui/renderApp';

beforeEach(() => jest.useFakeTimers());

/** Resolves with a function that reads a stored value. */
async function openAbout(settings = {}) {
  const services = createStandaloneServices();
  services.storage.values.set('presets/v1', serializeRecords(buildPresets(2)));
  services.storage.values.set('settings/v1', JSON.stringify(settings));
  await renderApp(services);
  await pressControl('button', 'About');
  return (key: string) => JSON.parse(services.storage.values.get(key)!);
}

test('shows the version, the latency and the privacy note', async () => {
  await openAbout();
  for (const text of [version, '2048 samples', '42.7 ms', /No data leaves this device/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('stores the knob sensitivity', async () => {
  const readStored = await openAbout();
  await pressControl('radio', '2×');
  expect(readStored('settings/v1').knobSensitivity).toBe(2);
});

test('forgets a MIDI controller', async () => {
  const readStored = await openAbout({ midiBindings: { blur: 21, mix: 22 } });
  await pressControl('button', 'Forget the controller of Blur');
  expect(readStored('settings/v1').midiBindings).toEqual({ mix: 22 });
});

test('a cancelled factory reset deletes nothing', async () => {
  const readStored = await openAbout();
  await pressControl('button', 'Reset presets…');
  await pressDialogButton('Cancel');
  expect(readStored('presets/v1')).toHaveLength(2);
});

test('a confirmed factory reset deletes the user presets', async () => {
  const readStored = await openAbout();
  await pressControl('button', 'Reset presets…');
  await pressDialogButton('Delete all');
  expect(readStored('presets/v1')).toEqual([]);
});

test("FFmpeg's notice includes the text of its license", async () => {
  await openAbout();
  await pressControl('button', /FFmpeg/);
  expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE/)).toBeOnTheScreen();
});

test('a plugin, which takes no keys, lists none', async () => {
  await renderApp(createPluginServices());
  await pressControl('button', 'About');
  expect(screen.getByText('Privacy')).toBeOnTheScreen();
  expect(screen.queryByText('Keys and pedals')).toBeNull();
});
