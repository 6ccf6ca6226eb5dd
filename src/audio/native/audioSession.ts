import { Platform } from 'react-native';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

import { PHONE_STRINGS } from '../../constants/strings/phone';
import type { InputDevice, InterruptionReason } from '../AudioEngine';
import NativeNilasPlatform from './specs/NativeNilasPlatform';

export type SessionKind = 'playback' | 'microphone';

/**
 * Neither kind allows Bluetooth's hands-free profile, which is mono at telephone quality: with
 * Bluetooth headphones, Mic uses the phone's microphone. The default mode has no voice processing.
 */
const SESSION_OPTIONS: Readonly<Record<SessionKind, SessionOptions>> = {
  playback: { iosCategory: 'playback', iosMode: 'default' },
  microphone: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  },
};

/** The graph delivers at most two input channels. These AVAudioSession port types can have both. */
const STEREO_PORT_TYPES = ['USBAudio', 'LineIn', 'Thunderbolt'];

/** The library cannot choose an input on Android, where the system prefers what is plugged in. */
const ANDROID_INPUT: InputDevice = {
  id: 'system',
  name: PHONE_STRINGS.systemInput,
  channelCount: 2,
};

/** Rejects on iOS while a call has the audio hardware. */
export async function activateSession(kind: SessionKind): Promise<void> {
  AudioManager.setAudioSessionOptions(SESSION_OPTIONS[kind]);
  await AudioManager.setAudioSessionActivity(true);
  // On Android this requests the audio focus.
  AudioManager.observeAudioInterruptions(true);
}

/** Lets other apps play again. */
export async function deactivateSession(): Promise<void> {
  AudioManager.observeAudioInterruptions(false);
  // iOS rejects this if it has already taken the session away, which has the same result.
  await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
}

export async function requestMicrophonePermission(): Promise<boolean> {
  // Android can ask only from a visible activity, and Play may come from the lock screen.
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') return true;
  return (await AudioManager.requestRecordingPermissions()) === 'Granted';
}

export async function listInputDevices(): Promise<InputDevice[]> {
  if (Platform.OS === 'android') return [ANDROID_INPUT];
  const { availableInputs } = await AudioManager.getDevicesInfo();
  return availableInputs.map(({ id, name, category }) => ({
    id,
    name,
    channelCount: STEREO_PORT_TYPES.includes(category) ? 2 : 1,
  }));
}

/** Needs an active microphone session. Rejects if the device is not connected. */
export async function selectInputDevice(deviceId: string | null): Promise<void> {
  if (deviceId === null) await NativeNilasPlatform.clearPreferredInput();
  else await AudioManager.setInputDevice(deviceId);
}

/** Nothing resumes by itself when an interruption ends: a drone that returns unasked is startling. */
export function subscribeToInterruptions(listener: (reason: InterruptionReason) => void): void {
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') listener('system');
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') listener('outputLost');
  });
  NativeNilasPlatform.onAudioBecomingNoisy(() => listener('outputLost'));
}
