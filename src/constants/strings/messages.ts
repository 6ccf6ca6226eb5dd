/** Notices and errors that the store reports to the user. */
import { formatController, formatCount } from './formatting';

export const STORAGE_MESSAGES = {
  presetsReadFailed: "Your saved presets couldn't be read. They haven't been changed.",
  presetsWriteFailed: "Couldn't save your presets. Storage may be full or read-only.",
  settingsReadFailed: "Your settings couldn't be read. Nilas is using its defaults.",
  settingsWriteFailed: "Couldn't save your settings. Storage may be full or read-only.",
  retry: 'Retry',
} as const;

export const PRESET_NAME_MESSAGES = {
  empty: 'Enter a name.',
  tooLong: (maxLength: number): string => `Use ${maxLength} characters or fewer.`,
  factory: 'A factory preset has this name. Choose another.',
} as const;

type ImportCounts = Record<'importedCount' | 'renamedCount' | 'skippedCount', number>;

export const PRESET_FILE_MESSAGES = {
  tooLarge: (megabytes: number): string =>
    `This file is over ${megabytes} MB, too large to be a preset file.`,
  tooMany: (maxCount: number): string =>
    `This file would take you over the limit of ${maxCount} presets. Nothing was imported.`,
  empty: 'This file is empty.',
  notJson: "This isn't a preset file, or it's damaged: it isn't valid UTF-8 JSON.",
  wrongFormat: "This isn't a Nilas preset file.",
  noVersion: 'This preset file has no version number.',
  newerVersion: 'A newer version of Nilas made this file. Update Nilas to open it.',
  noPresets: 'This file has no presets in it.',
  invalidPreset: (position: number, field: string): string =>
    `Preset ${position} in this file has no valid ${field === '' ? 'content' : `"${field}"`}. Nothing was imported.`,
  openFailed: (cause: string): string => `The file couldn't be opened: ${cause}`,
  saveFailed: (cause: string): string => `The file couldn't be saved: ${cause}`,
  imported: ({ importedCount, renamedCount, skippedCount }: ImportCounts): string =>
    `Imported ${formatCount(importedCount, 'preset')}.` +
    (renamedCount > 0 ? ` ${renamedCount} got a number, as the name was taken.` : '') +
    (skippedCount > 0 ? ` Skipped ${skippedCount} that you already have.` : ''),
} as const;

const UNREADABLE_FILE = "This file can't be opened as audio.";

export const IMPORT_MESSAGES = {
  unreadable: UNREADABLE_FILE,
  empty: `${UNREADABLE_FILE} It's empty.`,
  damaged: `${UNREADABLE_FILE} It's damaged or incomplete. Try another copy.`,
  unsupported: (formatName: string): string =>
    `Nilas can't play ${formatName} files on this device. Convert it to WAV or FLAC.`,
  tooLong: (maxHours: number): string => `This file is longer than the limit of ${maxHours} hours.`,
  missing: "This file can't be found. It may have been moved or deleted.",
  noSpace: "There isn't enough space to import this file.",
  failed: (cause: string): string => `The file couldn't be imported: ${cause}`,
} as const;

export const DAMAGE_MESSAGES = {
  gaps: (times: readonly string[]): string =>
    times.length === 1
      ? `This song is damaged at ${times[0]}. That part is missing when you play or export it.`
      : `This song is damaged in ${times.length} places, from ${times[0]} to ${times[times.length - 1]}. Those parts are missing when you play or export it.`,
  truncated: (endTime: string): string =>
    `This file is incomplete, so the song stops early, at ${endTime}.`,
} as const;

export const SOURCE_MESSAGES = {
  noInput: 'No microphone was found. Switched to Demo.',
  missing: "Your last song can't be found. Switched to Demo.",
  unreadable: "Your song can't be opened any more. Switched to Demo.",
} as const;

export const INTERRUPTION_MESSAGES = {
  system: 'Audio was interrupted. Press Play to continue.',
  outputLost: 'The audio output was disconnected. Press Play to continue.',
  inputLost: 'The microphone was disconnected. Press Play to continue.',
} as const;

export const ENGINE_ERROR_MESSAGES = {
  engineFailed: (cause: string): string => `The audio engine failed: ${cause}`,
  songUnreadable: (): string => "The rest of this song can't be read. The file may be damaged.",
  songNotStored: (): string =>
    "Couldn't save a copy of this song. Storage may be full. It plays until you close Nilas.",
  recordingWriteFailed: (): string => 'Recording stopped: not enough space. It was kept this far.',
} as const;

export const RECORDING_MESSAGES = {
  saved: 'Recording saved. Find it again under Export.',
  recovered: 'Nilas closed while recording. The recording was kept.',
  interrupted: 'An interruption ended the recording. It was kept this far.',
  failed: (cause: string): string => `Recording failed: ${cause}`,
  listFailed: (cause: string): string => `Your recordings couldn't be listed: ${cause}`,
  deleteFailed: (cause: string): string => `The recording couldn't be deleted: ${cause}`,
} as const;

export const SHARE_MESSAGES = {
  share: 'Share',
  exportFinished: 'Export finished. Find it again under Export.',
  failed: (cause: string): string => `The file couldn't be shared: ${cause}`,
} as const;

export const MIDI_MESSAGES = {
  denied: "MIDI access is off. Allow it in your browser's site settings.",
  learned: (label: string, controller: number): string =>
    `${label} now follows ${formatController(controller)}.`,
} as const;
