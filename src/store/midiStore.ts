import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  MIDI_CONTROL_CHANGE,
  MIDI_FIRST_CHANNEL_MODE_CONTROLLER,
  MIDI_SUSTAIN_CONTROLLER,
  MIDI_TYPE_MASK,
} from '../constants/midi';
import { convertPositionToValue } from '../constants/parameterCurves';
import {
  KNOB_PARAMETERS,
  PARAMETER_BY_ID,
  type NumberParameter,
  type NumberParameterId,
} from '../constants/parameters';
import { MIDI_MESSAGES } from '../constants/strings/messages';
import type { Services } from '../services/Services';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settings/settingsStore';
import type { SoundStore } from './soundStore';

export interface MidiState {
  /** False in a shell without MIDI input of its own. */
  readonly available: boolean;
  readonly enabled: boolean;
  /** While true, touching a knob makes it the `learnTarget`. */
  readonly learning: boolean;
  /** The knob that the next controller message is bound to. */
  readonly learnTarget: NumberParameterId | null;
  setEnabled(enabled: boolean): Promise<void>;
  setLearning(learning: boolean): void;
  removeBinding(controller: number): void;
}

export type MidiStore = StoreApi<MidiState>;

interface Dependencies {
  readonly settings: SettingsStore;
  readonly notices: NoticeStore;
  readonly sound: SoundStore;
}

/** The engine interprets the sustain pedal and the channel mode messages itself. */
function isAssignableController(status: number, controller: number): boolean {
  return (
    (status & MIDI_TYPE_MASK) === MIDI_CONTROL_CHANGE &&
    controller !== MIDI_SUSTAIN_CONTROLLER &&
    controller < MIDI_FIRST_CHANNEL_MODE_CONTROLLER
  );
}

/** 0 and 1 are both the minimum, so that 64 is the exact centre. Pitch moves in whole semitones. */
function convertControllerValue(knob: NumberParameter, controllerValue: number): number {
  const value = convertPositionToValue(knob, (controllerValue - 1) / 126);
  return knob.unit === 'st' ? knob.min + Math.round(value - knob.min) : value;
}

export function createMidiStore(
  services: Services,
  { settings, notices, sound }: Dependencies,
): MidiStore {
  const standalone = services.kind === 'standalone' ? services : undefined;
  const midi = standalone?.midi;
  const { updateSettings } = settings.getState();

  const store = createStore<MidiState>((set) => ({
    available: midi !== undefined,
    enabled: false,
    learning: false,
    learnTarget: null,

    async setEnabled(requested) {
      const enabled = requested && (await midi?.enable()) === 'ok';
      if (!requested) {
        midi?.disable();
      } else if (!enabled) {
        notices.getState().showError(MIDI_MESSAGES.denied);
      }
      set({ enabled, learning: false, learnTarget: null });
      updateSettings({ midiEnabled: enabled });
    },

    setLearning: (learning) => set({ learning, learnTarget: null }),

    removeBinding(controller) {
      const bindings = Object.entries(settings.getState().midiBindings);
      updateSettings({
        midiBindings: Object.fromEntries(bindings.filter(([, bound]) => bound !== controller)),
      });
    },
  }));

  function bindController(id: NumberParameterId, controller: number): void {
    store.getState().removeBinding(controller);
    updateSettings({ midiBindings: { ...settings.getState().midiBindings, [id]: controller } });
    notices.getState().showInfo(MIDI_MESSAGES.learned(PARAMETER_BY_ID[id].label, controller));
  }

  function handleControlChange(controller: number, value: number): void {
    const { learnTarget } = store.getState();
    if (learnTarget) {
      bindController(learnTarget, controller);
    }
    const { midiBindings } = settings.getState();
    const knob = KNOB_PARAMETERS.find(({ id }) => midiBindings[id] === controller);
    if (knob) {
      sound.getState().setParam(knob.id, convertControllerValue(knob, value));
      // `setParam` counts as a touch, but a controller must not select a learn target.
      store.setState({ learnTarget: null });
    }
  }

  standalone?.midi?.onMessage(([status, data1, data2]) => {
    if (isAssignableController(status, data1)) {
      handleControlChange(data1, data2);
    } else {
      standalone.engine.sendMidi(status, data1, data2);
    }
  });

  sound.subscribe(({ lastTouch }, previous) => {
    if (store.getState().learning && lastTouch !== previous.lastTouch) {
      const knob = KNOB_PARAMETERS.find(({ id }) => id === lastTouch?.id);
      store.setState({ learnTarget: knob?.id ?? null });
    }
  });
  return store;
}
