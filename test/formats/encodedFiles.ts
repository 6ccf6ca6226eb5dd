import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readEncodedFile(name: string): Buffer {
  return readFileSync(path.join(__dirname, 'files', name));
}
