export const PHONE_STRINGS = {
  notificationTitle: 'Nilas',
  microphoneInUse: 'Listening to the microphone',
  systemInput: 'Microphone or connected input',
  untitledSong: 'Song',
} as const;
