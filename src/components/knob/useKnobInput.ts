import { useCallback, useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { convertValueToPosition } from '../../constants/parameterCurves';
import { PARAMETER_BY_ID, type NumberParameterId } from '../../constants/parameters';
import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { useSettings, useSound } from '../../store';
import { clamp } from '../../utils/clamp';
import { usePairedCallbacks } from '../hooks/usePairedCallbacks';
import { createSliderProps } from '../sliderProps';
import { formatValue } from './formatValue';
import { getDragDistance, getValueAtPosition, stepValue } from './knobValues';
import { useFocusTimeout } from './useFocusTimeout';
import { useKnobValue } from './useKnobValue';
import { useWheelSteps } from './useWheelSteps';

/** Below a scroll view's threshold, so that a drag on a knob never scrolls. */
const DRAG_THRESHOLD = 2;
const DOUBLE_TAP_MAX_DELAY_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 16;

interface KnobInput {
  readonly gesture: ComposedGesture;
  readonly viewProps: ViewProps & { readonly ref: RefObject<View | null> };
}

/** Every way to turn knob `id`: drag, double tap, wheel, keys, screen reader. */
export function useKnobInput(id: NumberParameterId): KnobInput {
  const parameter = PARAMETER_BY_ID[id];
  const value = useKnobValue(id);
  const setParam = useSound((state) => state.setParam);
  const resetParam = useSound((state) => state.resetParam);
  const beginGesture = useSound((state) => state.beginGesture);
  const endGesture = useSound((state) => state.endGesture);
  const sensitivity = useSettings((state) => state.knobSensitivity);
  const viewRef = useRef<View>(null);

  // Input events can arrive faster than renders, so the handlers keep this current themselves.
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  const changeValue = useCallback(
    (nextValue: number) => {
      if (nextValue === valueRef.current) return;
      valueRef.current = nextValue;
      setParam(id, nextValue);
    },
    [id, setParam],
  );
  const handleStep = useCallback(
    (stepCount: number, fine: boolean) =>
      changeValue(stepValue(parameter, valueRef.current, stepCount, fine)),
    [changeValue, parameter],
  );
  useWheelSteps(viewRef, handleStep);
  useFocusTimeout(viewRef);

  const hostGesture = usePairedCallbacks(
    useCallback(() => beginGesture(id), [beginGesture, id]),
    useCallback(() => endGesture(id), [endGesture, id]),
  );

  const gesture = useMemo(() => {
    let position = 0;
    let touchDownPoint = { x: 0, y: 0 };
    function moveKnob(deltaX: number, deltaY: number): void {
      const travel = ((deltaX - deltaY) * sensitivity) / getDragDistance(parameter);
      position = clamp(position + travel, 0, 1);
      changeValue(getValueAtPosition(parameter, position));
    }
    const drag = Gesture.Pan()
      .runOnJS(true)
      .withTestId(`${id}-drag`)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(({ absoluteX, absoluteY }) => {
        touchDownPoint = { x: absoluteX, y: absoluteY };
        position = convertValueToPosition(parameter, valueRef.current);
        hostGesture.begin();
      })
      .onStart(({ absoluteX, absoluteY }) => {
        // A player may press a pedal while dragging, so a drag does not keep the keys.
        viewRef.current?.blur();
        // A pan's translation omits the move that activates it, which is long in a quick flick.
        moveKnob(absoluteX - touchDownPoint.x, absoluteY - touchDownPoint.y);
      })
      .onChange(({ changeX, changeY }) => moveKnob(changeX, changeY))
      .onFinalize(hostGesture.end);
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .withTestId(`${id}-double-tap`)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(() => resetParam(id));
    // In a browser each gesture measures the view on a move. After `drag`, that would force a layout.
    return Gesture.Simultaneous(doubleTap, drag);
  }, [changeValue, hostGesture, id, parameter, resetParam, sensitivity]);

  const sliderProps = createSliderProps({
    label: parameter.label,
    min: parameter.min,
    max: parameter.max,
    value,
    valueText: formatValue(parameter, value),
    onStep: handleStep,
    onChange: changeValue,
    focusOnClick: true,
    reset: { label: CONTROL_STRINGS.resetKnob, onReset: () => resetParam(id) },
  });
  return { gesture, viewProps: { ...sliderProps, ref: viewRef } };
}
