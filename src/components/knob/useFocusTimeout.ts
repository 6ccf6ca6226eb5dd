import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

const FOCUS_TIMEOUT_MS = 3000;

/**
 * A clicked knob takes the arrow keys, which a page-turner pedal also sends. So focus that came
 * from a pointer ends after a pause. Focus that came from Tab stays.
 */
export function useFocusTimeout(viewRef: RefObject<View | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = viewRef.current as unknown as HTMLElement;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stopTimer(): void {
      clearTimeout(timer);
      timer = undefined;
    }
    function restartTimer(): void {
      stopTimer();
      timer = setTimeout(() => element.blur(), FOCUS_TIMEOUT_MS);
    }
    function extendTimer(): void {
      if (timer !== undefined) restartTimer();
    }

    const listeners = new AbortController();
    element.addEventListener('pointerup', restartTimer, { signal: listeners.signal });
    element.addEventListener('keydown', extendTimer, { signal: listeners.signal });
    element.addEventListener('blur', stopTimer, { signal: listeners.signal });
    return () => {
      listeners.abort();
      stopTimer();
    };
  }, [viewRef]);
}
