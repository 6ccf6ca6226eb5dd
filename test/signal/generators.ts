import { mixSignals } from './edit';
import { SAMPLE_RATE } from './units';

export interface GeneratorOptions {
  /** The peak of each sine, or of the noise. 0.1 (-20 dBFS) by default. */
  readonly amplitude?: number;
  readonly sampleRate?: number;
  readonly seed?: number;
}

const DEFAULT_AMPLITUDE = 0.1;

/** Returns a seeded generator of uniform numbers in [0, 1): a Weyl sequence through a bit mixer. */
export function createRandom(seed = 1): () => number {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function generateSilence(durationSec: number, sampleRate = SAMPLE_RATE): Float32Array {
  return new Float32Array(Math.round(durationSec * sampleRate));
}

export function generateSignal(
  durationSec: number,
  getSample: (timeSec: number) => number,
  sampleRate = SAMPLE_RATE,
): Float32Array {
  const samples = generateSilence(durationSec, sampleRate);
  for (let frame = 0; frame < samples.length; frame++) {
    samples[frame] = getSample(frame / sampleRate);
  }
  return samples;
}

export function generateTone(
  frequencyHz: number,
  durationSec: number,
  options: GeneratorOptions & { readonly phaseTurns?: number } = {},
): Float32Array {
  const { amplitude = DEFAULT_AMPLITUDE, phaseTurns = 0, sampleRate } = options;
  const getSample = (timeSec: number): number =>
    amplitude * Math.sin(2 * Math.PI * (frequencyHz * timeSec + phaseTurns));
  return generateSignal(durationSec, getSample, sampleRate);
}

/** Equal sines with seeded phases. */
export function generateChord(
  frequenciesHz: readonly number[],
  durationSec: number,
  options: GeneratorOptions = {},
): Float32Array {
  const getRandom = createRandom(options.seed);
  return mixSignals(
    ...frequenciesHz.map((frequencyHz) =>
      generateTone(frequencyHz, durationSec, { ...options, phaseTurns: getRandom() }),
    ),
  );
}

/** Uniform white noise. */
export function generateNoise(durationSec: number, options: GeneratorOptions = {}): Float32Array {
  const { amplitude = DEFAULT_AMPLITUDE, sampleRate, seed } = options;
  const getRandom = createRandom(seed);
  return generateSignal(durationSec, () => amplitude * (2 * getRandom() - 1), sampleRate);
}

/** A plucked string. `amplitude` and `timeConstantSec` are those of its fundamental. */
export function generatePluck(
  frequencyHz: number,
  durationSec: number,
  options: GeneratorOptions & { readonly timeConstantSec?: number } = {},
): Float32Array {
  const {
    amplitude = DEFAULT_AMPLITUDE,
    sampleRate = SAMPLE_RATE,
    timeConstantSec = 0.6,
  } = options;
  const getRandom = createRandom(options.seed);
  const samples = generateSilence(durationSec, sampleRate);
  const harmonicCount = Math.min(12, Math.floor((0.45 * sampleRate) / frequencyHz));
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    // A two-pole resonator rings as a decaying sine, with no call to Math.sin per sample.
    const step = (2 * Math.PI * harmonic * frequencyHz) / sampleRate;
    const radius = Math.exp(-Math.sqrt(harmonic) / (timeConstantSec * sampleRate));
    const feedback = 2 * radius * Math.cos(step);
    const phase = 2 * Math.PI * getRandom();
    let previous = ((amplitude / harmonic) * Math.sin(phase - step)) / radius;
    let current = (amplitude / harmonic) * Math.sin(phase);
    for (let frame = 0; frame < samples.length; frame++) {
      samples[frame] += current;
      const next = feedback * current - radius * radius * previous;
      previous = current;
      current = next;
    }
  }

  const attackFrames = 0.003 * sampleRate;
  const releaseFrames = 0.03 * sampleRate;
  return samples.map(
    (sample, frame) =>
      sample * Math.min(1, frame / attackFrames, (samples.length - frame) / releaseFrames),
  );
}
