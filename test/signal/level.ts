import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import { sliceSeconds } from './edit';
import { applyHighpass } from './filters';
import { gainToDb, powerToDb, SAMPLE_RATE } from './units';

type Signal = Float32Array | StereoSignal;

const CLICK_CUTOFF_HZ = 5000;

function getChannels(signal: Signal): Float32Array[] {
  return 'left' in signal ? [signal.left, signal.right] : [signal];
}

function measureMeanPower(channels: Float32Array[], startFrame: number, endFrame: number): number {
  let energy = 0;
  for (const samples of channels) {
    for (let frame = startFrame; frame < endFrame; frame++) energy += samples[frame] ** 2;
  }
  return energy / (channels.length * (endFrame - startFrame));
}

/** A full-scale sine measures -3.01 dB. */
export function measureRmsDb(signal: Signal): number {
  const channels = getChannels(signal);
  return powerToDb(measureMeanPower(channels, 0, channels[0].length));
}

/** The largest magnitude, or NaN if any sample is NaN. */
export function measurePeak(signal: Signal): number {
  let peak = 0;
  for (const samples of getChannels(signal)) {
    for (let frame = 0; frame < samples.length; frame++) {
      peak = Math.max(peak, Math.abs(samples[frame]));
    }
  }
  return peak;
}

/** The RMS level of each consecutive whole window. */
export function measureEnvelopeDb(
  signal: Signal,
  windowSec: number,
  sampleRate = SAMPLE_RATE,
): number[] {
  const channels = getChannels(signal);
  const windowFrames = Math.round(windowSec * sampleRate);
  return Array.from({ length: Math.floor(channels[0].length / windowFrames) }, (_, index) =>
    powerToDb(measureMeanPower(channels, index * windowFrames, (index + 1) * windowFrames)),
  );
}

/** The peak level above 5 kHz between two times. */
export function measureClickDb(
  signal: Signal,
  startSec: number,
  endSec: number,
  sampleRate = SAMPLE_RATE,
): number {
  const peaks = getChannels(signal).map((samples) => {
    const treble = applyHighpass(samples, CLICK_CUTOFF_HZ, sampleRate);
    return measurePeak(sliceSeconds(treble, startSec, endSec, sampleRate));
  });
  return gainToDb(Math.max(...peaks));
}
