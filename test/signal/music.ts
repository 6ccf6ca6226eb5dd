import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import { addSignal, scaleSignal } from './edit';
import { createRandom, generateNoise, generatePluck, generateSignal } from './generators';
import { midiNoteToHz, SAMPLE_RATE } from './units';

const BEAT_SEC = 0.5;
const ROOT_NOTES = [45, 41, 48, 43, 50, 46, 40, 47];
const CHORD_INTERVALS = [0, 12, 19, 27, 31, 34, 38];

/**
 * A dense stereo mix near -18 dBFS RMS: on every beat a new seven-note chord, which rings into the
 * next, and a noise burst, all over a noise floor.
 */
export function generateMusic(
  durationSec: number,
  { sampleRate = SAMPLE_RATE, seed = 1 } = {},
): StereoSignal {
  const getRandom = createRandom(seed);
  const left = generateNoise(durationSec, { amplitude: 0.003, sampleRate, seed: seed + 1 });
  const right = generateNoise(durationSec, { amplitude: 0.003, sampleRate, seed: seed + 2 });
  const addPanned = (samples: Float32Array, startFrame: number): void => {
    const panRadians = (0.1 + 0.3 * getRandom()) * Math.PI;
    addSignal(left, scaleSignal(samples, Math.cos(panRadians)), startFrame);
    addSignal(right, scaleSignal(samples, Math.sin(panRadians)), startFrame);
  };
  const getBurstSample = (timeSec: number): number =>
    0.2 * (2 * getRandom() - 1) * Math.exp(-timeSec / 0.08);

  for (let beat = 0; beat * BEAT_SEC < durationSec; beat++) {
    const startFrame = Math.round(beat * BEAT_SEC * sampleRate);
    for (const interval of CHORD_INTERVALS) {
      const frequencyHz = midiNoteToHz(ROOT_NOTES[beat % ROOT_NOTES.length] + interval);
      const amplitude = interval === 0 ? 0.2 : 0.1;
      const pluckOptions = { amplitude, sampleRate, seed: seed + beat + interval };
      addPanned(generatePluck(frequencyHz, 2 * BEAT_SEC, pluckOptions), startFrame);
    }
    addPanned(generateSignal(BEAT_SEC, getBurstSample, sampleRate), startFrame);
  }
  return { left, right };
}
