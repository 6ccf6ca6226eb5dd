/** Inverts ALAC's adaptive linear prediction. */

export interface Predictor {
  /** The residuals were differenced once more after prediction. */
  readonly isDifferenced: boolean;
  readonly quantizationShift: number;
  /** Index 0 weights the newest sample. Decoding adapts them in place. */
  readonly coefficients: Int16Array;
}

/** This order stands for plain first differences. */
const FIRST_DIFFERENCE_ORDER = 31;

function wrapToBitCount(value: number, bitCount: number): number {
  return (value << (32 - bitCount)) >> (32 - bitCount);
}

function accumulateDifferences(samples: Int32Array, bitCount: number): void {
  for (let index = 1; index < samples.length; index++) {
    samples[index] = wrapToBitCount(samples[index] + samples[index - 1], bitCount);
  }
}

/** `Math.sign` without its branches, which audio makes unpredictable. */
function getSign(value: number): number {
  return (value >> 31) | (-value >>> 31);
}

/** Sign-sign LMS, from the oldest tap, until the steps account for the residual. */
function adaptCoefficients(
  { coefficients, quantizationShift }: Predictor,
  samples: Int32Array,
  index: number,
  residual: number,
): void {
  const base = samples[index - coefficients.length - 1];
  const direction = getSign(residual);
  let error = residual;
  for (let tap = coefficients.length - 1; tap >= 0 && Math.imul(error, direction) > 0; tap--) {
    const difference = base - samples[index - 1 - tap];
    const step = Math.imul(getSign(difference), direction);
    coefficients[tap] -= step;
    error -= (Math.imul(difference, step) >> quantizationShift) * (coefficients.length - tap);
  }
}

/** Turns the residuals in `samples` into samples of `bitCount` bits, in place. */
export function restoreSamples(samples: Int32Array, predictor: Predictor, bitCount: number): void {
  const { coefficients, quantizationShift } = predictor;
  const order = coefficients.length;
  if (predictor.isDifferenced) accumulateDifferences(samples, bitCount);
  if (order === 0) return;
  if (order === FIRST_DIFFERENCE_ORDER) {
    accumulateDifferences(samples, bitCount);
    return;
  }

  accumulateDifferences(samples.subarray(0, order + 1), bitCount);
  const rounding = (1 << quantizationShift) >> 1;
  for (let index = order + 1; index < samples.length; index++) {
    const base = samples[index - order - 1];
    let sum = rounding;
    for (let tap = 0; tap < order; tap++) {
      sum = (sum + Math.imul(coefficients[tap], samples[index - 1 - tap] - base)) | 0;
    }
    const residual = samples[index];
    samples[index] = wrapToBitCount(base + (sum >> quantizationShift) + residual, bitCount);
    adaptCoefficients(predictor, samples, index, residual);
  }
}
