/** The entry of the test bundle: the phone's real services without the screens. */

import { expose } from 'comlink';

import type { ParameterSet } from '../../../src/constants/parameters';
import type { StandaloneServices } from '../../../src/services/Services';
import type { Stores } from '../../../src/store/createStores';
import { runContractCase, type ContractFiles } from './contract';
import { endpoints, host } from './host';
import { platformEvents, platformSettings, type PlatformSettings } from './reactNative';

const LOGGED_EVENTS = ['onError', 'onInterrupted', 'onProgress', 'onSilentCapture'] as const;

let stores: Stores;

const app = {
  host,
  platformEvents,
  services: {} as StandaloneServices,
  events: {} as Record<(typeof LOGGED_EVENTS)[number], unknown[]>,

  async start(settings: PlatformSettings): Promise<void> {
    // The libraries read the platform while they load.
    Object.assign(platformSettings, settings);
    const { createNativeServices } =
      await import('../../../src/services/native/createNativeServices');
    app.services = createNativeServices();
    for (const name of LOGGED_EVENTS) {
      app.events[name] = [];
      app.services.engine[name]((event) => app.events[name].push(event));
    }
  },

  async loadStores(): Promise<void> {
    const { createStores } = await import('../../../src/store/createStores');
    stores = await createStores(app.services);
  },

  /** Resolves with the count of user presets, once the new one is in storage. */
  async savePreset(name: string, params: ParameterSet): Promise<number> {
    const { findNameClash, createPreset, flushPresets } = stores.presets.getState();
    await findNameClash(name);
    createPreset(name, params);
    await flushPresets();
    return stores.presets.getState().userPresets.length;
  },

  captureToFile: (frameCount: number, path: string) =>
    new Promise<void>((resolve) => host.captureToFile(frameCount, path, resolve)),

  runContractCase: (name: string, files: ContractFiles): Promise<void> =>
    runContractCase(name, app.services.engine, files),
};

export type TestApp = typeof app;

expose(app, endpoints.app);
