import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { PlaybackNotificationManager, RecordingNotificationManager } from 'react-native-audio-api';

import { PHONE_STRINGS } from '../../constants/strings/phone';
import { ObservableState } from '../../utils/ObservableState';
import type { AudioEngine } from '../AudioEngine';
import type { AudioGraph } from './AudioGraph';
import NativeNilasPlatform from './specs/NativeNilasPlatform';

interface Notifications {
  readonly playback: 'hidden' | 'playing' | 'paused';
  readonly microphone: boolean;
}

/** Android starts with every control disabled, and iOS with every control enabled. */
const CONTROLS = [
  ['play', true],
  ['pause', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
] as const;

async function showPlaybackNotification(state: Notifications['playback']): Promise<void> {
  if (state === 'hidden') return PlaybackNotificationManager.hide();
  await PlaybackNotificationManager.show({ title: PHONE_STRINGS.notificationTitle, state });
  for (const [control, enabled] of CONTROLS) {
    await PlaybackNotificationManager.enableControl(control, enabled);
  }
}

/** Android silences a microphone in the background unless this notification is showing. */
async function showMicrophoneNotification(visible: boolean): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (!visible) return RecordingNotificationManager.hide();
  await RecordingNotificationManager.show({
    title: PHONE_STRINGS.notificationTitle,
    contentText: PHONE_STRINGS.microphoneInUse,
    paused: false,
  });
}

/**
 * Shows Pause on the lock screen while the output is open, and Play during an interruption. On
 * Android a notification also runs the foreground service, which keeps the sound going in the
 * background and the hold in memory during a call.
 */
export function connectLockScreenControls(
  engine: Pick<AudioEngine, 'play' | 'getPlaybackState' | 'onPlaybackChanged'>,
  graph: Pick<AudioGraph, 'isOpen' | 'onOpenChanged'>,
  pause: () => void,
): void {
  const notifications = new ObservableState<Notifications>({
    playback: 'hidden',
    microphone: false,
  });
  const enqueue = pLimit(1);
  notifications.onChanged(({ playback, microphone }) => {
    enqueue(async () => {
      await showPlaybackNotification(playback);
      await showMicrophoneNotification(microphone);
    }).catch((error: unknown) => console.warn('Cannot update the notifications:', error));
  });

  let isDismissed = false;
  const updateNotifications = (): void => {
    const { source, playing, interrupted } = engine.getPlaybackState();
    if (!interrupted) isDismissed = false;
    const pausedState = isDismissed ? 'hidden' : 'paused';
    const audibleState = playing || graph.isOpen() ? 'playing' : 'hidden';
    notifications.update({
      playback: interrupted ? pausedState : audibleState,
      microphone: playing && source === 'mic',
    });
  };
  engine.onPlaybackChanged(updateNotifications);
  graph.onOpenChanged(updateNotifications);

  PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () => engine.play());
  PlaybackNotificationManager.addEventListener('playbackNotificationPause', pause);
  RecordingNotificationManager.addEventListener('recordingNotificationPause', pause);

  const dismissNotification = (): void => {
    isDismissed = true;
    updateNotifications();
  };
  PlaybackNotificationManager.addEventListener(
    'playbackNotificationDismissed',
    dismissNotification,
  );
  NativeNilasPlatform.onAppClosed(() => {
    pause();
    dismissNotification();
  });
}
