/**
 * A message is one line of ASCII fields, separated by single spaces. A field is a name, a decimal
 * number or base64 bytes, so no user text can be mistaken for syntax on its way through a socket or
 * a script. plugin/editor/session/Message.h is the native side of this format.
 */
import { fromByteArray, toByteArray } from 'base64-js';

export type Argument = number | string | Uint8Array;

function encodeArgument(argument: Argument): string {
  if (typeof argument === 'number') return String(argument);
  return fromByteArray(
    typeof argument === 'string' ? new TextEncoder().encode(argument) : argument,
  );
}

export function formatRequest(id: number, command: string, args: readonly Argument[]): string {
  return [id, command, ...args.map(encodeArgument)].join(' ');
}

export function decodeBytes(field: string): Uint8Array {
  return toByteArray(field);
}

export function decodeText(field: string): string {
  return new TextDecoder().decode(decodeBytes(field));
}

export function decodeFloats(field: string): Float32Array {
  return new Float32Array(decodeBytes(field).buffer);
}
