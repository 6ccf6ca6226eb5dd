import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `command` with this process's standard streams. Rejects unless it exits with status 0. */
export async function runCommand(command: string, args: readonly string[]): Promise<void> {
  const [status, signal] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  if (status !== 0) throw new Error(`${command} exited with ${signal ?? `status ${status}`}`);
}
