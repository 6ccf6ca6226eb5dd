export type KeyAction =
  'freeze' | 'clear' | 'undo' | 'play' | 'record' | 'nextPreset' | 'previousPreset';

export interface KeyBinding {
  readonly action: KeyAction;
  readonly label: string;
  /** `KeyboardEvent.key` values that act on every screen. */
  readonly keys: readonly string[];
  /** Values that act only on the Main Panel, because they scroll the other screens. */
  readonly panelKeys: readonly string[];
}

/** A page-turner pedal sends arrow or page keys: forward freezes, and back clears. */
// prettier-ignore
export const KEY_BINDINGS: readonly KeyBinding[] = [
  { action: 'freeze', label: 'Freeze', keys: ['f'], panelKeys: ['ArrowRight', 'ArrowDown', 'PageDown'] },
  { action: 'clear', label: 'Clear', keys: ['c'], panelKeys: ['ArrowLeft', 'ArrowUp', 'PageUp'] },
  { action: 'undo', label: 'Undo', keys: ['z'], panelKeys: [] },
  { action: 'play', label: 'Play or Stop', keys: ['p'], panelKeys: [' '] },
  { action: 'record', label: 'Record', keys: ['r'], panelKeys: [] },
  { action: 'nextPreset', label: 'Next preset', keys: ['n', ']'], panelKeys: [] },
  { action: 'previousPreset', label: 'Previous preset', keys: ['b', '['], panelKeys: [] },
];
