import { SAMPLE_RATE } from './units';

const FILTER_ORDER = 8;

function applyButterworth(
  samples: Float32Array,
  type: 'lowpass' | 'highpass',
  cyclesPerFrame: number,
): Float32Array {
  const filtered = Float64Array.from(samples);
  const cosine = Math.cos(2 * Math.PI * cyclesPerFrame);
  const sine = Math.sin(2 * Math.PI * cyclesPerFrame);
  const sign = type === 'lowpass' ? 1 : -1;
  for (let section = 0; section < FILTER_ORDER / 2; section++) {
    const alpha = sine * Math.sin((Math.PI * (2 * section + 1)) / (2 * FILTER_ORDER));
    const b0 = (1 - sign * cosine) / 2 / (1 + alpha);
    const a1 = (-2 * cosine) / (1 + alpha);
    const a2 = (1 - alpha) / (1 + alpha);
    let state1 = 0;
    let state2 = 0;
    for (let frame = 0; frame < filtered.length; frame++) {
      const scaledInput = b0 * filtered[frame];
      const output = scaledInput + state1;
      state1 = 2 * sign * scaledInput - a1 * output + state2;
      state2 = scaledInput - a2 * output;
      filtered[frame] = output;
    }
  }
  return Float32Array.from(filtered);
}

/** 48 dB an octave. The filter starts from rest, so slice the signal afterwards. */
export function applyLowpass(
  samples: Float32Array,
  cutoffHz: number,
  sampleRate = SAMPLE_RATE,
): Float32Array {
  return applyButterworth(samples, 'lowpass', cutoffHz / sampleRate);
}

/** 48 dB an octave. The filter starts from rest, so slice the signal afterwards. */
export function applyHighpass(
  samples: Float32Array,
  cutoffHz: number,
  sampleRate = SAMPLE_RATE,
): Float32Array {
  return applyButterworth(samples, 'highpass', cutoffHz / sampleRate);
}
