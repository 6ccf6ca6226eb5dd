import type { ByteSource } from '../../formats/ByteSource';

export function createByteSource(file: Blob): ByteSource {
  return {
    byteCount: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
