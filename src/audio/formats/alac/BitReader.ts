/** Lets `peekWord` read five bytes at the last bit. */
const PADDING_SIZE = 5;

/** Reads a packet most significant bit first. Reading past its end throws a RangeError. */
export class BitReader {
  private readonly view: DataView;
  private readonly bitCount: number;
  private position = 0;

  constructor(bytes: Uint8Array) {
    const padded = new Uint8Array(bytes.length + PADDING_SIZE);
    padded.set(bytes);
    this.view = new DataView(padded.buffer);
    this.bitCount = bytes.length * 8;
  }

  /** The next 32 bits as a signed integer, without consuming them. */
  peekWord(): number {
    const byteOffset = this.position >>> 3;
    const bitOffset = this.position & 7;
    return (
      (this.view.getInt32(byteOffset) << bitOffset) |
      (this.view.getUint8(byteOffset + 4) >>> (8 - bitOffset))
    );
  }

  skipBits(bitCount: number): void {
    this.position += bitCount;
    if (this.position > this.bitCount) {
      throw new RangeError(`Read past the end of a packet of ${this.bitCount} bits`);
    }
  }

  alignToByte(): void {
    this.skipBits(-this.position & 7);
  }

  /** `bitCount` is 1 to 32. */
  readUnsigned(bitCount: number): number {
    const value = this.peekWord() >>> (32 - bitCount);
    this.skipBits(bitCount);
    return value;
  }

  /** `bitCount` is 1 to 32. */
  readSigned(bitCount: number): number {
    const value = this.peekWord() >> (32 - bitCount);
    this.skipBits(bitCount);
    return value;
  }
}
