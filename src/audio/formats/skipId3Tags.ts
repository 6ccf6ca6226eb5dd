import { getTag, readView, type ByteSource } from './ByteSource';

const HEADER_SIZE = 10;
const MAX_VERSION = 4;
const FOOTER_FLAG = 0x10;

/** The offset of the first byte after the ID3v2 tags that a file begins with, if any. */
export async function skipId3Tags(source: ByteSource): Promise<number> {
  let offset = 0;
  for (;;) {
    const header = await readView(source, offset, HEADER_SIZE);
    if (header.byteLength < HEADER_SIZE || getTag(header, 0, 3) !== 'ID3') return offset;
    if (header.getUint8(3) > MAX_VERSION) return offset;
    // The size is stored as four 7-bit digits.
    const size = [6, 7, 8, 9].reduce((sum, index) => sum * 128 + header.getUint8(index), 0);
    const footerSize = header.getUint8(5) & FOOTER_FLAG ? HEADER_SIZE : 0;
    offset += HEADER_SIZE + size + footerSize;
  }
}
