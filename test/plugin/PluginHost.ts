import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** A running nilas_plugin_host, whose commands are in host/PluginHostMain.cpp. */
export class PluginHost {
  readonly workingDirectory = mkdtempSync(join(tmpdir(), 'nilas-plugin-host-'));
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly replies: AsyncIterator<string>;
  private readonly exit: Promise<unknown[]>;
  private errorOutput = '';

  constructor([command, ...args]: readonly string[]) {
    this.child = spawn(command, args, { cwd: this.workingDirectory });
    this.child.stderr.on('data', (chunk) => (this.errorOutput += chunk));
    this.replies = createInterface(this.child.stdout)[Symbol.asyncIterator]();
    this.exit = once(this.child, 'exit');
  }

  async send<Reply>(...words: readonly (string | number)[]): Promise<Reply> {
    this.child.stdin.write(`${words.join(' ')}\n`);
    const reply = await this.replies.next();
    if (!reply.done) return JSON.parse(reply.value);
    await this.exit;
    throw new Error(`The host ended during "${words[0]}":\n${this.errorOutput}`);
  }

  /** What has arrived on standard error so far. */
  getErrorOutput(): string {
    return this.errorOutput;
  }

  /** Rejects if the host fails, as it does after a sanitizer's report. */
  async close(): Promise<void> {
    this.child.stdin.end();
    const [status, signal] = await this.exit;
    rmSync(this.workingDirectory, { recursive: true });
    if (status !== 0) {
      throw new Error(`The host exited with ${signal ?? status}:\n${this.errorOutput}`);
    }
  }
}
