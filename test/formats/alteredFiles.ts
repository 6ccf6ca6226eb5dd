/** What accidents and taggers do to a file. */

import fc from 'fast-check';
import { createHash } from 'node:crypto';

export function truncateFile(file: Buffer, keptFraction: number): Buffer {
  return file.subarray(0, Math.round(file.length * keptFraction));
}

/** Seeded, and as incompressible as a picture. */
export function createRandomBytes(byteCount: number): Buffer {
  return createHash('shake256', { outputLength: byteCount }).digest();
}

/** Overwrites a copy of `file` from `startFraction` of its length. */
export function overwriteSpan(file: Buffer, startFraction: number, span: Buffer): Buffer {
  const copy = Buffer.from(file);
  span.copy(copy, Math.round(file.length * startFraction));
  return copy;
}

export const ID3V1_TAG = Buffer.from('TAGTitle'.padEnd(128, '\0'));
/** Each holds 128 KiB in place of cover art. */
export const ID3V2_TAG = Buffer.concat([
  Buffer.from('ID3\x03\0\0\0\x08\0\0'),
  createRandomBytes(2 ** 17),
]);
const APE_TAG = Buffer.concat([Buffer.from('APETAGEX'), createRandomBytes(2 ** 17)]);

/** For `test.each`: what may follow the audio of an intact file. */
export const TRAILERS: [description: string, bytes: Buffer][] = [
  ['nothing', Buffer.alloc(0)],
  ['an ID3v1 tag', ID3V1_TAG],
  ['an APE tag', APE_TAG],
  ['padding', Buffer.alloc(8192)],
  ['junk', createRandomBytes(50_000)],
];

const HEADER_SIZE = 128;

/** Copies of `original` with a few bytes replaced, often in the header. Half are truncated too. */
export function mutateBytes(original: Uint8Array) {
  const anyOffset = fc.nat(original.length - 1);
  const offset = fc.oneof(fc.nat(HEADER_SIZE), anyOffset);
  const edits = fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 6 });
  return fc
    .tuple(edits, fc.oneof(anyOffset, fc.constant(original.length)))
    .map(([changes, length]) => {
      const bytes = Uint8Array.from(original);
      changes.forEach(([index, value]) => bytes.fill(value, index, index + 1));
      return bytes.subarray(0, length);
    });
}
