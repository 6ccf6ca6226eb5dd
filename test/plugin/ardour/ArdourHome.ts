import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getOutputDirectory, NATIVE_BUILD } from '../../../scripts/buildPlugin/pluginBuild';
import { readWavFile, type SampledSignal } from '../../../scripts/engine/wavFile';
import { captureOutput } from '../../../scripts/process/runCommand';

export type ArdourFormat = 'vst3' | 'lv2';

const ARDOUR_LIBRARY_DIRECTORY = '/usr/lib/ardour7';
const TIMEOUT_SEC = 90;
const EXPORT_RETRY_COUNT = 2;
/** glibc's message, directly after the last progress report. */
const HEAP_ERROR_AT_END_PATTERN =
  /Exporting Audio [\d.]+%\s*(free\(\)|munmap_chunk\(\)|double free)/;
/** Empty addresses keep Ardour from looking for updates. */
const OFFLINE_OPTIONS = ['linux-pingback-url', 'updates-url', 'resource-index-url'];

/**
 * Ardour 7.3 has two intermittent faults that also occur without Nilas: a deadlock as an export
 * starts, and a heap error in `~PortExportChannel` as it ends.
 */
function isKnownExportFault(output: string): boolean {
  const isTimeoutAtStart = output.includes('status 124') && !output.includes('Exporting Audio');
  return isTimeoutAtStart || HEAP_ERROR_AT_END_PATTERN.test(output);
}

/** A temporary home directory with a copy of one built plugin format and room for one session. */
export class ArdourHome {
  readonly directory = mkdtempSync(join(tmpdir(), 'nilas-ardour-'));
  readonly sessionDirectory = join(this.directory, 'session');
  readonly environment = {
    HOME: this.directory,
    XDG_CACHE_HOME: join(this.directory, '.cache'),
    XDG_CONFIG_HOME: join(this.directory, '.config'),
    XDG_DATA_HOME: join(this.directory, '.local/share'),
  };

  constructor(private readonly format: ArdourFormat) {
    this.writeConfiguration();
    const bundle = this.install(`Nilas.${format}`, `.${format}/Nilas.${format}`);
    if (format === 'vst3') {
      this.install('vst3-presets', '.vst3/presets');
      this.scanVst3(bundle);
    }
  }

  /** Runs `script` after session.lua, and returns what it passed to `report`. */
  runLua(script: string): Record<string, string> {
    const scriptPath = join(this.directory, 'script.lua');
    const lines = [
      `SESSION_DIR = ${JSON.stringify(this.sessionDirectory)}`,
      `PLUGIN_FORMAT = ${JSON.stringify(this.format)}`,
      readFileSync(join(__dirname, 'session.lua'), 'utf8'),
      script,
      'close_session()',
      'print("SCRIPT FINISHED")',
    ];
    writeFileSync(scriptPath, lines.join('\n'));
    const output = this.run('ardour7-lua', [scriptPath]);
    if (!output.includes('SCRIPT FINISHED')) throw new Error(`The Lua script failed:\n${output}`);
    const reports = [...output.matchAll(/^REPORT (.+?)=(.*)$/gm)];
    return Object.fromEntries(reports.map(([, name, value]) => [name, value]));
  }

  /** Reopens the saved session and exports its master bus. */
  bounce(durationSec: number): Promise<SampledSignal> {
    // Lua cannot set the session's range, which is what Ardour exports.
    const sessionPath = join(this.sessionDirectory, 'session.ardour');
    const range = `<Location id="999999" name="session" start="0" end="${durationSec * 48000}" flags="IsSessionRange"/>`;
    const session = readFileSync(sessionPath, 'utf8');
    writeFileSync(sessionPath, session.replace('<Locations/>', `<Locations>${range}</Locations>`));
    const wavPath = join(this.directory, 'bounce.wav');
    this.exportSession(wavPath);
    return readWavFile(wavPath);
  }

  remove(): void {
    rmSync(this.directory, { recursive: true });
  }

  private exportSession(wavPath: string, retryCount = EXPORT_RETRY_COUNT): void {
    try {
      this.run('ardour7-export', ['-b', 'float', '-o', wavPath, this.sessionDirectory, 'session']);
    } catch (error) {
      if (!isKnownExportFault(String(error)) || retryCount === 0) throw error;
      this.exportSession(wavPath, retryCount - 1);
    }
  }

  private writeConfiguration(): void {
    const directory = join(this.environment.XDG_CONFIG_HOME, 'ardour7');
    const options = OFFLINE_OPTIONS.map((name) => `<Option name="${name}" value=""/>`);
    cpSync(join(__dirname, 'testTone.lua'), join(directory, 'scripts/testTone.lua'));
    writeFileSync(
      join(directory, 'config'),
      `<Ardour><Config>${options.join('')}</Config></Ardour>`,
    );
  }

  private install(source: string, destination: string): string {
    const path = join(this.directory, destination);
    cpSync(join(getOutputDirectory(NATIVE_BUILD), source), path, { recursive: true });
    return path;
  }

  private scanVst3(bundle: string): void {
    // Ardour ignores a scan that is not at least a second newer than the plugin.
    for (const file of readdirSync(bundle, { recursive: true, encoding: 'utf8' })) {
      utimesSync(join(bundle, file), 0, 0);
    }
    const scanner = join(ARDOUR_LIBRARY_DIRECTORY, 'ardour-vst3-scanner');
    this.run(scanner, ['-f', bundle], { LD_LIBRARY_PATH: ARDOUR_LIBRARY_DIRECTORY });
  }

  private run(command: string, args: readonly string[], environment = {}): string {
    return captureOutput('timeout', [String(TIMEOUT_SEC), command, ...args], {
      ...this.environment,
      ...environment,
    });
  }
}
