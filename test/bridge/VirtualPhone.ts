import { expose, wrap, type Remote } from 'comlink';
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { AudioEngine } from '../../src/audio/AudioEngine';
import { convertBytesToSamples, deinterleaveStereo, SAMPLE_RATE } from '../signal';
import type { TestApp } from './app/main';
import type { BridgeBuild } from './buildBridge';
import { createLineEndpoints } from './lineEndpoints';
import { VirtualSystem } from './VirtualSystem';

const CLOCK_TICKS_PER_SECOND = 100;

/** The app's services in a JavaScriptCore process. Every call into them returns a promise. */
export class VirtualPhone {
  /** For the test's own files. */
  readonly scratchDirectory = mkdtempSync(join(tmpdir(), 'nilas-bridge-'));
  readonly system = new VirtualSystem(join(this.scratchDirectory, 'container'));
  app!: Remote<TestApp>;
  private process!: ChildProcessWithoutNullStreams;
  private closed!: Promise<unknown[]>;
  private errorOutput = '';

  constructor(
    private readonly build: BridgeBuild,
    private readonly os: 'ios' | 'android' = 'ios',
  ) {}

  get engine() {
    return this.app.services.engine as Remote<AudioEngine>;
  }

  async launch() {
    const bundlePath = join(this.scratchDirectory, 'bundle.js');
    writeFileSync(bundlePath, this.build.bundleSource);
    // The concurrent collector suspends threads with a signal, which deadlocks ThreadSanitizer.
    const env = { ...process.env, JSC_useConcurrentGC: '0' };
    this.process = spawn(this.build.hostPath, [bundlePath], { env });
    this.closed = once(this.process, 'close');
    this.process.stderr.on('data', (text) => (this.errorOutput += text));
    // A timer may answer after the process has ended.
    this.process.stdin.on('error', () => undefined);

    const { stdin, stdout } = this.process;
    const endpoints = createLineEndpoints((line) => stdin.write(`${line}\n`));
    createInterface(stdout).on('line', endpoints.receiveLine);
    expose(this.system, endpoints.system);
    this.app = wrap<TestApp>(endpoints.app);
    await this.startApp();
  }

  async reloadJavaScript() {
    this.process.stdin.write('reload\n');
    await this.startApp();
  }

  async kill() {
    this.process.kill('SIGKILL');
    await this.closed;
  }

  /** Throws if the process crashed, or if a sanitizer reported an error. */
  async dispose() {
    this.process.stdin.end();
    await this.waitForCleanExit().finally(() => rmSync(this.scratchDirectory, { recursive: true }));
  }

  /** Resolves once the speaker has played `durationSec` more seconds. */
  async captureOutput(durationSec: number) {
    const path = join(this.scratchDirectory, 'capture.f32');
    await this.app.captureToFile(Math.round(durationSec * SAMPLE_RATE), path);
    return deinterleaveStereo(convertBytesToSamples(readFileSync(path)));
  }

  pickSong(path: string) {
    this.system.documents.pickedPath = path;
    return this.engine.pickSong();
  }

  /** Imports a file and selects it as the source. */
  async loadSong(path: string) {
    const result = await this.pickSong(path);
    if (result.status !== 'ok') throw new Error(`Importing ${path} gave ${result.status}`);
    await this.engine.setSource('song', result.song.uri);
    return result.song;
  }

  getPeakMemoryMb() {
    const status = readFileSync(`/proc/${this.process.pid}/status`, 'utf8');
    return Number(/VmHWM:\s+(\d+) kB/.exec(status)![1]) / 1024;
  }

  /** User and system time of all threads. */
  getCpuTimeSec() {
    const fields = readFileSync(`/proc/${this.process.pid}/stat`, 'utf8').split(' ');
    return (Number(fields[13]) + Number(fields[14])) / CLOCK_TICKS_PER_SECOND;
  }

  private startApp() {
    const { documentDirectory, cacheDirectory } = this.system;
    const { preferredSampleRate } = this.system.audio;
    const settings = { os: this.os, documentDirectory, cacheDirectory, preferredSampleRate };
    const started = this.app.start(settings);
    return Promise.race([started, this.waitForCleanExit()]);
  }

  private async waitForCleanExit() {
    const [exitCode, signal] = await this.closed;
    if (exitCode !== 0) {
      throw new Error(`bridge_host exited with ${signal ?? exitCode}\n${this.errorOutput}`);
    }
  }
}

/** The names of the files under `directory`, at any depth. */
export function listFileNames(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}
