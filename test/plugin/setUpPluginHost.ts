import { buildHostCommands, type HostCommands, type PluginFormat } from './pluginBuilds';
import { PluginHost } from './PluginHost';
import { PluginInstance, type ProcessSetup } from './PluginInstance';

let nativeCommands: HostCommands | undefined;

function getNativeCommands(): HostCommands {
  nativeCommands ??= buildHostCommands();
  return nativeCommands;
}

/** Gives each test of the calling block a new host. Returns a function that adds an instance to it. */
export function setUpPluginHost(
  format: PluginFormat,
  getCommands: () => HostCommands = getNativeCommands,
): (setup?: ProcessSetup) => Promise<PluginInstance> {
  let host: PluginHost;
  beforeEach(() => {
    host = new PluginHost(getCommands()[format]);
  });
  afterEach(() => host.close());
  return (setup) => PluginInstance.create(host, setup);
}
