import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStandaloneServices } from '../../test/standIn/createStandInServices';
import { SAMPLE_SONG, type StandInAudioEngine } from '../../test/standIn/StandInAudioEngine';
import { pressDialogButton } from '../../test/ui/dialogs';
import { fireAccessibilityAction, pressControl } from '../../test/ui/events';
import { renderApp } from '../../test/ui/renderApp';

const SONG_SETTINGS = { lastSource: 'song', lastSongUri: SAMPLE_SONG.uri };
const EXPORT_DURATION_MS = 1000;

beforeEach(() => jest.useFakeTimers());

async function openExport(prepareEngine?: (engine: StandInAudioEngine) => unknown, settings = {}) {
  const services = createStandaloneServices();
  services.engine.exportStepMs = EXPORT_DURATION_MS / 10;
  services.storage.values.set('settings/v1', JSON.stringify(settings));
  await renderApp(services);
  await act(async () => prepareEngine?.(services.engine));
  await pressControl('button', 'Export');
  return { ...services, exportOffline: jest.spyOn(services.engine, 'exportOffline') };
}

/** The song has a Freeze marker at 12 s and a Clear marker at 30 s. */
function openExportWithMarkers() {
  return openExport((engine) => {
    engine.play();
    engine.advanceTime(12);
    engine.freeze();
    engine.advanceTime(18);
    engine.clear();
  }, SONG_SETTINGS);
}

function advanceExport(fraction = 1) {
  return act(() => jest.advanceTimersByTimeAsync(fraction * EXPORT_DURATION_MS));
}

