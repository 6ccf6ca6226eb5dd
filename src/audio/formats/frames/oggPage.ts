/** RFC 3533, section 6. */

import { createCrcUpdater } from './crc';

export interface OggPage {
  readonly headerSize: number;
  /** With the header. */
  readonly byteCount: number;
  readonly continuesPacket: boolean;
  readonly beginsStream: boolean;
  readonly endsStream: boolean;
  /** The sample count of the stream up to the last packet that ends on this page. */
  readonly granulePosition: number;
  readonly serialNumber: number;
  readonly sequenceNumber: number;
  /** The packets that end on this page. */
  readonly packetCount: number;
}

const CAPTURE_PATTERN = 0x4f676753;
const FIXED_FIELDS_SIZE = 27;
const MAX_SEGMENT_SIZE = 255;
export const MAX_OGG_PAGE_SIZE = FIXED_FIELDS_SIZE + 255 * (1 + MAX_SEGMENT_SIZE);
const CRC_OFFSET = 22;
const CRC_SIZE = 4;
const BLANK_CRC = new DataView(new ArrayBuffer(CRC_SIZE));
const updateCrc32 = createCrcUpdater(0x04c11db7, 32);

/** Returns `null` unless a whole page header starts at `start`. The body may exceed `view`. */
export function parseOggPage(view: DataView, start: number): OggPage | null {
  if (start + FIXED_FIELDS_SIZE > view.byteLength) return null;
  if (view.getUint32(start) !== CAPTURE_PATTERN || view.getUint8(start + 4) !== 0) return null;
  const headerSize = FIXED_FIELDS_SIZE + view.getUint8(start + 26);
  if (start + headerSize > view.byteLength) return null;

  let byteCount = headerSize;
  let packetCount = 0;
  for (let offset = FIXED_FIELDS_SIZE; offset < headerSize; offset++) {
    const segmentSize = view.getUint8(start + offset);
    byteCount += segmentSize;
    if (segmentSize < MAX_SEGMENT_SIZE) packetCount += 1;
  }
  const flags = view.getUint8(start + 5);
  return {
    headerSize,
    byteCount,
    continuesPacket: (flags & 1) !== 0,
    beginsStream: (flags & 2) !== 0,
    endsStream: (flags & 4) !== 0,
    granulePosition: view.getInt32(start + 10, true) * 2 ** 32 + view.getUint32(start + 6, true),
    serialNumber: view.getUint32(start + 14, true),
    sequenceNumber: view.getUint32(start + 18, true),
    packetCount,
  };
}

/** Whether the page at `start` lies wholly in `view` and has a correct checksum. */
export function isOggPageIntact(view: DataView, start: number, { byteCount }: OggPage): boolean {
  if (start + byteCount > view.byteLength) return false;
  const crcOffset = start + CRC_OFFSET;
  let crc = updateCrc32(0, view, start, crcOffset);
  crc = updateCrc32(crc, BLANK_CRC, 0, CRC_SIZE);
  crc = updateCrc32(crc, view, crcOffset + CRC_SIZE, start + byteCount);
  return crc === view.getInt32(crcOffset, true);
}
