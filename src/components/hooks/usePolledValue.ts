import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { cancelSharedFrame, requestSharedFrame } from './sharedFrame';
import { useIsAppActive } from './useIsAppActive';

/** Every second frame at 60 Hz, which leaves the time in between to gestures. */
const DISPLAY_POLL_INTERVAL_MS = 1000 / 30;
/** After this long without a change, polling slows to IDLE_POLL_INTERVAL_MS. */
const IDLE_TIMEOUT_MS = 250;
const IDLE_POLL_INTERVAL_MS = 100;

/**
 * Polls `readValue` on animation frames and renders the calling component when the result changes
 * (by shallow comparison). Polling stops while the screen is covered or the app is inactive.
 * `readValue` must be memoized; it receives the time since its previous call.
 */
export function usePolledValue<Value>(
  readValue: (elapsedMs: number) => Value,
  intervalMs = DISPLAY_POLL_INTERVAL_MS,
): Value {
  const focused = useIsFocused();
  // In an inactive iOS app, React Native runs each animation frame at once, so this loop would spin.
  const appActive = useIsAppActive();
  // React renders a store's change within the frame, and a change of state in a task after it.
  const [store] = useState(() => createStore(() => readValue(0)));

  useEffect(() => {
    if (!focused || !appActive) return undefined;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let previousValue = readValue(0);
    let pollTimeMs = performance.now();
    let changeTimeMs = pollTimeMs;
    let polledIntervalIndex = -1;

    function requestPoll(): void {
      requestSharedFrame(handleFrame);
    }

    // Intervals count from the clock's origin, so that all displays redraw in the same frame.
    function handleFrame(frameTimeMs: number): void {
      const intervalIndex = Math.floor(frameTimeMs / intervalMs);
      if (intervalIndex === polledIntervalIndex) requestPoll();
      else pollValue();
      polledIntervalIndex = intervalIndex;
    }

    function pollValue(): void {
      const nowMs = performance.now();
      const nextValue = readValue(nowMs - pollTimeMs);
      pollTimeMs = nowMs;
      if (!shallow(nextValue, previousValue)) {
        previousValue = nextValue;
        changeTimeMs = nowMs;
        store.setState(nextValue, true);
      }
      if (nowMs - changeTimeMs < IDLE_TIMEOUT_MS) requestPoll();
      else timeoutId = setTimeout(pollValue, IDLE_POLL_INTERVAL_MS);
    }

    store.setState(previousValue, true);
    requestPoll();
    return () => {
      cancelSharedFrame(handleFrame);
      clearTimeout(timeoutId);
    };
  }, [appActive, focused, intervalMs, readValue, store]);

  return useStore(store);
}
