export const EXPORT_STRINGS = {
  contentTitle: 'What will be frozen',
  contentOptions: { asPlayed: 'As played', currentHold: 'Current hold' },
  wetOrigins: {
    markers: 'Your taps are replayed at their markers. Drag one to move it.',
    hold: 'What is held now sounds from start to end.',
    autoFreeze: 'Auto Freeze captures each new note or chord.',
    smear: 'Nothing is frozen. Smear washes the sound from start to end.',
    none: 'Nothing is frozen, so the export will be the dry sound.',
  },
  sourceNotes: {
    song: (name: string): string => `“${name}” plays in full.`,
    demo: 'The demo loop plays throughout.',
    stoppedDemo: 'The demo is stopped, so the hold sounds alone.',
    mic: 'The microphone is left out. To keep what you play, use Record.',
  },
  knobNote: 'The knobs stay as they are now.',
  silenceCauses: {
    noHold: 'Nothing is frozen, so the export would be silent. Go back and tap FREEZE first.',
    mixIsDry: 'Mix is at 0 %, so the export would be silent. Go back and raise Mix.',
    mixIsWet: 'Nothing is frozen and Mix is at 100 %, so the export would be silent.',
  },

  markerActions: {
    freeze: 'Freeze',
    press: 'Press',
    release: 'Release',
    clear: 'Clear',
    undo: 'Undo',
  },
  layerMarker: 'Layer',
  describeMarker: (position: number, count: number): string => `Marker ${position} of ${count}`,
  previousMarker: 'Previous marker',
  nextMarker: 'Next marker',
  moveEarlier: 'Move marker earlier',
  moveLater: 'Move marker later',
  removeMarker: 'Remove marker',

  fileTitle: 'File',
  length: 'Length',
  wholeSong: 'Whole song',
  tail: 'Tail',
  describeRange: (min: number, max: number): string => `${min} to ${max} seconds`,
  rangeError: (min: number, max: number): string => `Enter ${min} to ${max} seconds.`,
  format: 'Format',
  formats: [
    { value: 'wav24', label: 'WAV 24-bit' },
    { value: 'm4a256', label: 'M4A AAC 256k' },
  ],
  describeFile: (duration: string, size: string): string => `${duration} · about ${size}`,
  sampleFormat: '48 kHz stereo',

  export: 'Export',
  progress: 'Exporting',
  failed: (cause: string | null): string =>
    `Export failed: ${cause?.replace(/\.$/, '') ?? 'unknown cause'}.`,
  cancelled: 'Export cancelled. No file was kept.',
  lastExportTitle: 'Last export',
  share: (name: string): string => `Share ${name}`,

  recordingsTitle: 'Recordings',
  loadingRecordings: 'Loading recordings',
  noRecordings: 'No recordings yet. Record, on the main panel, keeps a whole performance.',
  deleteRecording: (name: string): string => `Delete ${name}`,
  delete: 'Delete',
  deleteTitle: 'Delete recording?',
  deleteQuestion: (name: string): string =>
    `“${name}” will be deleted from Nilas. Copies that you shared or saved are kept.`,
} as const;
