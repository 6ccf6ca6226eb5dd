import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ArdourHome } from '../ardour/ArdourHome';
import type { VirtualDisplay } from './VirtualDisplay';
import { waitFor } from './waitFor';

const SHOW_DUMMY_BACKEND = '<Option name="hide-dummy-backend" value="0"/>';
const ENGINE_STATE = `<Extra><AudioMIDISetup><EngineStates>
  <State backend="None (Dummy)" driver="Normal Speed" device="Silence" input-device="" output-device=""
    sample-rate="48000" buffer-size="1024" n-periods="0" input-latency="0" output-latency="0"
    input-channels="0" output-channels="0" lm-input="" lm-output="" active="1" use-buffered-io="0"
    midi-option="No MIDI I/O" lru="1"><MIDIDevices/></State>
</EngineStates></AudioMIDISetup></Extra>`;

function replaceInFile(path: string, pattern: string | RegExp, replacement: string): void {
  writeFileSync(path, readFileSync(path, 'utf8').replace(pattern, replacement));
}

/** Ardour's own interface on the session saved in `home`, with the Nilas editor open. */
export class ArdourWindow {
  private readonly process: ChildProcess;
  private readonly sessionPath: string;
  private readonly exit: Promise<unknown>;

  constructor(
    home: ArdourHome,
    private readonly display: VirtualDisplay,
  ) {
    this.sessionPath = join(home.sessionDirectory, 'session.ardour');
    const configDirectory = join(home.environment.XDG_CONFIG_HOME, 'ardour7');
    // These skip the first-run assistant, the memory warning and the audio setup dialog.
    writeFileSync(join(configDirectory, '.a7'), '');
    writeFileSync(join(configDirectory, 'instant.xml'), '<instant><no-memory-warning/></instant>');
    replaceInFile(
      join(configDirectory, 'config'),
      '</Config>',
      `${SHOW_DUMMY_BACKEND}</Config>${ENGINE_STATE}`,
    );
    replaceInFile(this.sessionPath, /<EngineHints [^>]*>/, '');
    this.markEditorVisible();

    this.process = spawn('ardour', ['--no-announcements', '--no-splash', this.sessionPath], {
      env: { ...process.env, ...display.environment, ...home.environment },
      stdio: 'ignore',
    });
    this.exit = once(this.process, 'exit');
  }

  /** Returns the session's XML. */
  async saveSession(): Promise<string> {
    const previousTime = statSync(this.sessionPath).mtimeMs;
    this.display.runXdotool('key', 'ctrl+s');
    await waitFor(() => expect(statSync(this.sessionPath).mtimeMs).not.toBe(previousTime));
    return this.readSession();
  }

  async kill(): Promise<void> {
    this.process.kill('SIGKILL');
    await this.exit;
  }

  private readSession(): string {
    return readFileSync(this.sessionPath, 'utf8');
  }

  private markEditorVisible(): void {
    const [, routeId] = /<Route [^>]*id="(\d+)" name="Track/.exec(this.readSession())!;
    const [, processorId] = /<Processor id="(\d+)" name="Nilas"/.exec(this.readSession())!;
    const window = `<Window name="P-${routeId}-${processorId}" visible="1"/>`;
    replaceInFile(this.sessionPath, '</Session>', `<Extra><UI>${window}</UI></Extra></Session>`);
  }
}
