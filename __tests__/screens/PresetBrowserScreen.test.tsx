import { fireEvent, screen } from '@testing-library/react-native';

import { serializeRecords } from '../../src/store/presets/presetRecords';
import {
  createPluginServices,
  createStandaloneServices,
} from '../../test/standIn/createStandInServices';
import { buildPreset, buildPresets } from '../../test/store/presetFixtures';
import { pressControl } from '../../test/ui/events';
import { renderApp } from '../../test/ui/renderApp';
import { pressDialogButton } from '../../test/ui/dialogs';

beforeEach(() => jest.useFakeTimers());

async function openBrowser(records: unknown[] = [], services = createStandaloneServices()) {
  services.storage.values.set('presets/v1', serializeRecords(records));
  await renderApp(services);
  await pressControl('button', /^Preset: /);
  const readStored = () => JSON.parse(services.storage.values.get('presets/v1')!);
  return { ...services, readStored };
}

async function submitName(name: string, buttonName: 'Save' | 'Rename') {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressDialogButton(buttonName);
}

async function saveAs(name: string) {
  await pressControl('button', 'Save as…');
  await submitName(name, 'Save');
}

test('only factory presets have a lock', async () => {
  await openBrowser([buildPreset('Mine')]);
  expect(screen.getAllByTestId('preset-lock')).toHaveLength(16);
});

test('tapping a preset loads it and keeps the hold', async () => {
  const { engine } = await openBrowser([buildPreset('Mine', { blur: 0.4 })]);
  engine.layers = [1];
  await pressControl('button', 'Mine');
  expect(engine.params.blur).toBe(0.4);
  expect(engine.layers).toEqual([1]);
});

test('search finds one preset among 1,000', async () => {
  await openBrowser(buildPresets(1000));
  fireEvent.changeText(screen.getByLabelText('Search presets'), 'take 987');
  expect(screen.getByRole('button', { name: 'Take 987' })).toBeOnTheScreen();
});

test('a plugin editor shows a preset that another instance saved after it opened', async () => {
  const services = await renderApp(createPluginServices());
  services.storage.values.set('presets/v1', serializeRecords([buildPreset('Theirs')]));
  await pressControl('button', /^Preset: /);
  expect(screen.getByRole('button', { name: 'Theirs' })).toBeOnTheScreen();
});

describe('Save as', () => {
  test("a factory preset's name is refused beside the field", async () => {
    const { readStored } = await openBrowser();
    await saveAs('nebula');
    expect(screen.getByText(/A factory preset has this name/)).toBeOnTheScreen();
    expect(readStored()).toEqual([]);
  });

  test('a clash overwrites once it is confirmed', async () => {
    const { readStored, engine } = await openBrowser([buildPreset('Mine', { blur: 0.4 })]);
    await saveAs('MINE');
    expect(readStored()).toMatchObject([{ name: 'Mine', params: { blur: 0.4 } }]);
    await pressDialogButton('Overwrite');
    expect(readStored()).toMatchObject([{ name: 'MINE', params: engine.params }]);
  });

  test('declining to overwrite returns to the typed name', async () => {
    await openBrowser([buildPreset('Mine')]);
    await saveAs('mine');
    await pressDialogButton('Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('mine');
  });
});

describe('the menu', () => {
  test('a rename that changes only the case asks no question', async () => {
    const { readStored } = await openBrowser([buildPreset('mine')]);
    await pressControl('button', 'Actions for mine');
    await pressDialogButton('Rename');
    await submitName('Mine', 'Rename');
    expect(readStored()).toMatchObject([{ name: 'Mine' }]);
  });

  test('Delete waits for confirmation', async () => {
    const { readStored } = await openBrowser([buildPreset('Mine')]);
    await pressControl('button', 'Actions for Mine');
    await pressDialogButton('Delete');
    expect(readStored()).toHaveLength(1);
    await pressDialogButton('Delete');
    expect(readStored()).toEqual([]);
  });

  test('deleting the current preset keeps the sound, as a modified Default', async () => {
    const { engine } = await openBrowser([buildPreset('Mine', { blur: 0.4 })]);
    await pressControl('button', 'Mine');
    await pressControl('button', 'Actions for Mine');
    await pressDialogButton('Delete');
    await pressDialogButton('Delete');
    await pressControl('button', 'Back');
    expect(engine.params.blur).toBe(0.4);
    expect(screen.getByRole('button', { name: 'Preset: Default, modified' })).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  test('Retry stores a preset whose write failed', async () => {
    const { storage, readStored } = await openBrowser();
    storage.failWrites = true;
    await saveAs('Mine');
    storage.failWrites = false;
    await pressControl('button', 'Retry');
    expect(readStored()).toMatchObject([{ name: 'Mine' }]);
  });

  test('Retry lists presets whose read failed', async () => {
    const services = createStandaloneServices();
    services.storage.failReads = true;
    await openBrowser([buildPreset('Mine')], services);
    expect(screen.queryByText('No saved presets yet')).toBeNull();
    services.storage.failReads = false;
    await pressControl('button', 'Dismiss');
    await pressControl('button', 'Retry');
    expect(screen.getByRole('button', { name: 'Mine' })).toBeOnTheScreen();
  });

  test('an unreadable record is mentioned', async () => {
    await openBrowser([{ id: 'broken' }]);
    expect(screen.getByText(/1 stored record can't be read/)).toBeOnTheScreen();
  });
});
