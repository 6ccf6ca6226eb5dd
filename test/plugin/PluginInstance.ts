import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { toStereo, type StereoSignal } from '../../scripts/engine/StereoSignal';
import { getParameterIndex } from '../../src/audio/parameterEncoding';
import type { HostParameterId } from '../../src/constants/parameters';
import { convertBytesToSamples } from '../signal';
import type { PluginEvent } from './pluginEvents';
import type { PluginHost } from './PluginHost';

export interface ProcessSetup {
  readonly sampleRate?: number;
  readonly inputCount?: number;
  readonly outputCount?: number;
}

export interface RenderOptions {
  /** Groups of events, with times counted from the start of this render. */
  readonly events?: readonly (readonly PluginEvent[])[];
  /** Used in rotation. */
  readonly blockSizes?: readonly number[];
  readonly isPlaying?: boolean;
}

export interface ParameterDescription {
  readonly id: number;
  readonly name: string;
  readonly min: number;
  readonly max: number;
  readonly default: number;
  readonly isAutomatable: boolean;
  readonly isStepped: boolean;
  readonly isBypass: boolean;
}

/** One instance of the plugin inside a PluginHost. */
export class PluginInstance {
  private sampleRate = 0;

  private constructor(
    readonly host: PluginHost,
    private readonly index: number,
  ) {}

  static async create(host: PluginHost, setup: ProcessSetup = {}): Promise<PluginInstance> {
    const instance = new PluginInstance(host, await host.send('create'));
    await instance.activate(setup);
    return instance;
  }

  /** Runs the renders that `queueRender` prepared, each instance on its own thread. */
  static async renderConcurrently(instances: readonly PluginInstance[]): Promise<StereoSignal[]> {
    await instances[0].host.send('render', ...instances.map((instance) => instance.index));
    return instances.map((instance) => instance.readOutput());
  }

  async reactivate(setup: ProcessSetup = {}): Promise<void> {
    await this.send('deactivate');
    await this.activate(setup);
  }

  /** A single array is the input of both channels. */
  async render(
    input: Float32Array | StereoSignal,
    options: RenderOptions = {},
  ): Promise<StereoSignal & { cpuSec: number }> {
    await this.queueRender(input, options);
    const [cpuSec] = await this.send<number[]>('render');
    return { ...this.readOutput(), cpuSec };
  }

  async queueRender(
    input: Float32Array | StereoSignal,
    { events = [], blockSizes = [512], isPlaying = true }: RenderOptions,
  ): Promise<void> {
    const { left, right } = toStereo(input);
    const planes = [left, right].map(({ buffer, byteOffset, byteLength }) =>
      Buffer.from(buffer, byteOffset, byteLength),
    );
    writeFileSync(this.getAudioPath(), Buffer.concat(planes));
    await this.send('audio', this.getAudioFileName(), Number(isPlaying), blockSizes.join(' '));
    const eventTexts = events
      .flat()
      .sort((first, second) => first.atSec - second.atSec)
      .map(({ atSec, text }) => `${Math.round(atSec * this.sampleRate)} ${text}`);
    await this.send('events', eventTexts.length, eventTexts.join(' '));
  }

  getLatency(): Promise<number> {
    return this.send('latency');
  }

  getTail(): Promise<number> {
    return this.send('tail');
  }

  describeParameters(): Promise<ParameterDescription[]> {
    return this.send('describe');
  }

  /** In table order. */
  getValues(): Promise<number[]> {
    return this.send('values');
  }

  formatValue(id: HostParameterId, value: number): Promise<string> {
    return this.send('format', getParameterIndex(id), value);
  }

  parseValue(id: HostParameterId, text: string): Promise<number | null> {
    return this.send('parse', getParameterIndex(id), JSON.stringify(text));
  }

  saveState(): Promise<number[]> {
    return this.send('save');
  }

  loadState(bytes: readonly number[] | Uint8Array): Promise<boolean> {
    return this.send('load', bytes.join(' '));
  }

  private async activate(setup: ProcessSetup): Promise<void> {
    const { sampleRate = 48000, inputCount = 2, outputCount = 2 } = setup;
    this.sampleRate = sampleRate;
    await this.send('activate', sampleRate, inputCount, outputCount);
  }

  private readOutput(): StereoSignal {
    const samples = convertBytesToSamples(readFileSync(this.getAudioPath()));
    const frameCount = samples.length / 2;
    return { left: samples.subarray(0, frameCount), right: samples.subarray(frameCount) };
  }

  private getAudioFileName(): string {
    return `${this.index}.f32`;
  }

  private getAudioPath(): string {
    return join(this.host.workingDirectory, this.getAudioFileName());
  }

  private send<Reply>(command: string, ...args: (string | number)[]): Promise<Reply> {
    return this.host.send(command, this.index, ...args);
  }
}
