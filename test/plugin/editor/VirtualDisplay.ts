import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { captureOutput } from '../../../scripts/process/runCommand';
import { waitFor } from './waitFor';

export interface Point {
  x: number;
  y: number;
}

/** Xvfb with a window manager, a mouse and a keyboard. */
export class VirtualDisplay {
  private constructor(
    private readonly server: ChildProcess,
    readonly environment: Readonly<Record<string, string>>,
  ) {}

  static async start(): Promise<VirtualDisplay> {
    const options = ['-displayfd', '1', '-screen', '0', '2400x1600x24', '-noreset'];
    const server = spawn('Xvfb', options, { stdio: ['ignore', 'pipe', 'ignore'] });
    const [displayNumber] = await once(server.stdout, 'data');
    const display = new VirtualDisplay(server, {
      DISPLAY: `:${Number(displayNumber)}`,
      HOME: mkdtempSync(join(tmpdir(), 'nilas-display-')),
      // GTK would otherwise start a session bus, or reach the desktop's.
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      NO_AT_BRIDGE: '1',
    });
    // It exits with the server.
    spawn('openbox', { env: { ...process.env, ...display.environment }, stdio: 'ignore' });
    await waitFor(() => display.runXdotool('get_num_desktops'));
    return display;
  }

  async stop(): Promise<void> {
    this.server.kill();
    await once(this.server, 'exit');
    rmSync(this.environment.HOME, { recursive: true });
  }

  runXdotool(...args: readonly (string | number)[]): string {
    const environment = { ...this.environment, LC_ALL: 'C.UTF-8' };
    return captureOutput('xdotool', args.map(String), environment).trim();
  }

  moveMouse(windowId: number, { x, y }: Point): void {
    this.runXdotool('mousemove', '--window', windowId, Math.round(x), Math.round(y));
  }

  getFocusWindowId(): number {
    return Number(this.runXdotool('getwindowfocus', '-f'));
  }

  async findWindowId(titlePattern: string): Promise<number> {
    return parseInt(
      await waitFor(() => this.runXdotool('search', '--onlyvisible', '--name', titlePattern)),
    );
  }

  isAlwaysOnTop(windowId: number): boolean {
    return this.runProgram('xprop', ['-id', `${windowId}`, '_NET_WM_STATE']).includes('_ABOVE');
  }

  setDpi(dpi: number): void {
    this.runProgram('xrdb', ['-nocpp', '-merge'], `Xft.dpi: ${dpi}\n`);
  }

  /** Returns an image in PPM format. */
  captureWindow(windowId: number): Buffer {
    return this.runProgram('import', ['-silent', '-depth', '8', '-window', `${windowId}`, 'ppm:-']);
  }

  countColors(windowId: number): number {
    return Number(
      this.runProgram('identify', ['-format', '%k', '-'], this.captureWindow(windowId)),
    );
  }

  private runProgram(command: string, args: string[], input?: string | Buffer): Buffer {
    const env = { ...process.env, ...this.environment };
    return execFileSync(command, args, { env, input, maxBuffer: Infinity, stdio: 'pipe' });
  }
}
