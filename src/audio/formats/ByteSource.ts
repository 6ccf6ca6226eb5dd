/** Random access to a file. */
export interface ByteSource {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Reading past the end of the returned view throws a RangeError. */
export async function readView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = offset < source.byteCount ? await source.read(offset, length) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

/** One character for each byte. The result is short if `view` ends first. */
export function getTag(view: DataView, offset: number, length = 4): string {
  return String.fromCharCode(...getBytes(view).subarray(offset, offset + length));
}

/** Big-endian, and exact up to 2^53. */
export function getInt64(view: DataView, offset: number): number {
  return view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
