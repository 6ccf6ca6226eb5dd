import FFT from 'fft.js';
import { gainToDb, getIntervalCents, powerToDb, SAMPLE_RATE } from './units';

/** The four-term Blackman-Harris window: sidelobes at -92 dB, and a main lobe of ±4 bins. */
const WINDOW_TERMS = [0.35875, -0.48829, 0.14128, -0.01168];
const MAIN_LOBE_BINS = 4;

const STRAY_TOLERANCE_HZ = 1.5;
const STRAY_TOLERANCE_CENTS = 5;

export interface MagnitudeSpectrum {
  /** A sine peaks at its amplitude. */
  readonly magnitudes: Float64Array;
  readonly binHz: number;
  readonly durationSec: number;
  /** Turns a sum of squared magnitudes into the signal's mean power. */
  readonly powerScale: number;
}

export interface SpectralPeak {
  readonly frequencyHz: number;
  /** A full-scale sine measures 0 dB. */
  readonly levelDb: number;
}

export function computeSpectrum(
  samples: Float32Array,
  sampleRate = SAMPLE_RATE,
): MagnitudeSpectrum {
  // Padding to twice the length makes parabolic interpolation of a peak accurate to 0.001 bins.
  const fftSize = 2 ** Math.ceil(Math.log2(2 * samples.length));
  const windowed = new Float64Array(fftSize);
  let weightSum = 0;
  let squaredWeightSum = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const angle = (2 * Math.PI * frame) / samples.length;
    let weight = 0;
    for (let term = 0; term < WINDOW_TERMS.length; term++) {
      weight += WINDOW_TERMS[term] * Math.cos(term * angle);
    }
    windowed[frame] = weight * samples[frame];
    weightSum += weight;
    squaredWeightSum += weight * weight;
  }

  const bins = new Float64Array(2 * fftSize);
  new FFT(fftSize).realTransform(bins, windowed);
  const magnitudes = new Float64Array(fftSize / 2 + 1).map(
    (_, bin) => (2 * Math.sqrt(bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2)) / weightSum,
  );
  return {
    magnitudes,
    binHz: sampleRate / fftSize,
    durationSec: samples.length / sampleRate,
    powerScale: weightSum ** 2 / (2 * fftSize * squaredWeightSum),
  };
}

/** The strongest component between two frequencies. */
export function findStrongestPeak(
  { magnitudes, binHz }: MagnitudeSpectrum,
  minHz = 0,
  maxHz = Infinity,
): SpectralPeak {
  let peakBin = Math.max(1, Math.round(minHz / binHz));
  const lastBin = Math.min(magnitudes.length - 2, Math.round(maxHz / binHz));
  for (let bin = peakBin; bin <= lastBin; bin++) {
    if (magnitudes[bin] > magnitudes[peakBin]) peakBin = bin;
  }
  const [belowDb, peakDb, aboveDb] = [-1, 0, 1].map((offset) =>
    gainToDb(magnitudes[peakBin + offset]),
  );
  const isLocalMaximum = peakDb > belowDb && peakDb >= aboveDb;
  if (!isLocalMaximum) return { frequencyHz: peakBin * binHz, levelDb: peakDb };

  const offset = (0.5 * (belowDb - aboveDb)) / (belowDb - 2 * peakDb + aboveDb);
  return {
    frequencyHz: (peakBin + offset) * binHz,
    levelDb: peakDb - 0.25 * (belowDb - aboveDb) * offset,
  };
}

/** The strongest component within `searchCents` of `expectedHz`, with its signed pitch error. */
export function measureNote(
  spectrum: MagnitudeSpectrum,
  expectedHz: number,
  searchCents = 50,
): SpectralPeak & { readonly errorCents: number } {
  const ratio = 2 ** (searchCents / 1200);
  const peak = findStrongestPeak(spectrum, expectedHz / ratio, expectedHz * ratio);
  return { ...peak, errorCents: getIntervalCents(peak.frequencyHz, expectedHz) };
}

/** The frequency of the strongest component. */
export function measurePitchHz(samples: Float32Array, sampleRate = SAMPLE_RATE): number {
  return findStrongestPeak(computeSpectrum(samples, sampleRate)).frequencyHz;
}

function sumPower(
  { magnitudes, binHz, powerScale }: MagnitudeSpectrum,
  isIncluded: (frequencyHz: number) => boolean,
): number {
  let sum = 0;
  for (let bin = 0; bin < magnitudes.length; bin++) {
    if (isIncluded(bin * binHz)) sum += magnitudes[bin] ** 2;
  }
  return sum * powerScale;
}

/** The RMS level of what lies between two frequencies. */
export function measureBandDb(spectrum: MagnitudeSpectrum, minHz: number, maxHz: number): number {
  return powerToDb(
    sumPower(spectrum, (frequencyHz) => frequencyHz >= minHz && frequencyHz < maxHz),
  );
}

/** The share of the energy that is more than 1.5 Hz and more than 5 cents from every note. */
export function measureStrayEnergyDb(
  spectrum: MagnitudeSpectrum,
  notesHz: readonly number[],
): number {
  const minDurationSec = MAIN_LOBE_BINS / STRAY_TOLERANCE_HZ;
  if (spectrum.durationSec < minDurationSec) {
    throw new RangeError(
      `durationSec is ${spectrum.durationSec}; at least ${minDurationSec.toFixed(2)} is needed`,
    );
  }
  const isStray = (frequencyHz: number): boolean =>
    notesHz.every(
      (noteHz) =>
        Math.abs(frequencyHz - noteHz) > STRAY_TOLERANCE_HZ &&
        Math.abs(getIntervalCents(frequencyHz, noteHz)) > STRAY_TOLERANCE_CENTS,
    );
  return powerToDb(sumPower(spectrum, isStray) / sumPower(spectrum, () => true));
}
