/**
 * What TypeScript and cpp/player exchange, as plain numbers that a driver forwards unread.
 * `npm run generate` derives cpp/player/generated/PlayerProtocol.h from this file.
 */

/** Each command's arguments. Switches are 0 or 1, and choices index SOURCES or a list below. */
export const COMMAND_ARGUMENTS = {
  setParameter: ['index', 'value'],
  pressPad: [],
  pressPedal: [],
  releaseFreeze: [],
  clear: [],
  undo: [],
  sendMidi: ['status', 'data1', 'data2'],
  setSource: ['source'],
  setPlaying: ['playing'],
  setMuted: ['muted'],
  setMonitor: ['monitor'],
  setInputChannel: ['channel'],
  setLoop: ['loop'],
  loadSong: ['generation'],
  seekSong: ['generation', 'timeSec'],
  markPassHold: ['passIndex'],
} as const;

type CommandName = keyof typeof COMMAND_ARGUMENTS;
type NumbersFor<Names> = { [Index in keyof Names]: number };
/** A command's name, followed by one number for each of its arguments. */
export type CommandCall = {
  [Name in CommandName]: readonly [Name, ...NumbersFor<(typeof COMMAND_ARGUMENTS)[Name]>];
}[CommandName];
export type Command = readonly [type: number, first: number, second: number, third: number];

export const COMMAND_NAMES = Object.keys(COMMAND_ARGUMENTS) as readonly CommandName[];
export const GESTURE_ACTIONS = ['freeze', 'press', 'release', 'clear', 'undo'] as const;
/** `marked` is the hold that the markers' pass began with. */
export const HOLD_KINDS = ['current', 'marked'] as const;

/** Fields named `...Count` are running totals, except `layerCount`, so polling misses no event. */
export const STATUS_FIELDS = [
  'frozen',
  'clearing',
  'canUndo',
  'layerCount',
  'silentCaptureCount',
  'inputPeak',
  'outputPeak',
  'microphoneAudible',
  'feedbackDucked',
  'songGeneration',
  'songPositionSec',
  'songEndCount',
  'gestureCount',
] as const;

/** The status ends with a ring of GESTURE_LOG_SIZE records of these fields. */
export const GESTURE_FIELDS = ['action', 'timeSec', 'layer', 'passIndex', 'generation'] as const;
export const GESTURE_LOG_SIZE = 16;
export const STATUS_LENGTH = STATUS_FIELDS.length + GESTURE_LOG_SIZE * GESTURE_FIELDS.length;

/** An export plan is these fields, then rows of a time in seconds and a Command, in time order. */
export const EXPORT_HEADER_FIELDS = ['source', 'lengthSec', 'tailSec'] as const;

/** The `setInputChannel` argument that selects every channel. */
export const ALL_INPUT_CHANNELS = -1;

export function encodeCommand(...call: CommandCall): Command {
  const [name, first = 0, second = 0, third = 0] = call;
  return [COMMAND_NAMES.indexOf(name), first, second, third];
}
