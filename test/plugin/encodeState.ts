/** The layout that saved projects have, written independently of the plugin's encoder. */
export function encodeState(values: readonly number[], presetId: string | Uint8Array): number[] {
  const body = Buffer.concat([
    Buffer.from('NLS1'),
    Buffer.from(Uint16Array.of(values.length, presetId.length).buffer),
    Buffer.of(1),
    Buffer.from(Float32Array.from(values).buffer),
    Buffer.from(presetId),
  ]);
  const checksum = body.reduce((hash, byte) => Math.imul(hash ^ byte, 16777619), 2166136261);
  return [...body, ...Buffer.from(Uint32Array.of(checksum).buffer)];
}
