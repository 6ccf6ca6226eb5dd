import { useContext, useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Preset } from '../constants/factoryPresets';
import type { Services, StandaloneServices } from '../services/Services';
import type { StandaloneStores, Stores } from './createStores';
import { previewExport, type ExportPreview } from './export/exportPreview';
import { areParamsEqual } from './parameterSet';
import { getPresetById } from './presets/presetStore';
import { StoresContext } from './StoreProvider';

type SelectorHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('A store hook was called outside <StoreProvider>.');
  }
  return stores;
}

function getStandaloneStores({ standalone }: Stores): StandaloneStores {
  if (!standalone) {
    throw new Error('A standalone store was requested, but services.kind is "plugin".');
  }
  return standalone;
}

function createHook<State>(getStore: (stores: Stores) => StoreApi<State>): SelectorHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useNotices = createHook((stores) => stores.notices);
export const useSettings = createHook((stores) => stores.settings);
export const usePresets = createHook((stores) => stores.presets);
export const usePresetFiles = createHook((stores) => stores.presetFiles);
export const useSound = createHook((stores) => stores.sound);
export const useHold = createHook((stores) => stores.hold);
export const useMidi = createHook((stores) => stores.midi);

// These throw in a plugin.
export const usePlayback = createHook((stores) => getStandaloneStores(stores).playback);
export const useSong = createHook((stores) => getStandaloneStores(stores).song);
export const useImport = createHook((stores) => getStandaloneStores(stores).songImport);
export const useExport = createHook((stores) => getStandaloneStores(stores).audioExport);
export const useRecording = createHook((stores) => getStandaloneStores(stores).recording);

export function useServices(): Services {
  return useStores().services;
}

export function useStandaloneServices(): StandaloneServices {
  return getStandaloneStores(useStores()).services;
}

export function useCurrentPreset(): Preset {
  const presetId = useSound((state) => state.presetId);
  return usePresets((state) => getPresetById(state.userPresets, presetId));
}

/** Whether the current values differ from the stored preset's. */
export function useIsModified(): boolean {
  const preset = useCurrentPreset();
  return useSound((state) => !areParamsEqual(state.params, preset.params));
}

export function useExportPreview(): ExportPreview {
  return previewExport({
    source: usePlayback((state) => state.source),
    playing: usePlayback((state) => state.playing),
    frozen: useHold((state) => state.frozen),
    markers: useSong((state) => state.markers),
    params: useSound((state) => state.params),
    preferredContent: useExport((state) => state.options.preferredContent),
  });
}

/** Leaves the arrow, page and space keys to scrolling while the calling screen is mounted. */
export function useSuspendedPanelKeys(): void {
  const { standalone } = useStores();
  useEffect(() => standalone?.keys.getState().suspendPanelKeys(), [standalone]);
}
