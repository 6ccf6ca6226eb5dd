import { createStore, type StoreApi } from 'zustand/vanilla';

import { KEY_BINDINGS, type KeyAction } from '../constants/keys';
import type { KeyEvent, StandaloneServices } from '../services/Services';
import type { HoldStore } from './holdStore';
import type { PlaybackStore } from './playbackStore';
import type { RecordingStore } from './recordingStore';
import type { SoundStore } from './soundStore';

export interface KeyState {
  /** Disables each binding's `panelKeys` until the returned function is called. */
  suspendPanelKeys(): () => void;
}

export type KeyStore = StoreApi<KeyState>;

interface Dependencies {
  readonly hold: HoldStore;
  readonly sound: SoundStore;
  readonly playback: PlaybackStore;
  readonly recording: RecordingStore;
}

export function createKeyStore(
  { onKey }: StandaloneServices,
  { hold, sound, playback, recording }: Dependencies,
): KeyStore {
  let suspensionCount = 0;
  let pressedFreezeKey: string | null = null;

  const handlers: Record<KeyAction, (key: string) => void> = {
    freeze(key) {
      if (pressedFreezeKey !== null) {
        hold.getState().releaseFreeze();
      }
      pressedFreezeKey = key;
      hold.getState().pressFreeze('pedal');
    },
    clear: () => hold.getState().clear(),
    undo: () => hold.getState().undo(),
    play: () => playback.getState().togglePlayback(),
    record: () => void recording.getState().toggleRecording(),
    nextPreset: () => sound.getState().stepPreset(1),
    previousPreset: () => sound.getState().stepPreset(-1),
  };

  function handleKeyDown({ key, preventDefault }: KeyEvent): void {
    const binding = KEY_BINDINGS.find(
      ({ keys, panelKeys }) =>
        keys.includes(key) || (suspensionCount === 0 && panelKeys.includes(key)),
    );
    if (binding) {
      preventDefault?.();
      handlers[binding.action](key);
    }
  }

  function handleKeyUp({ key }: KeyEvent): void {
    if (key === pressedFreezeKey) {
      pressedFreezeKey = null;
      hold.getState().releaseFreeze();
    }
  }

  onKey?.((event) => (event.pressed ? handleKeyDown(event) : handleKeyUp(event)));

  return createStore<KeyState>(() => ({
    suspendPanelKeys() {
      suspensionCount++;
      return () => {
        suspensionCount--;
      };
    },
  }));
}
