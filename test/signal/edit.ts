import { toStereo, type StereoSignal } from '../../scripts/engine/StereoSignal';
import { SAMPLE_RATE } from './units';

/** A view of `samples`. Throws if the range is empty or passes the end. */
export function sliceSeconds(
  samples: Float32Array,
  startSec: number,
  endSec: number,
  sampleRate = SAMPLE_RATE,
): Float32Array {
  const start = Math.round(startSec * sampleRate);
  const end = Math.round(endSec * sampleRate);
  if (start < 0 || end <= start || end > samples.length) {
    throw new RangeError(`Frames ${start} to ${end} are not within 0 to ${samples.length}`);
  }
  return samples.subarray(start, end);
}

export function sliceStereoSeconds(
  signal: StereoSignal,
  startSec: number,
  endSec: number,
  sampleRate = SAMPLE_RATE,
): StereoSignal {
  return mapChannels(signal, (samples) => sliceSeconds(samples, startSec, endSec, sampleRate));
}

export function mapChannels(
  signal: Float32Array | StereoSignal,
  transform: (samples: Float32Array) => Float32Array,
): StereoSignal {
  const { left, right } = toStereo(signal);
  return { left: transform(left), right: transform(right) };
}

export function scaleSignal(samples: Float32Array, gain: number): Float32Array {
  return samples.map((sample) => sample * gain);
}

/** Adds `source` to `target` from `startFrame`, dropping what does not fit. */
export function addSignal(target: Float32Array, source: Float32Array, startFrame = 0): void {
  const frameCount = Math.min(source.length, target.length - startFrame);
  for (let frame = 0; frame < frameCount; frame++) target[startFrame + frame] += source[frame];
}

export function mixSignals(...signals: Float32Array[]): Float32Array {
  const sum = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) addSignal(sum, signal);
  return sum;
}

export function concatSignals(...signals: Float32Array[]): Float32Array {
  const joined = new Float32Array(signals.reduce((length, signal) => length + signal.length, 0));
  let startFrame = 0;
  for (const signal of signals) {
    joined.set(signal, startFrame);
    startFrame += signal.length;
  }
  return joined;
}
