import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

/** After this long without a change, polling drops from every frame to IDLE_POLL_INTERVAL_MS. */
const IDLE_TIMEOUT_MS = 250;
const IDLE_POLL_INTERVAL_MS = 100;

/**
 * Polls `readValue` on animation frames and renders the calling component when the result changes
 * (by shallow comparison). Polling stops while the screen is covered. `readValue` must be memoized;
 * it receives the time since its previous call.
 */
export function usePolledValue<Value>(readValue: (elapsedMs: number) => Value): Value {
  const focused = useIsFocused();
  const [value, setValue] = useState(() => readValue(0));

  useEffect(() => {
    if (!focused) return undefined;
    let frameId: number;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let previousValue = readValue(0);
    let pollTimeMs = performance.now();
    let changeTimeMs = pollTimeMs;

    function requestPoll(): void {
      frameId = requestAnimationFrame(pollValue);
    }

    function pollValue(): void {
      const nowMs = performance.now();
      const nextValue = readValue(nowMs - pollTimeMs);
      pollTimeMs = nowMs;
      if (!shallow(nextValue, previousValue)) {
        previousValue = nextValue;
        changeTimeMs = nowMs;
        setValue(nextValue);
      }
      if (nowMs - changeTimeMs < IDLE_TIMEOUT_MS) requestPoll();
      else timeoutId = setTimeout(requestPoll, IDLE_POLL_INTERVAL_MS);
    }

    setValue(previousValue);
    requestPoll();
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeoutId);
    };
  }, [focused, readValue]);

  return value;
}
