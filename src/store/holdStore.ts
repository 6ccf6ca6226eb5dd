import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EffectEngine, FreezeControl, HoldState } from '../audio/EffectEngine';

export const SILENT_TAP_DISPLAY_MS = 2500;

export interface HoldStoreState extends HoldState {
  /** The pad or the Freeze key is down. */
  readonly pressed: boolean;
  /** A recent tap found only silence. Resets after SILENT_TAP_DISPLAY_MS or on the next press. */
  readonly silentTap: boolean;
  pressFreeze(control: FreezeControl): void;
  releaseFreeze(): void;
  freeze(): void;
  clear(): void;
  undo(): void;
}

export type HoldStore = StoreApi<HoldStoreState>;

export function createHoldStore(engine: EffectEngine): HoldStore {
  const store = createStore<HoldStoreState>((set) => ({
    ...engine.getHoldState(),
    pressed: false,
    silentTap: false,

    pressFreeze(control) {
      set({ pressed: true, silentTap: false });
      engine.pressFreeze(control);
    },

    releaseFreeze() {
      set({ pressed: false });
      engine.releaseFreeze();
    },

    freeze() {
      set({ silentTap: false });
      engine.freeze();
    },

    clear: () => engine.clear(),
    undo: () => engine.undo(),
  }));

  let silentTapTimer: ReturnType<typeof setTimeout> | undefined;
  engine.onHoldChanged((holdState) => store.setState(holdState));
  engine.onSilentCapture(() => {
    store.setState({ silentTap: true });
    clearTimeout(silentTapTimer);
    silentTapTimer = setTimeout(() => store.setState({ silentTap: false }), SILENT_TAP_DISPLAY_MS);
  });
  return store;
}
