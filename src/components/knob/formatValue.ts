import type { NumberParameter } from '../../constants/parameters';

/** Rounds to three significant digits, the resolution of frequencies and times. */
function roundSignificant(value: number): number {
  return Number(value.toPrecision(3));
}

function formatSigned(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  if (Number(digits) === 0) return digits;
  return (value > 0 ? '+' : '−') + digits;
}

/** The value as the knob shows it, with its unit. */
export function formatValue({ unit, mapsTo }: NumberParameter, value: number): string {
  const quantity = mapsTo ? mapsTo[0] * (mapsTo[1] / mapsTo[0]) ** value : value;
  const rounded = roundSignificant(quantity);
  switch (unit) {
    case '%':
      return `${Number((quantity * 100).toFixed(quantity < 0.1 ? 1 : 0))} %`;
    case 'Hz':
      return rounded < 1000
        ? `${Math.round(rounded)} Hz`
        : `${(rounded / 1000).toPrecision(3)} kHz`;
    case 's':
      return rounded < 1 ? `${Math.round(rounded * 1000)} ms` : `${rounded.toPrecision(3)} s`;
    case 'dB':
      return `${formatSigned(quantity, 1)} dB`;
    case 'st':
      return `${formatSigned(quantity, 1).replace(/\.0$/, '')} st`;
    case '':
      return formatSigned(quantity, 2);
  }
}
