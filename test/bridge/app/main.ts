/** The entry of the test bundle: the phone's real services without the screens. */

import { expose } from 'comlink';

import type { StandaloneServices } from '../../../src/services/Services';
import { runContractCase, type ContractFiles } from './contract';
import { endpoints, host } from './host';
import { platformEvents, platformSettings, type PlatformSettings } from './reactNative';

const LOGGED_EVENTS = ['onError', 'onInterrupted', 'onProgress', 'onSilentCapture'] as const;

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

  captureToFile: (frameCount: number, path: string) =>
    new Promise<void>((resolve) => host.captureToFile(frameCount, path, resolve)),

  runContractCase: (name: string, files: ContractFiles): Promise<void> =>
    runContractCase(name, app.services.engine, files),
};

export type TestApp = typeof app;

expose(app, endpoints.app);
