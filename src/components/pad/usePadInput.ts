import { useCallback, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { LONG_PRESS_MS } from '../../constants/engine';
import { useHold, useSound } from '../../store';
import { usePairedCallbacks } from '../hooks/usePairedCallbacks';
import type { KeyboardInputEvent } from '../sliderProps';

/** A press shorter than this is a tap, and does not show the ring. */
export const RING_DELAY_MS = 180;
const ACTIVATION_KEYS = ['Enter', ' '];

interface PadViewProps extends ViewProps {
  readonly ref: RefObject<View | null>;
  readonly onKeyDown: (event: KeyboardInputEvent) => void;
  readonly onKeyUp: (event: KeyboardInputEvent) => void;
  readonly onClick: (event: { readonly detail?: number }) => void;
}

interface PadInput {
  readonly gesture: PanGesture;
  readonly viewProps: PadViewProps;
  /** A press has outlasted RING_DELAY_MS, and clears at LONG_PRESS_MS. */
  readonly longPressing: boolean;
}

function createKeyHandler(onActivationKey: () => void): (event: KeyboardInputEvent) => void {
  return (event) => {
    if (!ACTIVATION_KEYS.includes(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
    onActivationKey();
  };
}

/** Every way to play the pad: touch or mouse with the long press, keys, and a screen reader. */
export function usePadInput(): PadInput {
  const { frozen, pressed, pressFreeze, releaseFreeze, freeze, clear } = useHold((state) => state);
  const latching = useSound(({ params }) => params.mode !== 'smear' && !params.momentary);
  const [longPressing, setLongPressing] = useState(false);
  const viewRef = useRef<View>(null);
  const timeoutIds = useRef<ReturnType<typeof setTimeout>[]>([]);

  // Read at touch-down, so that the press that makes the first capture never clears it.
  const longPressClears = useRef(false);
  useLayoutEffect(() => {
    longPressClears.current = frozen && latching;
  });

  const pressPad = useCallback(() => {
    if (longPressClears.current) {
      timeoutIds.current = [
        setTimeout(() => setLongPressing(true), RING_DELAY_MS),
        setTimeout(() => {
          setLongPressing(false);
          clear();
        }, LONG_PRESS_MS),
      ];
    }
    pressFreeze('pad');
  }, [clear, pressFreeze]);

  const releasePad = useCallback(() => {
    timeoutIds.current.forEach((timeoutId) => clearTimeout(timeoutId));
    setLongPressing(false);
    releaseFreeze();
    // Leaves the space bar to Play and Stop.
    viewRef.current?.blur();
  }, [releaseFreeze]);

  const pointerPress = usePairedCallbacks(pressPad, releasePad);
  const keyPress = usePairedCallbacks(
    useCallback(() => pressFreeze('pedal'), [pressFreeze]),
    releaseFreeze,
  );

  // A pan, because it survives a sliding or second finger and wins against a scroll view.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('pad-press')
        .minDistance(0)
        .onBegin(pointerPress.begin)
        .onFinalize(pointerPress.end),
    [pointerPress],
  );

  /** A screen reader cannot keep the pad pressed, so a non-latching pad toggles instead. */
  function handleScreenReaderActivation(): void {
    if (pressed) keyPress.end();
    else if (latching) freeze();
    else keyPress.begin();
  }

  return {
    gesture,
    longPressing,
    viewProps: {
      ref: viewRef,
      onKeyDown: createKeyHandler(keyPress.begin),
      onKeyUp: createKeyHandler(keyPress.end),
      onBlur: keyPress.end,
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: handleScreenReaderActivation,
      // VoiceOver's double tap does not send the `activate` action.
      onAccessibilityTap: handleScreenReaderActivation,
      // In a browser, a screen reader sends a click with a click count of zero.
      onClick: ({ detail }) => detail === 0 && handleScreenReaderActivation(),
    },
  };
}
