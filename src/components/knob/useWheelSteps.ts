import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** A mouse notch exceeds this at once, and a trackpad's small deltas accumulate to it. */
const WHEEL_THRESHOLD = 12;
const STEPS_PER_NOTCH = 2;

/** Steps with the mouse wheel. React's `onWheel` is passive and could not stop the page scrolling. */
export function useWheelSteps(
  viewRef: RefObject<View | null>,
  onStep: (stepCount: number, fine: boolean) => void,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = viewRef.current as unknown as HTMLElement;
    let accumulatedDelta = 0;

    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      // Browsers report a vertical wheel as horizontal while Shift is down.
      accumulatedDelta -= event.deltaY || event.deltaX;
      if (Math.abs(accumulatedDelta) >= WHEEL_THRESHOLD) {
        onStep(Math.sign(accumulatedDelta) * STEPS_PER_NOTCH, event.shiftKey);
        accumulatedDelta = 0;
      }
    }

    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [viewRef, onStep]);
}
