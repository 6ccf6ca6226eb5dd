import { execFile, type ExecFileOptions } from 'node:child_process';

/** Resolves to the command's standard output. A failure's message includes all of its output. */
export function runQuietly(
  command: string,
  args: readonly string[],
  options: ExecFileOptions = {},
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { maxBuffer: 2 ** 26, ...options }, (error, stdout) => {
      if (error) reject(new Error(`${error.message}\n${stdout}`));
      else resolve(String(stdout));
    });
  });
}
