import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

/** Runs `command` with this process's standard streams. Rejects unless it exits with status 0. */
export async function runCommand(command: string, args: readonly string[]): Promise<void> {
  const [status, signal] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  if (status !== 0) throw new Error(describeExit(command, status, signal));
}

/** Returns the standard output of `command`. A failure throws an error that holds all its output. */
export function captureOutput(
  command: string,
  args: readonly string[] = [],
  environment: Readonly<Record<string, string>> = {},
): string {
  const { error, status, signal, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${describeExit(command, status, signal)}\n${stdout}${stderr}`);
  return stdout;
}

function describeExit(command: string, status: number | null, signal: string | null): string {
  return `${command} exited with ${signal ?? `status ${status}`}`;
}
