/** ALAC's adaptive Rice code. `history` is the running mean of the coded values, times 512. */

import type { AlacConfig } from './AlacConfig';
import type { BitReader } from './BitReader';

const HISTORY_SHIFT = 9;
const MAX_HISTORY = 0xffff;
/** Below this history, the length of a run of zeros follows each value. */
const ZERO_RUN_HISTORY = 128;
const ZERO_RUN_BIT_COUNT = 16;
const MAX_ZERO_RUN = 0xffff;
/** A prefix of this many ones means that the value follows verbatim. */
const ESCAPE_PREFIX_LENGTH = 9;

function readRiceValue(bits: BitReader, riceParameter: number, verbatimBitCount: number): number {
  const word = bits.peekWord();
  const quotient = Math.clz32(~word);
  if (quotient >= ESCAPE_PREFIX_LENGTH) {
    bits.skipBits(ESCAPE_PREFIX_LENGTH);
    return bits.readUnsigned(verbatimBitCount);
  }
  // The divisor is 2^k - 1, so the remainder 0 takes one bit less than the others.
  const code = (word << (quotient + 1)) >>> (32 - riceParameter);
  const remainder = Math.max(code - 1, 0);
  bits.skipBits(quotient + riceParameter + (remainder > 0 ? 1 : 0));
  return quotient * ((1 << riceParameter) - 1) + remainder;
}

export function readResiduals(
  bits: BitReader,
  config: AlacConfig,
  historyMultiplier: number,
  frameCount: number,
  sampleBitCount: number,
): Int32Array {
  const { maxRiceParameter } = config;
  const residuals = new Int32Array(frameCount);
  let history = config.initialHistory;
  // The value after a run of zeros cannot be zero, so it is coded one lower.
  let valueOffset = 0;
  let index = 0;
  while (index < frameCount) {
    const riceParameter = 31 - Math.clz32((history >>> HISTORY_SHIFT) + 3);
    const code = readRiceValue(bits, Math.min(riceParameter, maxRiceParameter), sampleBitCount);
    const value = code + valueOffset;
    residuals[index++] = (value >>> 1) ^ -(value & 1);
    valueOffset = 0;

    const decay = Math.imul(history, historyMultiplier) >>> HISTORY_SHIFT;
    history = code > MAX_HISTORY ? MAX_HISTORY : history + value * historyMultiplier - decay;

    if (history < ZERO_RUN_HISTORY && index < frameCount) {
      const runParameter = Math.clz32(history) - 24 + ((history + 16) >> 6);
      const run = readRiceValue(bits, Math.min(runParameter, maxRiceParameter), ZERO_RUN_BIT_COUNT);
      index += run;
      valueOffset = run < MAX_ZERO_RUN ? 1 : 0;
      history = 0;
    }
  }
  return residuals;
}
