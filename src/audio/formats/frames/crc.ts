/** Continues `crc`, which starts at 0, over the bytes of `view` from `start` to before `end`. */
export type CrcUpdater = (crc: number, view: DataView, start: number, end: number) => number;

/** For each value of the register's top byte, the register after `bitCount` shifts. */
function createTable(alignedPolynomial: number, bitCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte << 24;
    for (let bit = 0; bit < bitCount; bit++) crc = (crc << 1) ^ (crc < 0 ? alignedPolynomial : 0);
    return crc;
  });
}

/**
 * A CRC without reflection or inversion, computed by slicing-by-4. Its register is the top `width`
 * bits of an int32.
 */
export function createCrcUpdater(polynomial: number, width: number): CrcUpdater {
  const [table8, table16, table24, table32] = [8, 16, 24, 32].map((bitCount) =>
    createTable(polynomial << (32 - width), bitCount),
  );
  return (initialCrc, view, start, end) => {
    let crc = initialCrc;
    let offset = start;
    for (; offset + 4 <= end; offset += 4) {
      const word = crc ^ view.getInt32(offset);
      crc =
        table32[word >>> 24] ^
        table24[(word >> 16) & 255] ^
        table16[(word >> 8) & 255] ^
        table8[word & 255];
    }
    for (; offset < end; offset++) crc = (crc << 8) ^ table8[(crc >>> 24) ^ view.getUint8(offset)];
    return crc;
  };
}
