import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PRESET, FACTORY_PRESETS, type Preset } from '../constants/factoryPresets';
import type { ParameterId, ParameterSet } from '../constants/parameters';
import type { PluginHost, Services } from '../services/Services';
import { findPresetByName } from './presets/presetNames';
import { getPresetById, type PresetStore } from './presets/presetStore';
import type { SettingsStore } from './settings/settingsStore';

interface Sound {
  readonly params: ParameterSet;
  readonly presetId: string;
  /** Always false outside a plugin. */
  readonly clearOnStart: boolean;
}

export interface SoundState extends Sound {
  /** The parameters whose knobs are being dragged. */
  readonly activeGestures: readonly ParameterId[];
  /** The parameter that the user last touched. A new object for each touch. */
  readonly lastTouch: { readonly id: ParameterId } | null;
  setParam<Id extends ParameterId>(id: Id, value: ParameterSet[Id]): void;
  resetParam(id: ParameterId): void;
  beginGesture(id: ParameterId): void;
  endGesture(id: ParameterId): void;
  setClearOnStart(enabled: boolean): void;
  loadPreset(preset: Preset): void;
  /** Steps through the factory presets and then the user presets, and wraps around. */
  stepPreset(offset: 1 | -1): void;
  /** Overwrites the current preset, unless it is a factory preset. */
  savePreset(): void;
  /** Overwrites the user preset called `name`, if there is one. */
  savePresetAs(name: string): void;
}

export type SoundStore = StoreApi<SoundState>;

function readHostSound(host: PluginHost): Sound {
  return {
    params: host.getParams(),
    presetId: host.getPresetId() ?? DEFAULT_PRESET.id,
    clearOnStart: host.getClearOnStart(),
  };
}

function readStoredSound(settings: SettingsStore, presets: PresetStore): Sound {
  const { lastPresetId, lastParams } = settings.getState();
  const preset = getPresetById(presets.getState().userPresets, lastPresetId);
  return { params: lastParams ?? preset.params, presetId: lastPresetId, clearOnStart: false };
}

/** A plugin's host owns the sound, and the standalone app keeps it in the loaded `settings`. */
export function createSoundStore(
  services: Services,
  { settings, presets }: { settings: SettingsStore; presets: PresetStore },
): SoundStore {
  const host = services.kind === 'plugin' ? services.host : undefined;

  const store = createStore<SoundState>((set, get) => {
    function persistSound(): void {
      const { params, presetId, activeGestures } = get();
      if (!host && activeGestures.length === 0) {
        settings.getState().updateSettings({ lastPresetId: presetId, lastParams: params });
      }
    }

    function applyParams(params: ParameterSet, lastTouch = get().lastTouch): void {
      set({ params, lastTouch });
      services.engine.setParams(params);
    }

    function selectPreset(presetId: string): void {
      set({ presetId });
      host?.setPresetId(presetId);
      persistSound();
    }

    function getCurrentPreset(): Preset {
      return getPresetById(presets.getState().userPresets, get().presetId);
    }

    return {
      ...(host ? readHostSound(host) : readStoredSound(settings, presets)),
      activeGestures: [],
      lastTouch: null,

      setParam(id, value) {
        applyParams({ ...get().params, [id]: value }, { id });
        persistSound();
      },

      resetParam: (id) => get().setParam(id, DEFAULT_PRESET.params[id]),

      beginGesture(id) {
        set({ activeGestures: [...get().activeGestures, id], lastTouch: { id } });
        host?.beginGesture(id);
      },

      endGesture(id) {
        set({ activeGestures: get().activeGestures.filter((activeId) => activeId !== id) });
        host?.endGesture(id);
        persistSound();
      },

      setClearOnStart(clearOnStart) {
        set({ clearOnStart });
        host?.setClearOnStart(clearOnStart);
      },

      loadPreset({ id, params }) {
        applyParams(settings.getState().mixLock ? { ...params, mix: get().params.mix } : params);
        selectPreset(id);
      },

      stepPreset(offset) {
        const allPresets = [...FACTORY_PRESETS, ...presets.getState().userPresets];
        const index = allPresets.indexOf(getCurrentPreset());
        get().loadPreset(allPresets[(index + offset + allPresets.length) % allPresets.length]);
      },

      savePreset() {
        const preset = getCurrentPreset();
        if (!preset.isFactory) {
          presets.getState().overwritePreset(preset, get().params);
        }
      },

      savePresetAs(name) {
        const { userPresets, createPreset, overwritePreset, renamePreset } = presets.getState();
        const existingPreset = findPresetByName(userPresets, name);
        if (existingPreset) {
          overwritePreset(existingPreset, get().params);
          // The two names can differ in case.
          renamePreset(existingPreset.id, name);
          selectPreset(existingPreset.id);
        } else {
          selectPreset(createPreset(name, get().params).id);
        }
      },
    };
  });

  if (host) {
    host.onChanged(() => store.setState(readHostSound(host)));
  } else {
    services.engine.setParams(store.getState().params);
  }
  return store;
}
