import { createStores } from '../../src/store/createStores';
import { createPluginServices, createStandaloneServices } from '../standIn/createStandInServices';

/** Resolves once every promise chain that involves no timer has run to its end. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => jest.requireActual('timers').setImmediate(resolve));
}

/** Starts the standalone app's stores, and waits for their start-up tasks. */
export async function launchStores(services = createStandaloneServices()) {
  const stores = await createStores(services);
  await flushPromises();
  return { ...stores, ...stores.standalone!, services, engine: services.engine };
}

export type LaunchedStores = Awaited<ReturnType<typeof launchStores>>;

/** Starts new stores and a new engine on the storage of `app`: a restart, or a second window. */
export async function relaunchStores(app: LaunchedStores): Promise<LaunchedStores> {
  await flushPromises();
  return launchStores(createStandaloneServices(app.services.storage));
}

export async function launchPluginStores(services = createPluginServices()) {
  return { ...(await createStores(services)), services, host: services.host };
}

export function getNoticeMessage({ notices }: LaunchedStores): string | undefined {
  return notices.getState().notice?.message;
}
