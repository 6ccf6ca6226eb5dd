import { act, screen } from '@testing-library/react-native';

import { createPluginServices } from '../../../test/standIn/createStandInServices';
import { pressControl } from '../../../test/ui/events';
import { beginPan } from '../../../test/ui/gestures';
import { getKnob } from '../../../test/ui/mainPanel';
import { renderApp } from '../../../test/ui/renderApp';

jest.useFakeTimers();

test('the editor has no standalone controls', async () => {
  await renderApp(createPluginServices());
  expect(screen.queryByRole('button', { name: /^(Play|Record|Export)$/ })).toBeNull();
});

test('the editor says that the hold is not saved', async () => {
  await renderApp(createPluginServices());
  expect(screen.getByText(/not saved with your project/)).toBeOnTheScreen();
});

test('the editor says that corrupt host state was not loaded', async () => {
  const { host } = await renderApp(createPluginServices());
  act(() => host.stateError.emit());
  expect(screen.getByText(/damaged and weren't loaded/)).toBeOnTheScreen();
});

test('Clear on Start reaches the host', async () => {
  const { host } = await renderApp(createPluginServices());
  await pressControl('switch', 'Clear on Start');
  expect(host.getClearOnStart()).toBe(true);
});

test('a knob follows automation', async () => {
  const { host } = await renderApp(createPluginServices());
  act(() => host.automateParams({ blur: 0.42 }));
  expect(getKnob('Blur')).toHaveAccessibilityValue({ text: '42 %' });
});

test('a drag is one host gesture', async () => {
  const { host } = await renderApp(createPluginServices());
  const drag = beginPan('blur-drag');
  drag.moveTo(0, -20);
  drag.moveTo(0, -40);
  drag.release();
  expect(host.gestureLog).toEqual(['begin blur', 'end blur']);
});

test('a change of tab during a drag ends the host gesture', async () => {
  const { host } = await renderApp(createPluginServices());
  beginPan('blur-drag');
  await pressControl('tab', 'Tone');
  expect(host.gestureLog).toEqual(['begin blur', 'end blur']);
});
