import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

/** The SHA-256 of `flags` and of each file's path and content. A missing file hashes as empty. */
export function hashInputs(flags: readonly string[], paths: readonly string[]): string {
  const hash = createHash('sha256').update(flags.join('\0'));
  for (const path of paths) hash.update(`\0${path}\0`).update(readOptionalText(path));
  return hash.digest('hex');
}

export function readOptionalText(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}
