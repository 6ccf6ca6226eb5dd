/** RFC 9639, section 9.1. */

import { createCrcUpdater } from './crc';

export interface FlacFrameHeader {
  readonly firstSampleIndex: number;
  readonly blockSize: number;
}

export const MAX_FLAC_HEADER_SIZE = 16;
const FIXED_FIELDS_SIZE = 4;
const updateCrc8 = createCrcUpdater(0x07, 8);
/** The sizes of the fields that follow the coded number, by the codes that call for them. */
const BLOCK_SIZE_FIELD_SIZES: Record<number, number | undefined> = { 6: 1, 7: 2 };
const SAMPLE_RATE_FIELD_SIZES: Record<number, number | undefined> = { 12: 1, 13: 2, 14: 2 };

/** As in UTF-8, the leading ones of the first byte count the bytes. */
function getCodedNumberSize(firstByte: number): number {
  return Math.max(Math.clz32(~firstByte << 24), 1);
}

function getCodedNumber(view: DataView, offset: number, size: number): number {
  let number = view.getUint8(offset) & (0xff >> size);
  for (let index = 1; index < size; index++) {
    number = number * 64 + (view.getUint8(offset + index) & 63);
  }
  return number;
}

function getBlockSize(code: number, view: DataView, fieldOffset: number): number {
  if (code === 6) return view.getUint8(fieldOffset) + 1;
  if (code === 7) return view.getUint16(fieldOffset) + 1;
  if (code === 1) return 192;
  return code < 6 ? 144 << code : 1 << code;
}

/** Returns `null` unless a header with a correct checksum starts at `start`. */
export function parseFlacFrameHeader(
  view: DataView,
  start: number,
  maxBlockSize: number,
): FlacFrameHeader | null {
  const numberOffset = start + FIXED_FIELDS_SIZE;
  if (numberOffset >= view.byteLength || (view.getUint16(start) & 0xfffe) !== 0xfff8) return null;

  const codes = view.getUint8(start + 2);
  const numberSize = getCodedNumberSize(view.getUint8(numberOffset));
  const optionalFieldsSize =
    (BLOCK_SIZE_FIELD_SIZES[codes >> 4] ?? 0) + (SAMPLE_RATE_FIELD_SIZES[codes & 15] ?? 0);
  const crcOffset = numberOffset + numberSize + optionalFieldsSize;
  if (crcOffset >= view.byteLength) return null;
  if (updateCrc8(0, view, start, crcOffset + 1) !== 0) return null;

  const number = getCodedNumber(view, numberOffset, numberSize);
  const hasVariableBlockSize = (view.getUint8(start + 1) & 1) === 1;
  return {
    firstSampleIndex: hasVariableBlockSize ? number : number * maxBlockSize,
    blockSize: getBlockSize(codes >> 4, view, numberOffset + numberSize),
  };
}
