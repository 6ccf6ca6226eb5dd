import { act, screen } from '@testing-library/react-native';

import { INFO_NOTICE_TIMEOUT_MS } from '../../../src/components/NoticeOverlay';
import { createStandaloneServices } from '../../../test/standIn/createStandInServices';
import { SAMPLE_SONG } from '../../../test/standIn/StandInAudioEngine';
import { advanceTimers, fireLayout, pressControl } from '../../../test/ui/events';
import { fireGesture } from '../../../test/ui/gestures';
import { getPad } from '../../../test/ui/mainPanel';
import { renderApp } from '../../../test/ui/renderApp';

jest.useFakeTimers();

async function selectMicrophone() {
  await pressControl('radio', 'Mic');
  await pressControl('button', 'Continue');
}

describe('transport', () => {
  test('the input meter follows the source, and falls after Stop', async () => {
    await renderApp(createStandaloneServices());
    await pressControl('button', 'Play');
    advanceTimers(200);
    expect(screen.getByLabelText('Input level')).toHaveAccessibilityValue({ now: -12 });
    await pressControl('button', 'Stop');
    advanceTimers(2000);
    expect(screen.getByLabelText('Input level')).toHaveAccessibilityValue({ now: -60 });
  });

  test('an input at −12 dBFS fills 80 % of its meter', async () => {
    await renderApp(createStandaloneServices());
    await pressControl('button', 'Play');
    advanceTimers(200);
    expect(screen.getByTestId('input-meter-fill')).toHaveProp('d', 'M0 0h80.0V100H0Z');
  });

  test('after an interruption, the pad points to Play', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    await pressControl('button', 'Play');
    await act(async () => engine.interrupt());
    expect(getPad()).toHaveTextContent(/Press Play to bring the sound back/);
  });

  test('Record shows its elapsed time', async () => {
    await renderApp(createStandaloneServices());
    await pressControl('button', 'Record');
    advanceTimers(65_500);
    expect(screen.getByRole('timer')).toHaveTextContent('1:05');
  });
});

describe('notices', () => {
  test('an information notice dismisses itself', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    await act(async () => engine.interrupt());
    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
    advanceTimers(INFO_NOTICE_TIMEOUT_MS);
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('an error stays until it is dismissed', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    act(() => engine.errors.emit({ code: 'engineFailed', detail: 'device busy' }));
    advanceTimers(2 * INFO_NOTICE_TIMEOUT_MS);
    expect(screen.getByText(/device busy/)).toBeOnTheScreen();
    await pressControl('button', 'Dismiss');
    expect(screen.queryByText(/device busy/)).toBeNull();
  });
});

describe('microphone', () => {
  async function renderDeniedMicrophone(openSettings?: () => void) {
    const { engine } = await renderApp({ ...createStandaloneServices(), openSettings });
    engine.microphoneResult = 'denied';
    await selectMicrophone();
    return engine;
  }

  test('declining the prompt does not ask the system for access', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    const setSource = jest.spyOn(engine, 'setSource');
    await pressControl('radio', 'Mic');
    await pressControl('button', 'Not now');
    expect(setSource).not.toHaveBeenCalled();
  });

  test('a refusal shows the banner and selects Demo', async () => {
    await renderDeniedMicrophone();
    expect(screen.getByText('Microphone access is off. Enable it in Settings.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Demo' })).toBeChecked();
  });

  test("on a phone, the banner's button opens Settings", async () => {
    const openSettings = jest.fn();
    await renderDeniedMicrophone(openSettings);
    await pressControl('button', 'Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("in a browser, the banner's button shows the steps and offers a retry", async () => {
    const engine = await renderDeniedMicrophone();
    await pressControl('button', 'Show me how');
    expect(screen.getByText('Set Microphone to Allow.')).toBeOnTheScreen();
    engine.microphoneResult = 'ok';
    await pressControl('button', 'Try again');
    expect(screen.getByRole('radio', { name: 'Mic' })).toBeChecked();
  });

  test('Monitor is off until the player turns it on', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    await selectMicrophone();
    expect(engine.monitor).toBe(false);
    await pressControl('switch', 'Monitor');
    expect(engine.monitor).toBe(true);
  });

  test('the input dialog selects a device and one of its channels', async () => {
    const { engine } = await renderApp(createStandaloneServices());
    await selectMicrophone();
    await pressControl('button', 'Input');
    await pressControl('radio', 'USB audio interface');
    await pressControl('radio', 'Channel 2');
    expect(engine.input).toEqual({ deviceId: 'usb', channel: 1 });
  });

  test('a ducked microphone is explained', async () => {
    const services = createStandaloneServices();
    const playbackState = { ...services.engine.getPlaybackState(), feedbackDucked: true };
    jest.spyOn(services.engine, 'getPlaybackState').mockReturnValue(playbackState);
    await renderApp(services);
    expect(screen.getByText(/turned down to stop feedback/)).toBeOnTheScreen();
  });
});

describe('song', () => {
  async function renderWithSong() {
    const services = createStandaloneServices();
    const settings = { lastSource: 'song', lastSongUri: SAMPLE_SONG.uri };
    await services.storage.update('settings/v1', () => JSON.stringify(settings));
    await renderApp(services);
    await fireLayout(await screen.findByRole('adjustable', { name: 'Song position' }), 200, 44);
    return services.engine;
  }

  test('Song opens Import while there is no song', async () => {
    await renderApp(createStandaloneServices());
    await pressControl('radio', 'Song');
    expect(screen.getByRole('button', { name: /^Choose/ })).toBeOnTheScreen();
  });

  test('Song returns to the imported song without opening Import', async () => {
    await renderWithSong();
    await pressControl('radio', 'Demo');
    await pressControl('radio', 'Song');
    expect(screen.getByRole('radio', { name: 'Song' })).toBeChecked();
  });

  test('a second tap on Song opens Import', async () => {
    await renderWithSong();
    await pressControl('radio', 'Song');
    expect(screen.getByRole('button', { name: /^Choose/ })).toBeOnTheScreen();
  });

  test('a dropped file opens Import', async () => {
    const { fileDrops } = await renderApp(createStandaloneServices());
    await act(async () => fileDrops.emit(SAMPLE_SONG.uri));
    expect(screen.getByRole('button', { name: 'Use this song' })).toBeOnTheScreen();
  });

  test('a tap on the waveform seeks', async () => {
    await renderWithSong();
    fireGesture('waveform-tap', { x: 50 });
    advanceTimers(200);
    expect(screen.getByText('0:26 / 1:44')).toBeOnTheScreen();
  });

  test('a freeze leaves a marker on the waveform', async () => {
    await renderWithSong();
    await pressControl('button', 'Play');
    fireGesture('pad-press');
    expect(screen.getAllByTestId('waveform-marker')).toHaveLength(1);
  });
});
