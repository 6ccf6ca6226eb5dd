const CHANNEL_LAYOUT_NAMES: Record<number, string | undefined> = { 1: 'Mono', 2: 'Stereo' };

export const IMPORT_STRINGS = {
  emptyTitle: 'Freeze a song of your own',
  formats: 'WAV, AIFF, FLAC, MP3, M4A, Ogg, Opus or CAF. The file stays on this device.',
  dropHint: 'Or drop a file anywhere in this window.',
  choose: 'Choose file…',
  chooseAnother: 'Choose another file…',
  confirm: 'Use this song',
  duration: 'Duration',
  sampleRate: 'Sample rate',
  channels: 'Channels',
  describeChannels: (count: number): string => CHANNEL_LAYOUT_NAMES[count] ?? `${count} to stereo`,
  loop: 'Loop',
  loopDescription: 'Start again when the song ends.',
} as const;
