import { COMMON_STRINGS } from './common';

export const PHONE_STRINGS = {
  notificationTitle: COMMON_STRINGS.appName,
  microphoneInUse: 'Listening to the microphone',
  systemInput: 'Microphone or connected input',
  untitledSong: 'Song',
} as const;
