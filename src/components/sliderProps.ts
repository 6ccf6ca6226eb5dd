import { Platform, type ViewProps } from 'react-native';

/** The part of a browser's keyboard event that react-native-web hands to `onKeyDown` and `onKeyUp`. */
export interface KeyboardInputEvent {
  readonly key: string;
  readonly shiftKey: boolean;
  preventDefault(): void;
  stopPropagation(): void;
}

interface SliderOptions {
  readonly label: string;
  readonly min: number;
  readonly max: number;
  readonly value: number;
  readonly valueText: string;
  /** `stepCount` is signed. `fine` is true while Shift is down. */
  readonly onStep: (stepCount: number, fine: boolean) => void;
  readonly onChange: (value: number) => void;
  /** Off by default: a focused slider takes the arrow keys from a page-turner pedal. */
  readonly focusOnClick?: boolean;
  readonly reset?: { readonly label: string; readonly onReset: () => void };
}

type SliderProps = ViewProps & { readonly onKeyDown: (event: KeyboardInputEvent) => void };

const PAGE_STEP_COUNT = 10;
/** A screen reader's swipe does not auto-repeat as a key does. */
const SWIPE_STEP_COUNT = 2;

/** The role, keys and screen-reader actions that make a view a slider. */
export function createSliderProps(options: SliderOptions): SliderProps {
  const { label, min, max, value, valueText, onStep, onChange, reset } = options;

  /** `name` is a `KeyboardEvent.key` or an accessibility action. Returns whether it was handled. */
  function runCommand(name: string, fine: boolean): boolean {
    const commands: Record<string, (() => void) | undefined> = {
      increment: () => onStep(SWIPE_STEP_COUNT, fine),
      decrement: () => onStep(-SWIPE_STEP_COUNT, fine),
      reset: reset?.onReset,
      ArrowUp: () => onStep(1, fine),
      ArrowRight: () => onStep(1, fine),
      ArrowDown: () => onStep(-1, fine),
      ArrowLeft: () => onStep(-1, fine),
      PageUp: () => onStep(PAGE_STEP_COUNT, fine),
      PageDown: () => onStep(-PAGE_STEP_COUNT, fine),
      Home: () => onChange(min),
      End: () => onChange(max),
      Delete: reset?.onReset,
      Backspace: reset?.onReset,
    };
    const command = commands[name];
    command?.();
    return command !== undefined;
  }

  return {
    accessible: true,
    tabIndex: 0,
    // iOS ignores `role: 'slider'`. Browsers map this role to it.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // ARIA requires the range. iOS and Android accept only integers in it, and speak the text.
    ...(Platform.OS === 'web' && {
      'aria-valuemin': min,
      'aria-valuemax': max,
      'aria-valuenow': value,
    }),
    'aria-valuetext': valueText,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      ...(reset ? [{ name: 'reset', label: reset.label }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) => runCommand(nativeEvent.actionName, false),
    onPointerDown: (event) => {
      const takesFocus = options.focusOnClick && event.nativeEvent.pointerType === 'mouse';
      if (!takesFocus) event.preventDefault();
    },
    onKeyDown: (event) => {
      if (runCommand(event.key, event.shiftKey)) {
        event.preventDefault();
        event.stopPropagation();
      }
    },
  };
}
