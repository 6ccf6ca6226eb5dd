import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** Also creates missing parent directories. */
export function writeAsset(path: string, content: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
