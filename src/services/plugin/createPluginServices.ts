import { HostParameters } from '../../audio/plugin/HostParameters';
import { PluginEngine } from '../../audio/plugin/PluginEngine';
import type { SessionClient } from '../../audio/plugin/SessionClient';
import type { PluginServices, PresetFiles } from '../Services';
import { createFileStorage } from './fileStorage';
import { createPluginHost } from './pluginHost';

/** Resolves once the services hold the plugin's current state. Writes nothing to the host. */
export async function createPluginServices(
  session: SessionClient,
  openPresetFile: PresetFiles['open'],
): Promise<PluginServices> {
  const parameters = new HostParameters(session);
  const services: PluginServices = {
    kind: 'plugin',
    engine: new PluginEngine(session, parameters),
    host: createPluginHost(session, parameters),
    storage: createFileStorage(session),
    presetFiles: {
      open: openPresetFile,
      async save(fileName, text) {
        await session.request('saveFile', fileName, text);
      },
    },
  };
  await session.request('ready');
  return services;
}
