export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getMedian(values: readonly number[]): number {
  const sorted = values.toSorted((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The maximum minus the minimum. */
export function getRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** The least-squares change in value per index. */
export function fitSlope(values: readonly number[]): number {
  const offsets = values.map((_, index) => index - (values.length - 1) / 2);
  const covariance = getMean(offsets.map((offset, index) => offset * values[index]));
  return covariance / getMean(offsets.map((offset) => offset ** 2));
}
