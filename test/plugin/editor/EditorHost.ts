import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getOutputDirectory, NATIVE_BUILD } from '../../../scripts/buildPlugin/pluginBuild';
import { getParameterIndex } from '../../../src/audio/parameterEncoding';
import type { HostParameterId } from '../../../src/constants/parameters';
import { PluginHost } from '../PluginHost';
import { listHelperIds } from './processes';
import type { VirtualDisplay } from './VirtualDisplay';
import { waitFor } from './waitFor';

/** One plugin instance in an EditorHost. It plays a tone from its creation. */
export class EditorTrack {
  constructor(
    private readonly host: PluginHost,
    private readonly index: number,
    readonly windowId: number,
  ) {}

  openEditor = (scale = 1) => this.host.send('open', this.index, scale);
  scaleEditor = (scale: number) => this.host.send('scale', this.index, scale);
  closeEditor = () => this.host.send('close', this.index);
  resizeEditor = (width: number, height: number) =>
    this.host.send('resize', this.index, width, height);
  muteInput = () => this.host.send('input', this.index, 0);
  automate = (id: HostParameterId, value: number) =>
    this.host.send('automate', this.index, getParameterIndex(id), value);

  /** What the plugin has told the host, as in `['mix begin', 'mix set 0.7', 'mix end']`. */
  getEdits = async () => (await this.describe()).edits;
  /** The output's peak in each 10 ms so far. */
  getBlockPeaks = async () => (await this.describe()).blockPeaks;

  async tapFreeze(): Promise<void> {
    await this.automate('freeze', 1);
    await this.automate('freeze', 0);
  }

  /** The lowest block peak from `firstBlockIndex`, or from now, until half a second from now. */
  async measureLowestPeak(firstBlockIndex?: number): Promise<number> {
    const blockCount = (await this.getBlockPeaks()).length;
    return waitFor(async () => {
      const peaks = await this.getBlockPeaks();
      expect(peaks.length).toBeGreaterThan(blockCount + 50);
      return Math.min(...peaks.slice(firstBlockIndex ?? blockCount));
    });
  }

  private describe() {
    return this.host.send<{ edits: string[]; blockPeaks: number[] }>('describe', this.index);
  }
}

/** A running nilas_editor_host, with a temporary home that holds nothing but Nilas.clap. */
export class EditorHost {
  readonly homeDirectory = mkdtempSync(join(tmpdir(), 'nilas-editor-'));
  readonly pluginPath = join(this.homeDirectory, 'Nilas.clap');
  private readonly host: PluginHost;
  private trackCount = 0;
  private isKilled = false;

  constructor(executablePath: string, display: VirtualDisplay) {
    copyFileSync(join(getOutputDirectory(NATIVE_BUILD), 'Nilas.clap'), this.pluginPath);
    const environment = { ...display.environment, HOME: this.homeDirectory, XDG_CONFIG_HOME: '' };
    const assignments = Object.entries(environment).map(([name, value]) => `${name}=${value}`);
    this.host = new PluginHost(['env', ...assignments, executablePath, this.pluginPath]);
  }

  async createTrack(): Promise<EditorTrack> {
    return new EditorTrack(this.host, this.trackCount++, await this.host.send('create'));
  }

  getKeyPressCount = () => this.host.send<number>('keyPressCount');
  getProcessId = () => this.host.send<number>('processId');
  listHelperIds = async () => listHelperIds(await this.getProcessId());

  async kill(): Promise<void> {
    process.kill(await this.getProcessId(), 'SIGKILL');
    this.isKilled = true;
  }

  /** Rejects if the host failed by itself. */
  async close(): Promise<void> {
    try {
      await this.host.close();
    } catch (error) {
      if (!this.isKilled) throw error;
    } finally {
      rmSync(this.homeDirectory, { recursive: true });
    }
  }
}
