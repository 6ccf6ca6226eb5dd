import { act, screen } from '@testing-library/react-native';

import type { ImportResult } from '../../src/audio/AudioEngine';
import { createStandaloneServices } from '../../test/standIn/createStandInServices';
import { SAMPLE_SONG } from '../../test/standIn/StandInAudioEngine';
import { fireAccessibilityAction, pressControl } from '../../test/ui/events';
import { renderApp } from '../../test/ui/renderApp';

beforeEach(() => jest.useFakeTimers());

async function pickFile(
  result: ImportResult | Promise<ImportResult> = { status: 'ok', song: SAMPLE_SONG },
) {
  const services = await renderApp(createStandaloneServices());
  jest.spyOn(services.engine, 'pickSong').mockImplementation(async () => result);
  await pressControl('radio', 'Song');
  await pressControl('button', 'Choose file…');
  return services;
}

test("shows the file's name, duration and sample rate", async () => {
  await pickFile({
    status: 'ok',
    song: { ...SAMPLE_SONG, durationSec: 59.999, sampleRate: 22_050 },
  });
  for (const text of ['Harbour Lights.wav', '1:00.00', '22.05 kHz']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [{ gapTimesSec: [72.5], isTruncated: false }, /damaged at 1:12\./],
  [{ gapTimesSec: [5, 9, 61], isTruncated: false }, /in 3 places, from 0:05 to 1:01\./],
  [{ gapTimesSec: [], isTruncated: true }, /stops early, at 1:30\./],
  [{ gapTimesSec: [5], isTruncated: true }, /damaged at 0:05.*stops early/],
])('the damage %j is described', async (damage, expected) => {
  await pickFile({ status: 'ok', song: { ...SAMPLE_SONG, durationSec: 90, damage } });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('confirming returns to the Main Panel with Song selected', async () => {
  await pickFile();
  await pressControl('button', 'Use this song');
  expect(screen.getByRole('radio', { name: 'Song' })).toBeChecked();
});

test('going back discards the file', async () => {
  await pickFile();
  await pressControl('button', 'Back');
  expect(screen.getByRole('radio', { name: 'Demo' })).toBeChecked();
  await pressControl('radio', 'Song');
  expect(screen.queryByText('Harbour Lights.wav')).toBeNull();
});

test('Loop reaches the engine', async () => {
  const { engine } = await pickFile();
  await pressControl('switch', 'Loop');
  expect(engine.loop).toBe(false);
});

test('the waveform seeks in the current song', async () => {
  const { engine } = await pickFile();
  await pressControl('button', 'Use this song');
  await pressControl('radio', 'Song');
  fireAccessibilityAction(screen.getByLabelText('Song position'), 'increment');
  expect(engine.getSongPositionSec()).toBeGreaterThan(0);
});

test('the button is busy while a file opens', async () => {
  await pickFile(new Promise(() => undefined));
  expect(screen.getByRole('button', { name: 'Choose file…' })).toBeBusy();
});

test('a dropped file opens the screen', async () => {
  const { fileDrops } = await renderApp(createStandaloneServices());
  await act(async () => fileDrops.emit(SAMPLE_SONG.uri));
  expect(screen.getByText('Harbour Lights.wav')).toBeOnTheScreen();
});

test.each([
  [{ status: 'unreadable' }, "This file can't be opened as audio."],
  [{ status: 'unreadable', cause: 'empty' }, /as audio. It's empty/],
  [{ status: 'unreadable', cause: 'damaged' }, /as audio. It's damaged or incomplete/],
  [{ status: 'unsupported', formatName: 'CAF' }, /can't play CAF files/],
  [{ status: 'tooLong' }, /limit of 4 hours/],
  [{ status: 'missing' }, /can't be found/],
  [{ status: 'noSpace' }, /isn't enough space/],
] as const)('%j shows its message and offers no song', async (result, expected) => {
  await pickFile(result);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use this song' })).toBeNull();
});
