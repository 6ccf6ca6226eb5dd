/** Loud inputs that resemble acoustic feedback: they repeat themselves, or are clipped. */

import {
  concatSignals,
  generatePluck,
  generateSignal,
  midiNoteToHz,
  mixSignals,
  SAMPLE_RATE,
} from '../signal';

const RIFF_NOTES = [40, 43, 45, 50, 47];

/** One power chord a second. */
function generateRiff(durationSec: number, amplitude: number): Float32Array {
  const chords = Array.from({ length: durationSec }, (_, index) => {
    const rootHz = midiNoteToHz(RIFF_NOTES[index % RIFF_NOTES.length]);
    const options = { amplitude, seed: index };
    return mixSignals(generatePluck(rootHz, 1, options), generatePluck(1.5 * rootHz, 1, options));
  });
  return concatSignals(...chords);
}

/** A sawtooth with a 5 Hz vibrato, which repeats every 200 ms. */
export function generateVibratoSynth(durationSec: number): Float32Array {
  return generateSignal(durationSec, (timeSec) => {
    const phaseTurns = 220 * timeSec + 0.3 * Math.sin(2 * Math.PI * 5 * timeSec);
    return (phaseTurns % 1) - 0.5;
  });
}

/** Repeats every 150 ms, with 80 % feedback. */
export function generateDelayedGuitar(durationSec: number): Float32Array {
  const samples = generateRiff(durationSec, 0.2);
  const delayFrames = 0.15 * SAMPLE_RATE;
  for (let frame = delayFrames; frame < samples.length; frame++) {
    samples[frame] += 0.8 * samples[frame - delayFrames];
  }
  return samples;
}

export function generateOverdrivenGuitar(durationSec: number): Float32Array {
  return generateRiff(durationSec, 20).map(Math.tanh);
}
