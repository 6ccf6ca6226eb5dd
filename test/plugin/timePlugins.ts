import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import { MAX_LAYER_COUNT } from '../../src/constants/engine';
import { generateMusic } from '../signal';
import { buildHostCommands } from './pluginBuilds';
import { setValues, tapTrigger, type HostValues } from './pluginEvents';
import { PluginHost } from './PluginHost';
import { PluginInstance } from './PluginInstance';

interface HostSetting {
  readonly sampleRate: number;
  readonly blockSize: number;
}

export interface PluginTiming extends HostSetting {
  readonly durationSec: number;
  /** The least CPU time of several alternating runs. */
  readonly cpuSec: Readonly<Record<(typeof TIMED_FORMATS)[number], number>>;
}

const TIMED_FORMATS = ['engine', 'clap', 'vst3'] as const;
const DURATION_SEC = 30;
const RUN_COUNT = 7;
const HOST_SETTINGS: readonly HostSetting[] = [
  { sampleRate: 48000, blockSize: 128 },
  { sampleRate: 48000, blockSize: 32 },
  { sampleRate: 48000, blockSize: 4096 },
  { sampleRate: 44100, blockSize: 128 },
  { sampleRate: 192000, blockSize: 128 },
];

async function timeRender(
  command: readonly string[],
  { sampleRate, blockSize }: HostSetting,
  input: StereoSignal,
  params: HostValues,
): Promise<number> {
  const taps = Array.from({ length: MAX_LAYER_COUNT }, (_item, index) =>
    tapTrigger(0.3 + index / 2, 'freeze'),
  );
  const host = new PluginHost(command);
  try {
    const plugin = await PluginInstance.create(host, { sampleRate });
    const events = [setValues(0, params), ...taps];
    return (await plugin.render(input, { events, blockSizes: [blockSize] })).cpuSec;
  } finally {
    await host.close();
  }
}

/** Builds the plugins and times them beside the bare engine, with `params` and eight taps. */
export async function timePlugins(params: HostValues): Promise<PluginTiming[]> {
  const commands = buildHostCommands();
  const timings: PluginTiming[] = [];
  for (const setting of HOST_SETTINGS) {
    const input = generateMusic(DURATION_SEC, { sampleRate: setting.sampleRate });
    const cpuSec = { engine: Infinity, clap: Infinity, vst3: Infinity };
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
      for (const format of TIMED_FORMATS) {
        const runSec = await timeRender(commands[format], setting, input, params);
        cpuSec[format] = Math.min(cpuSec[format], runSec);
      }
    }
    timings.push({ ...setting, durationSec: DURATION_SEC, cpuSec });
  }
  return timings;
}
