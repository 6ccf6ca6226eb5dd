import { useEffect, useMemo } from 'react';

interface PairedCallbacks {
  readonly begin: () => void;
  readonly end: () => void;
}

/**
 * Guarantees exactly one `onEnd` for each `onBegin`, also when the component unmounts in between,
 * as it does on rotation. Both callbacks must be memoized.
 */
export function usePairedCallbacks(onBegin: () => void, onEnd: () => void): PairedCallbacks {
  const callbacks = useMemo(() => {
    let active = false;
    return {
      begin() {
        if (active) return;
        active = true;
        onBegin();
      },
      end() {
        if (!active) return;
        active = false;
        onEnd();
      },
    };
  }, [onBegin, onEnd]);
  useEffect(() => callbacks.end, [callbacks]);
  return callbacks;
}
