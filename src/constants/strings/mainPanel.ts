import { formatController, formatCount } from './formatting';

export const HEADER_STRINGS = {
  previousPreset: 'Previous preset',
  nextPreset: 'Next preset',
  describePreset: (name: string, modified: boolean): string =>
    `Preset: ${name}${modified ? ', modified' : ''}`,
  presetHint: 'Opens the preset browser',
  about: 'About',
  record: 'Record',
  stopRecording: 'Stop recording',
} as const;

export const PAD_STRINGS = {
  freeze: 'Freeze',
  interrupted: { status: 'Paused', hint: 'Press Play to bring the sound back' },
  silentTap: { status: 'Only silence to freeze', hint: 'Make a sound, then tap again' },
  stoppedTap: { status: 'Only silence to freeze', hint: 'Press Play first, then tap again' },
  nothingPlaying: { status: 'Nothing playing', hint: 'Press Play, then tap here' },
  ready: { status: 'Ready', hint: 'Tap to hold what you hear' },
  autoFreeze: { status: 'Listening', hint: 'Each new note freezes by itself' },
  holding: { status: 'Holding', hint: 'Tap to freeze again, long-press to clear' },
  longPress: { status: 'Keep pressing to clear', hint: 'Or let go to freeze again' },
  clearing: { status: 'Clearing', hint: 'Undo brings it back' },
  momentaryReady: { status: 'Momentary', hint: 'Sounds for as long as you press' },
  momentaryPressed: { status: 'Holding', hint: 'Let go to release' },
  smearNothingPlaying: { status: 'Nothing playing', hint: 'Press Play. Smear needs no tap' },
  smearReady: { status: 'Smearing', hint: 'Press to hold the wash still' },
  smearPressed: { status: 'Holding the wash', hint: 'Let go and it moves again' },
  describeLayers: (layerCount: number): string => `Holding ${formatCount(layerCount, 'layer')}`,
  addLayerHint: 'Tap to add a layer, long-press to clear',
  replaceLayerHint: 'The next tap replaces the oldest',
} as const;

export const SPECTRUM_STRINGS = {
  label: 'Spectrum of the live input and the held sound',
  live: 'Live',
  held: 'Held',
  welcome: 'Turn any sound into an endless drone',
} as const;

export const CONTROL_STRINGS = {
  groupTitles: { sculpt: 'Sculpt', tone: 'Tone', space: 'Space', play: 'Play', mix: 'Mix' },
  groupTabs: 'Knob groups',
  describeLayerCount: (layerCount: number, maxLayerCount: number): string =>
    `${layerCount} of ${maxLayerCount} layers held`,
  resetKnob: 'Reset to default',
  midi: 'MIDI',
  learn: 'Learn',
  describeController: (controller: number | undefined): string =>
    controller === undefined ? 'No CC' : formatController(controller),
  selectLearnTarget: 'Touch the knob that you want to control.',
  moveController: (knobLabel: string): string => `Move a MIDI controller for ${knobLabel}.`,
  unassign: 'Unassign',
  holdNotSaved: 'The held sound is not saved with your project. Automate Freeze to bring it back.',
} as const;

export const SOURCE_STRINGS = {
  source: 'Source',
  demo: 'Demo',
  mic: 'Mic',
  song: 'Song',
  demoDescription: 'A built-in chord loop. Choose Mic or Song to freeze your own sound.',
  play: 'Play',
  stop: 'Stop',
  export: 'Export',
  meters: {
    input: { label: 'In', name: 'Input level' },
    output: { label: 'Out', name: 'Output level' },
  },
} as const;

export const MICROPHONE_STRINGS = {
  promptTitle: 'Use the microphone?',
  promptMessage:
    'Nilas listens only while Mic is the source, and the sound never leaves this device. ' +
    'Headphones give the cleanest result.',
  promptConfirm: 'Continue',
  promptDismiss: 'Not now',
  denied: 'Microphone access is off. Enable it in Settings.',
  openSettings: 'Open Settings',
  showHow: 'Show me how',
  helpTitle: 'Turn the microphone on',
  helpSteps: [
    'Open the site settings: select the icon to the left of the address, or the menu in the title bar of the installed app.',
    'Set Microphone to Allow.',
    "If it stays off, allow your browser to use the microphone in your system's privacy settings.",
  ],
  tryAgain: 'Try again',
  feedback: 'The microphone was turned down to stop feedback. Use headphones or lower the volume.',
  monitor: 'Monitor',
  monitorHint: 'Plays the unprocessed microphone. Use headphones.',
  input: 'Input',
  device: 'Device',
  defaultDevice: 'Default input',
  channel: 'Channel',
  allChannels: 'All channels',
  describeChannel: (channelIndex: number): string => `Channel ${channelIndex + 1}`,
} as const;