describe('options', () => {
  test('the chosen length, tail and format reach the engine', async () => {
    const { exportOffline } = await openExport();
    fireEvent.changeText(screen.getByLabelText('Length'), '120');
    fireEvent.changeText(screen.getByLabelText('Tail'), '0');
    await pressControl('radio', 'M4A AAC 256k');
    await pressControl('button', 'Export');
    expect(exportOffline.mock.calls).toMatchObject([
      [{ source: 'demo', lengthSec: 120, tailSec: 0, format: 'm4a256' }],
    ]);
  });

  test('a length out of range shows its error and disables Export', async () => {
    await openExport();
    fireEvent.changeText(screen.getByLabelText('Length'), '601');
    expect(screen.getByText('Enter 10 to 600 seconds.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('with nothing frozen the screen says so, and the demo still exports', async () => {
    await openExport();
    expect(screen.getByText(/^Nothing is frozen/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });

  test('a silent render is not offered', async () => {
    await openExport((engine) => engine.setSource('mic'));
    expect(screen.getByText(/would be silent/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

describe('markers', () => {
  test('As played is the default once there are taps', async () => {
    await openExportWithMarkers();
    expect(screen.getByRole('radio', { name: 'As played' })).toBeChecked();
  });

  test('Current hold can be chosen instead', async () => {
    const { exportOffline } = await openExportWithMarkers();
    await pressControl('radio', 'Current hold');
    await pressControl('button', 'Export');
    expect(exportOffline.mock.calls).toMatchObject([[{ source: 'song', content: 'currentHold' }]]);
  });

  test('a screen reader moves the selected marker', async () => {
    const { engine } = await openExportWithMarkers();
    await pressControl('button', 'Next marker');
    fireAccessibilityAction(screen.getByLabelText('Marker 2 of 2'), 'increment');
    expect(engine.getMarkers()[0].timeSec).toBe(12);
    expect(engine.getMarkers()[1].timeSec).toBeGreaterThan(30);
  });

  test('a button moves the selected marker by a tenth of a second', async () => {
    const { engine } = await openExportWithMarkers();
    await pressControl('button', 'Move marker earlier');
    expect(engine.getMarkers()).toMatchObject([{ timeSec: 11.9 }, { timeSec: 30 }]);
  });

  test('removing the only tap falls back to Current hold', async () => {
    await openExportWithMarkers();
    await pressControl('button', 'Remove marker');
    expect(screen.getByRole('radio', { name: 'Current hold' })).toBeChecked();
  });

  test('removing every marker falls back to Current hold', async () => {
    await openExportWithMarkers();
    await pressControl('button', 'Next marker');
    await pressControl('button', 'Remove marker');
    await pressControl('button', 'Remove marker');
    expect(screen.getByRole('radio', { name: 'Current hold' })).toBeChecked();
  });
});

describe('the job', () => {
  async function startExport() {
    const services = await openExport();
    await pressControl('button', 'Export');
    return services;
  }

  async function startSecondExport() {
    const services = await startExport();
    await advanceExport();
    // The first press opens the screen again.
    await pressControl('button', 'Export');
    await pressControl('button', 'Export');
    return services;
  }

  test('shows its progress', async () => {
    await startExport();
    await advanceExport(0.5);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('opens the share sheet and returns to the Main Panel when it is done', async () => {
    const { engine, sharedUris } = await startExport();
    await advanceExport();
    expect(sharedUris).toHaveLength(1);
    expect(engine.exportedFiles).toContain(sharedUris[0]);
    expect(screen.getByRole('button', { name: 'Freeze' })).toBeOnTheScreen();
  });

  test('can reopen a dismissed share sheet', async () => {
    const { sharedUris } = await startExport();
    await advanceExport();
    await pressControl('button', 'Export');
    await pressControl('button', /^Share /);
    expect(sharedUris).toEqual([sharedUris[0], sharedUris[0]]);
  });

  test('still offers the last export after a later one is cancelled', async () => {
    const { sharedUris } = await startSecondExport();
    await pressControl('button', 'Cancel');
    await advanceExport();
    await pressControl('button', /^Share /);
    expect(sharedUris).toEqual([sharedUris[0], sharedUris[0]]);
  });

  test('still offers the last export after a later one fails', async () => {
    const { engine, sharedUris } = await startSecondExport();
    engine.diskFull = true;
    await advanceExport();
    await pressControl('button', /^Share /);
    expect(sharedUris).toEqual([sharedUris[0], sharedUris[0]]);
  });

  test('leaves no file and shares nothing after Cancel', async () => {
    const { engine, sharedUris } = await startExport();
    await pressControl('button', 'Cancel');
    await advanceExport();
    expect([...engine.exportedFiles, ...sharedUris]).toEqual([]);
    expect(screen.getByText(/Export cancelled/)).toBeOnTheScreen();
  });

  test('reports a full disk', async () => {
    const { engine } = await startExport();
    engine.diskFull = true;
    await advanceExport();
    expect(screen.getByText('Export failed: not enough space.')).toBeOnTheScreen();
  });

  test('reports a failure on the Main Panel if the screen was left', async () => {
    const { engine } = await startExport();
    await pressControl('button', 'Back');
    engine.diskFull = true;
    await advanceExport();
    expect(screen.getByText('Export failed: not enough space.')).toBeOnTheScreen();
  });

  test('names the cause of any other failure', async () => {
    const { exportOffline } = await openExport();
    exportOffline.mockRejectedValue(new Error('the encoder did not load'));
    await pressControl('button', 'Export');
    expect(screen.getByText('Export failed: the encoder did not load.')).toBeOnTheScreen();
  });
});

describe('recordings', () => {
  const recording = { uri: 'stand-in://recordings/Take.wav', name: 'Take.wav', durationSec: 5 };
  const openWithRecording = () => openExport((engine) => (engine.recordings = [recording]));

  test('can be shared again', async () => {
    const { sharedUris } = await openWithRecording();
    await pressControl('button', 'Share Take.wav');
    expect(sharedUris).toEqual([recording.uri]);
  });

  test('are deleted after confirmation', async () => {
    const { engine } = await openWithRecording();
    await pressControl('button', 'Delete Take.wav');
    expect(engine.recordings).toHaveLength(1);
    await pressDialogButton('Delete');
    expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen();
  });
});
