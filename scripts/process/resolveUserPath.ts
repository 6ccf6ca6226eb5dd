import { resolve } from 'node:path';

/** npm runs scripts in the project's root, and keeps the user's directory in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
