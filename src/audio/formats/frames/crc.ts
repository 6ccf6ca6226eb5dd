/** A CRC without reflection or inversion. Its register is the top `bitCount` bits of an int32. */
export function createCrcTable(polynomial: number, bitCount: number): Int32Array {
  const alignedPolynomial = polynomial << (32 - bitCount);
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte << 24;
    for (let bit = 0; bit < 8; bit++) crc = crc < 0 ? (crc << 1) ^ alignedPolynomial : crc << 1;
    return crc;
  });
}

export function updateCrc(table: Int32Array, crc: number, byte: number): number {
  return (crc << 8) ^ table[(crc >>> 24) ^ byte];
}
