import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { PlaybackNotificationManager, RecordingNotificationManager } from 'react-native-audio-api';

import { connectLockScreenControls } from '../../../src/audio/native/lockScreenControls';
import { ObservableState } from '../../../src/utils/ObservableState';

jest.mock('react-native', () => ({
  Platform: {},
  TurboModuleRegistry: { getEnforcing: () => ({ onAppClosed: jest.fn() }) },
}));
jest.mock('react-native-audio-api', () => ({
  PlaybackNotificationManager: {},
  RecordingNotificationManager: {},
}));

function mockNotificationManager(manager: object) {
  return Object.assign(manager, {
    shown: null,
    listeners: {},
    enableControl: jest.fn(),
    show(options: object) {
      this.shown = options;
    },
    hide() {
      this.shown = null;
    },
    addEventListener(name: string, listener: () => void) {
      this.listeners[name] = listener;
    },
  });
}

function createSubject(os = 'android') {
  Platform.OS = os;
  const playback = mockNotificationManager(PlaybackNotificationManager);
  const microphone = mockNotificationManager(RecordingNotificationManager);
  const state = new ObservableState({
    source: 'demo',
    playing: false,
    interrupted: false,
    isOpen: false,
  });
  connectLockScreenControls(
    { play: jest.fn(), getPlaybackState: () => state.get(), onPlaybackChanged: state.onChanged },
    { isOpen: () => state.get().isOpen, onOpenChanged: state.onChanged },
    jest.fn(),
  );

  async function updateState(changes: object) {
    state.update(changes);
    await setImmediate();
  }
  return { playback, microphone, updateState };
}

test('a hold that sounds after Stop shows as playing', async () => {
  const { playback, updateState } = createSubject();

  await updateState({ playing: false, isOpen: true });

  expect(playback.shown).toMatchObject({ state: 'playing' });
});

test('only Play and Pause are enabled', async () => {
  const { playback, updateState } = createSubject();

  await updateState({ playing: true });

  const enabledCalls = playback.enableControl.mock.calls.filter(([, enabled]) => enabled);
  expect(enabledCalls.map(([control]) => control)).toEqual(['play', 'pause']);
});

test('the notification is hidden when the output closes', async () => {
  const { playback, updateState } = createSubject();
  await updateState({ isOpen: true });

  await updateState({ isOpen: false });

  expect(playback.shown).toBeNull();
});

test('an interruption shows as paused', async () => {
  const { playback, updateState } = createSubject();

  await updateState({ interrupted: true });

  expect(playback.shown).toMatchObject({ state: 'paused' });
});

test('dismissing the paused notification hides it', async () => {
  const { playback, updateState } = createSubject();
  await updateState({ interrupted: true });

  playback.listeners.playbackNotificationDismissed();
  await setImmediate();

  expect(playback.shown).toBeNull();
});

test.each([
  ['android', true, true],
  ['android', false, false],
  ['ios', true, false],
])('on %s, Mic with playing %s shows its notification: %s', async (os, playing, expected) => {
  const { microphone, updateState } = createSubject(os);

  await updateState({ source: 'mic', playing, isOpen: true });

  expect(microphone.shown !== null).toBe(expected);
});
