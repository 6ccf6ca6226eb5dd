import type { NumberParameter } from '../../constants/parameters';

function formatSigned(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  if (Number(digits) === 0) return digits;
  return (value > 0 ? '+' : '−') + digits;
}

/** The value as the knob shows it, with its unit. */
export function formatValue({ unit, mapsTo }: NumberParameter, value: number): string {
  const quantity = mapsTo ? mapsTo[0] * (mapsTo[1] / mapsTo[0]) ** value : value;
  const rounded = Number(quantity.toPrecision(3));
  // A mapped quantity is approximate, so one decimal is enough.
  const formatDigits = (number: number): string =>
    mapsTo ? number.toFixed(1) : number.toPrecision(3);
  switch (unit) {
    case '%':
      return `${Number((quantity * 100).toFixed(quantity < 0.1 ? 1 : 0))} %`;
    case 'Hz':
      return rounded < 1000 ? `${Math.round(rounded)} Hz` : `${formatDigits(rounded / 1000)} kHz`;
    case 's':
      return rounded < 1 ? `${Math.round(rounded * 1000)} ms` : `${formatDigits(rounded)} s`;
    case 'dB':
      return `${formatSigned(quantity, 1)} dB`;
    case 'st':
      return `${formatSigned(quantity, 1).replace(/\.0$/, '')} st`;
    case '':
      return formatSigned(quantity, 2);
  }
}
