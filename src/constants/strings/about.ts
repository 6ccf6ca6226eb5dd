import { formatController, formatCount } from './formatting';

const KEY_LABELS: Record<string, string | undefined> = {
  ' ': 'Space',
  ArrowLeft: '←',
  ArrowUp: '↑',
  ArrowRight: '→',
  ArrowDown: '↓',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
};

export const ABOUT_STRINGS = {
  tagline: 'One tap turns a chord, a voice or a mix into an endless drone.',
  version: 'Version',
  latency: 'Latency',
  describeLatency: (sampleCount: number): string => `${sampleCount} samples`,
  describeRate: (sampleRate: string): string => `At ${sampleRate}`,

  knobSensitivity: 'Knob sensitivity',
  knobSensitivityDescription: 'How far a knob turns as you drag it.',

  keysTitle: 'Keys and pedals',
  keysDescription:
    'A page-turner pedal sends arrow or page keys: forward freezes, and back clears. Those keys and Space work on the main panel.',
  getKeyLabel: (key: string): string => KEY_LABELS[key] ?? key.toUpperCase(),

  midiTitle: 'MIDI controllers',
  describeController: formatController,
  forgetController: (label: string): string => `Forget the controller of ${label}`,

  privacyTitle: 'Privacy',
  privacyNote:
    'No data leaves this device. Nilas has no account, collects nothing and never uses the network.',

  resetTitle: 'Factory reset',
  resetDescription: (count: number): string =>
    count === 0
      ? 'You have no saved presets to delete.'
      : `Deletes your ${formatCount(count, 'saved preset')}. The factory presets stay.`,
  reset: 'Reset presets…',
  resetQuestionTitle: 'Delete all saved presets?',
  resetQuestion: (count: number): string =>
    `${formatCount(count, 'preset')} will be deleted. This can't be undone. To keep a copy, export them from Presets first.`,
  resetConfirm: 'Delete all',

  noticesTitle: 'Third-party notices',
  noticesDescription: 'Nilas is built with open-source software, under these licences.',
} as const;
